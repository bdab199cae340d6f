import { expect, it } from 'vitest';
import { calculateBuyerScoreBreakdown, listScoreImprovements } from '../../src/domain/buyerScore.ts';
import { createTestBuyer } from '../support/factories.ts';

it('reaches the criteria cap with six fields', () => {
  expect(calculateBuyerScoreBreakdown(createTestBuyer({ budgetMin: null }))).toEqual({
    financing: 20,
    urgency: 30,
    criteria: 30,
  });
});

it('gives no points for unanswered financing and urgency', () => {
  expect(calculateBuyerScoreBreakdown(createTestBuyer({ financing: null, urgency: null }))).toEqual({
    financing: 0,
    urgency: 0,
    criteria: 25,
  });
});

it('suggests no improvement at a score of 100', () => {
  expect(listScoreImprovements(createTestBuyer({ financing: 'cash', budgetMin: null }))).toEqual([]);
});

it('suggests cash and urgency to a pre-approved buyer of mid urgency', () => {
  expect(listScoreImprovements(createTestBuyer({ urgency: 'mid' }))).toEqual([
    { kind: 'cash', points: 20 },
    { kind: 'urgency', points: 15 },
  ]);
});

it('orders improvements by their gain', () => {
  const buyer = createTestBuyer({
    financing: 'none',
    urgency: 'low',
    budgetMin: null,
    budgetMax: null,
    type: null,
    roomsMin: null,
  });

  expect(listScoreImprovements(buyer)).toEqual([
    { kind: 'preapproval', points: 20 },
    { kind: 'criteria', points: 15 },
    { kind: 'timing', points: 10 },
  ]);
});
