import type pg from 'pg';
import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Timestamp } from '../../domain/dates.ts';

export async function markProfileDeleted(
  { client, ownerId }: OwnerTransaction,
  now: Timestamp,
): Promise<void> {
  await client.query('UPDATE keyfolk.profiles SET deleted_at = $2, push_token = NULL WHERE id = $1', [
    ownerId,
    now,
  ]);
}

export async function deleteExpiredSessions(client: pg.ClientBase, now: Timestamp): Promise<void> {
  await client.query('DELETE FROM keyfolk.sessions WHERE expires_at <= $1', [now]);
}

export async function selectDeletedOwnerIds(
  client: pg.ClientBase,
  latestDeletedAt: Timestamp,
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM keyfolk.profiles WHERE deleted_at <= $1 ORDER BY deleted_at',
    [latestDeletedAt],
  );
  return rows.map((row) => row.id);
}

/** Every owner table cascades from the profile. References in other owners' rows become null. */
export async function deleteProfile(client: pg.ClientBase, ownerId: string): Promise<void> {
  // The deletion updates the invitees' profiles. Locking in id order avoids a deadlock with a referral reward.
  await client.query(
    'SELECT FROM keyfolk.profiles WHERE id = $1 OR referred_by = $1 ORDER BY id FOR NO KEY UPDATE',
    [ownerId],
  );
  await client.query('DELETE FROM keyfolk.profiles WHERE id = $1', [ownerId]);
}
