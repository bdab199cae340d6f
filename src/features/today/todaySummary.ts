import { hasReminders } from '@domain/cadence';
import { addDays, getWeekStart, type CalendarDate } from '@domain/dates';
import { distributeDueDates } from '@domain/dueDateDistribution';
import {
  selectDueTasks,
  TASK_GROUPS,
  type DueTask,
  type TaskGroup,
  type TaskSources,
} from '@domain/dueTasks';
import type { MutationRequest } from '@domain/mutations/types';
import type { Records } from '@domain/recordSet';

const BACKLOG_SPREAD_DAYS = 14;
const FREE_TASK_GROUPS = ['cadence'] as const;

export function getAvailableTaskGroups(hasProAccess: boolean): readonly TaskGroup[] {
  return hasProAccess ? TASK_GROUPS : FREE_TASK_GROUPS;
}

export interface DayActivity {
  /** Tasks of Today's groups that were completed today. */
  doneTaskCount: number;
  contactCountToday: number;
  contactCountThisWeek: number;
}

export function summarizeDayActivity(touches: Records['touches'], today: CalendarDate): DayActivity {
  const weekStart = getWeekStart(today);
  const weekTouches = [...touches.values()].filter(
    (touch) => touch.localDate >= weekStart && touch.localDate <= today,
  );
  const todayTouches = weekTouches.filter((touch) => touch.localDate === today);
  return {
    doneTaskCount: todayTouches.filter((touch) => touch.taskKind !== null && touch.taskKind !== 'coach')
      .length,
    contactCountToday: new Set(todayTouches.map((touch) => touch.contactId)).size,
    contactCountThisWeek: new Set(weekTouches.map((touch) => touch.contactId)).size,
  };
}

export interface DayTaskCount {
  date: CalendarDate;
  taskCount: number;
}

/** Counts the tasks that become due on each of the 7 days after `today`. */
export function countWeekAheadTasks(
  records: TaskSources,
  groups: readonly TaskGroup[],
  today: CalendarDate,
): DayTaskCount[] {
  return Array.from({ length: 7 }, (_, index) => {
    const date = addDays(today, index + 1);
    const dueTasks = selectDueTasks(records, date);
    return {
      date,
      taskCount: groups.flatMap((group) => dueTasks[group]).filter((task) => task.dueAt === date).length,
    };
  });
}

/** Spreads `cadenceTasks` over two weeks, in order, around the contacts already due then. The first ones stay on Today. */
export function buildBacklogSpreadRequests(
  cadenceTasks: DueTask[],
  contacts: Records['contacts'],
  today: CalendarDate,
): MutationRequest<'contact.snooze'>[] {
  const laterDueDates = [...contacts.values()]
    .filter((contact) => hasReminders(contact) && contact.nextDueAt > today)
    .map((contact) => contact.nextDueAt);
  return distributeDueDates(cadenceTasks, () => BACKLOG_SPREAD_DAYS, laterDueDates, today)
    .filter(({ dueAt }) => dueAt > today)
    .map(({ item, dueAt }) => ({ type: 'contact.snooze', input: { id: item.id, dueAt } }));
}
