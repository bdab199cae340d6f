import { runOwnerSnapshot } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Deletion } from '../../domain/recordSet.ts';
import { readOwner } from '../profile/service.ts';
import { decodeCursor, encodeCursor, getVersionEndKey } from './cursor.ts';
import { selectPageEndKey, selectRowsInRange } from './pullQueries.ts';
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
    const cursorKey = cursor === undefined ? null : decodeCursor(owner, cursor);
    const startKey = cursorKey ?? getVersionEndKey(0);
    const pageEndKey = await selectPageEndKey(transaction, startKey, PAGE_SIZE);
    const endKey = pageEndKey ?? getVersionEndKey(owner.syncVersion);
    return {
      profile: owner.profile,
      records: await selectEachCollection((collection) =>
        selectRowsInRange(transaction, collection, startKey, endKey),
      ),
      deletions: await selectRowsInRange<Deletion>(transaction, 'deletions', startKey, endKey),
      cursor: encodeCursor(owner, endKey),
      hasMore: pageEndKey !== undefined,
      resetRequired: cursor !== undefined && cursorKey === null,
    };
  });
}
