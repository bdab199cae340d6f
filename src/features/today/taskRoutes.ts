import type { DueTask } from '@domain/dueTasks';
import type { Records } from '@domain/recordSet';

/** Returns the route of the record that a task is about. */
export function getTaskRoute(task: DueTask, leads: Records['leads']): string {
  if (task.kind === 'cadence') return `/contacts/${task.contact.id}`;
  if (task.kind !== 'prospecting') return `/properties/${task.property?.id}`;
  const lead = [...leads.values()].find(({ sequenceId }) => sequenceId === task.task.sequenceId);
  return `/leads/${lead?.id}`;
}
