import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createContactMutation,
  createIds,
  createTestContact,
  createTestMutation,
  createTestProperty,
  createTestTask,
  createTestTouch,
} from '../support/factories.ts';
import { createLeadMutation, createTouchMutation } from '../support/mutationFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createSyncClient, saveRecords } from './syncClient.ts';

const server = await startTestServer();
const { pool } = server.dependencies;

async function signInWithContacts(contactCount) {
  const agent = await server.signIn();
  const contactIds = createIds(contactCount).sort();
  await saveRecords(server, agent, { contacts: contactIds.map((id) => createTestContact({ id })) });
  return { ...agent, contactIds };
}

function getSortedIds(pages, collection) {
  return pages.flatMap((page) => page.records[collection].map(({ id }) => id)).sort();
}

describe('a pull', () => {
  it('without a cursor returns every record', async () => {
    const agent = await signInWithContacts(3);

    const page = await agent.pullChanges();

    expect(getSortedIds([page], 'contacts')).toEqual(agent.contactIds);
    expect(page).toMatchObject({ hasMore: false, resetRequired: false });
  });

  it('with a cursor returns only later changes', async () => {
    const agent = await signInWithContacts(3);
    const [id] = agent.contactIds;
    const { cursor } = await agent.pullChanges();

    await agent.pushMutations([createTestMutation('contact.snooze', { id, dueAt: '2027-01-11' })]);

    expect((await agent.pullChanges(cursor)).records.contacts).toMatchObject([
      { id, nextDueAt: '2027-01-11' },
    ]);
  });

  it('returns a timestamp in UTC and its local date unchanged', async () => {
    const agent = await signInWithContacts(1);

    await agent.pushMutations([
      createTouchMutation({
        contactId: agent.contactIds[0],
        at: '2027-07-01T00:30:00.5+02:00',
        localDate: '2027-07-01',
      }),
    ]);

    expect((await agent.pullChanges()).records.touches).toMatchObject([
      { at: '2027-06-30T22:30:00.500Z', localDate: '2027-07-01' },
    ]);
  });

  it('loses no row while other requests write', async () => {
    const agent = await server.signIn();
    const client = createSyncClient(agent);
    let isWriting = true;
    async function pushContacts() {
      for (const id of createIds(15)) await agent.pushMutations([createContactMutation({ id })]);
    }

    const writers = Promise.all(Array.from({ length: 4 }, pushContacts)).finally(() => {
      isWriting = false;
    });
    while (isWriting) await client.pullRecords();
    await writers;

    expect((await client.pullRecords()).contacts.size).toBe(60);
  });
});

describe('paging', () => {
  it('returns exactly 5,000 rows as one page', async () => {
    const agent = await signInWithContacts(5_000);

    const page = await agent.pullChanges();

    expect([page.records.contacts.length, page.hasMore]).toEqual([5_000, false]);
  });

  it('returns each row once when a page ends inside a version and a table', async () => {
    const agent = await server.signIn();
    const contact = createTestContact();
    const touchIds = createIds(5_001).sort();
    await saveRecords(server, agent, {
      contacts: [contact],
      touches: touchIds.map((id) => createTestTouch({ id, contactId: contact.id })),
      properties: [createTestProperty()],
    });

    const firstPage = await agent.pullChanges();
    const pages = [firstPage, await agent.pullChanges(firstPage.cursor)];

    expect(pages.map((page) => [Object.values(page.records).flat().length, page.hasMore])).toEqual([
      [5_000, true],
      [3, false],
    ]);
    expect(getSortedIds(pages, 'touches')).toEqual(touchIds);
  });

  it('returns on the next page the rows that changed after their own page', async () => {
    const agent = await signInWithContacts(5_001);
    const [updatedId, deletedId] = agent.contactIds;
    const { cursor } = await agent.pullChanges();
    await agent.pushMutations([
      createTestMutation('contact.snooze', { id: updatedId, dueAt: '2027-01-11' }),
      createTestMutation('contact.delete', { id: deletedId }),
    ]);

    const page = await agent.pullChanges(cursor);

    expect(getSortedIds([page], 'contacts')).toEqual([updatedId, agent.contactIds.at(-1)]);
    expect(page.deletions).toEqual([{ collection: 'contacts', id: deletedId }]);
  });
});

describe('a tombstone', () => {
  it('holds only the collection and the id', async () => {
    const agent = await signInWithContacts(1);
    const [id] = agent.contactIds;
    const { cursor } = await agent.pullChanges();

    await agent.pushMutations([createTestMutation('contact.delete', { id })]);

    expect((await agent.pullChanges(cursor)).deletions).toEqual([{ collection: 'contacts', id }]);
  });

  it('does not hide a record created again with the same id', async () => {
    const agent = await signInWithContacts(1);
    const [id] = agent.contactIds;
    const client = createSyncClient(agent);
    await client.pullRecords();

    await agent.pushMutations([createTestMutation('contact.delete', { id })]);
    await agent.pushMutations([createContactMutation({ id, name: 'Recreated' })]);

    expect((await client.pullRecords()).contacts.get(id).name).toBe('Recreated');
  });

  it('is written for a deleted contact, their lead and its seven tasks', async () => {
    const agent = await signInWithContacts(1);
    const [contactId] = agent.contactIds;
    await agent.pushMutations([createLeadMutation({ contactId })]);
    const { cursor } = await agent.pullChanges();

    await agent.pushMutations([createTestMutation('contact.delete', { id: contactId })]);

    expect((await agent.pullChanges(cursor)).deletions).toHaveLength(9);
  });

  it('is written for the coach task of a deleted contact', async () => {
    const agent = await signInWithContacts(1);
    const [contactId] = agent.contactIds;
    const task = createTestTask({ kind: 'coach', contactId });
    await saveRecords(server, agent, { tasks: [task] });

    await agent.pushMutations([createTestMutation('contact.delete', { id: contactId })]);

    expect((await agent.pullChanges()).deletions).toContainEqual({ collection: 'tasks', id: task.id });
  });

  it('is written for the coach task of a deleted property', async () => {
    const agent = await server.signIn();
    const propertyId = randomUUID();
    const task = createTestTask({ kind: 'coach', propertyId });
    await saveRecords(server, agent, { properties: [createTestProperty({ id: propertyId })], tasks: [task] });

    await agent.pushMutations([createTestMutation('property.delete', { id: propertyId })]);

    expect((await agent.pullChanges()).deletions).toContainEqual({ collection: 'tasks', id: task.id });
  });
});

describe('a full pull with resetRequired', () => {
  function getExpectedPage(agent) {
    return { resetRequired: true, records: { contacts: [{ id: agent.contactIds[0] }] } };
  }

  it.each(['', 'invalid', '2027-01-08T09:00:00.000Z', '\0'])(
    'answers the malformed cursor %j',
    async (cursor) => {
      const agent = await signInWithContacts(1);

      expect(await agent.pullChanges(cursor)).toMatchObject(getExpectedPage(agent));
    },
  );

  it('answers the cursor of another account', async () => {
    const agent = await signInWithContacts(1);
    const { cursor } = await (await signInWithContacts(1)).pullChanges();

    expect(await agent.pullChanges(cursor)).toMatchObject(getExpectedPage(agent));
  });

  it('answers a cursor from before a change of epoch', async () => {
    const agent = await signInWithContacts(1);
    const { cursor } = await agent.pullChanges();

    await pool.query('UPDATE keyfolk.profiles SET sync_epoch = gen_random_uuid() WHERE id = $1', [
      agent.profile.id,
    ]);

    expect(await agent.pullChanges(cursor)).toMatchObject(getExpectedPage(agent));
  });

  it('answers a cursor that is ahead of the database', async () => {
    const agent = await signInWithContacts(1);
    await agent.pushMutations([createTestMutation('profile.update', { changes: { locale: 'fr' } })]);
    const { cursor } = await agent.pullChanges();

    await pool.query('UPDATE keyfolk.profiles SET sync_version = sync_version - 1 WHERE id = $1', [
      agent.profile.id,
    ]);

    expect(await agent.pullChanges(cursor)).toMatchObject(getExpectedPage(agent));
  });
});
