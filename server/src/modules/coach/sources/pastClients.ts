import { hasReminders, isOnCadence } from '../../../domain/cadence.ts';
import { addDays, type CalendarDate } from '../../../domain/dates.ts';
import { isOpenStage } from '../../../domain/pipeline.ts';
import type { Records } from '../../../domain/recordSet.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';
import { compareByOldestTouch, hasTouchSince } from './lastTouch.ts';

const REFERRAL_REQUEST_INTERVAL_DAYS = 180;
const RECENT_TOUCH_DAYS = 30;
/** The post-sale sequence has its own referral request. */
const RECENT_SALE_DAYS = 90;

function selectCurrentClientIds({ properties, buyers }: Records, today: CalendarDate): Set<string | null> {
  const recentSaleDate = addDays(today, -RECENT_SALE_DAYS);
  const sellerIds = [...properties.values()]
    .filter(({ stage, soldAt }) => isOpenStage(stage) || (soldAt !== null && soldAt >= recentSaleDate))
    .map(({ sellerId }) => sellerId);
  const buyerContactIds = [...buyers.values()]
    .filter(({ archivedAt }) => archivedAt === null)
    .map(({ contactId }) => contactId);
  return new Set([...sellerIds, ...buyerContactIds]);
}

/** Only a client who is on cadence is asked: after a long gap, a check-in must come before a request. */
export function suggestReferralRequests(records: Records, today: CalendarDate): Suggestion[] {
  const currentClientIds = selectCurrentClientIds(records, today);
  const recentTouchDate = addDays(today, -RECENT_TOUCH_DAYS);
  const relevantSince = addDays(today, -REFERRAL_REQUEST_INTERVAL_DAYS);
  return [...records.contacts.values()]
    .filter(
      (contact) => contact.segment === 'client' && hasReminders(contact) && !currentClientIds.has(contact.id),
    )
    .filter((contact) => isOnCadence(contact, today) && !hasTouchSince(contact, recentTouchDate))
    .sort(compareByOldestTouch)
    .map(({ id }) => createSuggestion('coach.referral', { contactId: id, relevantSince }));
}
