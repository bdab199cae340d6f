import { calculateNextDueDate } from '../cadence.ts';
import type { CalendarDate } from '../dates.ts';
import type { Contact, TaskKind, Touch } from '../records.ts';
import {
  deleteRecord,
  filterByField,
  findRecord,
  putRecord,
  type Change,
  type Records,
} from '../recordSet.ts';
import { compareTouchesNewestFirst } from '../touches.ts';
import { acceptChanges, rejectMutation, type MutationResult } from './result.ts';
import type { Mutation } from './types.ts';

function restartCadence(contact: Contact, touch: Touch): Contact {
  return {
    ...contact,
    lastTouchAt: touch.at,
    lastTouchDate: touch.localDate,
    nextDueAt: calculateNextDueDate(contact, touch.localDate),
  };
}

function isLatestTouch({ lastTouchAt, lastTouchDate }: Contact, touch: Touch): boolean {
  if (lastTouchAt === null || lastTouchDate === null) return true;
  return compareTouchesNewestFirst(touch, { at: lastTouchAt, localDate: lastTouchDate }) <= 0;
}

function logTouch(contact: Contact, touch: Touch): Change[] {
  const changes = [putRecord('touches', touch)];
  if (isLatestTouch(contact, touch)) changes.push(putRecord('contacts', restartCadence(contact, touch)));
  return changes;
}

/** Returns the touch that Done logs, or no change when the task has no contact. */
export function logCompletionTouch(
  records: Records,
  { input, occurredAt, localDate }: Mutation<'task.complete' | 'property.completeFollowUp'>,
  taskKind: TaskKind | null,
): Change[] {
  const contact = findRecord(records.contacts, input.contactId);
  if (!contact) return [];
  return logTouch(contact, {
    id: input.touchId,
    ownerId: contact.ownerId,
    contactId: contact.id,
    channel: input.channel,
    note: input.note ?? '',
    at: occurredAt,
    localDate,
    taskKind,
  });
}

function setLatestTouch(contact: Contact, latestTouch: Touch | undefined, today: CalendarDate): Contact {
  if (!latestTouch) return { ...contact, lastTouchAt: null, lastTouchDate: null, nextDueAt: today };
  // An edit that keeps the date of the latest touch must not undo a snooze.
  if (latestTouch.localDate === contact.lastTouchDate) return { ...contact, lastTouchAt: latestTouch.at };
  return restartCadence(contact, latestTouch);
}

/** Updates the contact of `touch` for a history in which `touch` is replaced, or removed when `replacement` is null. */
function reviseTouchHistory(
  records: Records,
  touch: Touch,
  replacement: Touch | null,
  today: CalendarDate,
): Change[] {
  const contact = records.contacts.get(touch.contactId);
  if (!contact) return [];
  const history = filterByField(records.touches, 'contactId', contact.id).filter(({ id }) => id !== touch.id);
  if (replacement) history.push(replacement);
  const [latestTouch] = history.sort(compareTouchesNewestFirst);
  return [putRecord('contacts', setLatestTouch(contact, latestTouch, today))];
}

export function createTouch(records: Records, { input }: Mutation<'touch.create'>): MutationResult {
  if (records.touches.has(input.id)) return rejectMutation('already_applied');
  const contact = records.contacts.get(input.contactId);
  if (!contact) return rejectMutation('not_found');
  return acceptChanges(logTouch(contact, { ownerId: contact.ownerId, note: '', taskKind: null, ...input }));
}

export function updateTouch(
  records: Records,
  { input, localDate }: Mutation<'touch.update'>,
): MutationResult {
  const touch = records.touches.get(input.id);
  if (!touch) return rejectMutation('not_found');
  const updatedTouch = { ...touch, ...input.changes };
  return acceptChanges([
    putRecord('touches', updatedTouch),
    ...reviseTouchHistory(records, touch, updatedTouch, localDate),
  ]);
}

export function deleteTouch(
  records: Records,
  { input, localDate }: Mutation<'touch.delete'>,
): MutationResult {
  const touch = records.touches.get(input.id);
  if (!touch) return acceptChanges([]);
  return acceptChanges([
    deleteRecord('touches', touch.id),
    ...reviseTouchHistory(records, touch, null, localDate),
  ]);
}
