import type { CalendarDate } from '../dates.ts';
import type { Sequence, SequenceStatus, Task } from '../records.ts';
import { deleteRecord, deleteRecords, putRecord, type Change, type Records } from '../recordSet.ts';
import { isTaskPending, planSteps, selectSequenceTasks } from '../sequences.ts';
import type { SequenceIds } from './types.ts';

export function hasUsedSequenceId(records: Records, { sequenceId, taskIds }: SequenceIds): boolean {
  return records.sequences.has(sequenceId) || taskIds.some((taskId) => records.tasks.has(taskId));
}

function getSequenceStatus(tasks: Task[]): SequenceStatus {
  return tasks.some(isTaskPending) ? 'active' : 'done';
}

function putSequenceWithTasks(sequence: Omit<Sequence, 'status'>, tasks: Task[]): Change[] {
  return [
    putRecord('sequences', { ...sequence, status: getSequenceStatus(tasks) }),
    ...tasks.map((task) => putRecord('tasks', task)),
  ];
}

export function startSequence(
  sequence: Omit<Sequence, 'status'>,
  taskIds: string[],
  today: CalendarDate,
): Change[] {
  const tasks = planSteps(sequence.kind, sequence.startAt, today).map((step, index): Task => {
    const id = taskIds[index];
    if (id === undefined)
      throw new RangeError(`taskIds has no id for a step: kind=${sequence.kind}, index=${index}`);
    return {
      ...step,
      id,
      ownerId: sequence.ownerId,
      kind: sequence.kind,
      contactId: sequence.contactId,
      sequenceId: sequence.id,
      propertyId: sequence.propertyId,
      titleParams: {},
      scheduledAt: step.dueAt,
      completedAt: null,
    };
  });
  return putSequenceWithTasks(sequence, tasks);
}

/** Plans the steps again from `startAt`. Completed steps stay completed. */
export function rescheduleSequence(
  records: Records,
  sequence: Sequence,
  startAt: CalendarDate,
  today: CalendarDate,
): Change[] {
  if (startAt === sequence.startAt) return [];
  const steps = planSteps(sequence.kind, startAt, today);
  const tasks = selectSequenceTasks(records, sequence.id).map((task): Task => {
    const step = steps.find(({ title }) => title === task.title) ?? task;
    return {
      ...task,
      scheduledAt: step.dueAt,
      dueAt: step.dueAt,
      status: task.status === 'done' ? 'done' : step.status,
    };
  });
  return putSequenceWithTasks({ ...sequence, startAt }, tasks);
}

export function reassignSequence(records: Records, sequence: Sequence, contactId: string | null): Change[] {
  if (contactId === sequence.contactId) return [];
  const tasks = selectSequenceTasks(records, sequence.id).map((task) => ({ ...task, contactId }));
  return putSequenceWithTasks({ ...sequence, contactId }, tasks);
}

export function skipTasks(tasks: Task[]): Change[] {
  return tasks.map((task) => putRecord('tasks', { ...task, status: 'skipped' }));
}

export function stopSequence(records: Records, sequence: Sequence | undefined): Change[] {
  if (!sequence) return [];
  return [
    putRecord('sequences', { ...sequence, status: 'stopped' }),
    ...skipTasks(selectSequenceTasks(records, sequence.id).filter(isTaskPending)),
  ];
}

export function deleteSequence(records: Records, sequenceId: string): Change[] {
  return [
    deleteRecord('sequences', sequenceId),
    ...deleteRecords('tasks', selectSequenceTasks(records, sequenceId)),
  ];
}
