import type pg from 'pg';
import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Timestamp } from '../../domain/dates.ts';

export interface ReferralRow {
  id: string;
  createdAt: Timestamp;
  convertedAt: Timestamp | null;
  /** Null when the invitee's account is deleted or erased. */
  inviteeDisplayName: string | null;
  inviteeTrialEndsAt: Timestamp | null;
}

/** Reads the invitees' profiles, so it needs a cross-owner transaction. */
export async function selectReferrals(client: pg.ClientBase, inviterId: string): Promise<ReferralRow[]> {
  const { rows } = await client.query<ReferralRow>(
    `SELECT referral.id, referral.created_at AS "createdAt", referral.converted_at AS "convertedAt",
       invitee.display_name AS "inviteeDisplayName", invitee.trial_ends_at AS "inviteeTrialEndsAt"
     FROM keyfolk.referrals referral
     LEFT JOIN keyfolk.profiles invitee ON invitee.id = referral.invitee_id AND invitee.deleted_at IS NULL
     WHERE referral.owner_id = $1
     ORDER BY coalesce(referral.converted_at, referral.created_at) DESC, referral.id`,
    [inviterId],
  );
  return rows;
}

export async function selectUnrewardedInviterId(
  client: pg.ClientBase,
  inviteeId: string,
): Promise<string | null> {
  const { rows } = await client.query<{ inviterId: string }>(
    'SELECT owner_id AS "inviterId" FROM keyfolk.referrals WHERE invitee_id = $1 AND NOT reward_applied',
    [inviteeId],
  );
  return rows[0]?.inviterId ?? null;
}

/** Returns false when the referral is already converted. */
export async function markReferralConverted(
  { client, ownerId }: OwnerTransaction,
  inviteeId: string,
  now: Timestamp,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `UPDATE keyfolk.referrals SET converted_at = $3, reward_applied = true
     WHERE owner_id = $1 AND invitee_id = $2 AND NOT reward_applied`,
    [ownerId, inviteeId, now],
  );
  return rowCount === 1;
}
