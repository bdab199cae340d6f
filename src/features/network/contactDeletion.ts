import type { Records } from '@domain/recordSet';
import { isTaskPending } from '@domain/sequences';

export const DELETION_EFFECTS = [
  'touches',
  'tasks',
  'leads',
  'buyers',
  'properties',
  'introductions',
] as const;

export type DeletionEffect = (typeof DELETION_EFFECTS)[number];

/** Counts the records that deleting `contactIds` erases or detaches. Only pending tasks are counted. */
export function countDeletionEffects(
  records: Records,
  contactIds: ReadonlySet<string>,
): Record<DeletionEffect, number> {
  function countReferences<T>(items: Iterable<T>, getContactId: (item: T) => string | null): number {
    return [...items].map(getContactId).filter((id) => id !== null && contactIds.has(id)).length;
  }

  const pendingTasks = [...records.tasks.values()].filter(isTaskPending);
  const remainingContacts = [...records.contacts.values()].filter(({ id }) => !contactIds.has(id));
  return {
    touches: countReferences(records.touches.values(), (touch) => touch.contactId),
    tasks: countReferences(pendingTasks, (task) => task.contactId),
    leads: countReferences(records.leads.values(), (lead) => lead.contactId),
    buyers: countReferences(records.buyers.values(), (buyer) => buyer.contactId),
    properties: countReferences(records.properties.values(), (property) => property.sellerId),
    introductions: countReferences(remainingContacts, (contact) => contact.referrerContactId),
  };
}
