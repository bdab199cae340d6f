import type pg from 'pg';
import type { OwnerTransaction } from '../../db/transactions.ts';
import type { Timestamp } from '../../domain/dates.ts';
import type { Profile } from '../../domain/records.ts';
import type { Identity } from './idTokenVerifier.ts';

export interface AccountRow {
  id: string;
  email: string | null;
  deletedAt: Timestamp | null;
}

interface SessionRow {
  ownerId: string;
  expiresAt: Timestamp;
  isAccountDeleted: boolean;
}

type NewProfile = Pick<
  Profile,
  'trialEndsAt' | 'referralCode' | 'referredBy' | 'timeZone' | 'locale' | 'countryCode' | 'createdAt'
>;

/** Serializes concurrent first sign-ins, for which there is no row to lock yet. */
export async function lockIdentity(client: pg.ClientBase, { issuer, subject }: Identity): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [issuer, subject]);
}

export async function selectAccountByIdentity(
  client: pg.ClientBase,
  { issuer, subject }: Identity,
): Promise<AccountRow | undefined> {
  const { rows } = await client.query<AccountRow>(
    'SELECT id, email, deleted_at AS "deletedAt" FROM keyfolk.profiles WHERE issuer = $1 AND subject = $2',
    [issuer, subject],
  );
  return rows[0];
}

export async function selectAccountByReferralCode(
  client: pg.ClientBase,
  referralCode: string,
): Promise<AccountRow | undefined> {
  const { rows } = await client.query<AccountRow>(
    `SELECT id, email, deleted_at AS "deletedAt" FROM keyfolk.profiles
     WHERE referral_code = $1 AND deleted_at IS NULL`,
    [referralCode],
  );
  return rows[0];
}

export async function insertProfile(
  { client, ownerId }: OwnerTransaction,
  identity: Identity,
  profile: NewProfile,
): Promise<void> {
  await client.query(
    `INSERT INTO keyfolk.profiles (id, issuer, subject, email, display_name, trial_ends_at, referral_code,
       referred_by, time_zone, locale, country_code, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [
      ownerId,
      identity.issuer,
      identity.subject,
      identity.verifiedEmail,
      identity.name ?? '',
      profile.trialEndsAt,
      profile.referralCode,
      profile.referredBy,
      profile.timeZone,
      profile.locale,
      profile.countryCode,
      profile.createdAt,
    ],
  );
}

export async function updateProfileEmail(
  { client, ownerId }: OwnerTransaction,
  email: string,
): Promise<void> {
  await client.query('UPDATE keyfolk.profiles SET email = $2 WHERE id = $1', [ownerId, email]);
}

export async function insertReferral(
  client: pg.ClientBase,
  inviterId: string,
  inviteeId: string,
  now: Timestamp,
): Promise<void> {
  await client.query('INSERT INTO keyfolk.referrals (owner_id, invitee_id, created_at) VALUES ($1, $2, $3)', [
    inviterId,
    inviteeId,
    now,
  ]);
}

export async function insertSession(
  { client, ownerId }: OwnerTransaction,
  tokenHash: Buffer,
  now: Timestamp,
  expiresAt: Timestamp,
): Promise<void> {
  await client.query(
    'INSERT INTO keyfolk.sessions (token_hash, owner_id, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [tokenHash, ownerId, now, expiresAt],
  );
}

export async function selectActiveSession(
  client: pg.ClientBase,
  tokenHash: Buffer,
  now: Timestamp,
): Promise<SessionRow | undefined> {
  const { rows } = await client.query<SessionRow>(
    `SELECT owner_id AS "ownerId", expires_at AS "expiresAt", deleted_at IS NOT NULL AS "isAccountDeleted"
     FROM keyfolk.sessions JOIN keyfolk.profiles ON profiles.id = owner_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  return rows[0];
}

export async function updateSessionExpiry(
  client: pg.ClientBase,
  tokenHash: Buffer,
  expiresAt: Timestamp,
): Promise<void> {
  await client.query('UPDATE keyfolk.sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    expiresAt,
  ]);
}

export async function deleteSession({ client, ownerId }: OwnerTransaction, tokenHash: Buffer): Promise<void> {
  await client.query('DELETE FROM keyfolk.sessions WHERE owner_id = $1 AND token_hash = $2', [
    ownerId,
    tokenHash,
  ]);
}
