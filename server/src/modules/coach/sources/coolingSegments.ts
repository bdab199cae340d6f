import { calculateOnCadenceRate, hasReminders, isOnCadence } from '../../../domain/cadence.ts';
import type { CalendarDate } from '../../../domain/dates.ts';
import { SEGMENTS } from '../../../domain/records.ts';
import { filterByField, type Records } from '../../../domain/recordSet.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';
import { compareByOldestTouch } from './lastTouch.ts';

const MIN_ON_CADENCE_RATE = 0.6;
/** In a smaller segment, one contact decides the rate. */
const MIN_CONTACT_COUNT = 3;

/** Suggests the contacts that are off cadence, starting with the segment that has the lowest rate. */
export function suggestCoolingSegments(records: Records, today: CalendarDate): Suggestion[] {
  return SEGMENTS.map((segment) => {
    const contacts = filterByField(records.contacts, 'segment', segment).filter(hasReminders);
    return { segment, contacts, onCadenceRate: calculateOnCadenceRate(contacts, today) ?? 1 };
  })
    .filter(
      ({ contacts, onCadenceRate }) =>
        contacts.length >= MIN_CONTACT_COUNT && onCadenceRate < MIN_ON_CADENCE_RATE,
    )
    .sort((left, right) => left.onCadenceRate - right.onCadenceRate)
    .flatMap(({ contacts, ...titleParams }) =>
      contacts
        .filter((contact) => !isOnCadence(contact, today))
        .sort(compareByOldestTouch)
        .map(({ id }) => createSuggestion('coach.coolingSegment', { contactId: id, titleParams })),
    );
}
