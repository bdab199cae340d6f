import { getCityKey } from './cities.ts';
import {
  evaluateCriteria,
  getBuyerCityKey,
  MIN_MATCH_SCORE,
  sumMatchPoints,
  type CriteriaResults,
} from './matchScore.ts';
import { isOpenStage } from './pipeline.ts';
import type { Buyer, Property, Stage } from './records.ts';
import type { Records } from './recordSet.ts';
import { compareStrings } from './text.ts';

export type MatchRecords = Pick<Records, 'buyers' | 'properties' | 'matches'>;

/** An active buyer and an open property that score at least `MIN_MATCH_SCORE`. */
export interface ScoredMatch {
  buyer: Buyer;
  property: Property;
  score: number;
  results: CriteriaResults;
  isDismissed: boolean;
}

const STAGES_WITH_MANDATE: readonly Stage[] = ['mandate', 'offer', 'agreement', 'sold'];

/** A property can be sent to a buyer only once the agent holds its mandate. */
export function hasMandate(stage: Stage): boolean {
  return STAGES_WITH_MANDATE.includes(stage);
}

function groupDismissedPropertyIds(matches: Records['matches']): Map<string, Set<string>> {
  const propertyIdsByBuyerId = new Map<string, Set<string>>();
  for (const { buyerId, propertyId, dismissed } of matches.values()) {
    if (!dismissed) continue;
    const propertyIds = propertyIdsByBuyerId.get(buyerId) ?? new Set<string>();
    propertyIdsByBuyerId.set(buyerId, propertyIds.add(propertyId));
  }
  return propertyIdsByBuyerId;
}

function scorePairs(buyers: Buyer[], properties: Property[], matches: Records['matches']): ScoredMatch[] {
  const dismissedPropertyIdsByBuyerId = groupDismissedPropertyIds(matches);
  const candidates = properties
    .filter((property) => isOpenStage(property.stage))
    .map((property) => ({ property, cityKey: getCityKey(property.city) }));

  const scoredMatches: ScoredMatch[] = [];
  for (const buyer of buyers) {
    if (buyer.archivedAt !== null) continue;
    const buyerCityKey = getBuyerCityKey(buyer);
    const dismissedPropertyIds = dismissedPropertyIdsByBuyerId.get(buyer.id);
    for (const { property, cityKey } of candidates) {
      const results = evaluateCriteria(buyer, property, cityKey === buyerCityKey);
      const score = sumMatchPoints(results);
      if (score < MIN_MATCH_SCORE) continue;
      const isDismissed = dismissedPropertyIds?.has(property.id) ?? false;
      scoredMatches.push({ buyer, property, score, results, isDismissed });
    }
  }
  return scoredMatches;
}

/** True when the price is more than 10% above the buyer's maximum. */
export function isOverBudget(match: ScoredMatch): boolean {
  return match.results.budgetFit === 'over';
}

export function compareMatchesBestFirst(left: ScoredMatch, right: ScoredMatch): number {
  return (
    right.score - left.score ||
    Number(isOverBudget(left)) - Number(isOverBudget(right)) ||
    right.buyer.score - left.buyer.score ||
    left.property.price - right.property.price ||
    compareStrings(left.property.id, right.property.id) ||
    compareStrings(left.buyer.id, right.buyer.id)
  );
}

/** Returns every match that is not dismissed, unsorted. */
export function selectAllMatches({ buyers, properties, matches }: MatchRecords): ScoredMatch[] {
  return scorePairs([...buyers.values()], [...properties.values()], matches).filter(
    (match) => !match.isDismissed,
  );
}

/** Returns the buyer's matches, best first, including the dismissed ones so that they can be restored. */
export function selectBuyerMatches(
  { properties, matches }: Omit<MatchRecords, 'buyers'>,
  buyer: Buyer,
): ScoredMatch[] {
  return scorePairs([buyer], [...properties.values()], matches).sort(compareMatchesBestFirst);
}

/** Returns the property's matches that are not dismissed, best first. */
export function selectPropertyMatches(
  { buyers, matches }: Omit<MatchRecords, 'properties'>,
  property: Property,
): ScoredMatch[] {
  return scorePairs([...buyers.values()], [property], matches)
    .filter((match) => !match.isDismissed)
    .sort(compareMatchesBestFirst);
}
