import { createId } from '@/utils/ids';
import { calculateNextDueDate } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import type { MutationRequest } from '@domain/mutations/types';
import type { Contact } from '@domain/records';

export type NewContactDetails = Pick<Contact, 'name' | 'phoneE164'>;

/** A form's contact. With `newContact`, the contact is created when the form is saved. */
export interface ContactSelection {
  id: string;
  newContact?: NewContactDetails;
}

export function selectNewContact(newContact: NewContactDetails): ContactSelection {
  return { id: createId(), newContact };
}

/** Returns the mutations to submit before those that refer to `selection.id`. A new contact is a prospect, due after one cadence. */
export function buildContactSelectionRequests(
  selection: ContactSelection | null,
  today: CalendarDate,
): MutationRequest[] {
  if (!selection?.newContact) return [];
  const nextDueAt = calculateNextDueDate({ segment: 'prospect', cadenceDays: null }, today);
  return [
    {
      type: 'contact.create',
      input: { id: selection.id, ...selection.newContact, segment: 'prospect', source: 'manual', nextDueAt },
    },
  ];
}
