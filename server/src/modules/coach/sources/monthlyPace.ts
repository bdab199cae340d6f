import { hasReminders } from '../../../domain/cadence.ts';
import { countDaysBetween, getMonthStart, type CalendarDate } from '../../../domain/dates.ts';
import { filterByField, type Records } from '../../../domain/recordSet.ts';
import {
  calculateMonthActuals,
  calculateMonthlyTargets,
  calculateYearlyTargets,
} from '../../../domain/simulator.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';
import { compareByOldestTouch, hasTouchSince } from './lastTouch.ts';

const DAYS_PER_MONTH = 30;

/** When the month's contacts are behind the simulator's pace, suggests the prospects left, then a new one. */
export function suggestPaceActions(records: Records, today: CalendarDate): Suggestion[] {
  const monthStart = getMonthStart(today);
  const monthlyTarget = calculateMonthlyTargets(calculateYearlyTargets(records.profile)).contacts;
  const expectedCount = Math.floor((monthlyTarget * countDaysBetween(monthStart, today)) / DAYS_PER_MONTH);
  const actualCount = calculateMonthActuals(records, today).contacts;
  if (actualCount >= expectedCount) return [];

  const titleParams = { actualCount, targetCount: Math.ceil(monthlyTarget) };
  const prospectSuggestions = filterByField(records.contacts, 'segment', 'prospect')
    .filter((contact) => hasReminders(contact) && !hasTouchSince(contact, monthStart))
    .sort(compareByOldestTouch)
    .map(({ id }) => createSuggestion('coach.behindPace', { contactId: id, titleParams }));
  return [...prospectSuggestions, createSuggestion('coach.findProspect', { titleParams })];
}
