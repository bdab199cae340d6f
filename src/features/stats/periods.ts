import { addDays, getWeekStart, type CalendarDate } from '@domain/dates';
import type { DateRange } from '@domain/propertyMilestones';

export const STATS_PERIODS = ['fourWeeks', 'twelveWeeks', 'year'] as const;

export type StatsPeriod = (typeof STATS_PERIODS)[number];

export const DAYS_PER_WEEK = 7;

const WEEK_COUNTS = { fourWeeks: 4, twelveWeeks: 12 };

/** A period ends today. A period of weeks starts on a Monday, and the current week is its last. */
export function getPeriodRange(period: StatsPeriod, today: CalendarDate): DateRange {
  if (period === 'year') return { startDate: `${today.slice(0, 4)}-01-01`, endDate: today };
  const earlierWeekCount = WEEK_COUNTS[period] - 1;
  return { startDate: addDays(getWeekStart(today), -earlierWeekCount * DAYS_PER_WEEK), endDate: today };
}
