import {
  compareCoachTitles,
  isCoachTask,
  isCoachTaskDue,
  isFulfilledSetupStep,
  type CoachTask,
} from '@domain/coach';
import type { CalendarDate } from '@domain/dates';
import { selectPropertyMatches, type ScoredMatch } from '@domain/matches';
import type { Contact, Property } from '@domain/records';
import { findRecord, type Records } from '@domain/recordSet';
import { compareStrings } from '@domain/text';

/** A coach task with the current state of the records that it is about. */
export interface Suggestion {
  task: CoachTask;
  contact: Contact | null;
  property: Property | null;
  /** Set while `property` matches the search of `contact`. */
  match: ScoredMatch | null;
}

function createSuggestion(records: Records, task: CoachTask): Suggestion {
  const property = findRecord(records.properties, task.propertyId);
  const matches = property ? selectPropertyMatches(records, property) : [];
  return {
    task,
    contact: findRecord(records.contacts, task.contactId),
    property,
    match: matches.find(({ buyer }) => buyer.contactId === task.contactId) ?? null,
  };
}

function isObsolete(records: Records, { task, contact, property, match }: Suggestion): boolean {
  if (contact?.consentStatus === 'refused') return true;
  if (property && property.stage !== 'mandate') return true;
  if (task.title === 'coach.newMatch') return match === null;
  return isFulfilledSetupStep(records, task.title);
}

/** Returns the coach tasks due `today`, less those that a later change has made obsolete. */
export function selectSuggestions(records: Records, today: CalendarDate): Suggestion[] {
  return [...records.tasks.values()]
    .filter(isCoachTask)
    .filter((task) => isCoachTaskDue(task, today))
    .sort((left, right) => compareCoachTitles(left.title, right.title) || compareStrings(left.id, right.id))
    .map((task) => createSuggestion(records, task))
    .filter((suggestion) => !isObsolete(records, suggestion));
}

export function hasCoachTasksForDate(tasks: Records['tasks'], date: CalendarDate): boolean {
  return [...tasks.values()].some((task) => task.scheduledAt === date && task.kind === 'coach');
}
