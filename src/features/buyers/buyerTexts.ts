import { t } from 'i18next';
import { composeGreeting, getDefaultTone } from '@/features/tasks/messages';
import { capitalizeFirstLetter, getFormatters } from '@/i18n/formatters';
import type { ScoredMatch } from '@domain/matches';
import type { BuyerCriteria, Contact, PropertyDetails } from '@domain/records';

export function joinCaptionParts(parts: readonly (string | null)[]): string {
  return capitalizeFirstLetter(parts.filter(Boolean).join(' · '));
}

export function describeBudget(
  { budgetMin, budgetMax }: BuyerCriteria,
  formatAmount = getFormatters().formatCompactMoney,
): string | null {
  const min = budgetMin ? formatAmount(budgetMin) : null;
  const max = budgetMax === null ? null : formatAmount(budgetMax);
  if (min && max) return t('buyers.budget.range', { min, max });
  if (max) return t('buyers.budget.max', { max });
  return min && t('buyers.budget.min', { min });
}

/** Such as `Flat · 3+ rooms · Lyon`. It is empty when all three are blank. */
export function describePropertyCriteria({ type, roomsMin, city }: BuyerCriteria): string {
  return joinCaptionParts([
    type && t(`terms.propertyType.${type}`),
    roomsMin ? t('buyers.roomsMin', { count: roomsMin }) : null,
    city,
  ]);
}

export function describeSearch(buyer: BuyerCriteria): string {
  return joinCaptionParts([describePropertyCriteria(buyer), describeBudget(buyer)]) || t('buyers.noCriteria');
}

function describeFirstMissedCriterion({ buyer, results }: ScoredMatch): string | null {
  if (buyer.type !== null && !results.isTypeMet) return t(`buyers.propertySection.typeMissed.${buyer.type}`);
  if (buyer.city !== null && !results.isCityMet)
    return t('buyers.propertySection.cityMissed', { city: buyer.city });
  if (buyer.roomsMin !== null && !results.isRoomsMet)
    return t('buyers.propertySection.roomsMissed', { count: buyer.roomsMin });
  return null;
}

/** Returns the budget, followed by what the property lacks or else by the financing. */
export function describeMatchedBuyer(match: ScoredMatch): string {
  const { financing } = match.buyer;
  const financingText = financing && t(`buyers.financing.${financing}`).toLowerCase();
  return joinCaptionParts([
    describeBudget(match.buyer),
    describeFirstMissedCriterion(match) ?? financingText,
  ]);
}

export function composeMatchMessage(
  contact: Contact,
  { title, city, type, rooms, price }: PropertyDetails,
): string {
  const property = t(`buyers.message.property.${type}`);
  const description =
    rooms === 0
      ? property
      : t('buyers.message.withRooms', { property, rooms: t('units.rooms', { count: rooms }) });
  return t(`buyers.message.${getDefaultTone(contact)}`, {
    greeting: composeGreeting(contact),
    description,
    title,
    city,
    price: getFormatters().formatMoney(price),
  });
}
