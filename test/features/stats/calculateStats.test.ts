import { calculateStats } from '@/features/stats/calculateStats';
import {
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTouch,
  TEST_DATE,
} from '../../support/factories';

function createProperty(datesByStage, fields = {}) {
  const stageHistory = Object.entries(datesByStage).map(([stage, date]) => ({ stage, date }));
  return createTestProperty({ stage: stageHistory.at(-1).stage, stageHistory, ...fields });
}

function createLead(id, fields = {}) {
  return { id, sequenceId: id, convertedAt: null, closeReason: null, ...fields };
}

const records = createTestRecords(
  {
    contacts: [
      createTestContact({ id: 'marc', name: 'Marc', segment: 'partner', lastTouchDate: '2027-01-08' }),
      createTestContact({ id: 'paul', name: 'Paul', segment: 'partner', lastTouchDate: '2026-10-01' }),
      createTestContact({ id: 'ines', name: 'Inès', segment: 'close' }),
      createTestContact({
        id: 'anne',
        segment: 'client',
        lastTouchDate: '2026-12-14',
        referrerContactId: 'paul',
      }),
      createTestContact({
        id: 'olivier',
        segment: 'prospect',
        remindersPaused: true,
        referrerContactId: 'marc',
      }),
      createTestContact({ segment: 'close', referrerContactId: 'ines' }),
      createTestContact({ segment: 'close', referrerContactId: 'ines' }),
    ],
    touches: [
      '2026-12-13',
      '2026-12-14',
      '2026-12-31',
      '2027-01-03',
      '2027-01-04',
      '2027-01-08',
      '2027-01-08',
    ].map((localDate) => createTestTouch({ localDate })),
    properties: [
      createProperty({ prospect: '2026-09-01' }),
      createProperty({ valuation: '2026-12-01', mandate: '2026-12-20' }, { sellerId: 'olivier' }),
      createProperty({ valuation: '2026-12-01', lost: '2026-12-15' }),
      createProperty({ mandate: '2026-08-01', lost: '2026-09-01' }),
      createProperty(
        { mandate: '2026-11-01', sold: '2027-01-05' },
        { sellerId: 'anne', soldAt: '2027-01-05', commissionAmount: 6_000 },
      ),
      createProperty(
        { mandate: '2026-08-01', sold: '2026-11-10' },
        { soldAt: '2026-11-10', commissionAmount: 4_000 },
      ),
      createProperty(
        { mandate: '2026-09-01', sold: '2027-01-07' },
        { soldAt: '2027-01-09', commissionAmount: 7_500 },
      ),
    ],
    leads: [
      createLead('active'),
      createLead('secondActive'),
      createLead('closed', { closeReason: 'not_interested' }),
      createLead('converted', { convertedAt: '2026-12-20' }),
      createLead('expired'),
    ],
    sequences: [
      { id: 'active', startAt: '2026-12-14' },
      { id: 'secondActive', startAt: '2027-01-08' },
      { id: 'closed', startAt: '2026-12-20' },
      { id: 'converted', startAt: '2026-11-01' },
      { id: 'expired', startAt: '2026-06-01' },
    ],
  },
  { yearlyTarget: 36_500 },
);

describe.each([
  {
    period: 'fourWeeks',
    startDate: '2026-12-14',
    earnedAmount: 6_000,
    targetAmount: 2_600,
    touchCount: 6,
    mandateCount: 1,
    saleCount: 1,
  },
  {
    period: 'twelveWeeks',
    startDate: '2026-10-19',
    earnedAmount: 10_000,
    targetAmount: 8_200,
    touchCount: 7,
    mandateCount: 2,
    saleCount: 2,
  },
  {
    period: 'year',
    startDate: '2027-01-01',
    earnedAmount: 6_000,
    targetAmount: 800,
    touchCount: 4,
    mandateCount: 0,
    saleCount: 1,
  },
])('period $period', ({ period, ...expected }) => {
  const stats = calculateStats(records, period, TEST_DATE);

  it('runs from its first day to today', () => {
    expect(stats.range).toEqual({ startDate: expected.startDate, endDate: '2027-01-08' });
  });

  it('sums the commission of its sales', () => {
    expect(stats.commission.earnedAmount).toBe(expected.earnedAmount);
  });

  it('prorates the yearly target by its days', () => {
    expect(stats.commission.targetAmount).toBe(expected.targetAmount);
  });

  it('counts its touches', () => {
    expect(stats.touchCount).toBe(expected.touchCount);
  });

  it('counts its mandates', () => {
    expect(stats.mandateCount).toBe(expected.mandateCount);
  });

  it('counts its sales', () => {
    expect(stats.saleCount).toBe(expected.saleCount);
  });
});

describe('over four weeks', () => {
  const stats = calculateStats(records, 'fourWeeks', TEST_DATE);

  it('counts a future sale as expected', () => {
    expect(stats.commission.expectedAmount).toBe(7_500);
  });

  it('counts touches from Monday to Sunday, empty weeks included', () => {
    expect(stats.weeks).toEqual([
      { startDate: '2026-12-14', touchCount: 1 },
      { startDate: '2026-12-21', touchCount: 0 },
      { startDate: '2026-12-28', touchCount: 2 },
      { startDate: '2027-01-04', touchCount: 3 },
    ]);
  });

  it('gives the on-cadence rate of each segment that has reminders', () => {
    expect(stats.segmentRates).toEqual([
      { segment: 'close', onCadenceRate: 0 },
      { segment: 'client', onCadenceRate: 1 },
      { segment: 'partner', onCadenceRate: 0.5 },
    ]);
  });

  it('counts the properties that reached each stage', () => {
    expect(stats.funnel.stages).toEqual([
      { stage: 'prospect', propertyCount: 5 },
      { stage: 'valuation', propertyCount: 4 },
      { stage: 'mandate', propertyCount: 3 },
      { stage: 'offer', propertyCount: 2 },
      { stage: 'agreement', propertyCount: 2 },
      { stage: 'sold', propertyCount: 1 },
    ]);
  });

  it('counts only the properties lost in the period', () => {
    expect(stats.funnel.lostCount).toBe(1);
  });

  it('gives the conversion of the leads started or converted in the period', () => {
    expect(stats.prospecting).toEqual({
      leadCount: 4,
      leadCountByStatus: { active: 2, converted: 1, closed: 1 },
      conversionRate: 0.25,
    });
  });

  it('ranks referrers by commission, then mandates, then introductions', () => {
    expect(stats.referrers).toMatchObject([
      { contact: { name: 'Paul' }, commissionAmount: 6_000, mandateCount: 0, introducedCount: 1 },
      { contact: { name: 'Marc' }, commissionAmount: 0, mandateCount: 1, introducedCount: 1 },
      { contact: { name: 'Inès' }, commissionAmount: 0, mandateCount: 0, introducedCount: 2 },
    ]);
  });
});

it('starts the first week of the year on 1 January', () => {
  expect(calculateStats(records, 'year', TEST_DATE).weeks[0]).toEqual({
    startDate: '2027-01-01',
    touchCount: 1,
  });
});

it('expects no more than the yearly target at the end of a leap year', () => {
  expect(calculateStats(records, 'year', '2028-12-31').commission.targetAmount).toBe(36_500);
});

it('gives zeros and empty lists for an empty account', () => {
  expect(calculateStats(createTestRecords(), 'twelveWeeks', TEST_DATE)).toMatchObject({
    commission: { earnedAmount: 0, expectedAmount: 0 },
    touchCount: 0,
    segmentRates: [],
    funnel: { propertyCount: 0 },
    prospecting: { conversionRate: 0 },
    referrers: [],
  });
});
