import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createContactMutation, createIds, createTestMutation } from '../support/factories.ts';
import {
  createPropertyMutation,
  createSaleMutation,
  createTouchMutation,
} from '../support/mutationFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { pool } = server.dependencies;

async function pushForStatuses(agent, mutations) {
  return (await agent.pushMutations(mutations)).map(({ status }) => status);
}

async function pullContactNames(agent) {
  return (await agent.pullChanges()).records.contacts.map(({ name }) => name).sort();
}

describe('a batch', () => {
  it('gets one status for each mutation, in order', async () => {
    const id = randomUUID();

    const statuses = await pushForStatuses(await server.signIn(), [
      createContactMutation({ id }),
      createContactMutation({ id }),
      createContactMutation({ name: '' }),
      createTestMutation('contact.update', { id: randomUUID(), changes: {} }),
      createTestMutation('contact.delete', { id: randomUUID() }),
    ]);

    expect(statuses).toEqual([200, 409, 400, 404, 200]);
  });

  it('is applied in array order, whatever occurredAt says', async () => {
    const agent = await server.signIn();
    const id = randomUUID();

    await agent.pushMutations([
      createContactMutation({ id }),
      createTestMutation('contact.update', { id, changes: { name: 'Second' } }),
      createTestMutation(
        'contact.update',
        { id, changes: { name: 'Third' } },
        { occurredAt: '2026-01-01T00:00:00.000Z' },
      ),
    ]);

    expect(await pullContactNames(agent)).toEqual(['Third']);
  });

  it('applies a mutation that it holds twice only once', async () => {
    const mutation = createTestMutation('profile.update', { changes: { locale: 'fr' } });

    expect(await pushForStatuses(await server.signIn(), [mutation, mutation])).toEqual([200, 409]);
  });

  it('compares ids ignoring case', async () => {
    const id = randomUUID();
    const mutations = [
      createContactMutation({ id: id.toUpperCase() }),
      createTouchMutation({ contactId: id }),
    ];

    expect(await pushForStatuses(await server.signIn(), mutations)).toEqual([200, 200]);
  });

  it.each([
    ['null', null],
    ['an unknown type', createTestMutation('contact.merge', {})],
    ['a malformed id', createContactMutation({ id: '42' })],
    ['an unknown field', createContactMutation({ nickname: 'Marco' })],
    ['an impossible date', createContactMutation({ nextDueAt: '2027-02-30' })],
    ['an impossible birthday', createContactMutation({ birthday: '02-30' })],
    ['a national phone number', createContactMutation({ phoneE164: '0639984127' })],
    ['a malformed occurredAt', { ...createContactMutation(), occurredAt: 'yesterday' }],
    ['a property created as sold', createPropertyMutation({ stage: 'sold' })],
    ['too few task ids', createSaleMutation({ id: randomUUID(), taskIds: createIds(2) })],
    ['repeated task ids', createSaleMutation({ id: randomUUID(), taskIds: Array(3).fill(randomUUID()) })],
  ])('rejects %s without blocking the others', async (_description, invalidMutation) => {
    const mutations = [createContactMutation(), invalidMutation, createContactMutation()];

    expect(await pushForStatuses(await server.signIn(), mutations)).toEqual([200, 400, 200]);
  });

  it('rejects a match id that another buyer already uses', async () => {
    const agent = await server.signIn();
    const [id, contactId, propertyId, ...buyerIds] = createIds(5);
    const [firstDismissal, secondDismissal] = buyerIds.map((buyerId) =>
      createTestMutation('match.setDismissed', { id, buyerId, propertyId, dismissed: true }),
    );
    await agent.pushMutations([
      createContactMutation({ id: contactId }),
      createPropertyMutation({ id: propertyId }),
      ...buyerIds.map((buyerId) => createTestMutation('buyer.create', { id: buyerId, contactId })),
      firstDismissal,
    ]);

    expect(await pushForStatuses(agent, [secondDismissal])).toEqual([409]);
  });

  it('reports an invalid mutation under its own id', async () => {
    const agent = await server.signIn();
    const mutation = createContactMutation({ name: ' ' });

    expect(await agent.pushMutations([mutation])).toEqual([
      { id: mutation.id, status: 400, code: 'invalid_input' },
    ]);
  });
});

describe('a database error', () => {
  it('of the constraint class rejects only the offender', async () => {
    await pool.query(`ALTER TABLE keyfolk.contacts ADD CONSTRAINT test_name CHECK (name <> 'Offender')`);
    onTestFinished(() => pool.query('ALTER TABLE keyfolk.contacts DROP CONSTRAINT test_name'));
    const agent = await server.signIn();

    const statuses = await pushForStatuses(
      agent,
      ['Anne', 'Offender', 'Marc'].map((name) => createContactMutation({ name })),
    );

    expect(statuses).toEqual([200, 400, 200]);
    expect(await pullContactNames(agent)).toEqual(['Anne', 'Marc']);
  });

  it('of another class rolls the whole batch back', async () => {
    await pool.query('REVOKE INSERT ON keyfolk.touches FROM pg_database_owner');
    onTestFinished(() => pool.query('GRANT INSERT ON keyfolk.touches TO pg_database_owner'));
    const agent = await server.signIn();
    const id = randomUUID();

    await agent.api
      .post('/sync')
      .send({ mutations: [createContactMutation({ id }), createTouchMutation({ contactId: id })] })
      .expect(500);

    expect(await pullContactNames(agent)).toEqual([]);
  });
});

describe('a repeated request', () => {
  it('gets 409 for a mutation that was already applied', async () => {
    const agent = await server.signIn();
    const mutation = createContactMutation();
    await agent.pushMutations([mutation]);

    const results = await agent.pushMutations([mutation]);

    expect(results).toEqual([{ id: mutation.id, status: 409, code: 'already_applied' }]);
  });

  it('does not overwrite a later update', async () => {
    const agent = await server.signIn();
    const id = randomUUID();
    const [firstUpdate, secondUpdate] = ['First', 'Second'].map((name) =>
      createTestMutation('contact.update', { id, changes: { name } }),
    );
    await agent.pushMutations([createContactMutation({ id }), firstUpdate, secondUpdate]);

    await agent.pushMutations([firstUpdate]);

    expect(await pullContactNames(agent)).toEqual(['Second']);
  });

  it('applies a touch once under concurrency', async () => {
    const agent = await server.signIn();
    const id = randomUUID();
    await agent.pushMutations([createContactMutation({ id })]);
    const touch = createTouchMutation({ contactId: id });

    const statuses = await Promise.all(Array.from({ length: 4 }, () => pushForStatuses(agent, [touch])));

    expect(statuses.flat().sort()).toEqual([200, 409, 409, 409]);
  });

  it('evaluates a rejected mutation again', async () => {
    const agent = await server.signIn();
    const id = randomUUID();
    const touch = createTouchMutation({ contactId: id });

    expect(await pushForStatuses(agent, [touch, createContactMutation({ id })])).toEqual([404, 200]);
    expect(await pushForStatuses(agent, [touch])).toEqual([200]);
  });
});

describe('two devices', () => {
  it('that both mark a property sold end with three tasks', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ subject: phone.subject });
    const id = randomUUID();
    await phone.pushMutations([createPropertyMutation({ id })]);

    await Promise.all([phone, tablet].map((device) => device.pushMutations([createSaleMutation({ id })])));

    expect((await phone.pullChanges()).records.tasks).toHaveLength(3);
  });

  it('that edit different fields of a contact keep both edits', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ subject: phone.subject });
    const id = randomUUID();
    await phone.pushMutations([createContactMutation({ id })]);

    await Promise.all([
      phone.pushMutations([createTestMutation('contact.update', { id, changes: { notes: 'Broker' } })]),
      tablet.pushMutations([createTestMutation('contact.update', { id, changes: { birthday: '02-29' } })]),
    ]);

    expect((await phone.pullChanges()).records.contacts).toMatchObject([
      { notes: 'Broker', birthday: '02-29' },
    ]);
  });
});
