import { compareCoachTitles, DAILY_SUGGESTION_COUNT, isCoachTask } from '../../domain/coach.ts';
import { addDays, type CalendarDate } from '../../domain/dates.ts';
import { selectDueTasks } from '../../domain/dueTasks.ts';
import type { Task } from '../../domain/records.ts';
import { filterByField, type Records } from '../../domain/recordSet.ts';
import { isTaskPending } from '../../domain/sequences.ts';
import type { Suggestion } from './suggestion.ts';

const COOLDOWN_DAYS = 14;

function getSuggestionKey({ title, contactId, propertyId }: Suggestion | Task): string {
  return `${title}/${contactId}/${propertyId}`;
}

function indexLatestDueDates(tasks: Task[]): Map<string, CalendarDate> {
  const dueDates = new Map<string, CalendarDate>();
  for (const task of tasks) {
    const key = getSuggestionKey(task);
    if (task.dueAt > (dueDates.get(key) ?? '')) dueDates.set(key, task.dueAt);
  }
  return dueDates;
}

function excludeRepeats(suggestions: Suggestion[], records: Records, today: CalendarDate): Suggestion[] {
  const tasks = [...records.tasks.values()].filter(isCoachTask);
  const cooldownStart = addDays(today, -COOLDOWN_DAYS);
  const recentKeys = new Set(
    tasks.filter(({ dueAt, status }) => dueAt >= cooldownStart || status === 'snoozed').map(getSuggestionKey),
  );
  const handledDates = indexLatestDueDates(tasks.filter((task) => !isTaskPending(task)));
  return suggestions.filter((suggestion) => {
    const key = getSuggestionKey(suggestion);
    const isHandled =
      suggestion.relevantSince !== null && (handledDates.get(key) ?? '') >= suggestion.relevantSince;
    return !isHandled && !recentKeys.has(key);
  });
}

/** A birthday cannot be postponed, so it is kept even when the contact has another task. */
function excludeUnavailableContacts(
  suggestions: Suggestion[],
  records: Records,
  today: CalendarDate,
): Suggestion[] {
  const dueTasks = Object.values(selectDueTasks(records, today)).flat();
  const snoozedTasks = filterByField(records.tasks, 'status', 'snoozed');
  const contactIdsWithTask = new Set([
    ...dueTasks.map(({ contact }) => contact?.id),
    ...snoozedTasks.map(({ contactId }) => contactId),
  ]);
  return suggestions.filter(({ title, contactId }) => {
    if (contactId === null) return true;
    if (records.contacts.get(contactId)?.consentStatus === 'refused') return false;
    return title === 'coach.birthday' || !contactIdsWithTask.has(contactId);
  });
}

/** Prefers a title that is not selected yet, so that one source does not fill the day. */
function findNextSuggestion(candidates: Suggestion[], selected: Suggestion[]): Suggestion | undefined {
  const remaining = candidates.filter((candidate) =>
    candidate.contactId === null
      ? !selected.includes(candidate)
      : selected.every(({ contactId }) => contactId !== candidate.contactId),
  );
  const selectedTitles = selected.map(({ title }) => title);
  return (
    remaining.find(({ title }) => title === 'coach.birthday' || !selectedTitles.includes(title)) ??
    remaining[0]
  );
}

/** Picks the day's suggestions. Within one title, `suggestions` must be ordered best first. */
export function rankSuggestions(
  suggestions: Suggestion[],
  records: Records,
  today: CalendarDate,
): Suggestion[] {
  const candidates = excludeRepeats(excludeUnavailableContacts(suggestions, records, today), records, today);
  candidates.sort((left, right) => compareCoachTitles(left.title, right.title));
  const selected: Suggestion[] = [];
  while (selected.length < DAILY_SUGGESTION_COUNT) {
    const suggestion = findNextSuggestion(candidates, selected);
    if (!suggestion) break;
    selected.push(suggestion);
  }
  return selected;
}
