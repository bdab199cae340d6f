import type pg from 'pg';
import type { OwnerTransaction } from '../../db/transactions.ts';
import { COLLECTIONS } from '../../domain/recordSet.ts';
import type { SyncKey } from './cursor.ts';
import { formatSelectList } from './tables.ts';

const SYNC_TABLES = [...COLLECTIONS, 'deletions'] as const;

export type SyncTable = (typeof SYNC_TABLES)[number];

/** The redundant `version >= $2` lets the planner use the partial sync index. */
const AFTER_START_KEY = 'owner_id = $1 AND version >= $2 AND (version, id) > ($2, $3)';

/** Returns the key of the last row of the page after `startKey`, or undefined when no row follows that page. */
export async function selectPageEndKey(
  { client, ownerId }: OwnerTransaction,
  startKey: SyncKey,
  pageSize: number,
): Promise<SyncKey | undefined> {
  const tableQueries = SYNC_TABLES.map(
    (table) => `(SELECT version, id FROM keyfolk.${table} WHERE ${AFTER_START_KEY}
      ORDER BY version, id LIMIT $4::integer + 1)`,
  );
  const { rows } = await client.query<SyncKey>(
    `${tableQueries.join(' UNION ALL ')} ORDER BY version, id OFFSET $4 - 1 LIMIT 2`,
    [ownerId, startKey.version, startKey.id, pageSize],
  );
  const [lastKey, nextKey] = rows;
  return nextKey ? lastKey : undefined;
}

/** Returns the rows of `table` after `startKey`, up to and including `endKey`. */
export async function selectRowsInRange<Row extends pg.QueryResultRow>(
  { client, ownerId }: OwnerTransaction,
  table: SyncTable,
  startKey: SyncKey,
  endKey: SyncKey,
): Promise<Row[]> {
  const { rows } = await client.query<Row>(
    `SELECT ${table === 'deletions' ? 'collection, id' : formatSelectList(table)} FROM keyfolk.${table}
     WHERE ${AFTER_START_KEY} AND (version, id) <= ($4, $5)`,
    [ownerId, startKey.version, startKey.id, endKey.version, endKey.id],
  );
  return rows;
}
