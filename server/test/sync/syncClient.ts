import { runOwnerTransaction } from '../../src/db/transactions.ts';
import {
  COLLECTIONS,
  createRecords,
  deleteRecord,
  putRecord,
  RecordsDraft,
} from '../../src/domain/recordSet.ts';
import { lockOwner } from '../../src/modules/profile/service.ts';
import { saveChanges } from '../../src/modules/sync/saveChanges.ts';

function convertToChanges(recordLists) {
  return COLLECTIONS.flatMap((collection) =>
    (recordLists[collection] ?? []).map((record) => putRecord(collection, record)),
  );
}

/** Returns a minimal client whose `pullRecords` applies every new page to its cache and returns the cache. */
export function createSyncClient(agent) {
  let records = createRecords(agent.profile);
  let cursor;

  async function pullRecords() {
    const page = await agent.pullChanges(cursor);
    const draft = new RecordsDraft({ ...records, profile: page.profile });
    draft.applyChanges(page.deletions.map(({ collection, id }) => deleteRecord(collection, id)));
    draft.applyChanges(convertToChanges(page.records));
    records = draft.records;
    cursor = page.cursor;
    return page.hasMore ? pullRecords() : records;
  }

  return { pullRecords };
}

/** Writes `recordLists` for `agent` under one sync version, as a server-side writer does. */
export function saveRecords(server, agent, recordLists) {
  const { pool, getCurrentTime } = server.dependencies;
  const ownerId = agent.profile.id;
  const changes = convertToChanges(recordLists).map(({ collection, record }) =>
    putRecord(collection, { ...record, ownerId }),
  );
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    const { syncVersion } = await lockOwner(transaction, getCurrentTime());
    await saveChanges(transaction, changes, syncVersion);
  });
}
