import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createDevRouter } from '../../dev/routes.ts';
import { seedDatabase } from '../../dev/seed/seedDatabase.ts';
import { getEntitlements } from '../../src/domain/entitlements.ts';
import { TEST_TIME } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
await seedDatabase(server.dependencies);

async function pullAccount(subject) {
  return (await server.signIn({ subject })).pullChanges();
}

describe('seedDatabase', () => {
  it.each([
    ['established', 'pro', 248],
    ['free', 'free', 74],
    ['downgraded', 'free', 110],
    ['unlimited', 'unlimited', 140],
  ])('gives %s the %s plan and %i contacts', async (subject, plan, contactCount) => {
    const { profile, records } = await pullAccount(subject);

    expect(getEntitlements(profile, TEST_TIME)).toMatchObject({ plan, isTrial: false });
    expect(records.contacts).toHaveLength(contactCount);
  });

  it('writes nothing on a second run', async () => {
    const agent = await server.signIn({ subject: 'free' });
    const { cursor } = await agent.pullChanges();

    await seedDatabase(server.dependencies);

    expect((await agent.pullChanges(cursor)).cursor).toBe(cursor);
  });
});

describe('GET /dev/accounts', () => {
  async function listSubjects() {
    const response = await supertest(express().use('/dev', createDevRouter(server.dependencies)))
      .get('/dev/accounts')
      .expect(200);
    return response.body.map(({ subject }) => subject);
  }

  it('lists the seeded logins, then the other accounts by creation time', async () => {
    await server.signIn({ subject: 'older' });
    server.setCurrentTime('2027-01-08T10:00:00.000Z');
    await server.signIn({ subject: 'newer' });

    expect(await listSubjects()).toEqual([
      'established',
      'free',
      'downgraded',
      'unlimited',
      'older',
      'newer',
    ]);
  });

  it('omits a deleted account', async () => {
    const { profile } = await server.signIn({ subject: 'deleted' });
    await server.dependencies.pool.query('UPDATE keyfolk.profiles SET deleted_at = $2 WHERE id = $1', [
      profile.id,
      TEST_TIME,
    ]);

    expect(await listSubjects()).not.toContain('deleted');
  });
});
