import { expect, it } from 'vitest';
import { startCampaignServer } from '../campaigns/campaignServer.ts';
import { countOwnerRows, createPopulatedAgent } from './accountFixtures.ts';

const server = await startCampaignServer();

function convertToCamelCase(tableName) {
  return tableName.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
}

it('is tested on an account with a row in every owner table', async () => {
  const tables = await countOwnerRows(server, await createPopulatedAgent(server));

  expect(tables).toContainEqual({ tableName: 'contacts', rowCount: 3 });
  expect(tables.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
});

it('holds the rows of every table with owner_id', async () => {
  const agent = await createPopulatedAgent(server);
  const tables = await countOwnerRows(server, agent);

  const { body } = await agent.api.get('/export').expect(200);

  expect(
    tables.map(({ tableName }) => ({ tableName, rowCount: body[convertToCamelCase(tableName)]?.length })),
  ).toEqual(tables);
});

it('holds the profile and the synced records with all their fields', async () => {
  const agent = await server.createAgent([{ name: 'Hélène Lecœur', notes: 'Prefers mornings' }]);
  const { profile, records } = await agent.pullChanges();

  const { body } = await agent.api.get('/export').expect(200);

  expect(body).toMatchObject({ profile, ...records });
});

it('holds only the dates of a session', async () => {
  const agent = await server.signIn();

  const { body } = await agent.api.get('/export').expect(200);

  expect(body.sessions).toEqual([
    { createdAt: '2027-01-08T09:00:00.000Z', expiresAt: '2027-04-08T09:00:00.000Z' },
  ]);
});

it('holds no unsubscribe token', async () => {
  const agent = await createPopulatedAgent(server);

  const { text } = await agent.api.get('/export').expect(200);

  expect(text).not.toContain(agent.unsubscribePath.split('/').at(-1));
});

it('holds no row of another account', async () => {
  const { invitee } = await createPopulatedAgent(server);

  const { body } = await invitee.api.get('/export').expect(200);

  expect(Object.keys(body).filter((key) => Array.isArray(body[key]) && body[key].length > 0)).toEqual([
    'sessions',
  ]);
});

it('is available on the free plan', async () => {
  const agent = await server.createAgent([{ name: 'Anne Vidal' }], { trialEndsAt: null });

  const { body } = await agent.api.get('/export').expect(200);

  expect(body.contacts).toMatchObject([{ name: 'Anne Vidal' }]);
});

it('requires a session', async () => {
  const { status } = await server.anonymousApi.get('/export');

  expect(status).toBe(401);
});
