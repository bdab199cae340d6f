import { calculateNextDueDate } from '../cadence.ts';
import type { CalendarDate } from '../dates.ts';
import type { Contact } from '../records.ts';
import {
  deleteRecord,
  deleteRecords,
  filterByField,
  putRecord,
  type Change,
  type Records,
} from '../recordSet.ts';
import { deleteBuyerWithMatches } from './buyerMutations.ts';
import { acceptChanges, rejectMutation, type MutationResult } from './result.ts';
import type { ContactChanges, Mutation, MutationMetadata } from './types.ts';

/** A contact without touches keeps the due date, unless it is more than one new cadence away. */
function recalculateDueDate(contact: Contact, today: CalendarDate): CalendarDate {
  if (contact.lastTouchDate !== null) return calculateNextDueDate(contact, contact.lastTouchDate);
  const latestDueDate = calculateNextDueDate(contact, today);
  return contact.nextDueAt < latestDueDate ? contact.nextDueAt : latestDueDate;
}

/** Merges `changes` and updates `nextDueAt` and `consentAt` when the fields they depend on change. */
export function mergeContactChanges(
  contact: Contact,
  changes: ContactChanges,
  metadata: MutationMetadata,
): Contact {
  const merged = { ...contact, ...changes };
  const hasCadenceChanged = merged.segment !== contact.segment || merged.cadenceDays !== contact.cadenceDays;
  if (hasCadenceChanged && changes.nextDueAt === undefined) {
    merged.nextDueAt = recalculateDueDate(merged, metadata.localDate);
  }
  if (merged.consentStatus !== contact.consentStatus && changes.consentAt === undefined) {
    merged.consentAt = merged.consentStatus === 'unknown' ? null : metadata.occurredAt;
  }
  return merged;
}

function validateContact(records: Records, contact: Contact): MutationResult {
  if (contact.referrerContactId === contact.id) return rejectMutation('invalid_input');
  if (contact.referrerContactId !== null && !records.contacts.has(contact.referrerContactId))
    return rejectMutation('not_found');
  return acceptChanges([putRecord('contacts', contact)]);
}

export function createContact(
  records: Records,
  { input, occurredAt }: Mutation<'contact.create'>,
): MutationResult {
  if (records.contacts.has(input.id)) return rejectMutation('already_applied');
  const consentStatus = input.consentStatus ?? 'unknown';
  return validateContact(records, {
    ownerId: records.profile.id,
    phoneE164: null,
    email: null,
    cadenceDays: null,
    lastTouchAt: null,
    lastTouchDate: null,
    notes: '',
    referrerContactId: null,
    greetingName: null,
    birthday: null,
    remindersPaused: false,
    consentStatus,
    consentAt: consentStatus === 'unknown' ? null : occurredAt,
    createdAt: occurredAt,
    ...input,
  });
}

export function updateContact(records: Records, mutation: Mutation<'contact.update'>): MutationResult {
  const contact = records.contacts.get(mutation.input.id);
  if (!contact) return rejectMutation('not_found');
  return validateContact(records, mergeContactChanges(contact, mutation.input.changes, mutation));
}

export function snoozeContact(records: Records, { input }: Mutation<'contact.snooze'>): MutationResult {
  const contact = records.contacts.get(input.id);
  if (!contact) return rejectMutation('not_found');
  return acceptChanges([putRecord('contacts', { ...contact, nextDueAt: input.dueAt })]);
}

function clearContactReferences(records: Records, contactId: string): Change[] {
  return [
    ...filterByField(records.contacts, 'referrerContactId', contactId).map((contact) =>
      putRecord('contacts', { ...contact, referrerContactId: null }),
    ),
    ...filterByField(records.properties, 'sellerId', contactId).map((property) =>
      putRecord('properties', { ...property, sellerId: null }),
    ),
    ...filterByField(records.sequences, 'contactId', contactId).map((sequence) =>
      putRecord('sequences', { ...sequence, contactId: null, status: 'stopped' }),
    ),
  ];
}

export function deleteContact(
  records: Records,
  { input: { id } }: Mutation<'contact.delete'>,
): MutationResult {
  if (!records.contacts.has(id)) return acceptChanges([]);
  return acceptChanges([
    deleteRecord('contacts', id),
    ...deleteRecords('touches', filterByField(records.touches, 'contactId', id)),
    ...deleteRecords('tasks', filterByField(records.tasks, 'contactId', id)),
    ...deleteRecords('leads', filterByField(records.leads, 'contactId', id)),
    ...filterByField(records.buyers, 'contactId', id).flatMap((buyer) =>
      deleteBuyerWithMatches(records, buyer.id),
    ),
    ...clearContactReferences(records, id),
  ]);
}
