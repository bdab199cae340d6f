import type { DueTask, TaskGroup } from '@domain/dueTasks';

const COLLAPSED_ROW_COUNT = 5;

export type TodayListItem = { key: string } & (
  | { type: 'header'; group: TaskGroup; taskCount: number }
  | { type: 'task'; task: DueTask; isFirst: boolean; isLast: boolean }
  | { type: 'toggle'; group: TaskGroup; taskCount: number; isExpanded: boolean }
);

/** Returns one group's part of the flat list that FlashList needs. */
export function buildGroupItems(group: TaskGroup, tasks: DueTask[], isExpanded: boolean): TodayListItem[] {
  const taskCount = tasks.length;
  if (taskCount === 0) return [];
  const hasToggle = taskCount > COLLAPSED_ROW_COUNT;
  const items: TodayListItem[] = [{ key: `header-${group}`, type: 'header', group, taskCount }];
  (isExpanded ? tasks : tasks.slice(0, COLLAPSED_ROW_COUNT)).forEach((task, index) => {
    items.push({
      key: task.id,
      type: 'task',
      task,
      isFirst: index === 0,
      isLast: !hasToggle && index === taskCount - 1,
    });
  });
  if (hasToggle) items.push({ key: `toggle-${group}`, type: 'toggle', group, taskCount, isExpanded });
  return items;
}
