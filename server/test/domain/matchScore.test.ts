import { describe, expect, it } from 'vitest';
import { calculateMatchScore } from '../../src/domain/matchScore.ts';
import { createTestBuyer, createTestProperty } from '../support/factories.ts';

function calculateTestScore(buyerFields, propertyFields) {
  return calculateMatchScore(createTestBuyer(buyerFields), createTestProperty(propertyFields));
}

describe('for a Lyon flat of 3 rooms or more at 200,000 to 300,000', () => {
  it.each([
    [199_999, 60],
    [200_000, 100],
    [300_000, 100],
    [300_001, 80],
    [310_000, 80],
    [330_000, 80],
    [330_001, 60],
  ])('scores a price of %i as %i', (price, expectedScore) => {
    expect(calculateTestScore({}, { price })).toBe(expectedScore);
  });

  it.each([
    [{ city: 'Bron' }, 75],
    [{ city: 'Lyon 6e' }, 100],
    [{ type: 'house' }, 80],
    [{ rooms: 2 }, 85],
    [{ rooms: 4 }, 100],
  ])('scores a property with %o as %i', (propertyFields, expectedScore) => {
    expect(calculateTestScore({}, propertyFields)).toBe(expectedScore);
  });
});

it.each([
  ['budgetMax', 60],
  ['city', 75],
  ['type', 80],
  ['roomsMin', 85],
])('gives no points for a blank %s', (field, expectedScore) => {
  expect(calculateTestScore({ [field]: null }, {})).toBe(expectedScore);
});

it('treats a blank budgetMin as no lower bound', () => {
  expect(calculateTestScore({ budgetMin: null }, { price: 1 })).toBe(100);
});

it('does not match a city of punctuation with a property that has no city', () => {
  expect(calculateTestScore({ city: '?' }, { city: '' })).toBe(75);
});
