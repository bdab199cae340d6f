import type { CalendarDate } from '@domain/dates';

const MAX_DATE_LABEL_COUNT = 5;
const MAX_MONTH_LABEL_COUNT = 6;
/** A month whose first label would be closer than this to the next month's gets none. */
const MIN_WEEKS_BETWEEN_LABELS = 2;

interface WeekLabel {
  weekIndex: number;
  date: CalendarDate;
  dateStyle: 'shortDayAndMonth' | 'month';
}

/** Returns the gap between grid lines: the smallest number with one significant digit whose double covers `maxValue`. */
export function calculateGridStep(maxValue: number): number {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}

/** Labels a few weeks with their dates, and more weeks with the months in which they start. */
export function selectWeekLabels(startDates: readonly CalendarDate[]): WeekLabel[] {
  if (startDates.length <= MAX_DATE_LABEL_COUNT)
    return startDates.map((date, weekIndex) => ({ weekIndex, date, dateStyle: 'shortDayAndMonth' }));

  const months = startDates.map((date) => date.slice(0, 7));
  const isFirstMonthTooShort = months[0] !== months[MIN_WEEKS_BETWEEN_LABELS - 1];
  const labels = startDates
    .map((date, weekIndex): WeekLabel => ({ weekIndex, date, dateStyle: 'month' }))
    .filter(({ weekIndex }) => months[weekIndex] !== months[weekIndex - 1])
    .slice(isFirstMonthTooShort ? 1 : 0);
  return labels.length > MAX_MONTH_LABEL_COUNT ? labels.filter((_, index) => index % 2 === 0) : labels;
}
