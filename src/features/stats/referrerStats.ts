import type { Contact, Property } from '@domain/records';
import { findRecord, type Records } from '@domain/recordSet';
import { compareStrings } from '@domain/text';

const MAX_REFERRER_COUNT = 5;

export interface ReferrerStats {
  contact: Contact;
  /** Not limited to a period: a contact has no date of introduction. */
  introducedCount: number;
  mandateCount: number;
  commissionAmount: number;
}

function countIntroductions(contacts: Records['contacts']): Map<string, ReferrerStats> {
  const statsByReferrerId = new Map<string, ReferrerStats>();
  for (const { referrerContactId } of contacts.values()) {
    const contact = findRecord(contacts, referrerContactId);
    if (!contact) continue;
    const introducedCount = (statsByReferrerId.get(contact.id)?.introducedCount ?? 0) + 1;
    statsByReferrerId.set(contact.id, { contact, introducedCount, mandateCount: 0, commissionAmount: 0 });
  }
  return statsByReferrerId;
}

function compareReferrers(left: ReferrerStats, right: ReferrerStats): number {
  return (
    right.commissionAmount - left.commissionAmount ||
    right.mandateCount - left.mandateCount ||
    right.introducedCount - left.introducedCount ||
    compareStrings(left.contact.name, right.contact.name)
  );
}

/** Credits each of `mandates` and `sales` to the contact who introduced its seller. */
export function rankReferrers(
  contacts: Records['contacts'],
  mandates: readonly Property[],
  sales: readonly Property[],
): ReferrerStats[] {
  const statsByReferrerId = countIntroductions(contacts);
  const findReferrerStats = ({ sellerId }: Property): ReferrerStats | null =>
    findRecord(statsByReferrerId, findRecord(contacts, sellerId)?.referrerContactId);

  for (const property of mandates) {
    const stats = findReferrerStats(property);
    if (stats) stats.mandateCount += 1;
  }
  for (const property of sales) {
    const stats = findReferrerStats(property);
    if (stats) stats.commissionAmount += property.commissionAmount ?? 0;
  }
  return [...statsByReferrerId.values()].sort(compareReferrers).slice(0, MAX_REFERRER_COUNT);
}
