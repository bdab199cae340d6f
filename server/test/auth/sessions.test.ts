import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { addDaysToTimestamp } from '../../src/domain/dates.ts';
import { createTestMutation, TEST_TIME } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function getPullStatusOnDay(agent, dayCount) {
  server.setCurrentTime(addDaysToTimestamp(TEST_TIME, dayCount));
  return (await agent.api.get('/sync')).status;
}

it.each(['', 'Bearer', 'Bearer unknown', 'Basic abc'])(
  'answers 401 to the Authorization header %j',
  async (header) => {
    const response = await server.anonymousApi.get('/sync').set('Authorization', header).expect(401);

    expect(response.body.code).toBe('unauthorized');
  },
);

it('stores the hash of the token', async () => {
  const { token, profile } = await server.signIn();

  const { rows } = await server.dependencies.pool.query(
    'SELECT token_hash FROM keyfolk.sessions WHERE owner_id = $1',
    [profile.id],
  );

  expect(rows).toEqual([{ token_hash: createHash('sha256').update(token).digest() }]);
});

it.each([
  [200, 89],
  [401, 90],
])('answers %i to a session unused for %i days', async (expectedStatus, dayCount) => {
  expect(await getPullStatusOnDay(await server.signIn(), dayCount)).toBe(expectedStatus);
});

it('renews a session that is in use', async () => {
  const agent = await server.signIn();
  await getPullStatusOnDay(agent, 80);

  expect(await getPullStatusOnDay(agent, 160)).toBe(200);
});

it('refuses the token after sign-out', async () => {
  const agent = await server.signIn();

  await agent.api.delete('/auth/session').expect(204);

  expect((await agent.api.get('/sync')).status).toBe(401);
});

it('keeps the session of another device after sign-out', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ subject: phone.subject });

  await phone.api.delete('/auth/session').expect(204);

  expect((await tablet.api.get('/sync')).status).toBe(200);
});

it('clears the push token at sign-out', async () => {
  const agent = await server.signIn();
  await agent.pushMutations([
    createTestMutation('profile.update', { changes: { pushToken: 'device-token' } }),
  ]);

  await agent.api.delete('/auth/session').expect(204);

  expect((await server.signIn({ subject: agent.subject })).profile.pushToken).toBeNull();
});
