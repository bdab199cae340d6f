import { once } from 'node:events';
import { Agent } from 'node:http';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startListener } from '../../src/http/listener.ts';
import { createContactMutation } from '../support/factories.ts';
import { Mailbox } from '../support/Mailbox.ts';
import { configureProductionEntry } from '../support/productionEntry.ts';
import { startTestServer } from '../support/testServer.ts';
import { queueCampaign } from './campaignClient.ts';
import { startDatabaseProxy } from './databaseProxy.ts';
import { interruptRequest } from './interruptRequest.ts';

const testServer = await startTestServer();
const { pool } = testServer.dependencies;
const proxy = await startDatabaseProxy(testServer.databaseUrl);
const { startProcess } = await configureProductionEntry(testServer);

async function startShutdown(server) {
  server.sendSignal('SIGTERM');
  await server.waitForLogEntry({ msg: 'server stopping' });
}

/** Returns the response to a push, on a keep-alive connection, that is in progress when SIGTERM arrives. */
async function pushDuringShutdown(server) {
  const agent = await server.signIn();
  const request = agent.api
    .post('/sync')
    .agent(new Agent({ keepAlive: true }))
    .send({ mutations: [createContactMutation()] });
  return interruptRequest({ pool, agent, request, injectFault: () => startShutdown(server) });
}

describe('SIGTERM during a request', () => {
  it('lets the request complete as the last one of its connection', async () => {
    const response = await pushDuringShutdown(await startProcess());

    expect(response).toMatchObject({
      headers: { connection: 'close' },
      body: { results: [{ status: 200 }] },
    });
  });

  it('exits with 0 without waiting for idle or unused connections', async () => {
    const server = await startProcess();
    await once(connect(server.port, '127.0.0.1'), 'connect');
    await server.anonymousApi.get('/health').agent(new Agent({ keepAlive: true }));

    await pushDuringShutdown(server);

    expect(await server.exitCode).toBe(0);
    expect(server.logEntries.map(({ msg }) => msg)).toEqual(['server listening', 'server stopping']);
  });
});

describe('SIGTERM during a campaign', () => {
  it('exits with 0 after recording the message in progress', async () => {
    const mailbox = new Mailbox();
    await mailbox.startServer();
    onTestFinished(() => mailbox.stopServer());
    const server = await startProcess({ SMTP_URL: mailbox.url });
    const heldReply = mailbox.holdReply(1);
    await queueCampaign(await server.signIn(), ['anne@example.org']);
    const sendReply = await heldReply;

    await startShutdown(server);
    sendReply();

    expect(await server.exitCode).toBe(0);
    expect((await pool.query('SELECT status FROM keyfolk.campaign_recipients')).rows).toEqual([
      { status: 'sent' },
    ]);
  });
});

describe('SIGTERM while PostgreSQL is down', () => {
  it('exits with 0', async () => {
    const server = await startProcess({ DATABASE_URL: proxy.databaseUrl });
    const agent = await server.signIn();
    proxy.startOutage();
    await agent.api.get('/sync').expect(503);

    server.sendSignal('SIGTERM');

    expect(await server.exitCode).toBe(0);
  });
});

describe('stopListener', () => {
  it('drops a request that is still in progress after timeoutMs', async () => {
    const listener = await startListener((_request, response) => response.flushHeaders(), 0);
    const response = await fetch(`http://127.0.0.1:${listener.port}`);

    await listener.stopListener(0);

    await expect(response.text()).rejects.toThrow('terminated');
  });
});
