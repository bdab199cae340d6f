import { getNameKey } from '@/features/contacts/contactSearch';
import { createTextMatcher } from '@/utils/textSearch';
import type { Buyer, Contact } from '@domain/records';
import type { Records } from '@domain/recordSet';
import { compareStrings } from '@domain/text';

export interface BuyerSummary {
  buyer: Buyer;
  contact: Contact;
  matchCount: number;
}

/** Returns the active and the archived buyers, best qualified first. */
export function selectBuyerSummaries(
  records: Pick<Records, 'buyers' | 'contacts'>,
  matchCounts: ReadonlyMap<string, number>,
): BuyerSummary[] {
  const summaries: BuyerSummary[] = [];
  for (const buyer of records.buyers.values()) {
    const contact = records.contacts.get(buyer.contactId);
    if (contact) summaries.push({ buyer, contact, matchCount: matchCounts.get(buyer.id) ?? 0 });
  }
  return summaries.sort(
    (left, right) =>
      right.buyer.score - left.buyer.score ||
      compareStrings(getNameKey(left.contact), getNameKey(right.contact)),
  );
}

/** Searches the name and the city, ignoring case, accents and word order. */
export function searchBuyerSummaries(summaries: readonly BuyerSummary[], query: string): BuyerSummary[] {
  const isMatch = createTextMatcher(query);
  return summaries.filter(({ buyer, contact }) => isMatch(`${contact.name} ${buyer.city ?? ''}`));
}
