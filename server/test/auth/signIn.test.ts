import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TEST_TIME } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { pool } = server.dependencies;

async function selectInviteeIds(inviter) {
  const { rows } = await pool.query('SELECT invitee_id FROM keyfolk.referrals WHERE owner_id = $1', [
    inviter.profile.id,
  ]);
  return rows.map((row) => row.invitee_id);
}

describe('sign-in', () => {
  it('creates a free profile with a 14-day trial', async () => {
    const { profile } = await server.signIn();

    expect(profile).toMatchObject({
      plan: 'free',
      trialEndsAt: '2027-01-22T09:00:00.000Z',
      proUntil: null,
      referredBy: null,
      onboardedAt: null,
    });
  });

  it('stores the regional settings of the phone', async () => {
    const settings = { timeZone: 'Europe/Brussels', locale: 'fr', countryCode: 'BE' };

    expect((await server.signIn(settings)).profile).toMatchObject(settings);
  });

  it('returns the same profile, with the same trial, on a later sign-in', async () => {
    const { subject, profile } = await server.signIn();
    server.setCurrentTime('2027-01-30T09:00:00.000Z');

    expect((await server.signIn({ subject })).profile).toEqual(profile);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const subject = randomUUID();

    const agents = await Promise.all(Array.from({ length: 8 }, () => server.signIn({ subject })));

    expect(new Set(agents.map(({ profile }) => profile.id)).size).toBe(1);
  });

  it('answers 401 to an ID token that fails verification', async () => {
    const response = await server.requestSession({ idToken: 'invalid' }).expect(401);

    expect(response.body.code).toBe('invalid_id_token');
  });

  it.each([
    ['idToken', ''],
    ['timeZone', 'Europe/Lyon'],
    ['timeZone', 'Europe/Paris\0'],
    ['locale', 'de'],
    ['countryCode', 'France'],
  ])('answers 400 and names %s when it is %j', async (field, value) => {
    const response = await server.requestSession({ idToken: 'dev:camille', [field]: value }).expect(400);

    expect(response.body).toEqual({ code: 'invalid_input', message: expect.stringContaining(field) });
  });

  it('refuses a deleted account', async () => {
    const { subject, profile } = await server.signIn();
    await pool.query('UPDATE keyfolk.profiles SET deleted_at = $2 WHERE id = $1', [profile.id, TEST_TIME]);

    const response = await server.requestSession({ idToken: `dev:${subject}` }).expect(403);

    expect(response.body.code).toBe('account_deleted');
  });
});

describe('referral code', () => {
  it('has eight unambiguous characters', async () => {
    expect((await server.signIn()).profile.referralCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('gives the invitee a 30-day trial', async () => {
    const inviter = await server.signIn();

    const { profile } = await server.signIn({ referralCode: inviter.profile.referralCode });

    expect(profile.trialEndsAt).toBe('2027-02-07T09:00:00.000Z');
  });

  it('ignores case and spaces', async () => {
    const inviter = await server.signIn();
    const referralCode = [...inviter.profile.referralCode.toLowerCase()].join(' ');

    expect((await server.signIn({ referralCode })).profile.referredBy).toBe(inviter.profile.id);
  });

  it('is ignored when blank', async () => {
    expect((await server.signIn({ referralCode: '  ' })).profile.referredBy).toBeNull();
  });

  it('records one referral for concurrent first sign-ins', async () => {
    const inviter = await server.signIn();
    const fields = { subject: randomUUID(), referralCode: inviter.profile.referralCode };

    const [invitee] = await Promise.all(Array.from({ length: 8 }, () => server.signIn(fields)));

    expect(await selectInviteeIds(inviter)).toEqual([invitee.profile.id]);
  });

  it('is refused when unknown', async () => {
    const response = await server
      .requestSession({ idToken: `dev:${randomUUID()}`, referralCode: 'UNKNOWN1' })
      .expect(422);

    expect(response.body.code).toBe('unknown_referral_code');
  });

  it('can be corrected after a refusal', async () => {
    const inviter = await server.signIn();
    const subject = randomUUID();
    await server.requestSession({ idToken: `dev:${subject}`, referralCode: 'UNKNOWN1' }).expect(422);

    const { profile } = await server.signIn({ subject, referralCode: inviter.profile.referralCode });

    expect(profile.referredBy).toBe(inviter.profile.id);
  });

  it('is a self-referral on its own account', async () => {
    const { subject, profile } = await server.signIn();

    const response = await server
      .requestSession({ idToken: `dev:${subject}`, referralCode: profile.referralCode })
      .expect(422);

    expect(response.body.code).toBe('self_referral');
  });

  it('is a self-referral on another identity with the same verified email', async () => {
    const { profile } = await server.signIn({ subject: 'julien' });

    const response = await server
      .requestSession({ idToken: 'dev:JULIEN', referralCode: profile.referralCode })
      .expect(422);

    expect(response.body.code).toBe('self_referral');
  });

  it('is ignored on an existing account', async () => {
    const inviter = await server.signIn();
    const { subject, profile } = await server.signIn();

    const agent = await server.signIn({ subject, referralCode: inviter.profile.referralCode });

    expect(agent.profile).toEqual(profile);
  });

  it('does not block an existing account when unknown', async () => {
    const { subject, profile } = await server.signIn();

    expect((await server.signIn({ subject, referralCode: 'UNKNOWN1' })).profile).toEqual(profile);
  });
});
