import { describe, expect, it } from 'vitest';
import { createContactMutation, createIds, createTestMutation, TEST_OWNER_ID } from '../support/factories.ts';
import { createPropertyMutation } from '../support/mutationFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const AFTER_TRIAL = '2027-01-22T09:00:00.000Z';
const NEXT_YEAR = '2028-01-08T09:00:00.000Z';

const server = await startTestServer();
const { pool } = server.dependencies;

async function signInAfterTrial(contactCount) {
  const agent = await server.signIn();
  const contactIds = createIds(contactCount);
  await agent.pushMutations(contactIds.map((id) => createContactMutation({ id })));
  server.setCurrentTime(AFTER_TRIAL);
  return { ...agent, contactIds };
}

describe('the free contact limit', () => {
  it('rejects the 76th contact of a batch', async () => {
    const agent = await signInAfterTrial(74);

    const results = await agent.pushMutations([createContactMutation(), createContactMutation()]);

    expect(results).toMatchObject([{ status: 200 }, { status: 403, code: 'contact_limit_reached' }]);
  });

  it('holds under concurrent requests', async () => {
    const agent = await signInAfterTrial(74);

    await Promise.all(Array.from({ length: 8 }, () => agent.pushMutations([createContactMutation()])));

    expect((await agent.pullChanges()).records.contacts).toHaveLength(75);
  });

  it('counts a deletion earlier in the batch', async () => {
    const agent = await signInAfterTrial(75);

    const results = await agent.pushMutations([
      createTestMutation('contact.delete', { id: agent.contactIds[0] }),
      createContactMutation(),
      createContactMutation(),
    ]);

    expect(results.map(({ status }) => status)).toEqual([200, 200, 403]);
  });

  it('keeps contacts beyond 75 readable', async () => {
    const agent = await signInAfterTrial(110);

    expect((await agent.pullChanges()).records.contacts).toHaveLength(110);
  });
});

describe('a Pro mutation made during the trial and pushed after it', () => {
  it('is rejected', async () => {
    const agent = await signInAfterTrial(0);

    expect(await agent.pushMutations([createPropertyMutation()])).toMatchObject([
      { status: 403, code: 'plan_required' },
    ]);
  });

  it('succeeds on a retry after an upgrade', async () => {
    const agent = await signInAfterTrial(0);
    const mutation = createPropertyMutation();
    await agent.pushMutations([mutation]);

    await pool.query('UPDATE keyfolk.profiles SET pro_until = $2 WHERE id = $1', [
      agent.profile.id,
      NEXT_YEAR,
    ]);

    expect(await agent.pushMutations([mutation])).toEqual([{ id: mutation.id, status: 200 }]);
  });
});

describe('profile.update', () => {
  it.each([
    ['plan', 'unlimited'],
    ['trialEndsAt', NEXT_YEAR],
    ['proUntil', NEXT_YEAR],
    ['unlimitedUntil', NEXT_YEAR],
    ['aiUsesMonth', 1],
    ['emailsMonth', 1],
    ['usageMonth', '2028-01'],
    ['referralCode', 'K7QM4XPD'],
    ['referredBy', TEST_OWNER_ID],
    ['email', 'other@example.org'],
  ])('cannot change %s', async (field, value) => {
    const agent = await server.signIn();

    const results = await agent.pushMutations([
      createTestMutation('profile.update', { changes: { [field]: value } }),
    ]);

    expect(results).toMatchObject([{ status: 400 }]);
    expect((await agent.pullChanges()).profile).toEqual(agent.profile);
  });
});

describe('the usage counters of a profile in Paris', () => {
  it.each([
    ['2027-01-31T22:59:59.999Z', { usageMonth: '2027-01', aiUsesMonth: 12, emailsMonth: 120 }],
    ['2027-01-31T23:00:00.000Z', { usageMonth: '2027-02', aiUsesMonth: 0, emailsMonth: 0 }],
  ])('at %s are %j', async (now, expectedUsage) => {
    const agent = await server.signIn({ timeZone: 'Europe/Paris' });
    await pool.query(
      `UPDATE keyfolk.profiles SET usage_month = '2027-01', ai_uses_month = 12, emails_month = 120 WHERE id = $1`,
      [agent.profile.id],
    );

    server.setCurrentTime(now);

    expect((await agent.pullChanges()).profile).toMatchObject(expectedUsage);
  });
});
