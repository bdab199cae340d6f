import type { OwnerTransaction } from '../../db/transactions.ts';
import type { AnyRecord, Collection, RecordByCollection, RecordLists } from '../../domain/recordSet.ts';
import { formatColumnList, formatSelectList } from './tables.ts';

export type IdColumn =
  'id' | 'contact_id' | 'referrer_contact_id' | 'seller_id' | 'property_id' | 'sequence_id' | 'buyer_id';

/** Builds every list with `selectList`, one query after another, since they share a connection. */
export async function selectEachCollection(
  selectList: <C extends Collection>(collection: C) => Promise<RecordByCollection[C][]>,
): Promise<RecordLists> {
  return {
    contacts: await selectList('contacts'),
    touches: await selectList('touches'),
    properties: await selectList('properties'),
    leads: await selectList('leads'),
    sequences: await selectList('sequences'),
    tasks: await selectList('tasks'),
    buyers: await selectList('buyers'),
    matches: await selectList('matches'),
  };
}

export async function selectAllRecords<C extends Collection>(
  { client, ownerId }: OwnerTransaction,
  collection: C,
): Promise<RecordByCollection[C][]> {
  const { rows } = await client.query(
    `SELECT ${formatSelectList(collection)} FROM keyfolk.${collection} WHERE owner_id = $1`,
    [ownerId],
  );
  return rows;
}

export async function selectRecordsByIds<C extends Collection>(
  { client, ownerId }: OwnerTransaction,
  collection: C,
  column: IdColumn,
  ids: readonly string[],
): Promise<RecordByCollection[C][]> {
  if (ids.length === 0) return [];
  const { rows } = await client.query(
    `SELECT ${formatSelectList(collection)} FROM keyfolk.${collection} WHERE owner_id = $1 AND ${column} = ANY($2)`,
    [ownerId, ids],
  );
  return rows;
}

export async function countContacts({ client, ownerId }: OwnerTransaction): Promise<number> {
  const { rows } = await client.query<{ count: number }>(
    'SELECT count(*) FROM keyfolk.contacts WHERE owner_id = $1',
    [ownerId],
  );
  return rows[0]?.count ?? 0;
}

export async function upsertRecords(
  { client }: OwnerTransaction,
  collection: Collection,
  records: AnyRecord[],
  version: number,
): Promise<void> {
  if (records.length === 0) return;
  await client.query(
    `INSERT INTO keyfolk.${collection} (${formatColumnList(collection, ({ name }) => name)}, version)
     SELECT input.*, $2 FROM json_to_recordset($1)
       AS input (${formatColumnList(collection, ({ field, type }) => `"${field}" ${type}`)})
     ON CONFLICT (owner_id, id) DO UPDATE
       SET ${formatColumnList(collection, ({ name }) => `${name} = excluded.${name}`)}, version = $2`,
    [JSON.stringify(records), version],
  );
}

/** Deletes the rows and leaves a tombstone for each, so that other devices delete them too. */
export async function deleteRecordsByIds(
  { client, ownerId }: OwnerTransaction,
  collection: Collection,
  ids: string[],
  version: number,
): Promise<void> {
  if (ids.length === 0) return;
  await client.query(
    `WITH deleted AS (DELETE FROM keyfolk.${collection} WHERE owner_id = $1 AND id = ANY($2) RETURNING id)
     INSERT INTO keyfolk.deletions (owner_id, id, collection, version) SELECT $1, id, $3, $4 FROM deleted
     ON CONFLICT (owner_id, id, collection) DO UPDATE SET version = $4`,
    [ownerId, ids, collection, version],
  );
}

export async function selectAppliedMutationIds(
  { client, ownerId }: OwnerTransaction,
  ids: string[],
): Promise<Set<string>> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM keyfolk.applied_mutations WHERE owner_id = $1 AND id = ANY($2)',
    [ownerId, ids],
  );
  return new Set(rows.map((row) => row.id));
}

export async function insertAppliedMutationIds(
  { client, ownerId }: OwnerTransaction,
  ids: string[],
): Promise<void> {
  await client.query('INSERT INTO keyfolk.applied_mutations (owner_id, id) SELECT $1, unnest($2::uuid[])', [
    ownerId,
    ids,
  ]);
}
