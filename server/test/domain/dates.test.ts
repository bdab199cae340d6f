import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, addOneYear, countDaysBetween, getWeekStart, isWeekend } from '../../src/domain/dates.ts';

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
  ['2027-01-08', -46, '2026-11-23'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('countDaysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-08', addDays('2027-01-08', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

it.each([
  ['2027-03-01', '2028-03-01'],
  ['2028-02-29', '2029-02-28'],
])('one year after %s is %s', (date, expectedDate) => {
  expect(addOneYear(date)).toBe(expectedDate);
});

it('treats only Saturday and Sunday as the weekend', () => {
  const dates = ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];

  expect(dates.filter(isWeekend)).toEqual(['2027-01-09', '2027-01-10']);
});

it.each(['2026-12-28', '2027-01-01', '2027-01-03'])('the week of %s starts on Monday 28 December', (date) => {
  expect(getWeekStart(date)).toBe('2026-12-28');
});
