import { createId } from '@/utils/ids';
import { getLocalDate } from '@/utils/localDates';
import { hasReminders } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import type { DueTask } from '@domain/dueTasks';
import type { MutationRequest } from '@domain/mutations/types';
import type { Channel, Contact } from '@domain/records';

/** Identifies a task. For a cadence task, `id` is the contact's. */
export type TaskReference = Pick<DueTask, 'kind' | 'id' | 'dueAt'>;

export interface TouchDetails {
  channel: Channel;
  note?: string;
}

function isCadenceTaskDue(contact: Contact, today: CalendarDate): boolean {
  return hasReminders(contact) && contact.nextDueAt <= today;
}

/** A contact without reminders keeps a `nextDueAt`, but has no cadence task. */
export function isTaskDue(task: TaskReference, contact: Contact, today: CalendarDate): boolean {
  return task.kind === 'cadence' ? isCadenceTaskDue(contact, today) : task.dueAt <= today;
}

/** A touch made now counts toward the day's progress when it completes a due cadence task. */
export function buildTouchRequest(contact: Contact, details: TouchDetails): MutationRequest<'touch.create'> {
  const now = new Date();
  const localDate = getLocalDate(now);
  const taskKind = isCadenceTaskDue(contact, localDate) ? 'cadence' : null;
  return {
    type: 'touch.create',
    input: { id: createId(), contactId: contact.id, at: now.toISOString(), localDate, taskKind, ...details },
  };
}

export function buildCompletionRequest(
  task: TaskReference,
  contact: Contact | null,
  details: TouchDetails,
): MutationRequest {
  if (task.kind === 'cadence' && contact) return buildTouchRequest(contact, details);
  return {
    type: task.kind === 'pipeline' ? 'property.completeFollowUp' : 'task.complete',
    input: { id: task.id, contactId: contact?.id ?? null, touchId: createId(), ...details },
  };
}

export function buildSnoozeRequest({ kind, id }: TaskReference, dueAt: CalendarDate): MutationRequest {
  if (kind === 'cadence') return { type: 'contact.snooze', input: { id, dueAt } };
  return { type: kind === 'pipeline' ? 'property.snooze' : 'task.snooze', input: { id, dueAt } };
}
