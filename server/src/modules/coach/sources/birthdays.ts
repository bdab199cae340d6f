import { addDays, type CalendarDate } from '../../../domain/dates.ts';
import type { Records } from '../../../domain/recordSet.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';

/** Outside leap years, a birthday on 29 February falls on the 28th. */
export function suggestBirthdays({ contacts }: Records, today: CalendarDate): Suggestion[] {
  const monthAndDay = today.slice(5);
  const isEndOfFebruary = addDays(today, 1).endsWith('03-01');
  return [...contacts.values()]
    .filter(({ birthday }) => birthday === monthAndDay || (isEndOfFebruary && birthday === '02-29'))
    .map(({ id }) => createSuggestion('coach.birthday', { contactId: id }));
}
