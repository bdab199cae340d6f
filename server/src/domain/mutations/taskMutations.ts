import type { Task } from '../records.ts';
import { findRecord, putRecord, type Change, type Records } from '../recordSet.ts';
import { isTaskPending, selectSequenceTasks } from '../sequences.ts';
import { acceptChanges, rejectMutation, type MutationResult } from './result.ts';
import { skipTasks } from './sequenceChanges.ts';
import { logCompletionTouch } from './touchMutations.ts';
import type { Mutation } from './types.ts';

function selectOtherPendingSteps(records: Records, task: Task): Task[] {
  if (task.sequenceId === null) return [];
  return selectSequenceTasks(records, task.sequenceId).filter(
    (step) => step.id !== task.id && isTaskPending(step),
  );
}

/** Saves a done or skipped task, skips the earlier prospecting steps, and ends a sequence with no step left. */
function closeTask(records: Records, closedTask: Task): Change[] {
  const pendingSteps = selectOtherPendingSteps(records, closedTask);
  const supersededSteps =
    closedTask.kind === 'prospecting'
      ? pendingSteps.filter((step) => step.scheduledAt < closedTask.scheduledAt)
      : [];
  const changes = [putRecord('tasks', closedTask), ...skipTasks(supersededSteps)];
  const sequence = findRecord(records.sequences, closedTask.sequenceId);
  if (sequence && pendingSteps.length === supersededSteps.length) {
    changes.push(putRecord('sequences', { ...sequence, status: 'done' }));
  }
  return changes;
}

/** Logs the touch even when another device has closed or replaced the task. */
export function completeTask(records: Records, mutation: Mutation<'task.complete'>): MutationResult {
  if (records.touches.has(mutation.input.touchId)) return rejectMutation('already_applied');
  const task = records.tasks.get(mutation.input.id);
  const touchChanges = logCompletionTouch(records, mutation, task?.kind ?? null);
  if (!task && touchChanges.length === 0) return rejectMutation('not_found');
  if (!task || !isTaskPending(task)) return acceptChanges(touchChanges);
  return acceptChanges([
    ...touchChanges,
    ...closeTask(records, { ...task, status: 'done', completedAt: mutation.localDate }),
  ]);
}

export function skipTask(records: Records, { input }: Mutation<'task.skip'>): MutationResult {
  const task = records.tasks.get(input.id);
  if (!task) return rejectMutation('not_found');
  return acceptChanges(isTaskPending(task) ? closeTask(records, { ...task, status: 'skipped' }) : []);
}

export function snoozeTask(
  records: Records,
  { input: { id, dueAt } }: Mutation<'task.snooze'>,
): MutationResult {
  const task = records.tasks.get(id);
  if (!task) return rejectMutation('not_found');
  if (!isTaskPending(task)) return acceptChanges([]);
  const earlierSteps =
    task.kind === 'prospecting'
      ? selectOtherPendingSteps(records, task).filter((step) => step.dueAt < dueAt)
      : [];
  return acceptChanges(
    [task, ...earlierSteps].map((step) => putRecord('tasks', { ...step, dueAt, status: 'snoozed' })),
  );
}
