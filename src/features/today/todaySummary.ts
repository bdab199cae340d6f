import { addDays, getWeekStart, type CalendarDate } from '@domain/dates';
import {
  selectDueTasks,
  TASK_GROUPS,
  type DueTask,
  type TaskGroup,
  type TaskSources,
} from '@domain/dueTasks';
import type { Touch } from '@domain/records';
import type { Records } from '@domain/recordSet';

const DAYS_PER_WEEK = 7;
const FREE_TASK_GROUPS = ['cadence'] as const;

export function getAvailableTaskGroups(hasProAccess: boolean): readonly TaskGroup[] {
  return hasProAccess ? TASK_GROUPS : FREE_TASK_GROUPS;
}

export interface DayActivity {
  /** The contacts for whom a task of Today's groups was completed today. */
  completedContactIds: ReadonlySet<string>;
  contactCountToday: number;
  contactCountThisWeek: number;
}

function collectContactIds(touches: readonly Touch[]): Set<string> {
  return new Set(touches.map((touch) => touch.contactId));
}

export function summarizeDayActivity(touches: Records['touches'], today: CalendarDate): DayActivity {
  const weekStart = getWeekStart(today);
  const weekTouches = [...touches.values()].filter(
    (touch) => touch.localDate >= weekStart && touch.localDate <= today,
  );
  const todayTouches = weekTouches.filter((touch) => touch.localDate === today);
  const taskTouches = todayTouches.filter(({ taskKind }) => taskKind !== null && taskKind !== 'coach');
  return {
    completedContactIds: collectContactIds(taskTouches),
    contactCountToday: collectContactIds(todayTouches).size,
    contactCountThisWeek: collectContactIds(weekTouches).size,
  };
}

export interface DayProgress {
  doneCount: number;
  remainingCount: number;
}

/**
 * Counts people, because Done on a seller's task also completes their cadence task, which would change a total
 * of tasks. A person is done when none of their tasks remains. A task without a contact counts as one person.
 */
export function calculateDayProgress(
  remainingTasks: readonly DueTask[],
  completedContactIds: ReadonlySet<string>,
): DayProgress {
  const remainingIds = new Set(remainingTasks.map((task) => task.contact?.id ?? task.id));
  return {
    doneCount: [...completedContactIds].filter((id) => !remainingIds.has(id)).length,
    remainingCount: remainingIds.size,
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
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(today, index + 1);
    const dueTasks = selectDueTasks(records, date);
    return {
      date,
      taskCount: groups.flatMap((group) => dueTasks[group]).filter((task) => task.dueAt === date).length,
    };
  });
}
