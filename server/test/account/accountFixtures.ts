import { randomUUID } from 'node:crypto';
import { postReceipt } from '../billing/billingClient.ts';
import { createContactMutation, createTestMutation } from '../support/factories.ts';
import {
  createLeadMutation,
  createPropertyMutation,
  createTouchMutation,
} from '../support/mutationFactories.ts';

function createRecordMutations(contactId) {
  const property = createPropertyMutation({ sellerId: contactId });
  const buyer = createTestMutation('buyer.create', { id: randomUUID(), contactId });
  const match = { id: randomUUID(), buyerId: buyer.input.id, propertyId: property.input.id, dismissed: true };
  const deletedContact = createContactMutation();
  return [
    [createTouchMutation({ contactId }), createLeadMutation({ contactId }), property, buyer, deletedContact],
    [
      createTestMutation('match.setDismissed', match),
      createTestMutation('contact.delete', { id: deletedContact.input.id }),
    ],
  ];
}

/** Creates an account with a row in every owner table. `server` comes from `startCampaignServer`. */
export async function createPopulatedAgent(server) {
  const agent = await server.createAgent();
  for (const mutations of createRecordMutations(agent.contactIds[0])) await agent.pushMutations(mutations);
  await postReceipt(agent).expect(200);
  await agent.deliverCampaign();
  const unsubscribePath = server.mailbox.getUnsubscribePath(server.mailbox.messages.length - 1);
  await server.anonymousApi.post(unsubscribePath).type('form').send({ 'List-Unsubscribe': 'One-Click' });
  const invitee = await server.signIn({ referralCode: agent.profile.referralCode });
  return { ...agent, invitee, unsubscribePath };
}

/** Reads the table names from the catalog, so that the result covers the tables of later migrations. */
export async function countOwnerRows(server, agent) {
  const { pool } = server.dependencies;
  const { rows: tables } = await pool.query(
    `SELECT table_name AS "tableName" FROM information_schema.columns
     WHERE table_schema = 'keyfolk' AND column_name = 'owner_id' ORDER BY table_name`,
  );
  return Promise.all(
    tables.map(async ({ tableName }) => {
      const { rowCount } = await pool.query(`SELECT FROM keyfolk.${tableName} WHERE owner_id = $1`, [
        agent.profile.id,
      ]);
      return { tableName, rowCount };
    }),
  );
}
