import { hasReminders } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import { distributeDueDates } from '@domain/dueDateDistribution';
import type { DueTask } from '@domain/dueTasks';
import type { MutationRequest } from '@domain/mutations/types';
import type { Records } from '@domain/recordSet';

const MAX_TASK_COUNT_WITHOUT_BACKLOG = 20;
const MIN_MOVED_TASK_COUNT = 5;
const SPREAD_DAY_COUNT = 14;

/**
 * Spreads `cadenceTasks` over two weeks, in order, around the contacts already due then. The first ones stay on
 * Today. Returns no request when there is no backlog, or when the next days are about as full as today.
 */
export function buildBacklogSpreadRequests(
  cadenceTasks: readonly DueTask[],
  contacts: Records['contacts'],
  today: CalendarDate,
): MutationRequest<'contact.snooze'>[] {
  if (cadenceTasks.length <= MAX_TASK_COUNT_WITHOUT_BACKLOG) return [];
  const laterDueDates = [...contacts.values()]
    .filter((contact) => contact.nextDueAt > today && hasReminders(contact))
    .map((contact) => contact.nextDueAt);
  const movedTasks = distributeDueDates(cadenceTasks, () => SPREAD_DAY_COUNT, laterDueDates, today).filter(
    ({ dueAt }) => dueAt > today,
  );
  if (movedTasks.length < MIN_MOVED_TASK_COUNT) return [];
  return movedTasks.map(({ item, dueAt }) => ({ type: 'contact.snooze', input: { id: item.id, dueAt } }));
}
