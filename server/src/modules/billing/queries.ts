import type pg from 'pg';
import type { Timestamp } from '../../domain/dates.ts';
import type { VerifiedReceipt } from './receiptVerifier.ts';

/** Locks in id order, so that concurrent purchases cannot deadlock. Omits deleted profiles from the result. */
export async function lockActiveProfiles(client: pg.ClientBase, profileIds: string[]): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM keyfolk.profiles WHERE id = ANY($1) AND deleted_at IS NULL ORDER BY id FOR NO KEY UPDATE',
    [profileIds],
  );
  return rows.map(({ id }) => id);
}

/** Returns false when the transaction id is already recorded, for any owner. */
export async function insertReceipt(
  client: pg.ClientBase,
  ownerId: string,
  { transactionId, planId }: VerifiedReceipt,
  now: Timestamp,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `INSERT INTO keyfolk.receipts (transaction_id, owner_id, plan_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (transaction_id) DO NOTHING`,
    [transactionId, ownerId, planId, now],
  );
  return rowCount === 1;
}

export async function hasReceipt(
  client: pg.ClientBase,
  ownerId: string,
  transactionId: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'SELECT FROM keyfolk.receipts WHERE owner_id = $1 AND transaction_id = $2',
    [ownerId, transactionId],
  );
  return rowCount === 1;
}
