import { describe, expect, it } from 'vitest';
import { createTestMutation } from '../support/factories.ts';
import { ANNE, BRUNO, CLAIRE, createNumberedContacts, startCampaignServer } from './campaignServer.ts';

const server = await startCampaignServer();
const { pool, pushSender } = server.dependencies;

function updateContact(agent, index, changes) {
  return agent.pushMutations([
    createTestMutation('contact.update', { id: agent.contactIds[index], changes }),
  ]);
}

describe('the message', () => {
  it('is personal to each recipient', async () => {
    const agent = await server.createAgent([ANNE, BRUNO]);

    await agent.deliverCampaign();

    expect(server.mailbox.messages).toMatchObject([
      { subject: 'News for Anne', to: { value: [{ name: 'Anne Vidal', address: 'anne@example.org' }] } },
      { subject: 'News for Bruno', to: { value: [{ name: 'Bruno Petit', address: 'bruno@example.org' }] } },
    ]);
  });

  it('is from the name of the agent at our address, with replies to the agent', async () => {
    const agent = await server.createAgent([ANNE]);

    await agent.deliverCampaign();

    expect(server.mailbox.messages[0]).toMatchObject({
      from: { value: [{ name: 'Camille Aubert', address: 'agents@keyfolk.example' }] },
      replyTo: { value: [{ address: agent.profile.email }] },
    });
  });

  it('ends with the signature and the unsubscribe link', async () => {
    const agent = await server.createAgent([ANNE], { emailSignature: 'Independent agent, Lyon' });

    await agent.deliverCampaign();

    expect(server.mailbox.messages[0].text.trim().split('\n')).toEqual([
      'Hello Anne,',
      '',
      'Camille Aubert',
      'Independent agent, Lyon',
      '',
      'You are receiving this because you are in touch with Camille Aubert.',
      `Unsubscribe <https://api.keyfolk.example${server.mailbox.getUnsubscribePath()}>`,
    ]);
  });

  it('declares one-click unsubscribe', async () => {
    const agent = await server.createAgent([ANNE]);

    await agent.deliverCampaign();

    expect(server.mailbox.messages[0].headerLines.map(({ line }) => line)).toContain(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
  });

  it('shows markup as text', async () => {
    const agent = await server.createAgent([{ ...ANNE, greetingName: '<b>Anne</b>' }], {
      displayName: '<b>Camille</b>',
      emailSignature: '<b>Agent</b>',
    });

    await agent.deliverCampaign({ body: '<b>Hello</b> {firstName}' });

    const { html } = server.mailbox.messages[0];
    expect(html).toContain('&lt;b&gt;Hello&lt;/b&gt; &lt;b&gt;Anne&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  it('gains no header or recipient from a line break', async () => {
    const text = 'Anne\r\nBcc: extra@example.org';
    const agent = await server.createAgent([{ ...ANNE, name: text, greetingName: text }], {
      displayName: text,
    });

    await agent.deliverCampaign({
      subject: `{firstName} ${text}`,
      body: `${text}\r\n.\r\nRCPT TO:<extra@example.org>`,
    });

    expect(server.mailbox.addresses).toEqual(['anne@example.org']);
    expect(server.mailbox.messages[0].headers.has('bcc')).toBe(false);
  });

  it('gains no recipient from an address in a name', async () => {
    const agent = await server.createAgent([{ ...ANNE, name: 'Anne" <extra@example.org>, "Vidal' }]);

    await agent.deliverCampaign();

    expect(server.mailbox.addresses).toEqual(['anne@example.org']);
  });
});

describe('sending', () => {
  it('delivers a campaign of several batches once to each address', async () => {
    const contacts = createNumberedContacts(60);
    const agent = await server.createAgent(contacts);

    await agent.deliverCampaign();

    expect(server.mailbox.addresses.sort()).toEqual(contacts.map(({ email }) => email).sort());
  });

  it('omits an unticked contact', async () => {
    const agent = await server.createAgent();

    await agent.deliverCampaign({ excludedContactIds: [agent.contactIds[1]] });

    expect(server.mailbox.addresses).toEqual([ANNE.email, CLAIRE.email]);
  });

  it('sends once when the same id is posted again', async () => {
    const agent = await server.createAgent([ANNE]);
    await agent.deliverCampaign();

    await agent.deliverCampaign();

    expect(server.mailbox.addresses).toEqual([ANNE.email]);
  });

  it('logs no touch', async () => {
    const agent = await server.createAgent();

    await agent.deliverCampaign();

    expect((await agent.pullChanges()).records.touches).toEqual([]);
  });

  it.each([
    ['en', 'Your campaign has been sent', '2 emails sent, 1 failed.'],
    ['fr', 'Votre campagne est envoyée', '2 e-mails envoyés, 1 en échec.'],
  ])('ends with one push: locale=%s', async (locale, title, body) => {
    const pushToken = `token-${locale}`;
    const agent = await server.createAgent([ANNE, BRUNO, CLAIRE], { locale, pushToken });
    server.mailbox.responseCodesByAddress[BRUNO.email] = 550;

    await agent.deliverCampaign();

    expect(pushSender.sentMessages.filter((message) => message.pushToken === pushToken)).toEqual([
      { pushToken, title, body, path: `/campaigns/${agent.campaignId}` },
    ]);
  });
});

describe('failures', () => {
  it('fails the campaign while SMTP is down', async () => {
    const agent = await server.createAgent();
    await server.mailbox.stopServer();

    await agent.deliverCampaign();

    expect(await agent.getCampaign()).toMatchObject({ status: 'failed', sent: 0, failed: 3 });
  });

  it('delivers once to each person on a retry after SMTP was down', async () => {
    const agent = await server.createAgent();
    await server.mailbox.stopServer();
    await agent.deliverCampaign();
    await server.mailbox.startServer();

    await Promise.all([agent.deliverRetry(), agent.deliverRetry()]);

    expect(server.mailbox.addresses).toEqual([ANNE.email, BRUNO.email, CLAIRE.email]);
    expect(await agent.getCampaign()).toMatchObject({ status: 'sent', sent: 3, failed: 0 });
  });

  it.each([
    [550, 'rejected'],
    [452, 'deferred'],
  ])('fails alone an address that is answered with %i', async (responseCode, reason) => {
    const agent = await server.createAgent();
    server.mailbox.responseCodesByAddress[BRUNO.email] = responseCode;

    await agent.deliverCampaign();

    expect(await agent.getCampaign()).toMatchObject({
      status: 'sent',
      sent: 2,
      failed: 1,
      recipients: [
        { status: 'sent' },
        { contactId: agent.contactIds[1], status: 'failed', reason },
        { status: 'sent' },
      ],
    });
  });

  it('fails the rest of the campaign when SMTP closes the session', async () => {
    const agent = await server.createAgent();
    server.mailbox.responseCodesByAddress[BRUNO.email] = 421;

    await agent.deliverCampaign();

    expect(await agent.getCampaign()).toMatchObject({ status: 'failed', sent: 1, failed: 2 });
  });

  it('retries only the failed recipient, at their corrected address', async () => {
    const agent = await server.createAgent([ANNE, BRUNO]);
    server.mailbox.responseCodesByAddress[BRUNO.email] = 550;
    await agent.deliverCampaign();
    await updateContact(agent, 1, { email: 'bruno.petit@example.org' });

    await agent.deliverRetry();

    expect(server.mailbox.addresses).toEqual([ANNE.email, 'bruno.petit@example.org']);
  });
});

describe('changes after queuing', () => {
  it.each([
    ['refused', { consentStatus: 'refused' }],
    ['no_email', { email: null }],
    ['duplicate', { email: 'ANNE@example.org' }],
  ])(
    'skips a contact that is synced during the previous SMTP exchange: reason=%s',
    async (reason, changes) => {
      const agent = await server.createAgent([ANNE, BRUNO]);
      server.mailbox.onMessage = () => updateContact(agent, 1, changes);

      await agent.deliverCampaign();

      expect(server.mailbox.addresses).toEqual([ANNE.email]);
      expect((await agent.getCampaign()).recipients[1]).toMatchObject({ status: 'skipped', reason });
    },
  );

  it('skips a deleted contact', async () => {
    const agent = await server.createAgent([ANNE, BRUNO]);
    await agent.postCampaign().expect(200);
    await agent.pushMutations([createTestMutation('contact.delete', { id: agent.contactIds[0] })]);

    await server.drainJobQueue();

    expect(server.mailbox.addresses).toEqual([BRUNO.email]);
    expect(await agent.getCampaign()).toMatchObject({ status: 'sent', sent: 1, failed: 0, skipped: 1 });
  });

  it('keeps no id, name or address of a deleted recipient', async () => {
    const agent = await server.createAgent([ANNE]);
    await agent.deliverCampaign();

    await agent.pushMutations([createTestMutation('contact.delete', { id: agent.contactIds[0] })]);

    const { rows } = await pool.query('SELECT * FROM keyfolk.campaign_recipients');
    expect(rows).toMatchObject([{ contact_id: null, status: 'sent' }]);
    expect(JSON.stringify(rows)).not.toMatch(/anne|vidal/i);
  });

  it('ends the job when the account is deleted', async () => {
    const agent = await server.createAgent();
    server.mailbox.onMessage = () => pool.query('UPDATE keyfolk.profiles SET deleted_at = now()');

    await agent.deliverCampaign();

    expect(server.mailbox.addresses).toEqual([ANNE.email]);
    // graphile-worker does not await the deletion of a finished job.
    await expect.poll(() => pool.query('SELECT FROM graphile_worker.jobs')).toMatchObject({ rowCount: 0 });
  });
});
