import type { BuyerCriteria, FinancingStatus, Urgency } from './records.ts';

export const FINANCING_POINTS: Record<FinancingStatus, number> = { cash: 40, preapproved: 20, none: 0 };
export const URGENCY_POINTS: Record<Urgency, number> = { high: 30, mid: 15, low: 5 };
export const POINTS_PER_CRITERION = 5;
export const MAX_CRITERIA_POINTS = 30;

export const CRITERIA_FIELDS = [
  'budgetMin',
  'budgetMax',
  'city',
  'type',
  'roomsMin',
  'financing',
  'urgency',
] as const;

export interface BuyerScoreBreakdown {
  financing: number;
  urgency: number;
  criteria: number;
}

export function calculateBuyerScoreBreakdown(criteria: BuyerCriteria): BuyerScoreBreakdown {
  const filledFieldCount = CRITERIA_FIELDS.filter((field) => criteria[field] !== null).length;
  return {
    financing: criteria.financing ? FINANCING_POINTS[criteria.financing] : 0,
    urgency: criteria.urgency ? URGENCY_POINTS[criteria.urgency] : 0,
    criteria: Math.min(filledFieldCount * POINTS_PER_CRITERION, MAX_CRITERIA_POINTS),
  };
}

export function calculateBuyerScore(criteria: BuyerCriteria): number {
  const breakdown = calculateBuyerScoreBreakdown(criteria);
  return breakdown.financing + breakdown.urgency + breakdown.criteria;
}

export function isBudgetRangeValid({
  budgetMin,
  budgetMax,
}: Pick<BuyerCriteria, 'budgetMin' | 'budgetMax'>): boolean {
  return budgetMin === null || budgetMax === null || budgetMin <= budgetMax;
}
