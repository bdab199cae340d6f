import { getSalesPace } from '@/features/onboarding/salesPace';

it.each([
  [1, 'onePerYear', 1],
  [4, 'monthsPerSale', 3],
  [10, 'weeksPerSale', 5],
  [12, 'onePerMonth', 1],
  [18, 'salesPerMonth', 1.5],
])('expresses %i sales a year as %s=%d', (saleCount, unit, value) => {
  expect(getSalesPace(saleCount)).toEqual({ unit, value });
});
