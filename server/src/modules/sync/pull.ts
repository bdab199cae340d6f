import type pg from 'pg';
import { runOwnerSnapshot } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Deletion } from '../../domain/recordSet.ts';
import { readOwner } from '../profile/service.ts';
import { decodeCursor, encodeCursor, getVersionEndKey } from './cursor.ts';
import { selectPageEndKey, selectRowsInRange, type SyncTable } from './pullQueries.ts';
import { selectEachCollection } from './recordQueries.ts';
import type { PullResponse } from './schemas.ts';

const PAGE_SIZE = 5_000;

/** A client applies a page's deletions before its records, since an id can be deleted and created again. */
export function pullChanges(
  { pool, getCurrentTime }: Dependencies,
  ownerId: string,
  cursor: string | undefined,
): Promise<PullResponse> {
  return runOwnerSnapshot(pool, ownerId, async (transaction) => {
    const owner = await readOwner(transaction, getCurrentTime());
    const latestKey = getVersionEndKey(owner.syncVersion);
    const isUpToDate = cursor === encodeCursor(owner, latestKey);
    const cursorKey = cursor === undefined ? null : decodeCursor(owner, cursor);
    const startKey = cursorKey ?? getVersionEndKey(0);
    const pageEndKey = isUpToDate ? undefined : await selectPageEndKey(transaction, startKey, PAGE_SIZE);
    const endKey = pageEndKey ?? latestKey;

    async function selectPageRows<Row extends pg.QueryResultRow>(table: SyncTable): Promise<Row[]> {
      return isUpToDate ? [] : selectRowsInRange(transaction, table, startKey, endKey);
    }

    return {
      profile: owner.profile,
      records: await selectEachCollection(selectPageRows),
      deletions: await selectPageRows<Deletion>('deletions'),
      cursor: encodeCursor(owner, endKey),
      hasMore: pageEndKey !== undefined,
      resetRequired: cursor !== undefined && cursorKey === null,
    };
  });
}
