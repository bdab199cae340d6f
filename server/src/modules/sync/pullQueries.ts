import type pg from 'pg';
import type { OwnerTransaction } from '../../db/transactions.ts';
import { getTableBound, SYNC_TABLES, type SyncKey, type SyncTable } from './cursor.ts';
import { formatSelectList } from './tables.ts';

// The redundant `version >= …` conditions below let the planner use the partial sync index.

/** Returns the key of the last row of the page after `startKey`, or undefined when no row follows that page. */
export async function selectPageEndKey(
  { client, ownerId }: OwnerTransaction,
  startKey: SyncKey,
  pageSize: number,
): Promise<SyncKey | undefined> {
  const tableQueries = SYNC_TABLES.map((table, tableIndex) => {
    const version = `$${3 + 2 * tableIndex}`;
    const id = `$${4 + 2 * tableIndex}`;
    return `(SELECT version, ${tableIndex} AS "tableIndex", id FROM keyfolk.${table}
      WHERE owner_id = $1 AND version >= ${version} AND (version, id) > (${version}, ${id})
      ORDER BY version, id LIMIT $2::integer + 1)`;
  });
  const { rows } = await client.query<SyncKey>(
    `${tableQueries.join(' UNION ALL ')} ORDER BY version, "tableIndex", id OFFSET $2 - 1 LIMIT 2`,
    [ownerId, pageSize, ...SYNC_TABLES.flatMap((table) => getTableBound(startKey, table))],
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
     WHERE owner_id = $1 AND version >= $2 AND (version, id) > ($2, $3) AND (version, id) <= ($4, $5)`,
    [ownerId, ...getTableBound(startKey, table), ...getTableBound(endKey, table)],
  );
  return rows;
}
