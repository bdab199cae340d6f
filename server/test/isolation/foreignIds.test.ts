import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createContactMutation, createIds, createTestMutation } from '../support/factories.ts';
import {
  createConversionMutation,
  createFollowUpMutation,
  createLeadMutation,
  createPropertyMutation,
  createSaleMutation,
  createTaskCompletionMutation,
  createTouchMutation,
} from '../support/mutationFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const owner = await server.signIn();
const [contactId, touchId, propertyId, leadId, buyerId] = createIds(5);
const [ownContactId, ownPropertyId, ownBuyerId] = createIds(3);
const taskIds = createIds(7);
const [taskId] = taskIds;
const dueAt = '2027-02-01';

const ownerMutations = [
  createContactMutation({ id: contactId }),
  createTouchMutation({ id: touchId, contactId }),
  createPropertyMutation({ id: propertyId, sellerId: contactId }),
  createLeadMutation({ id: leadId, contactId, taskIds }),
  createTestMutation('buyer.create', { id: buyerId, contactId }),
  createDismissalMutation({ buyerId, propertyId }),
];
await owner.pushMutations(ownerMutations);
const ownerPage = await owner.pullChanges();

function createDismissalMutation(fields) {
  return createTestMutation('match.setDismissed', { id: randomUUID(), dismissed: true, ...fields });
}

/** Returns the status that a second account, with records of its own, gets for `mutation`. */
async function pushFromOtherAccount(mutation) {
  const otherAgent = await server.signIn();
  const results = await otherAgent.pushMutations([
    createContactMutation({ id: ownContactId }),
    createPropertyMutation({ id: ownPropertyId }),
    createTestMutation('buyer.create', { id: ownBuyerId, contactId: ownContactId }),
    mutation,
  ]);
  return results.at(-1).status;
}

it('acceptance check 9: account B gets nothing for a contact id of account A', async () => {
  const accountB = await server.signIn();

  const results = await accountB.pushMutations([
    createTestMutation('contact.update', { id: contactId, changes: {} }),
  ]);
  const page = await accountB.pullChanges();

  expect(ownerPage.records.contacts).toMatchObject([{ id: contactId }]);
  expect(results).toMatchObject([{ status: 404, code: 'not_found' }]);
  expect(Object.values(page.records).flat()).toEqual([]);
});

it.each([
  createTestMutation('contact.update', { id: contactId, changes: { name: 'Changed' } }),
  createTestMutation('contact.snooze', { id: contactId, dueAt }),
  createTestMutation('touch.update', { id: touchId, changes: { note: 'Changed' } }),
  createTestMutation('property.update', { id: propertyId, changes: { price: 1 } }),
  createTestMutation('property.changeStage', { id: propertyId, stage: 'lost' }),
  createSaleMutation({ id: propertyId }),
  createTestMutation('property.snooze', { id: propertyId, dueAt }),
  createFollowUpMutation({ id: propertyId, contactId }),
  createTestMutation('lead.update', { id: leadId, changes: { listedPrice: 1 } }),
  createConversionMutation({ id: leadId }),
  createTestMutation('lead.close', { id: leadId, closeReason: 'do_not_contact' }),
  createTaskCompletionMutation({ id: taskId, contactId }),
  createTestMutation('task.snooze', { id: taskId, dueAt }),
  createTestMutation('task.skip', { id: taskId }),
  createTestMutation('buyer.update', { id: buyerId, changes: { city: 'Bron' } }),
])('answers 404 to $type on a foreign record', async (mutation) => {
  expect(await pushFromOtherAccount(mutation)).toBe(404);
  expect(await owner.pullChanges()).toEqual(ownerPage);
});

it.each([
  createContactMutation({ referrerContactId: contactId }),
  createTestMutation('contact.update', { id: ownContactId, changes: { referrerContactId: contactId } }),
  createTouchMutation({ contactId }),
  createPropertyMutation({ sellerId: contactId }),
  createTestMutation('property.update', { id: ownPropertyId, changes: { sellerId: contactId } }),
  createLeadMutation({ contactId }),
  createTestMutation('buyer.create', { id: randomUUID(), contactId }),
])('answers 404 to $type that refers to a foreign contact', async (mutation) => {
  expect(await pushFromOtherAccount(mutation)).toBe(404);
});

it.each([
  ['buyer', { buyerId, propertyId: ownPropertyId }],
  ['property', { buyerId: ownBuyerId, propertyId }],
])('answers 404 to match.setDismissed with a foreign %s', async (_description, fields) => {
  expect(await pushFromOtherAccount(createDismissalMutation(fields))).toBe(404);
});

it.each([
  ['contact.delete', contactId],
  ['touch.delete', touchId],
  ['property.delete', propertyId],
  ['lead.delete', leadId],
  ['buyer.delete', buyerId],
])('treats a foreign id in %s as a missing record', async (type, id) => {
  expect(await pushFromOtherAccount(createTestMutation(type, { id }))).toBe(200);
  expect(await owner.pullChanges()).toEqual(ownerPage);
});

it('lets two accounts use the same record and mutation ids', async () => {
  const otherAgent = await server.signIn();

  const results = await otherAgent.pushMutations(ownerMutations);

  expect(results.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 200]);
  expect(await owner.pullChanges()).toEqual(ownerPage);
});

it('rejects an input that names an ownerId', async () => {
  expect(await pushFromOtherAccount(createContactMutation({ ownerId: owner.profile.id }))).toBe(400);
});
