import { randomInt, randomUUID } from 'node:crypto';
import type pg from 'pg';
import { runCrossOwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToTimestamp, type Timestamp } from '../../domain/dates.ts';
import { REFERRED_TRIAL_DAYS, TRIAL_DAYS } from '../../domain/entitlements.ts';
import {
  normalizeReferralCode,
  REFERRAL_CODE_ALPHABET,
  REFERRAL_CODE_LENGTH,
} from '../../domain/referralCode.ts';
import { HttpError } from '../../http/errors.ts';
import { lockOwner } from '../profile/service.ts';
import type { Identity } from './idTokenVerifier.ts';
import {
  insertProfile,
  insertReferral,
  lockIdentity,
  selectAccountByIdentity,
  selectAccountByReferralCode,
  updateProfileEmail,
  type AccountRow,
} from './queries.ts';
import type { SignInRequest, SignInResponse } from './schemas.ts';
import { createSession } from './sessions.ts';

function generateReferralCode(): string {
  return Array.from({ length: REFERRAL_CODE_LENGTH }, () =>
    REFERRAL_CODE_ALPHABET.charAt(randomInt(REFERRAL_CODE_ALPHABET.length)),
  ).join('');
}

function isSamePerson(inviter: AccountRow, identity: Identity, account: AccountRow | undefined): boolean {
  const hasSameEmail =
    inviter.email !== null && inviter.email.toLowerCase() === identity.verifiedEmail?.toLowerCase();
  return inviter.id === account?.id || hasSameEmail;
}

/** Returns the id of the code's owner. An unknown code is an error only for a new account. */
async function resolveReferralCode(
  client: pg.ClientBase,
  input: string,
  identity: Identity,
  account: AccountRow | undefined,
): Promise<string | null> {
  const referralCode = normalizeReferralCode(input);
  if (referralCode === '') return null;
  const inviter = await selectAccountByReferralCode(client, referralCode);
  if (inviter && isSamePerson(inviter, identity, account))
    throw new HttpError('self_referral', 'referralCode belongs to the person signing in');
  if (!inviter && !account) throw new HttpError('unknown_referral_code', 'referralCode matches no account');
  return inviter?.id ?? null;
}

async function createAccount(
  client: pg.ClientBase,
  identity: Identity,
  request: SignInRequest,
  inviterId: string | null,
  now: Timestamp,
): Promise<string> {
  const ownerId = randomUUID();
  await insertProfile({ client, ownerId }, identity, {
    trialEndsAt: addDaysToTimestamp(now, inviterId === null ? TRIAL_DAYS : REFERRED_TRIAL_DAYS),
    referralCode: generateReferralCode(),
    referredBy: inviterId,
    timeZone: request.timeZone,
    locale: request.locale,
    countryCode: request.countryCode,
    createdAt: now,
  });
  if (inviterId !== null) await insertReferral(client, inviterId, ownerId, now);
  return ownerId;
}

export async function signIn(dependencies: Dependencies, request: SignInRequest): Promise<SignInResponse> {
  const identity = await dependencies.idTokenVerifier.verifyIdToken(request.idToken);
  if (!identity) throw new HttpError('invalid_id_token', 'idToken failed verification');
  const now = dependencies.getCurrentTime();

  return runCrossOwnerTransaction(dependencies.pool, async (client) => {
    await lockIdentity(client, identity);
    const account = await selectAccountByIdentity(client, identity);
    if (account?.deletedAt)
      throw new HttpError('account_deleted', `the account is being erased: deletedAt=${account.deletedAt}`);
    const inviterId = await resolveReferralCode(client, request.referralCode ?? '', identity, account);
    const ownerId = account?.id ?? (await createAccount(client, identity, request, inviterId, now));
    const transaction = { client, ownerId };
    // The address is the Reply-To of campaigns, and can be verified or changed after the first sign-in.
    if (account && identity.verifiedEmail !== null)
      await updateProfileEmail(transaction, identity.verifiedEmail);
    const { profile } = await lockOwner(transaction, now);
    return { token: await createSession(transaction, now), profile };
  });
}
