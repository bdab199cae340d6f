import { randomUUID } from 'node:crypto';
import { createReceipt } from '../billing/billingClient.ts';
import { createContactMutation, createIds, createTestMutation, TEST_DATE } from '../support/factories.ts';
import { createLeadMutation, createPropertyMutation } from '../support/mutationFactories.ts';

const [contactId, propertyId, draftId, sentCampaignId] = createIds(4);
const taskIds = createIds(7);
const CAMPAIGN_CONTENT = {
  segment: 'partner',
  subject: 'News',
  body: 'Hello {firstName}',
  excludedContactIds: createIds(1),
};

/**
 * What a valid request to each route needs. Its functions receive the result of `createRouteAgent`.
 * A route that is absent takes no input.
 */
export const VALID_INPUTS = {
  'POST /auth/session': {
    createBody: ({ profile }) => ({
      idToken: `dev:${randomUUID()}`,
      referralCode: profile.referralCode,
      timeZone: 'Europe/Paris',
      locale: 'en',
      countryCode: 'FR',
    }),
  },
  'DELETE /auth/session': { endsSession: true },
  'DELETE /account': { endsSession: true },
  'POST /sync': {
    createBody: () => ({ mutations: [createTestMutation('profile.update', { changes: {} })] }),
  },
  'POST /ai/coach': { createBody: () => ({ localDate: TEST_DATE }) },
  'POST /ai/draft': {
    createBody: () => ({
      purpose: 'seller_update',
      tone: 'formal',
      contactId,
      propertyId,
      taskId: taskIds[0],
      locale: 'fr',
      previousBody: 'Bonjour',
    }),
  },
  'POST /campaigns': {
    createBody: () => ({ id: randomUUID(), ...CAMPAIGN_CONTENT, consentConfirmed: true }),
  },
  'GET /campaigns/{id}': { getPathParameter: () => sentCampaignId },
  'PUT /campaigns/{id}': { getPathParameter: () => draftId, createBody: () => CAMPAIGN_CONTENT },
  'DELETE /campaigns/{id}': { getPathParameter: () => draftId },
  'POST /campaigns/{id}/retry': { getPathParameter: () => sentCampaignId },
  'GET /unsubscribe/{token}': { getPathParameter: (agent) => agent.unsubscribeToken },
  'POST /unsubscribe/{token}': { getPathParameter: (agent) => agent.unsubscribeToken },
  'POST /billing/receipt': { createBody: () => ({ receipt: createReceipt() }) },
};

/** Signs in an agent without monthly caps, who has the records that `VALID_INPUTS` refers to. */
export async function createRouteAgent(server) {
  const { pool } = server.dependencies;
  const agent = await server.signIn();
  await server.overrideProfile(agent, { unlimitedUntil: '2100-01-01T00:00:00.000Z' });
  await agent.pushMutations([
    createContactMutation({ id: contactId, email: 'marc@example.org' }),
    createPropertyMutation({ id: propertyId, sellerId: contactId }),
    createLeadMutation({ contactId, taskIds }),
  ]);
  await agent.api
    .post('/campaigns')
    .send({ id: sentCampaignId, ...CAMPAIGN_CONTENT, consentConfirmed: true });
  await server.drainJobQueue();
  const { rows } = await pool.query(
    'SELECT unsubscribe_token FROM keyfolk.campaign_recipients WHERE owner_id = $1',
    [agent.profile.id],
  );
  return { ...agent, unsubscribeToken: rows[0].unsubscribe_token };
}
