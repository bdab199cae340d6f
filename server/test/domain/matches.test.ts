import { describe, expect, it } from 'vitest';
import {
  hasMandate,
  selectAllMatches,
  selectBuyerMatches,
  selectPropertyMatches,
} from '../../src/domain/matches.ts';
import { createTestBuyer, createTestProperty, createTestRecords } from '../support/factories.ts';

const buyer = createTestBuyer();
const property = createTestProperty();

function selectTestMatches(...propertyFieldsList) {
  return selectBuyerMatches(
    createTestRecords({ properties: propertyFieldsList.map(createTestProperty) }),
    buyer,
  );
}

function createRecordsWithMatchRow(dismissed) {
  const match = { id: 'match', buyerId: buyer.id, propertyId: property.id, score: 60, dismissed };
  return createTestRecords({ buyers: [buyer], properties: [property], matches: [match] });
}

it('lists a score of 60', () => {
  expect(selectTestMatches({ city: 'Bron', rooms: 2 })).toMatchObject([{ score: 60 }]);
});

it('leaves out a score of 55', () => {
  expect(selectTestMatches({ city: 'Bron', price: 310_000 })).toEqual([]);
});

it.each(['sold', 'lost'])('leaves out a %s property', (stage) => {
  expect(selectTestMatches({ stage })).toEqual([]);
});

it('lists a property without a mandate', () => {
  expect(selectTestMatches({ stage: 'prospect' })).toHaveLength(1);
});

it.each([
  ['prospect', false],
  ['valuation', false],
  ['mandate', true],
  ['offer', true],
  ['agreement', true],
])('reports the mandate at stage %s as %s', (stage, expected) => {
  expect(hasMandate(stage)).toBe(expected);
});

it('orders properties by score', () => {
  const matches = selectTestMatches({ city: 'Bron' }, {}, { price: 310_000 });

  expect(matches.map((match) => match.score)).toEqual([100, 80, 75]);
});

it('reports each criterion as met or missed', () => {
  const [match] = selectTestMatches({ price: 310_000, rooms: 2 });

  expect(match.results).toEqual({
    budgetFit: 'slightlyOver',
    isCityMet: true,
    isTypeMet: true,
    isRoomsMet: false,
  });
});

it('leaves out an archived buyer', () => {
  const buyers = [createTestBuyer({ archivedAt: '2027-01-01T00:00:00.000Z' })];

  expect(selectPropertyMatches(createTestRecords({ buyers }), property)).toEqual([]);
});

it('orders buyers with equal match scores by qualification', () => {
  const buyers = [createTestBuyer({ score: 35 }), createTestBuyer({ score: 100 })];

  const matches = selectPropertyMatches(createTestRecords({ buyers }), property);

  expect(matches.map((match) => match.buyer.score)).toEqual([100, 35]);
});

describe('a dismissed match', () => {
  const records = createRecordsWithMatchRow(true);

  it('stays with the buyer, flagged and with its current score', () => {
    expect(selectBuyerMatches(records, buyer)).toMatchObject([{ isDismissed: true, score: 100 }]);
  });

  it('is left out for the property', () => {
    expect(selectPropertyMatches(records, property)).toEqual([]);
  });

  it('is left out of all matches', () => {
    expect(selectAllMatches(records)).toEqual([]);
  });

  it('is listed again once restored', () => {
    expect(selectAllMatches(createRecordsWithMatchRow(false))).toHaveLength(1);
  });
});
