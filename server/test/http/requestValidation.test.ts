import { describe, expect, it } from 'vitest';
import { createContactMutation } from '../support/factories.ts';
import { createPropertyMutation } from '../support/mutationFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('field limits', () => {
  it.each([
    ['a name of 200 characters', (excess) => createContactMutation({ name: 'a'.repeat(200 + excess) })],
    ['notes of 10,000 characters', (excess) => createContactMutation({ notes: 'a'.repeat(10_000 + excess) })],
    ['a cadence of 730 days', (excess) => createContactMutation({ cadenceDays: 730 + excess })],
    ['a price of 1 billion', (excess) => createPropertyMutation({ price: 1_000_000_000 + excess })],
    ['99 rooms', (excess) => createPropertyMutation({ rooms: 99 + excess })],
  ])('allow %s and no more', async (_description, createMutation) => {
    const agent = await server.signIn();

    const results = await agent.pushMutations([createMutation(0), createMutation(1)]);

    expect(results.map(({ status }) => status)).toEqual([200, 400]);
  });

  it('allow dates from 1900 to 2199', async () => {
    const agent = await server.signIn();
    const dates = ['1899-12-31', '1900-01-01', '2199-12-31', '2200-01-01'];

    const results = await agent.pushMutations(dates.map((nextDueAt) => createContactMutation({ nextDueAt })));

    expect(results.map(({ status }) => status)).toEqual([400, 200, 200, 400]);
  });
});

describe('request limits', () => {
  it('allow 500 mutations', async () => {
    const agent = await server.signIn();

    const results = await agent.pushMutations(Array.from({ length: 500 }, () => createContactMutation()));

    expect(results.filter(({ status }) => status === 200)).toHaveLength(500);
  });

  it('refuse 501 mutations and name the limit', async () => {
    const { api } = await server.signIn();
    const mutations = Array.from({ length: 501 }, () => createContactMutation());

    const response = await api.post('/sync').send({ mutations }).expect(400);

    expect(response.body).toEqual({ code: 'invalid_input', message: expect.stringContaining('500') });
  });

  it('refuse a body over 2 MB and name the limit', async () => {
    const { api } = await server.signIn();

    const response = await api
      .post('/sync')
      .send({ mutations: ['a'.repeat(2_097_152)] })
      .expect(413);

    expect(response.body).toEqual({ code: 'request_too_large', message: expect.stringContaining('2097152') });
  });
});

describe('characters that PostgreSQL cannot store', () => {
  it.each([
    ['U+0000', 'Zo\0é 🏡'],
    ['a lone high surrogate', 'Zoé 🏡\ud83c'],
    ['a lone low surrogate', '\udfe1Zoé 🏡'],
  ])('%s is removed from text', async (_description, text) => {
    const agent = await server.signIn();

    await agent.pushMutations([createContactMutation({ name: text, notes: text })]);

    expect((await agent.pullChanges()).records.contacts).toMatchObject([{ name: 'Zoé 🏡', notes: 'Zoé 🏡' }]);
  });

  it('a name with no other character is rejected', async () => {
    const agent = await server.signIn();

    expect(await agent.pushMutations([createContactMutation({ name: '\0\ud83c' })])).toMatchObject([
      { status: 400 },
    ]);
  });

  it('a referral code with U+0000 is an unknown code', async () => {
    const response = await server.requestSession({ idToken: 'dev:zoe', referralCode: 'AB\0CD' }).expect(422);

    expect(response.body.code).toBe('unknown_referral_code');
  });
});

describe('a malformed request', () => {
  it.each(['', '{', 'null', '[]', '{}', '{"mutations":{}}'])('with the body %j gets 400', async (body) => {
    const { api } = await server.signIn();

    const response = await api.post('/sync').type('json').send(body).expect(400);

    expect(response.body.code).toBe('invalid_input');
  });

  it.each([
    ['Content-Type', 'text/plain'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Encoding', 'gzip'],
  ])('with %s: %s on a JSON body gets 400', async (header, value) => {
    const { api } = await server.signIn();

    const response = await api
      .post('/sync')
      .type('json')
      .set(header, value)
      .send('{"mutations":[]}')
      .expect(400);

    expect(response.body.code).toBe('invalid_input');
  });

  it('is not quoted in the error message', async () => {
    const { api } = await server.signIn();

    const response = await api.post('/sync').type('json').send('{"name": Delorme}').expect(400);

    expect(response.body.message).not.toContain('Delorme');
  });
});
