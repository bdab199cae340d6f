import { describe, expect, it } from 'vitest';
import { distributeDueDates } from '../../src/domain/dueDateDistribution.ts';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

function repeatValue(value, count) {
  return Array.from({ length: count }, () => value);
}

function getDueDates(maxDayCounts, existingDueDates = [], today = FRIDAY) {
  return distributeDueDates(maxDayCounts, (dayCount) => dayCount, existingDueDates, today).map(
    ({ dueAt }) => dueAt,
  );
}

describe('distributeDueDates', () => {
  it('returns nothing for no items', () => {
    expect(getDueDates([])).toEqual([]);
  });

  it('fills today with five contacts, then the next weekday', () => {
    expect(getDueDates(repeatValue(30, 6))).toEqual([FRIDAY, FRIDAY, FRIDAY, FRIDAY, FRIDAY, MONDAY]);
  });

  it('uses today even at the weekend', () => {
    expect(getDueDates([30], [], SATURDAY)).toEqual([SATURDAY]);
  });

  it('skips the days that existing contacts fill', () => {
    expect(getDueDates([30], [...repeatValue(FRIDAY, 5), ...repeatValue(MONDAY, 5)])).toEqual([TUESDAY]);
  });

  it('counts overdue contacts as due today', () => {
    expect(getDueDates([30], repeatValue('2026-12-01', 5))).toEqual([MONDAY]);
  });

  it('takes the least loaded day once each day in range has five', () => {
    const existingDueDates = [
      ...repeatValue(FRIDAY, 7),
      ...repeatValue(MONDAY, 5),
      ...repeatValue(TUESDAY, 6),
    ];

    expect(getDueDates([4], existingDueDates)).toEqual([MONDAY]);
  });

  it('stays within the cadence however many contacts there are', () => {
    expect(getDueDates(repeatValue(14, 800)).sort().at(-1)).toBe('2027-01-22');
  });

  it('gives the earliest day to the shortest cadence', () => {
    const assignments = distributeDueDates([180, 14], (dayCount) => dayCount, repeatValue(FRIDAY, 4), FRIDAY);

    expect(assignments).toEqual([
      { item: 14, dueAt: FRIDAY },
      { item: 180, dueAt: MONDAY },
    ]);
  });
});
