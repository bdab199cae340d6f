import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createReceipt, getProUntil, postReceipt } from './billingClient.ts';

const ONE_MONTH_AFTER_TRIAL = '2027-02-21T09:00:00.000Z';

const server = await startTestServer();

it('returns the profile with the purchased plan', async () => {
  const agent = await server.signIn();

  const response = await postReceipt(agent, createReceipt('unlimited_monthly')).expect(200);

  expect(response.body.profile).toEqual({
    ...agent.profile,
    plan: 'unlimited',
    proUntil: ONE_MONTH_AFTER_TRIAL,
    unlimitedUntil: '2027-02-07T09:00:00.000Z',
  });
});

it('sends the purchased plan to another device on its next pull', async () => {
  const agent = await server.signIn();
  const { cursor } = await agent.pullChanges();

  await postReceipt(agent).expect(200);

  expect((await agent.pullChanges(cursor)).profile).toMatchObject({
    plan: 'pro',
    proUntil: ONE_MONTH_AFTER_TRIAL,
  });
});

it('changes nothing when a receipt is restored', async () => {
  const agent = await server.signIn();
  const receipt = createReceipt();
  await postReceipt(agent, receipt).expect(200);

  const response = await postReceipt(agent, receipt).expect(200);

  expect(response.body.profile.proUntil).toBe(ONE_MONTH_AFTER_TRIAL);
});

it('applies a receipt once under concurrent requests', async () => {
  const agent = await server.signIn();
  const receipt = createReceipt();

  await Promise.all(Array.from({ length: 8 }, () => postReceipt(agent, receipt).expect(200)));

  expect(await getProUntil(agent)).toBe(ONE_MONTH_AFTER_TRIAL);
});

it('adds up the days of different concurrent receipts', async () => {
  const agent = await server.signIn();

  await Promise.all(Array.from({ length: 4 }, () => postReceipt(agent).expect(200)));

  expect(await getProUntil(agent)).toBe('2027-05-22T09:00:00.000Z');
});

it('refuses the receipt of another account', async () => {
  const receipt = createReceipt();
  await postReceipt(await server.signIn(), receipt).expect(200);
  const otherAgent = await server.signIn();

  const response = await postReceipt(otherAgent, receipt).expect(409);

  expect(response.body.code).toBe('receipt_already_used');
  expect(await getProUntil(otherAgent)).toBeNull();
});

it('grants a receipt to one of the accounts that post it concurrently', async () => {
  const agents = await Promise.all(Array.from({ length: 4 }, () => server.signIn()));
  const receipt = createReceipt();

  const responses = await Promise.all(agents.map((agent) => postReceipt(agent, receipt)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

it('refuses a receipt that fails verification', async () => {
  const response = await postReceipt(await server.signIn(), 'dev:pro_weekly:1').expect(422);

  expect(response.body.code).toBe('invalid_receipt');
});

it.each([
  ['empty', ''],
  ['null', null],
  ['a number', 42],
  ['too long', 'a'.repeat(262_145)],
])('answers 400 when receipt is %s', async (_description, receipt) => {
  const response = await postReceipt(await server.signIn(), receipt).expect(400);

  expect(response.body.code).toBe('invalid_input');
});

it('requires a session', async () => {
  const response = await postReceipt({ api: server.anonymousApi });

  expect(response.status).toBe(401);
});
