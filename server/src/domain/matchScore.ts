import { getCityKey } from './cities.ts';
import type { BuyerCriteria, PropertyDetails } from './records.ts';

export const MIN_MATCH_SCORE = 60;

/** `slightlyOver` is at most 10% above `budgetMax`, and `over` is more than that. */
type BudgetFit = 'within' | 'slightlyOver' | 'over' | 'under' | 'blank';

const BUDGET_TOLERANCE_PERCENT = 10;
const BUDGET_POINTS: Record<BudgetFit, number> = {
  within: 40,
  slightlyOver: 20,
  over: 0,
  under: 0,
  blank: 0,
};
const CITY_POINTS = 25;
const TYPE_POINTS = 20;
const ROOMS_POINTS = 15;

/** A criterion that the buyer left blank is not met. */
export interface CriteriaResults {
  budgetFit: BudgetFit;
  isCityMet: boolean;
  isTypeMet: boolean;
  isRoomsMet: boolean;
}

function getBudgetFit({ budgetMin, budgetMax }: BuyerCriteria, price: number): BudgetFit {
  if (budgetMax === null) return 'blank';
  if (budgetMin !== null && price < budgetMin) return 'under';
  if (price <= budgetMax) return 'within';
  return (price - budgetMax) * 100 <= budgetMax * BUDGET_TOLERANCE_PERCENT ? 'slightlyOver' : 'over';
}

/** A city without letters or digits, such as `?`, counts as blank. */
export function getBuyerCityKey({ city }: BuyerCriteria): string | null {
  return getCityKey(city ?? '') || null;
}

/** `isCityMet` is a parameter so that a caller with many pairs computes each city key once. */
export function evaluateCriteria(
  buyer: BuyerCriteria,
  property: PropertyDetails,
  isCityMet: boolean,
): CriteriaResults {
  return {
    budgetFit: getBudgetFit(buyer, property.price),
    isCityMet,
    isTypeMet: buyer.type === property.type,
    isRoomsMet: buyer.roomsMin !== null && property.rooms >= buyer.roomsMin,
  };
}

export function sumMatchPoints(results: CriteriaResults): number {
  return (
    BUDGET_POINTS[results.budgetFit] +
    (results.isCityMet ? CITY_POINTS : 0) +
    (results.isTypeMet ? TYPE_POINTS : 0) +
    (results.isRoomsMet ? ROOMS_POINTS : 0)
  );
}

export function calculateMatchScore(buyer: BuyerCriteria, property: PropertyDetails): number {
  const isCityMet = getBuyerCityKey(buyer) === getCityKey(property.city);
  return sumMatchPoints(evaluateCriteria(buyer, property, isCityMet));
}
