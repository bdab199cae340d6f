import { formatISO } from 'date-fns/formatISO';
import type { CalendarDate, Timestamp } from '@domain/dates';

/** Returns the calendar day of `instant` in the phone's time zone. */
export function getLocalDate(instant: Date | Timestamp): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Noon exists on every day, whatever the daylight saving rules. */
export function getLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}
