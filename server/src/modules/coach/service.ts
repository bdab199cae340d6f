import { randomUUID } from 'node:crypto';
import { runOwnerTransaction, type OwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CalendarDate } from '../../domain/dates.ts';
import type { Profile, Task } from '../../domain/records.ts';
import { createRecords, putRecord, type Records } from '../../domain/recordSet.ts';
import { assertProAccess, lockOwner } from '../profile/service.ts';
import { selectAllRecords } from '../sync/recordQueries.ts';
import { saveChanges } from '../sync/saveChanges.ts';
import { selectCoachTasksByDate, selectTouchesOfMonth } from './queries.ts';
import { rankSuggestions } from './ranking.ts';
import { suggestBirthdays } from './sources/birthdays.ts';
import { suggestCoolingSegments } from './sources/coolingSegments.ts';
import { suggestIntroductionThanks } from './sources/introductions.ts';
import { suggestPaceActions } from './sources/monthlyPace.ts';
import { suggestNewMatches } from './sources/newMatches.ts';
import { suggestReferralRequests } from './sources/pastClients.ts';
import { suggestSetupSteps } from './sources/setupSteps.ts';
import { suggestStalledMandates } from './sources/stalledMandates.ts';
import type { Suggestion } from './suggestion.ts';

const SUGGESTION_SOURCES = [
  suggestBirthdays,
  suggestNewMatches,
  suggestIntroductionThanks,
  suggestStalledMandates,
  suggestReferralRequests,
  suggestSetupSteps,
  suggestPaceActions,
  suggestCoolingSegments,
];

/** Loads what the sources read. Older touches are not needed, since a contact holds its `lastTouchDate`. */
async function loadSourceRecords(
  transaction: OwnerTransaction,
  profile: Profile,
  date: CalendarDate,
): Promise<Records> {
  return createRecords(profile, {
    contacts: await selectAllRecords(transaction, 'contacts'),
    touches: await selectTouchesOfMonth(transaction, date),
    properties: await selectAllRecords(transaction, 'properties'),
    leads: await selectAllRecords(transaction, 'leads'),
    tasks: await selectAllRecords(transaction, 'tasks'),
    buyers: await selectAllRecords(transaction, 'buyers'),
    matches: await selectAllRecords(transaction, 'matches'),
  });
}

function convertToTask(
  { title, titleParams, contactId, propertyId }: Suggestion,
  ownerId: string,
  date: CalendarDate,
): Task {
  return {
    id: randomUUID(),
    ownerId,
    kind: 'coach',
    contactId,
    sequenceId: null,
    propertyId,
    title,
    titleParams,
    scheduledAt: date,
    dueAt: date,
    status: 'open',
    completedAt: null,
  };
}

/** Returns the coach tasks of `date`, and creates them first when that date has none. */
export function ensureCoachTasks(
  { pool, getCurrentTime }: Dependencies,
  ownerId: string,
  date: CalendarDate,
): Promise<Task[]> {
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    const owner = await lockOwner(transaction, getCurrentTime());
    assertProAccess(owner);
    const existingTasks = await selectCoachTasksByDate(transaction, date);
    if (existingTasks.length > 0) return existingTasks;

    const records = await loadSourceRecords(transaction, owner.profile, date);
    const suggestions = SUGGESTION_SOURCES.flatMap((suggestActions) => suggestActions(records, date));
    const changes = rankSuggestions(suggestions, records, date).map((suggestion) =>
      putRecord('tasks', convertToTask(suggestion, ownerId, date)),
    );
    await saveChanges(transaction, changes, owner.syncVersion);
    return selectCoachTasksByDate(transaction, date);
  });
}
