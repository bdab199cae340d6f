import { addDays, type CalendarDate } from '@domain/dates';
import type { Task } from '@domain/records';
import { isTaskPending, POST_SALE_STEP_TITLES, type PostSaleStepTitle } from '@domain/sequences';

/** Makes the day-7 step available from the day of the sale. */
const MAX_POST_SALE_ADVANCE_DAYS = 7;

export function isPostSaleStepTitle(title: string): title is PostSaleStepTitle {
  return POST_SALE_STEP_TITLES.some((stepTitle) => stepTitle === title);
}

/**
 * Returns the steps that Today lists, or will list next when none is due. `steps` is in step order.
 * A prospecting sequence gives at most one step, the latest.
 */
export function selectCurrentSteps(steps: readonly Task[], today: CalendarDate): Task[] {
  const pendingSteps = steps.filter(isTaskPending);
  const [nextDueAt] = pendingSteps.map((step) => step.dueAt).sort();
  const currentSteps = pendingSteps.filter((step) => step.dueAt <= today || step.dueAt === nextDueAt);
  return steps[0]?.kind === 'prospecting' ? currentSteps.slice(-1) : currentSteps;
}

/** A post-sale message states that the sale is signed or a year old, so it cannot be sent long before `scheduledAt`. */
export function isStepActionable(step: Task, today: CalendarDate): boolean {
  return step.kind !== 'postsale' || step.scheduledAt <= addDays(today, MAX_POST_SALE_ADVANCE_DAYS);
}
