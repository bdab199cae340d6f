import type { DueTask } from '@domain/dueTasks';
import type { Contact } from '@domain/records';
import type { Records } from '@domain/recordSet';

/** Returns what a pipeline, post-sale or prospecting task is about, for its row on Today. */
export function describeSellerTask(task: DueTask): string {
  if (task.kind === 'cadence') return '';
  return task.kind === 'pipeline' ? task.property.title : task.task.title;
}

/** Returns the prefilled WhatsApp text of a pipeline, post-sale or prospecting task. */
export function composeSellerTaskMessage(_task: DueTask, _contact: Contact, _records: Records): string {
  return '';
}
