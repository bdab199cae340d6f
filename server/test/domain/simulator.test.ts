import { describe, expect, it } from 'vitest';
import {
  calculateMonthActuals,
  calculateMonthlyTargets,
  calculateRequiredSales,
  calculateYearlyTargets,
} from '../../src/domain/simulator.ts';
import {
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTouch,
  TEST_DATE,
} from '../support/factories.ts';

const inputs = {
  yearlyTarget: 60_000,
  avgCommission: 5_000,
  mandateToSaleRate: 5_000,
  contactToMandateRate: 1_000,
};

describe('targets', () => {
  it('needs 12 sales, 24 mandates and 240 contacts for 60,000', () => {
    expect(calculateYearlyTargets(inputs)).toEqual({ sales: 12, mandates: 24, contacts: 240 });
  });

  it('rounds a part of a sale up', () => {
    expect(calculateRequiredSales(60_001, 5_000)).toBe(13);
  });

  it('needs exactly 30 mandates for 21 sales at 70%', () => {
    expect(
      calculateYearlyTargets({ ...inputs, yearlyTarget: 105_000, mandateToSaleRate: 7_000 }).mandates,
    ).toBe(30);
  });

  it('rounds mandates up before it derives contacts', () => {
    expect(
      calculateYearlyTargets({ ...inputs, mandateToSaleRate: 7_000, contactToMandateRate: 700 }),
    ).toEqual({ sales: 12, mandates: 18, contacts: 258 });
  });

  it('gives monthly figures with at most one decimal', () => {
    expect(calculateMonthlyTargets({ contacts: 240, mandates: 26, sales: 1 })).toEqual({
      contacts: 20,
      mandates: 2.2,
      sales: 0.1,
    });
  });
});

describe('month actuals on 8 January', () => {
  const calculateActuals = (lists) => calculateMonthActuals(createTestRecords(lists), TEST_DATE);

  it.each([
    ['a prospect touched twice', 1, 'prospect', ['2027-01-01', '2027-01-08']],
    ['a prospect touched last month', 0, 'prospect', ['2026-12-31']],
    ['a client', 0, 'client', ['2027-01-05']],
  ])('counts %s as %i contact', (_case, expectedCount, segment, dates) => {
    const contact = createTestContact({ segment });
    const touches = dates.map((localDate) => createTestTouch({ contactId: contact.id, localDate }));

    expect(calculateActuals({ contacts: [contact], touches }).contacts).toBe(expectedCount);
  });

  it.each([
    ['a mandate of this month', 1, { valuation: '2026-12-20', mandate: '2027-01-01' }],
    ['an offer that skipped the mandate stage', 1, { valuation: '2026-12-20', offer: '2027-01-04' }],
    ['an offer on last month’s mandate', 0, { mandate: '2026-12-20', offer: '2027-01-04' }],
    ['a lost valuation', 0, { valuation: '2027-01-02', lost: '2027-01-04' }],
  ])('counts %s as %i mandate', (_case, expectedCount, datesByStage) => {
    const stageHistory = Object.entries(datesByStage).map(([stage, date]) => ({ stage, date }));

    expect(calculateActuals({ properties: [createTestProperty({ stageHistory })] }).mandates).toBe(
      expectedCount,
    );
  });

  it('counts no mandate for an old sale that was entered this month', () => {
    const properties = [createTestProperty({ stage: 'sold', soldAt: '2026-06-01' })];

    expect(calculateActuals({ properties }).mandates).toBe(0);
  });

  it.each([
    ['2026-12-31', 0],
    ['2027-01-08', 1],
    ['2027-01-09', 0],
  ])('counts a sale dated %s as %i', (soldAt, expectedCount) => {
    expect(calculateActuals({ properties: [createTestProperty({ stage: 'sold', soldAt })] }).sales).toBe(
      expectedCount,
    );
  });
});
