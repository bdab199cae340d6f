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

type MatchRecords = Pick<Records, 'buyers' | 'properties' | 'matches'>;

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

/** Returns `findMatches`, which scores one buyer against `properties`. Their city keys are computed once. */
function createMatchFinder(
  properties: readonly Property[],
  matches: Records['matches'],
): (buyer: Buyer) => ScoredMatch[] {
  const dismissedPropertyIdsByBuyerId = groupDismissedPropertyIds(matches);
  const candidates = properties
    .filter((property) => isOpenStage(property.stage))
    .map((property) => ({ property, cityKey: getCityKey(property.city) }));

  return function findMatches(buyer) {
    if (buyer.archivedAt !== null) return [];
    const buyerCityKey = getBuyerCityKey(buyer);
    const dismissedPropertyIds = dismissedPropertyIdsByBuyerId.get(buyer.id);
    const scoredMatches: ScoredMatch[] = [];
    for (const { property, cityKey } of candidates) {
      const results = evaluateCriteria(buyer, property, cityKey === buyerCityKey);
      const score = sumMatchPoints(results);
      if (score < MIN_MATCH_SCORE) continue;
      const isDismissed = dismissedPropertyIds?.has(property.id) ?? false;
      scoredMatches.push({ buyer, property, score, results, isDismissed });
    }
    return scoredMatches;
  };
}

export function omitDismissedMatches(matches: readonly ScoredMatch[]): ScoredMatch[] {
  return matches.filter((match) => !match.isDismissed);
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
  const findMatches = createMatchFinder([...properties.values()], matches);
  return omitDismissedMatches([...buyers.values()].flatMap(findMatches));
}

/** Counts the matches that are not dismissed, holding only one buyer's matches in memory at a time. */
export function countMatchesByBuyerId({ buyers, properties, matches }: MatchRecords): Map<string, number> {
  const findMatches = createMatchFinder([...properties.values()], matches);
  return new Map(
    [...buyers.values()].map((buyer) => [buyer.id, omitDismissedMatches(findMatches(buyer)).length]),
  );
}

/** Returns the buyer's matches, best first, including the dismissed ones so that they can be restored. */
export function selectBuyerMatches(
  { properties, matches }: Omit<MatchRecords, 'buyers'>,
  buyer: Buyer,
): ScoredMatch[] {
  const findMatches = createMatchFinder([...properties.values()], matches);
  return findMatches(buyer).sort(compareMatchesBestFirst);
}

/** Returns the property's matches that are not dismissed, best first. */
export function selectPropertyMatches(
  { buyers, matches }: Omit<MatchRecords, 'properties'>,
  property: Property,
): ScoredMatch[] {
  const findMatches = createMatchFinder([property], matches);
  return omitDismissedMatches([...buyers.values()].flatMap(findMatches)).sort(compareMatchesBestFirst);
}
