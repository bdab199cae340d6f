import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ANNE, startCampaignServer } from './campaignServer.ts';

const server = await startCampaignServer();

describe('drafts', () => {
  it('replaces a draft that is saved again', async () => {
    const agent = await server.createAgent();
    await agent.putDraft().expect(200);

    await agent.putDraft({ subject: '', excludedContactIds: [agent.contactIds[0]] }).expect(200);

    expect(await agent.getCampaign()).toMatchObject({
      ownerId: agent.profile.id,
      status: 'draft',
      subject: '',
      excludedContactIds: [agent.contactIds[0]],
      sent: 0,
      failed: 0,
    });
  });

  it('deletes a draft', async () => {
    const agent = await server.createAgent();
    await agent.putDraft().expect(200);

    await agent.api.delete(agent.campaignPath).expect(204);

    expect((await agent.api.get('/campaigns')).body).toEqual({ campaigns: [] });
  });

  it('sends a draft with the content of the send request', async () => {
    const agent = await server.createAgent([ANNE]);
    await agent.putDraft({ subject: 'Old subject' }).expect(200);

    await agent.deliverCampaign({ subject: 'New subject' });

    expect(server.mailbox.messages).toMatchObject([{ subject: 'New subject' }]);
  });

  it.each([
    ['replace', (agent) => agent.putDraft()],
    ['delete', (agent) => agent.api.delete(agent.campaignPath)],
  ])('refuses to %s a queued campaign', async (_action, sendRequest) => {
    const agent = await server.createAgent();
    await agent.postCampaign().expect(200);

    expect(await sendRequest(agent)).toMatchObject({ status: 409, body: { code: 'campaign_not_editable' } });
  });
});

describe('queuing', () => {
  it('answers before any message is sent', async () => {
    const agent = await server.createAgent();

    const { body } = await agent.postCampaign();

    expect(body).toMatchObject({ status: 'sending', recipientCount: 3, sent: 0 });
  });

  it('lists the newest campaign first', async () => {
    const agent = await server.createAgent();
    await agent.postCampaign({ id: randomUUID(), subject: 'Older' });
    server.setCurrentTime('2027-01-09T09:00:00.000Z');
    await agent.putDraft({ subject: 'Newer' });

    const { body } = await agent.api.get('/campaigns');

    expect(body.campaigns).toMatchObject([{ subject: 'Newer' }, { subject: 'Older' }]);
  });

  it.each([
    ['an unconfirmed consent', { consentConfirmed: false }],
    ['a blank subject', { subject: ' ' }],
    ['a body of 10,001 characters', { body: 'a'.repeat(10_001) }],
    ['an unknown segment', { segment: 'everyone' }],
  ])('refuses %s', async (_description, fields) => {
    const agent = await server.createAgent();

    expect(await agent.postCampaign(fields)).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });

  it('refuses a segment without recipients', async () => {
    const agent = await server.createAgent([{ email: null }]);

    expect(await agent.postCampaign()).toMatchObject({ status: 422, body: { code: 'no_recipients' } });
  });

  it.each([
    ['a send', (agent) => agent.postCampaign()],
    ['a draft', (agent) => agent.putDraft()],
  ])('refuses %s on the free plan', async (_action, sendRequest) => {
    const agent = await server.createAgent([ANNE], { trialEndsAt: null });

    expect(await sendRequest(agent)).toMatchObject({ status: 403, body: { code: 'plan_required' } });
  });
});

describe('a foreign campaign', () => {
  it.each([
    ['read', (api, path) => api.get(path)],
    ['retried', (api, path) => api.post(`${path}/retry`)],
  ])('cannot be %s', async (_action, sendRequest) => {
    const [owner, otherAgent] = [await server.createAgent(), await server.createAgent()];
    await owner.postCampaign().expect(200);

    expect((await sendRequest(otherAgent.api, owner.campaignPath)).status).toBe(404);
  });

  it('is not listed', async () => {
    const [owner, otherAgent] = [await server.createAgent(), await server.createAgent()];
    await owner.putDraft().expect(200);

    expect((await otherAgent.api.get('/campaigns')).body).toEqual({ campaigns: [] });
  });

  it.each([
    ['DELETE', (agent, owner) => agent.api.delete(owner.campaignPath)],
    [
      'PUT',
      (agent, owner) => agent.api.put(owner.campaignPath).send({ segment: 'team', subject: '', body: '' }),
    ],
    ['POST', (agent, owner) => agent.postCampaign({ id: owner.campaignId })],
  ])('is unchanged by a %s with its id', async (_method, sendRequest) => {
    const [owner, otherAgent] = [await server.createAgent(), await server.createAgent()];
    await owner.putDraft({ subject: 'Private' }).expect(200);

    await sendRequest(otherAgent, owner);

    expect(await owner.getCampaign()).toMatchObject({ status: 'draft', subject: 'Private' });
  });
});
