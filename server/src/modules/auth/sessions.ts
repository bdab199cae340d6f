import { createHash, randomBytes } from 'node:crypto';
import {
  runCrossOwnerTransaction,
  runOwnerTransaction,
  type OwnerTransaction,
} from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToTimestamp, type Timestamp } from '../../domain/dates.ts';
import { HttpError } from '../../http/errors.ts';
import { updateProfile } from '../profile/queries.ts';
import { lockOwner } from '../profile/service.ts';
import { deleteSession, insertSession, selectActiveSession, updateSessionExpiry } from './queries.ts';

const SESSION_DAYS = 90;
/** A session in use is renewed when fewer days than this remain. */
const RENEWAL_THRESHOLD_DAYS = 60;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(transaction: OwnerTransaction, now: Timestamp): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(transaction, hashToken(token), now, addDaysToTimestamp(now, SESSION_DAYS));
  return token;
}

/** Returns the owner id of the session, or undefined when the token is unknown or expired. */
export function authenticateToken(
  { pool, getCurrentTime }: Dependencies,
  token: string,
): Promise<string | undefined> {
  const now = getCurrentTime();
  const tokenHash = hashToken(token);
  return runCrossOwnerTransaction(pool, async (client) => {
    const session = await selectActiveSession(client, tokenHash, now);
    // The distinct code tells every phone to erase its unsent work too.
    if (session?.isAccountDeleted)
      throw new HttpError('deleted_account_session', 'the account has been deleted');
    if (session && session.expiresAt < addDaysToTimestamp(now, RENEWAL_THRESHOLD_DAYS)) {
      await updateSessionExpiry(client, tokenHash, addDaysToTimestamp(now, SESSION_DAYS));
    }
    return session?.ownerId;
  });
}

/** Also clears the push token, so that a signed-out phone receives no more notifications. */
export function revokeSession(
  { pool, getCurrentTime }: Dependencies,
  ownerId: string,
  token: string,
): Promise<void> {
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    const { profile } = await lockOwner(transaction, getCurrentTime());
    await updateProfile(transaction, { ...profile, pushToken: null });
    await deleteSession(transaction, hashToken(token));
  });
}
