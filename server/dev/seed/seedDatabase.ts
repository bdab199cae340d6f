import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { runCrossOwnerTransaction } from '../../src/db/transactions.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { addDaysToTimestamp, type Timestamp } from '../../src/domain/dates.ts';
import { REFERRED_TRIAL_DAYS, TRIAL_DAYS } from '../../src/domain/entitlements.ts';
import type { Identity } from '../../src/modules/auth/idTokenVerifier.ts';
import { insertProfile, lockIdentity, selectAccountByIdentity } from '../../src/modules/auth/queries.ts';
import { updateProfile } from '../../src/modules/profile/queries.ts';
import { lockOwner, readOwner, type Owner } from '../../src/modules/profile/service.ts';
import { saveChanges } from '../../src/modules/sync/saveChanges.ts';
import { DEV_ISSUER } from '../fakes/fakeIdTokenVerifier.ts';
import { AccountBuilder } from './AccountBuilder.ts';
import { addLoginRecords, LOGINS, type AccountSeed, type InviteeSeed, type LoginSeed } from './accounts.ts';
import { seedCampaigns } from './campaigns.ts';

function getIdentity({ subject, displayName }: AccountSeed): Identity {
  return { issuer: DEV_ISSUER, subject, verifiedEmail: `${subject}@example.org`, name: displayName };
}

async function insertAccount(
  client: pg.ClientBase,
  seed: AccountSeed,
  inviterId: string | null,
  now: Timestamp,
): Promise<Owner> {
  // The owner id is random so that a phone never reuses its outbox on a recreated database.
  const transaction = { client, ownerId: randomUUID() };
  const createdAt = addDaysToTimestamp(now, -seed.createdDaysAgo);
  await insertProfile(transaction, getIdentity(seed), {
    trialEndsAt: addDaysToTimestamp(createdAt, inviterId === null ? TRIAL_DAYS : REFERRED_TRIAL_DAYS),
    referralCode: seed.referralCode,
    referredBy: inviterId,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: 'en',
    countryCode: 'FR',
    createdAt,
  });
  const { profile } = await lockOwner(transaction, now);
  const proUntil = seed.subscription ? addDaysToTimestamp(now, seed.subscription.remainingDays) : null;
  const unlimitedUntil = seed.subscription?.plan === 'unlimited' ? proUntil : null;
  await updateProfile(transaction, {
    ...profile,
    ...seed.profile,
    proUntil,
    unlimitedUntil,
    onboardedAt: createdAt,
  });
  return readOwner(transaction, now);
}

async function insertInvitee(
  client: pg.ClientBase,
  seed: InviteeSeed,
  inviterId: string,
  now: Timestamp,
): Promise<void> {
  const { profile } = await insertAccount(client, seed, inviterId, now);
  const convertedAt =
    seed.convertedDaysAgo === undefined ? null : addDaysToTimestamp(now, -seed.convertedDaysAgo);
  await client.query(
    `INSERT INTO keyfolk.referrals (owner_id, invitee_id, created_at, converted_at, reward_applied)
     VALUES ($1, $2, $3, $4, $5)`,
    [inviterId, profile.id, profile.createdAt, convertedAt, convertedAt !== null],
  );
}

async function seedLogin(client: pg.ClientBase, login: LoginSeed, now: Timestamp): Promise<void> {
  const identity = getIdentity(login);
  await lockIdentity(client, identity);
  if (await selectAccountByIdentity(client, identity)) return;

  const { profile, syncVersion } = await insertAccount(client, login, null, now);
  const transaction = { client, ownerId: profile.id };
  const builder = new AccountBuilder(profile, now);
  addLoginRecords(builder, login);
  await saveChanges(transaction, builder.changes, syncVersion);
  if (login.hasCampaigns) await seedCampaigns(transaction, builder.records, now);

  for (const invitee of login.invitees ?? []) {
    // Invitees remain when their inviter is erased and seeded again.
    if (await selectAccountByIdentity(client, getIdentity(invitee))) continue;
    await insertInvitee(client, invitee, profile.id, now);
  }
}

/** Creates each missing test login in its own transaction, with dates relative to the machine's local date. */
export async function seedDatabase({ pool, getCurrentTime }: Dependencies): Promise<void> {
  const now = getCurrentTime();
  await Promise.all(
    LOGINS.map((login) => runCrossOwnerTransaction(pool, (client) => seedLogin(client, login, now))),
  );
}
