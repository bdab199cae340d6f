import type { CalendarDate } from '../../../domain/dates.ts';
import type { Contact } from '../../../domain/records.ts';
import { compareStrings } from '../../../domain/text.ts';

/** A touch on `date` counts. */
export function hasTouchSince({ lastTouchDate }: Contact, date: CalendarDate): boolean {
  return lastTouchDate !== null && lastTouchDate >= date;
}

/** Contacts without a touch come first. */
export function compareByOldestTouch(left: Contact, right: Contact): number {
  return (
    compareStrings(left.lastTouchDate ?? '', right.lastTouchDate ?? '') || compareStrings(left.id, right.id)
  );
}
