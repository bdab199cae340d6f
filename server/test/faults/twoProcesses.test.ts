import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';
import { createContactMutation } from '../support/factories.ts';
import { Mailbox } from '../support/Mailbox.ts';
import { configureProductionEntry } from '../support/productionEntry.ts';
import { startTestServer } from '../support/testServer.ts';
import { getLatestCampaign, queueCampaign } from './campaignClient.ts';

const testServer = await startTestServer();
const mailbox = new Mailbox();
await mailbox.startServer();
const { startProcess } = await configureProductionEntry(testServer);
const environment = { SMTP_URL: mailbox.url };
const servers = await Promise.all([startProcess(environment), startProcess(environment)]);

afterAll(() => mailbox.stopServer());

/** Returns one client for each process, with the same session. */
async function signInToBoth() {
  const agent = await servers[0].signIn();
  return [agent, servers[1].resumeSession(agent)];
}

/** Sends three requests to each process at once. */
function sendConcurrently(agents, sendRequest) {
  return Promise.all([...agents, ...agents, ...agents].map(sendRequest));
}

it('creates one account for first sign-ins on both processes', async () => {
  const subject = randomUUID();

  const [first, second] = await Promise.all(servers.map((server) => server.signIn({ subject })));

  expect(second.profile.id).toBe(first.profile.id);
});

it('refuses a session that the other process revoked', async () => {
  const [first, second] = await signInToBoth();
  await second.pullChanges();

  await first.api.delete('/auth/session').expect(204);

  expect((await second.api.get('/sync')).status).toBe(401);
});

it('continues from a cursor that the other process issued', async () => {
  const [first, second] = await signInToBoth();
  await first.pushMutations([createContactMutation({ name: 'Before' })]);
  const { cursor } = await first.pullChanges();

  await first.pushMutations([createContactMutation({ name: 'After' })]);

  expect((await second.pullChanges(cursor)).records.contacts).toMatchObject([{ name: 'After' }]);
});

it('applies once a mutation that both processes receive', async () => {
  const mutation = createContactMutation();

  const results = await sendConcurrently(await signInToBoth(), (agent) => agent.pushMutations([mutation]));

  expect(results.map(([{ status }]) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
});

it('saves no 76th contact on the free plan', async () => {
  const agents = await signInToBoth();
  await agents[0].pushMutations(Array.from({ length: 74 }, () => createContactMutation()));
  await testServer.overrideProfile(agents[0], { trialEndsAt: null });

  await sendConcurrently(agents, (agent) => agent.pushMutations([createContactMutation()]));

  expect((await agents[0].pullChanges()).records.contacts).toHaveLength(75);
});

it('mails each recipient of a campaign of several batches once', async () => {
  const agent = await servers[0].signIn();
  const emails = Array.from({ length: 55 }, (_, index) => `contact${index}@example.org`);

  await queueCampaign(agent, emails);
  await expect.poll(() => getLatestCampaign(agent), { interval: 200 }).toMatchObject({ status: 'sent' });

  expect(mailbox.addresses.sort()).toEqual(emails.sort());
});

it('migrates an empty database from two connections at once', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const { logger } = testServer.dependencies;

  const migrations = Promise.all([
    migrateDatabase(databaseUrl, logger),
    migrateDatabase(databaseUrl, logger),
  ]);

  await expect(migrations).resolves.toHaveLength(2);
});
