import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach } from 'vitest';
import { createContactMutation } from '../support/factories.ts';
import { Mailbox } from '../support/Mailbox.ts';
import { startTestServer } from '../support/testServer.ts';

export const ANNE = { name: 'Anne Vidal', email: 'anne@example.org' };
export const BRUNO = { name: 'Bruno Petit', email: 'bruno@example.org' };
export const CLAIRE = { name: 'Claire Vasseur', email: 'claire@example.org' };

export function createNumberedContacts(count) {
  return Array.from({ length: count }, (_, index) => ({ email: `contact${index}@example.org` }));
}

/** Starts the test server with a new `mailbox` for each test. */
export async function startCampaignServer() {
  const server = await startTestServer();
  const { dependencies } = server;

  beforeEach(async () => {
    server.mailbox = new Mailbox();
    await server.mailbox.startServer();
    dependencies.smtpUrl = server.mailbox.url;
  });
  afterEach(async () => {
    // Jobs that a test leaves in the queue end once their account is gone.
    await dependencies.pool.query('DELETE FROM keyfolk.profiles');
    await server.mailbox.stopServer();
  });

  /** Signs in a new agent on the trial, whose clients are `contacts`. */
  server.createAgent = async (contacts = [ANNE, BRUNO, CLAIRE], profileFields = {}) => {
    const agent = await server.signIn();
    const campaignId = randomUUID();
    const campaignPath = `/campaigns/${campaignId}`;
    const content = { segment: 'client', subject: 'News for {firstName}', body: 'Hello {firstName},' };
    const mutations = contacts.map((fields) => createContactMutation({ segment: 'client', ...fields }));
    await agent.pushMutations(mutations);
    await server.overrideProfile(agent, { displayName: 'Camille Aubert', ...profileFields });

    function postCampaign(fields = {}) {
      return agent.api
        .post('/campaigns')
        .send({ id: campaignId, ...content, consentConfirmed: true, ...fields });
    }

    return {
      ...agent,
      campaignId,
      campaignPath,
      contactIds: mutations.map(({ input }) => input.id),
      overrideProfile: (fields) => server.overrideProfile(agent, fields),
      postCampaign,
      putDraft: (fields = {}) => agent.api.put(campaignPath).send({ ...content, ...fields }),
      deliverCampaign: async (fields) => {
        await postCampaign(fields).expect(200);
        await server.drainJobQueue();
      },
      deliverRetry: async () => {
        await agent.api.post(`${campaignPath}/retry`).expect(200);
        await server.drainJobQueue();
      },
      getCampaign: async () => (await agent.api.get(campaignPath).expect(200)).body,
      getEmailCount: async () => (await agent.pullChanges()).profile.emailsMonth,
    };
  };

  return server;
}
