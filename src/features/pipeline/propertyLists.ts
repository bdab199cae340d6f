import { createTextMatcher } from '@/utils/textSearch';
import type { CalendarDate } from '@domain/dates';
import { STAGES, type Property, type Stage } from '@domain/records';
import { findRecord, type Records } from '@domain/recordSet';
import { compareStrings } from '@domain/text';

/** The stages from prospect to sold, in order. */
export const FUNNEL_STAGES: readonly Stage[] = STAGES.filter((stage) => stage !== 'lost');

function compareProperties(left: Property, right: Property): number {
  return (
    STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage) ||
    compareStrings(left.nextFollowUpAt ?? '', right.nextFollowUpAt ?? '') ||
    compareStrings(right.soldAt ?? right.stageChangedAt, left.soldAt ?? left.stageChangedAt) ||
    compareStrings(left.id, right.id)
  );
}

/** Sorts by stage, then by the earliest follow-up. Sold and lost properties are newest first. */
export function sortProperties(properties: Iterable<Property>): Property[] {
  return [...properties].sort(compareProperties);
}

export function filterByStage(properties: readonly Property[], stage: Stage): Property[] {
  return properties.filter((property) => property.stage === stage);
}

export function sumPrices(properties: readonly Property[]): number {
  return properties.reduce((sum, property) => sum + property.price, 0);
}

/** Returns the first stage with a due follow-up, or else the first stage with a property. */
export function getInitialStage(sortedProperties: readonly Property[], today: CalendarDate): Stage {
  const dueProperty = sortedProperties.find(
    ({ nextFollowUpAt }) => nextFollowUpAt !== null && nextFollowUpAt <= today,
  );
  return (dueProperty ?? sortedProperties[0])?.stage ?? 'prospect';
}

/** Searches title, city and seller name, ignoring case, accents and word order. */
export function searchProperties(
  properties: readonly Property[],
  contacts: Records['contacts'],
  query: string,
): Property[] {
  const isMatch = createTextMatcher(query);
  return properties.filter(({ title, city, sellerId }) =>
    isMatch([title, city, findRecord(contacts, sellerId)?.name].join(' ')),
  );
}
