import { addDays, countDaysBetween, type CalendarDate } from './dates.ts';
import type { Contact, Segment } from './records.ts';

export const DEFAULT_CADENCE_DAYS: Record<Segment, number> = {
  close: 30,
  client: 90,
  partner: 45,
  prospect: 14,
  wider: 180,
  team: 30,
  recruitment: 21,
};

type CadenceSettings = Pick<Contact, 'segment' | 'cadenceDays'>;

export function getCadenceDays(contact: CadenceSettings): number {
  return contact.cadenceDays ?? DEFAULT_CADENCE_DAYS[contact.segment];
}

export function calculateNextDueDate(contact: CadenceSettings, touchDate: CalendarDate): CalendarDate {
  return addDays(touchDate, getCadenceDays(contact));
}

export function hasReminders(contact: Contact): boolean {
  return !contact.remindersPaused && contact.consentStatus !== 'refused';
}

export function isOnCadence(contact: Contact, today: CalendarDate): boolean {
  return (
    contact.lastTouchDate !== null &&
    countDaysBetween(contact.lastTouchDate, today) <= getCadenceDays(contact)
  );
}

/** Returns the share, from 0 to 1, of contacts with reminders that are on cadence, or null when none has reminders. */
export function calculateOnCadenceRate(contacts: Iterable<Contact>, today: CalendarDate): number | null {
  let contactCount = 0;
  let onCadenceCount = 0;
  for (const contact of contacts) {
    if (!hasReminders(contact)) continue;
    contactCount += 1;
    if (isOnCadence(contact, today)) onCadenceCount += 1;
  }
  return contactCount === 0 ? null : onCadenceCount / contactCount;
}
