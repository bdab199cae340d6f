import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { RESUME_TASK } from '../../src/modules/campaigns/jobs.ts';
import { createContactMutation } from '../support/factories.ts';
import { Mailbox } from '../support/Mailbox.ts';
import { configureProductionEntry } from '../support/productionEntry.ts';
import { startTestServer } from '../support/testServer.ts';
import { getLatestCampaign, queueCampaign } from './campaignClient.ts';
import { startDatabaseProxy } from './databaseProxy.ts';
import { interruptRequest } from './interruptRequest.ts';

const EMAILS = ['anne@example.org', 'bruno@example.org', 'claire@example.org'];
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

const testServer = await startTestServer();
const { pool } = testServer.dependencies;
const proxy = await startDatabaseProxy(testServer.databaseUrl);
const mailbox = new Mailbox();
await mailbox.startServer();
const { startProcess } = await configureProductionEntry(testServer);
const server = await startProcess({ DATABASE_URL: proxy.databaseUrl, SMTP_URL: mailbox.url });

beforeEach(() => mailbox.clearMessages());
afterAll(() => mailbox.stopServer());

describe('a request', () => {
  function interruptPush(agent, mutation, injectFault) {
    const request = agent.api.post('/sync').send({ mutations: [mutation] });
    return interruptRequest({ pool, agent, request, injectFault });
  }

  it('gets 503 while PostgreSQL is down', async () => {
    const agent = await server.signIn();

    proxy.startOutage();

    expect(await agent.api.get('/sync')).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('succeeds with the same session after the restart', async () => {
    const agent = await server.signIn();
    proxy.startOutage();
    await agent.api.get('/sync');

    proxy.endOutage();

    expect(await agent.pushMutations([createContactMutation()])).toMatchObject([{ status: 200 }]);
  });

  it.each([
    ['its connection drops', () => proxy.startOutage()],
    ['PostgreSQL terminates its backend', (pid) => pool.query('SELECT pg_terminate_backend($1)', [pid])],
  ])('gets 503 when %s inside the transaction', async (_description, injectFault) => {
    const response = await interruptPush(await server.signIn(), createContactMutation(), injectFault);

    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('that was interrupted is applied when it is repeated', async () => {
    const agent = await server.signIn();
    const mutation = createContactMutation();
    await interruptPush(agent, mutation, proxy.startOutage);

    proxy.endOutage();

    expect(await agent.pushMutations([mutation])).toEqual([{ id: mutation.id, status: 200 }]);
  });
});

describe('the job worker', () => {
  async function failJobDuringOutage(agent) {
    const heldReply = mailbox.holdReply(2);
    await queueCampaign(agent, EMAILS);
    const sendReply = await heldReply;
    proxy.startOutage();
    sendReply();
    await server.waitForLogEntry({ msg: 'job worker error', taskName: 'send_campaign_batch' });
    await agent.api.get('/sync').expect(503);
    proxy.endOutage();
  }

  /** The process runs on the system clock, so the rows are moved into the past. */
  function exceedStallTimeout() {
    return pool.query(`
      UPDATE keyfolk.campaigns SET updated_at = updated_at - interval '1 hour';
      UPDATE keyfolk.campaign_recipients SET claimed_at = claimed_at - interval '1 hour'`);
  }

  it('sends a campaign that is queued after the restart', async () => {
    const agent = await server.signIn();
    proxy.startOutage();
    await agent.api.get('/sync');
    proxy.endOutage();

    await queueCampaign(agent, EMAILS);

    await expect.poll(() => getLatestCampaign(agent)).toMatchObject({ status: 'sent', sent: 3 });
  });

  it('resumes a campaign that the restart interrupted, without mailing anyone twice', async () => {
    const agent = await server.signIn();
    await failJobDuringOutage(agent);

    await exceedStallTimeout();
    await testServer.addJob(RESUME_TASK);
    await expect.poll(() => getLatestCampaign(agent)).toMatchObject({ status: 'sent' });

    expect(mailbox.addresses).toEqual(EMAILS);
  });
});
