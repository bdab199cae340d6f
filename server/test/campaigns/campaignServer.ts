import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { afterEach, beforeEach } from 'vitest';
import { startSmtpServer } from '../../dev/smtpServer.ts';
import { runOwnerTransaction } from '../../src/db/transactions.ts';
import { updateProfile } from '../../src/modules/profile/queries.ts';
import { lockOwner } from '../../src/modules/profile/service.ts';
import { createContactMutation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

export const ANNE = { name: 'Anne Vidal', email: 'anne@example.org' };
export const BRUNO = { name: 'Bruno Petit', email: 'bruno@example.org' };
export const CLAIRE = { name: 'Claire Vasseur', email: 'claire@example.org' };

export function createNumberedContacts(count) {
  return Array.from({ length: count }, (_, index) => ({ email: `contact${index}@example.org` }));
}

/** A real SMTP server on loopback that keeps what it receives. */
class Mailbox {
  messages = [];
  /** The envelope recipients of every message, in order. */
  addresses = [];
  responseCodesByAddress = {};
  /** Runs after a message is received. The SMTP reply waits for it. */
  onMessage = () => undefined;

  async startServer() {
    const options = {
      onRcptTo: ({ address }, _session, callback) => {
        const responseCode = this.responseCodesByAddress[address];
        callback(responseCode && Object.assign(new Error('recipient refused'), { responseCode }));
      },
      onData: (stream, session, callback) =>
        this.receiveMessage(stream, session).then(() => callback(), callback),
    };
    this.smtpServer = await startSmtpServer(options, this.url && Number(new URL(this.url).port));
    this.url = this.smtpServer.url;
  }

  async stopServer() {
    await this.smtpServer?.stopServer();
    this.smtpServer = undefined;
  }

  async receiveMessage(stream, session) {
    this.messages.push(await simpleParser(stream));
    this.addresses.push(...session.envelope.rcptTo.map(({ address }) => address));
    await this.onMessage();
  }

  getUnsubscribePath(messageIndex = 0) {
    return new URL(this.messages[messageIndex].headers.get('list').unsubscribe.url).pathname;
  }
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

    function overrideProfile(fields) {
      return runOwnerTransaction(dependencies.pool, agent.profile.id, async (transaction) => {
        const { profile } = await lockOwner(transaction, dependencies.getCurrentTime());
        await updateProfile(transaction, { ...profile, ...fields });
      });
    }
    await overrideProfile({ displayName: 'Camille Aubert', ...profileFields });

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
      overrideProfile,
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
