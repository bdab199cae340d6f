import { addDays, addOneYear, countDaysBetween, type CalendarDate } from './dates.ts';
import type { Sequence, SequenceKind, Task } from './records.ts';
import { filterByField, type Records } from './recordSet.ts';
import { compareStrings } from './text.ts';

export const POST_SALE_STEP_TITLES = [
  'postsale.satisfaction',
  'postsale.referral',
  'postsale.anniversary',
] as const;

export const PROSPECTING_STEPS = [
  { title: 'prospecting.introduction', day: 0 },
  { title: 'prospecting.checklist', day: 2 },
  { title: 'prospecting.firstWeek', day: 7 },
  { title: 'prospecting.valuation', day: 14 },
  { title: 'prospecting.firstMonth', day: 30 },
  { title: 'prospecting.plan', day: 60 },
  { title: 'prospecting.lastRequest', day: 90 },
] as const;

export type PostSaleStepTitle = (typeof POST_SALE_STEP_TITLES)[number];
export type ProspectingStepTitle = (typeof PROSPECTING_STEPS)[number]['title'];
export type StepTitle = PostSaleStepTitle | ProspectingStepTitle;

const STEP_TITLES: readonly string[] = [
  ...POST_SALE_STEP_TITLES,
  ...PROSPECTING_STEPS.map((step) => step.title),
];

/** A post-sale step that is later than this when the sale is entered is skipped. */
const MAX_POST_SALE_OVERDUE_DAYS = 30;

interface PlannedStep<Title extends StepTitle = StepTitle> {
  title: Title;
  dueAt: CalendarDate;
  status: 'open' | 'skipped';
}

export function isStepTitle(title: string): title is StepTitle {
  return STEP_TITLES.includes(title);
}

export function planPostSaleSteps(
  soldAt: CalendarDate,
  today: CalendarDate,
): PlannedStep<PostSaleStepTitle>[] {
  const dueDates: Record<PostSaleStepTitle, CalendarDate> = {
    'postsale.satisfaction': addDays(soldAt, 7),
    'postsale.referral': addDays(soldAt, 14),
    'postsale.anniversary': addOneYear(soldAt),
  };
  return POST_SALE_STEP_TITLES.map((title) => ({
    title,
    dueAt: dueDates[title],
    status: countDaysBetween(dueDates[title], today) > MAX_POST_SALE_OVERDUE_DAYS ? 'skipped' : 'open',
  }));
}

export function planSteps(kind: SequenceKind, startAt: CalendarDate, today: CalendarDate): PlannedStep[] {
  if (kind === 'postsale') return planPostSaleSteps(startAt, today);
  return PROSPECTING_STEPS.map(({ title, day }) => ({ title, dueAt: addDays(startAt, day), status: 'open' }));
}

export function isTaskPending(task: Pick<Task, 'status'>): boolean {
  return task.status === 'open' || task.status === 'snoozed';
}

/** Returns the tasks of a sequence in step order. */
export function selectSequenceTasks(records: Pick<Records, 'tasks'>, sequenceId: string): Task[] {
  return filterByField(records.tasks, 'sequenceId', sequenceId).sort((left, right) =>
    compareStrings(left.scheduledAt, right.scheduledAt),
  );
}

/** Returns the sequence of the property's current sale. Sequences of reverted sales are stopped. */
export function findPostSaleSequence(
  records: Pick<Records, 'sequences'>,
  propertyId: string,
): Sequence | undefined {
  return filterByField(records.sequences, 'propertyId', propertyId).find(
    (sequence) => sequence.status !== 'stopped',
  );
}
