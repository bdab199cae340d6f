import { t } from 'i18next';
import { getAvailableTaskGroups } from '@/features/today/todaySummary';
import type { Reminder } from '@/services/interfaces/reminders';
import type { TimeOfDay } from '@/settings/settingsStore';
import { getLocalDate, getLocalNoon } from '@/utils/localDates';
import { addDays, type CalendarDate } from '@domain/dates';
import { selectDueTasks, type DueTask, type TaskGroup } from '@domain/dueTasks';
import { getEntitlements } from '@domain/entitlements';
import type { Records } from '@domain/recordSet';
import { isTaskPending } from '@domain/sequences';

const DIGEST_DAY_COUNT = 30;
const MAX_NAME_COUNT = 3;
const TODAY_PATH = '/';

function getDeliveryTime(date: CalendarDate, { hour, minute }: TimeOfDay): Date {
  const deliverAt = getLocalNoon(date);
  deliverAt.setHours(hour, minute);
  return deliverAt;
}

function mapSequencesToFirstDueDate(tasks: Records['tasks']): Map<string | null, CalendarDate> {
  const dueDates = new Map<string | null, CalendarDate>();
  for (const task of tasks.values()) {
    if (!isTaskPending(task)) continue;
    const dueAt = dueDates.get(task.sequenceId);
    if (dueAt === undefined || task.dueAt < dueAt) dueDates.set(task.sequenceId, task.dueAt);
  }
  return dueDates;
}

/**
 * Returns the rows that Today will hold on `lastDate`, each with the `dueAt` on which it first appears.
 * Filtering them by date is much cheaper than selecting and sorting the tasks of every day.
 */
function selectUpcomingTasks(records: Records, lastDate: CalendarDate): Record<TaskGroup, DueTask[]> {
  const dueTasks = selectDueTasks(records, lastDate);
  const firstDueDates = mapSequencesToFirstDueDate(records.tasks);
  // A prospecting sequence has one row, for its latest due step. The row appears with the earliest one.
  const prospecting = dueTasks.prospecting.map((row) =>
    'task' in row ? { ...row, dueAt: firstDueDates.get(row.task.sequenceId) ?? row.dueAt } : row,
  );
  return { ...dueTasks, prospecting };
}

function getSubjectName(task: DueTask): string | undefined {
  return task.kind === 'cadence' ? task.contact.name : (task.contact?.name ?? task.property?.title);
}

function formatNameList(names: string[]): string {
  if (names.length < 2) return names.join('');
  return t('reminders.digest.nameList', {
    firstItems: names.slice(0, -1).join(', '),
    lastItem: names.at(-1),
  });
}

/** Names the tasks that become due on `date` before the overdue ones, so that consecutive digests differ. */
function formatDigestBody(tasks: DueTask[], date: CalendarDate): string {
  const newTasks = tasks.filter((task) => task.dueAt === date);
  const namedTasks = [...new Set([...newTasks, ...tasks.slice(0, MAX_NAME_COUNT)])].slice(0, MAX_NAME_COUNT);
  const names = formatNameList([...new Set(namedTasks.flatMap((task) => getSubjectName(task) ?? []))]);
  return t(tasks.length > MAX_NAME_COUNT ? 'reminders.digest.firstNames' : 'reminders.digest.allNames', {
    names,
  });
}

/**
 * Returns a digest for each of the next 30 occurrences of `time`, except on days when Today will be empty.
 * A digest counts what Today will show if no task is completed until then, on the plan in force at that time.
 */
export function buildDigests(records: Records, time: TimeOfDay, now: Date): Reminder[] {
  const today = getLocalDate(now);
  const firstDate = getDeliveryTime(today, time) > now ? today : addDays(today, 1);
  const upcomingTasks = selectUpcomingTasks(records, addDays(firstDate, DIGEST_DAY_COUNT - 1));
  const dates = Array.from({ length: DIGEST_DAY_COUNT }, (_, index) => addDays(firstDate, index));

  return dates.flatMap((date) => {
    const deliverAt = getDeliveryTime(date, time);
    const { hasProAccess } = getEntitlements(records.profile, deliverAt.toISOString());
    const tasks = getAvailableTaskGroups(hasProAccess).flatMap((group) =>
      upcomingTasks[group].filter((task) => task.dueAt <= date),
    );
    if (tasks.length === 0) return [];
    const title = t('reminders.digest.title', { count: tasks.length });
    return { deliverAt, title, body: formatDigestBody(tasks, date), path: TODAY_PATH };
  });
}
