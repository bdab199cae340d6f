import { buildPlanCatalog, calculateFreeMonthCount, formatPrice } from '@/features/plans/planCatalog';
import { getPlanStatus, hasTrialEndedRecently, listPlanEnds } from '@/features/plans/planStatus';
import { getUsageResetDate, summarizeUsage } from '@/features/plans/usage';
import { getEntitlements } from '@domain/entitlements';
import { createTestProfile, createTestRecords, TEST_TIME } from '../../support/factories';

it.each([
  [{ trialEndsAt: '2027-01-08T09:00:00.000Z' }, { tier: 'free' }],
  [
    { trialEndsAt: '2027-01-08T20:00:00.000Z' },
    { tier: 'trial', endDate: '2027-01-08', remainingDayCount: 0 },
  ],
  [
    { trialEndsAt: '2027-01-08T23:30:00.000Z' },
    { tier: 'trial', endDate: '2027-01-09', remainingDayCount: 1 },
  ],
  [{ proUntil: '2027-02-07T09:00:00.000Z' }, { tier: 'pro', endDate: '2027-02-07', remainingDayCount: 30 }],
  [
    { proUntil: '2027-02-07T09:00:00.000Z', unlimitedUntil: '2027-01-18T09:00:00.000Z' },
    { tier: 'unlimited', endDate: '2027-01-18', remainingDayCount: 10 },
  ],
])('derives the plan status in Paris from %j', (fields, expectedStatus) => {
  expect(getPlanStatus(createTestProfile({ proUntil: null, ...fields }), TEST_TIME)).toEqual(expectedStatus);
});

it.each([
  [{ trialEndsAt: '2027-01-09T09:00:00.000Z' }, false],
  [{ trialEndsAt: '2027-01-02T09:00:00.000Z' }, true],
  [{ trialEndsAt: '2027-01-01T09:00:00.000Z' }, false],
  [{ trialEndsAt: '2027-01-07T09:00:00.000Z', proUntil: '2027-02-07T09:00:00.000Z' }, false],
])('counts the trial of %j as recently ended: %s', (fields, expectedResult) => {
  const profile = createTestProfile({ proUntil: null, ...fields });

  expect(hasTrialEndedRecently(profile, TEST_TIME)).toBe(expectedResult);
});

it('omits the end of Pro when Unlimited ends at the same time', () => {
  const profile = createTestProfile({ proUntil: TEST_TIME, unlimitedUntil: TEST_TIME });

  expect(listPlanEnds(profile)).toMatchObject([{ field: 'unlimitedUntil' }]);
});

it.each([
  ['2027-01-31', 12],
  ['2027-02-01', 0],
])('on %s reports %i of the 12 AI uses cached in January', (today, usedCount) => {
  const records = createTestRecords({}, { usageMonth: '2027-01', aiUsesMonth: 12 });

  const usage = summarizeUsage(records, getEntitlements(records.profile, TEST_TIME), today);

  expect(usage.aiUses.usedCount).toBe(usedCount);
});

it.each([
  ['2027-01-31', '2027-02-01'],
  ['2027-02-01', '2027-03-01'],
  ['2027-12-15', '2028-01-01'],
])('on %s gives %s as the usage reset date', (today, expectedDate) => {
  expect(getUsageResetDate(today)).toBe(expectedDate);
});

it.each([
  [19, 190, 2],
  [19.99, 199.9, 2],
  [19, 199, 1],
  [19, 240, 0],
])(
  'counts the free months of %d a month against %d a year as %i',
  (monthlyPrice, yearlyPrice, expectedCount) => {
    expect(calculateFreeMonthCount(monthlyPrice, yearlyPrice)).toBe(expectedCount);
  },
);

it.each([
  [190, 'EUR', 'en', '€190'],
  [32.5, 'EUR', 'fr', '32,50\u00a0€'],
  [15.8333, 'GBP', 'en', '£15.83'],
])('formats %d %s in %s as %s', (price, currencyCode, locale, expectedText) => {
  expect(formatPrice(price, currencyCode, locale)).toBe(expectedText);
});

it('names the plan that the store omitted', () => {
  expect(() => buildPlanCatalog([])).toThrow('planId=pro_monthly');
});
