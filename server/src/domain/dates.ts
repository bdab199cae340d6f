/** A calendar day without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** An instant in the format of `Date.toISOString`. String order is time order. */
export type Timestamp = string;

export const MS_PER_DAY = 86_400_000;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return addDaysToTimestamp(date, dayCount).slice(0, 10);
}

export function addDaysToTimestamp(timestamp: Timestamp, dayCount: number): Timestamp {
  return new Date(Date.parse(timestamp) + dayCount * MS_PER_DAY).toISOString();
}

/** Returns the same month and day in the next year. 29 February gives 28 February. */
export function addOneYear(date: CalendarDate): CalendarDate {
  const monthAndDay = date.slice(5);
  return `${Number(date.slice(0, 4)) + 1}-${monthAndDay === '02-29' ? '02-28' : monthAndDay}`;
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Monday and 6 for Sunday. */
function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function isWeekend(date: CalendarDate): boolean {
  return getWeekdayIndex(date) >= 5;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}
