import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createReceipt, getProUntil, postReceipt } from '../billing/billingClient.ts';
import { createTestMutation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const ONE_MONTH_AFTER_TRIAL = '2027-02-21T09:00:00.000Z';
const ACCOUNT_REMOVALS = [
  ['deleted', 'UPDATE keyfolk.profiles SET deleted_at = now() WHERE id = $1'],
  ['erased', 'DELETE FROM keyfolk.profiles WHERE id = $1'],
];

const server = await startTestServer();
const { pool, pushSender } = server.dependencies;

function updateProfile(agent, changes) {
  return agent.pushMutations([createTestMutation('profile.update', { changes })]);
}

async function signInInvitee(inviter, displayName = 'Julien Morel') {
  const invitee = await server.signIn({ referralCode: inviter.profile.referralCode });
  await updateProfile(invitee, { displayName });
  return invitee;
}

async function createReferral() {
  const inviter = await server.signIn();
  return { inviter, invitee: await signInInvitee(inviter) };
}

async function getReferrals(agent) {
  return (await agent.api.get('/referrals').expect(200)).body.referrals;
}

describe('the referral reward', () => {
  it('extends proUntil of the inviter by 30 days on the first purchase', async () => {
    const { inviter, invitee } = await createReferral();

    await postReceipt(invitee, createReceipt('pro_yearly')).expect(200);

    expect(await getProUntil(inviter)).toBe(ONE_MONTH_AFTER_TRIAL);
  });

  it('is not paid again on a second purchase', async () => {
    const { inviter, invitee } = await createReferral();
    await postReceipt(invitee).expect(200);

    await postReceipt(invitee).expect(200);

    expect(await getProUntil(inviter)).toBe(ONE_MONTH_AFTER_TRIAL);
  });

  it('is paid once under concurrent purchases of one invitee', async () => {
    const { inviter, invitee } = await createReferral();

    await Promise.all(Array.from({ length: 8 }, () => postReceipt(invitee).expect(200)));

    expect(await getProUntil(inviter)).toBe(ONE_MONTH_AFTER_TRIAL);
  });

  it('adds up when an inviter and three invitees purchase concurrently', async () => {
    const inviter = await server.signIn();
    const invitees = await Promise.all(Array.from({ length: 3 }, () => signInInvitee(inviter)));

    await Promise.all([inviter, ...invitees].map((agent) => postReceipt(agent).expect(200)));

    expect(await getProUntil(inviter)).toBe('2027-05-22T09:00:00.000Z');
  });

  it('rolls the purchase back when the conversion cannot be saved', async () => {
    const { invitee } = await createReferral();
    await pool.query('ALTER TABLE keyfolk.referrals ADD CONSTRAINT injected_failure CHECK (false) NOT VALID');
    onTestFinished(() => pool.query('ALTER TABLE keyfolk.referrals DROP CONSTRAINT injected_failure'));

    await postReceipt(invitee).expect(500);

    expect(await getProUntil(invitee)).toBeNull();
  });

  it.each(ACCOUNT_REMOVALS)('does not fail the purchase when the inviter is %s', async (_state, sql) => {
    const { inviter, invitee } = await createReferral();
    await pool.query(sql, [inviter.profile.id]);

    const response = await postReceipt(invitee).expect(200);

    expect(response.body.profile.proUntil).toBe('2027-03-09T09:00:00.000Z');
  });

  it.each([
    ['en', 'Julien M. has subscribed. We have added 30 days of Pro to your account.'],
    ['fr', 'Julien M. vient de s’abonner. Nous avons ajouté 30 jours de Pro à votre compte.'],
  ])('sends one push to an inviter whose locale is %s', async (locale, body) => {
    const { inviter, invitee } = await createReferral();
    const pushToken = randomUUID();
    await updateProfile(inviter, { locale, pushToken });

    await Promise.all([postReceipt(invitee), postReceipt(invitee)]);

    expect(pushSender.sentMessages.filter((message) => message.pushToken === pushToken)).toMatchObject([
      { body, path: '/referrals' },
    ]);
  });
});

describe('GET /referrals', () => {
  it('discloses only the first name, initial and status of an invitee', async () => {
    const { inviter, invitee } = await createReferral();
    server.setCurrentTime('2027-01-10T09:00:00.000Z');
    await postReceipt(invitee).expect(200);

    expect(await getReferrals(inviter)).toEqual([
      {
        id: expect.not.stringContaining(invitee.profile.id),
        inviteeName: 'Julien M.',
        status: 'converted',
        createdAt: '2027-01-08T09:00:00.000Z',
        convertedAt: '2027-01-10T09:00:00.000Z',
      },
    ]);
  });

  it.each([
    ['2027-02-07T08:59:59.999Z', 'trial'],
    ['2027-02-07T09:00:00.000Z', 'free'],
  ])('at %s lists an invitee without a purchase as %s', async (now, status) => {
    const { inviter } = await createReferral();

    server.setCurrentTime(now);

    expect(await getReferrals(inviter)).toMatchObject([{ status }]);
  });

  it.each(ACCOUNT_REMOVALS)('hides the name of an invitee who is %s', async (_state, sql) => {
    const { inviter, invitee } = await createReferral();

    await pool.query(sql, [invitee.profile.id]);

    expect(await getReferrals(inviter)).toMatchObject([{ inviteeName: null, status: 'deleted' }]);
  });

  it('lists the newest invitee first', async () => {
    const { inviter } = await createReferral();
    server.setCurrentTime('2027-01-09T09:00:00.000Z');
    await signInInvitee(inviter, 'Sarah Cohen');

    expect(await getReferrals(inviter)).toMatchObject([
      { inviteeName: 'Sarah C.' },
      { inviteeName: 'Julien M.' },
    ]);
  });

  it('omits the referrals of another owner', async () => {
    const { invitee } = await createReferral();

    expect(await getReferrals(invitee)).toEqual([]);
  });
});
