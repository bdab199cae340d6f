import { isFulfilledSetupStep, SETUP_TITLES } from '../../../domain/coach.ts';
import { countDaysBetween, type CalendarDate } from '../../../domain/dates.ts';
import type { Records } from '../../../domain/recordSet.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';

const NEW_ACCOUNT_DAYS = 14;

/** An account without contacts counts as new at any age. */
export function suggestSetupSteps(records: Records, today: CalendarDate): Suggestion[] {
  const accountAgeDays = countDaysBetween(records.profile.createdAt.slice(0, 10), today);
  if (accountAgeDays > NEW_ACCOUNT_DAYS && records.contacts.size > 0) return [];
  return SETUP_TITLES.filter((title) => !isFulfilledSetupStep(records, title)).map((title) =>
    createSuggestion(title),
  );
}
