import { expect, it } from 'vitest';
import { createTestContact, createTestMutation, createTestTouch, TEST_DATE } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { saveRecords } from '../sync/syncClient.ts';

const server = await startTestServer();

async function requestTasks(agent, localDate = TEST_DATE) {
  return (await agent.api.post('/ai/coach').send({ localDate }).expect(200)).body.tasks;
}

function getSortedTitles(tasks) {
  return tasks.map(({ title }) => title).sort();
}

it('gives a new account three set-up steps', async () => {
  const tasks = await requestTasks(await server.signIn());

  expect(getSortedTitles(tasks)).toEqual(['coach.setupBuyer', 'coach.setupContacts', 'coach.setupProperty']);
});

it('delivers the tasks in the next pull', async () => {
  const agent = await server.signIn();
  const { cursor } = await agent.pullChanges();

  await requestTasks(agent);

  const expectedTask = { kind: 'coach', scheduledAt: '2027-01-08', dueAt: '2027-01-08', status: 'open' };
  expect((await agent.pullChanges(cursor)).records.tasks).toMatchObject([
    expectedTask,
    expectedTask,
    expectedTask,
  ]);
});

it('keeps the same tasks all day', async () => {
  const agent = await server.signIn();
  const firstTasks = await requestTasks(agent);

  await saveRecords(server, agent, { contacts: [createTestContact({ birthday: '01-08' })] });

  expect(await requestTasks(agent)).toEqual(firstTasks);
});

it('creates three tasks under concurrent requests', async () => {
  const agent = await server.signIn();

  await Promise.all(Array.from({ length: 5 }, () => requestTasks(agent)));

  expect((await agent.pullChanges()).records.tasks).toHaveLength(3);
});

it('makes other suggestions on the next day', async () => {
  const agent = await server.signIn();
  await requestTasks(agent);

  const tasks = await requestTasks(agent, '2027-01-09');

  expect(getSortedTitles(tasks)).toEqual(['coach.findProspect', 'coach.setupLead']);
});

it('measures the pace on the touches of the month', async () => {
  const agent = await server.signIn();
  const touches = ['2027-01-31', '2027-02-01', '2027-02-20'].map((localDate) =>
    createTestTouch({ localDate }),
  );
  const contacts = touches.map(({ contactId }) => createTestContact({ id: contactId, segment: 'prospect' }));
  await saveRecords(server, agent, { contacts, touches });

  expect(await requestTasks(agent, '2027-02-20')).toMatchObject([{ titleParams: { actualCount: 2 } }]);
});

it('counts no AI use', async () => {
  const agent = await server.signIn();

  await requestTasks(agent);

  expect((await agent.pullChanges()).profile.aiUsesMonth).toBe(0);
});

it('leaves no trace of a deleted contact', async () => {
  const agent = await server.signIn();
  const contact = createTestContact({ birthday: '01-08' });
  await saveRecords(server, agent, { contacts: [contact] });
  await requestTasks(agent);

  await agent.pushMutations([createTestMutation('contact.delete', { id: contact.id })]);

  expect(getSortedTitles((await agent.pullChanges()).records.tasks)).toEqual([
    'coach.setupBuyer',
    'coach.setupProperty',
  ]);
});

it('suggests no contact of another owner', async () => {
  await saveRecords(server, await server.signIn(), { contacts: [createTestContact({ birthday: '01-08' })] });

  const tasks = await requestTasks(await server.signIn());

  expect(tasks.map(({ contactId }) => contactId)).toEqual([null, null, null]);
});

it('answers 403 after the trial', async () => {
  const agent = await server.signIn();
  server.setCurrentTime('2027-01-23T09:00:00.000Z');

  const response = await agent.api.post('/ai/coach').send({ localDate: '2027-01-23' });

  expect(response).toMatchObject({ status: 403, body: { code: 'plan_required' } });
});

it('answers 400 for an impossible date', async () => {
  const agent = await server.signIn();

  expect((await agent.api.post('/ai/coach').send({ localDate: '2027-02-30' })).status).toBe(400);
});
