import { addDays, type CalendarDate } from '@domain/dates';

/** A birthday has no year. It is shown and picked in a leap year, so that 29 February exists. */
const LEAP_YEAR = 2000;

/** As `MM`. */
export const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

/** Converts `MM-DD` to a date that can be formatted. */
export function getBirthdayDate(birthday: string): CalendarDate {
  return `${LEAP_YEAR}-${birthday}`;
}

/** Returns every `MM-DD` of `month`. */
export function listBirthdaysInMonth(month: string): string[] {
  const firstDate = getBirthdayDate(`${month}-01`);
  return Array.from({ length: 31 }, (_, index) => addDays(firstDate, index).slice(5)).filter((birthday) =>
    birthday.startsWith(month),
  );
}
