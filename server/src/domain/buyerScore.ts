import type { BuyerCriteria, FinancingStatus, Urgency } from './records.ts';

const FINANCING_POINTS: Record<FinancingStatus, number> = { cash: 40, preapproved: 20, none: 0 };
const URGENCY_POINTS: Record<Urgency, number> = { high: 30, mid: 15, low: 5 };
const POINTS_PER_CRITERION = 5;
const MAX_CRITERIA_POINTS = 30;

const SEARCH_FIELDS = ['budgetMin', 'budgetMax', 'city', 'type', 'roomsMin'] as const;
const CRITERIA_FIELDS = [...SEARCH_FIELDS, 'financing', 'urgency'] as const;

interface BuyerScoreBreakdown {
  financing: number;
  urgency: number;
  criteria: number;
}

export const MAX_BUYER_SCORE = 100;
export const MAX_SCORE_BREAKDOWN: BuyerScoreBreakdown = {
  financing: FINANCING_POINTS.cash,
  urgency: URGENCY_POINTS.high,
  criteria: MAX_CRITERIA_POINTS,
};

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

export interface ScoreImprovement {
  kind: 'preapproval' | 'cash' | 'timing' | 'urgency' | 'criteria';
  points: number;
}

/** Returns the next step for each part of the score that is below its maximum, largest gain first. */
export function listScoreImprovements(criteria: BuyerCriteria): ScoreImprovement[] {
  const calculateGain = (changes: Partial<BuyerCriteria>): number =>
    calculateBuyerScore({ ...criteria, ...changes }) - calculateBuyerScore(criteria);
  const improvements: ScoreImprovement[] = [
    criteria.financing === 'preapproved'
      ? { kind: 'cash', points: calculateGain({ financing: 'cash' }) }
      : { kind: 'preapproval', points: calculateGain({ financing: 'preapproved' }) },
    criteria.urgency === 'mid'
      ? { kind: 'urgency', points: calculateGain({ urgency: 'high' }) }
      : { kind: 'timing', points: calculateGain({ urgency: 'mid' }) },
    { kind: 'criteria', points: calculateSearchCompletionGain(criteria) },
  ];
  return improvements.filter(({ points }) => points > 0).sort((left, right) => right.points - left.points);
}

function calculateSearchCompletionGain(criteria: BuyerCriteria): number {
  const blankFieldCount = SEARCH_FIELDS.filter((field) => criteria[field] === null).length;
  const remainingPoints = MAX_CRITERIA_POINTS - calculateBuyerScoreBreakdown(criteria).criteria;
  return Math.min(blankFieldCount * POINTS_PER_CRITERION, remainingPoints);
}
