import type { CloseReason, PropertyDetails } from '../../src/domain/records.ts';
import { PROSPECTING_STEPS } from '../../src/domain/sequences.ts';
import type { AccountBuilder } from './AccountBuilder.ts';
import { addContact } from './contacts.ts';
import { completePastSteps } from './sequences.ts';

export interface LeadSeed {
  name: string;
  listing: { listingText: string; listedPrice: number };
  startDaysAgo: number;
  hasConsent?: boolean;
  /** Steps due within this many past days stay open. */
  overdueDayCount?: number;
  conversion?: PropertyDetails & { daysAgo: number };
  closure?: { daysAgo: number; closeReason: CloseReason };
}

export function addLead(builder: AccountBuilder, seed: LeadSeed): void {
  const { startDaysAgo, conversion, closure } = seed;
  const contactId = addContact(builder, {
    name: seed.name,
    segment: 'prospect',
    email: null,
    remindersPaused: true,
    consentStatus: seed.hasConsent ? 'granted' : 'unknown',
    createdDaysAgo: startDaysAgo,
  });
  const id = builder.random.generateId();
  const sequenceId = builder.random.generateId();
  const taskIds = PROSPECTING_STEPS.map(() => builder.random.generateId());
  builder.applyRequest(startDaysAgo, {
    type: 'lead.create',
    input: { id, contactId, sequenceId, taskIds, ...seed.listing },
  });
  completePastSteps(builder, sequenceId, (conversion ?? closure)?.daysAgo ?? seed.overdueDayCount ?? 0);

  if (conversion) {
    const { daysAgo, ...details } = conversion;
    builder.applyRequest(daysAgo, {
      type: 'lead.convert',
      input: { id, propertyId: builder.random.generateId(), ...details },
    });
  }
  if (closure) {
    builder.applyRequest(closure.daysAgo, {
      type: 'lead.close',
      input: { id, closeReason: closure.closeReason },
    });
  }
}
