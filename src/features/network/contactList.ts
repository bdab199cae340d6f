import { getNameKey, sortContactsByName } from '@/features/contacts/contactSearch';
import { hasReminders } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import { SEGMENTS, type Contact, type Segment } from '@domain/records';
import { compareStrings } from '@domain/text';

export const SORT_ORDERS = ['dueDate', 'name'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];
export type SegmentFilter = Segment | 'all';

/** Sorts after every real due date. */
const NO_DUE_DATE = '9999-12-31';

export function parseSegment(routeParameter: string | undefined): Segment | undefined {
  return SEGMENTS.find((segment) => segment === routeParameter);
}

function getDueDateKey(contact: Contact): string {
  return (hasReminders(contact) ? contact.nextDueAt : NO_DUE_DATE) + getNameKey(contact);
}

/** By due date, the name breaks ties and contacts without reminders come last. */
export function sortContacts(contacts: Iterable<Contact>, sortOrder: SortOrder): Contact[] {
  if (sortOrder === 'name') return sortContactsByName(contacts);
  return [...contacts]
    .map((contact) => ({ contact, key: getDueDateKey(contact) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ contact }) => contact);
}

export function filterBySegment(contacts: readonly Contact[], filter: SegmentFilter): readonly Contact[] {
  return filter === 'all' ? contacts : contacts.filter((contact) => contact.segment === filter);
}

export function countOverdueContacts(contacts: readonly Contact[], today: CalendarDate): number {
  return contacts.filter((contact) => hasReminders(contact) && contact.nextDueAt < today).length;
}
