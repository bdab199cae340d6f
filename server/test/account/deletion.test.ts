import { parseCrontab } from 'graphile-worker';
import { describe, expect, it } from 'vitest';
import { ACCOUNT_CRONTAB } from '../../src/modules/account/jobs.ts';
import { postReceipt } from '../billing/billingClient.ts';
import { startCampaignServer } from '../campaigns/campaignServer.ts';
import { createContactMutation } from '../support/factories.ts';
import { countOwnerRows, createPopulatedAgent } from './accountFixtures.ts';

const SEVEN_DAYS_LATER = '2027-01-15T09:00:00.000Z';

const server = await startCampaignServer();

function deleteAccount(agent) {
  return agent.api.delete('/account').expect(204);
}

/** Runs the tasks that the crontab names, through the job queue. */
async function runDailyJobs(timestamp) {
  server.setCurrentTime(timestamp);
  for (const { task } of parseCrontab(ACCOUNT_CRONTAB)) await server.addJob(task);
  await server.drainJobQueue();
}

async function countProfiles(agent) {
  const { pool } = server.dependencies;
  return (await pool.query('SELECT FROM keyfolk.profiles WHERE id = $1', [agent.profile.id])).rowCount;
}

describe('DELETE /account', () => {
  it('revokes the session of every device', async () => {
    const agent = await server.signIn();
    const secondDevice = await server.signIn({ subject: agent.subject });

    await deleteAccount(agent);

    const responses = await Promise.all([agent.api.get('/referrals'), secondDevice.api.get('/referrals')]);
    const expectedResponse = { status: 401, body: { code: 'deleted_account_session' } };
    expect(responses).toMatchObject([expectedResponse, expectedResponse]);
  });

  it('makes the server refuse a new sign-in', async () => {
    const agent = await server.signIn();
    await deleteAccount(agent);

    const response = await server.requestSession({ idToken: `dev:${agent.subject}` });

    expect(response).toMatchObject({ status: 403, body: { code: 'account_deleted' } });
  });

  it('stops a queued campaign', async () => {
    const agent = await server.createAgent();
    await agent.postCampaign().expect(200);

    await deleteAccount(agent);
    await server.drainJobQueue();

    expect(server.mailbox.addresses).toEqual([]);
  });

  it('still lets an invitee subscribe', async () => {
    const agent = await createPopulatedAgent(server);
    await deleteAccount(agent);

    const { body } = await postReceipt(agent.invitee);

    expect(body).toMatchObject({ profile: { plan: 'pro' } });
  });

  it('requires a session', async () => {
    const { status } = await server.anonymousApi.delete('/account');

    expect(status).toBe(401);
  });
});

describe('the daily jobs', () => {
  it('erase the profile and its rows in every table with owner_id after 7 days', async () => {
    const agent = await createPopulatedAgent(server);
    await deleteAccount(agent);

    await runDailyJobs(SEVEN_DAYS_LATER);

    expect(await countProfiles(agent)).toBe(0);
    expect((await countOwnerRows(server, agent)).filter(({ rowCount }) => rowCount > 0)).toEqual([]);
  });

  it('keep an account that was deleted less than 7 days ago', async () => {
    const agent = await server.signIn();
    await deleteAccount(agent);

    await runDailyJobs('2027-01-15T08:59:59.000Z');

    expect(await countProfiles(agent)).toBe(1);
  });

  it('keep every row of another account', async () => {
    const otherAgent = await createPopulatedAgent(server);
    const tablesBefore = await countOwnerRows(server, otherAgent);
    await deleteAccount(await createPopulatedAgent(server));

    await runDailyJobs(SEVEN_DAYS_LATER);

    expect(await countOwnerRows(server, otherAgent)).toEqual(tablesBefore);
  });

  it('keep the referral and the reward of the inviter of an erased account', async () => {
    const inviter = await server.signIn();
    const agent = await server.signIn({ referralCode: inviter.profile.referralCode });
    await postReceipt(agent).expect(200);
    await deleteAccount(agent);

    await runDailyJobs(SEVEN_DAYS_LATER);

    expect((await inviter.api.get('/export')).body).toMatchObject({
      profile: { proUntil: '2027-02-21T09:00:00.000Z' },
      referrals: [{ rewardApplied: true }],
    });
  });

  it('keep the trial and the records of an invitee of an erased account', async () => {
    const agent = await createPopulatedAgent(server);
    await agent.invitee.pushMutations([createContactMutation()]);
    await deleteAccount(agent);

    await runDailyJobs(SEVEN_DAYS_LATER);

    expect(await agent.invitee.pullChanges()).toMatchObject({
      profile: { referredBy: null, trialEndsAt: '2027-02-07T09:00:00.000Z' },
      records: { contacts: [{ name: 'Marc Delorme' }] },
    });
  });

  it('delete only the expired sessions', async () => {
    const { subject } = await server.signIn();
    server.setCurrentTime('2027-04-01T09:00:00.000Z');
    const secondDevice = await server.signIn({ subject });

    await runDailyJobs('2027-04-09T09:00:00.000Z');

    expect((await secondDevice.api.get('/export')).body.sessions).toMatchObject([
      { createdAt: '2027-04-01T09:00:00.000Z' },
    ]);
  });
});
