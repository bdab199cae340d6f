import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createContactMutation, createIds, createTestMutation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('answers 409 to a mutation that was already applied', async () => {
  const agent = await server.signIn();
  const mutation = createContactMutation();
  await agent.pushMutations([mutation]);

  const results = await agent.pushMutations([mutation]);

  expect(results).toEqual([{ id: mutation.id, status: 409, code: 'already_applied' }]);
});

it('reports the contact, the lead and its seven tasks as deleted after contact.delete', async () => {
  const agent = await server.signIn();
  const contactId = randomUUID();
  await agent.pushMutations([
    createContactMutation({ id: contactId }),
    createTestMutation('lead.create', {
      id: randomUUID(),
      contactId,
      listingText: 'Rue du Mail',
      listedPrice: 228_000,
      sequenceId: randomUUID(),
      taskIds: createIds(7),
    }),
  ]);
  const { cursor } = await agent.pullChanges();

  await agent.pushMutations([createTestMutation('contact.delete', { id: contactId })]);

  expect((await agent.pullChanges(cursor)).deletions).toHaveLength(9);
});
