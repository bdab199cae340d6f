import type { BuyerCriteria } from '../../src/domain/records.ts';
import type { AccountBuilder } from './AccountBuilder.ts';
import { addContact } from './contacts.ts';

export interface BuyerSeed {
  contact: { name: string; notes: string; referrerName?: string };
  search: Partial<Omit<BuyerCriteria, 'financing' | 'urgency'>>;
  qualification: Partial<Pick<BuyerCriteria, 'financing' | 'urgency'>>;
  daysAgo: { created: number; lastTouch: number; archived?: number };
  dismissedPropertyTitle?: string;
}

export function addBuyer(builder: AccountBuilder, seed: BuyerSeed): void {
  const { daysAgo } = seed;
  const contactId = addContact(builder, {
    ...seed.contact,
    segment: 'prospect',
    consentStatus: 'granted',
    createdDaysAgo: daysAgo.created,
    touches: [
      { daysAgo: daysAgo.created, channel: 'meeting', note: 'Went through the search and the budget.' },
      { daysAgo: daysAgo.lastTouch, channel: 'whatsapp', note: 'Shared the latest listings.' },
    ],
  });
  const id = builder.random.generateId();
  builder.applyRequest(daysAgo.created, {
    type: 'buyer.create',
    input: { id, contactId, ...seed.search, ...seed.qualification },
  });

  if (daysAgo.archived !== undefined) {
    const archivedAt = builder.generateTimestamp(daysAgo.archived);
    builder.applyRequest(daysAgo.archived, { type: 'buyer.update', input: { id, changes: { archivedAt } } });
  }
  if (seed.dismissedPropertyTitle) {
    const propertyId = builder.getPropertyId(seed.dismissedPropertyTitle);
    builder.applyRequest(0, {
      type: 'match.setDismissed',
      input: { id: builder.random.generateId(), buyerId: id, propertyId, dismissed: true },
    });
  }
}
