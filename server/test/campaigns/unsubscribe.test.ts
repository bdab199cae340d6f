import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createContactMutation, createTestMutation } from '../support/factories.ts';
import { ANNE, BRUNO, startCampaignServer } from './campaignServer.ts';

const server = await startCampaignServer();

let agent;
/** The link in the message to Anne. */
let unsubscribePath;

beforeEach(async () => {
  agent = await server.createAgent([ANNE, BRUNO]);
  await agent.deliverCampaign({ id: randomUUID() });
  unsubscribePath = server.mailbox.getUnsubscribePath();
  server.mailbox.addresses = [];
});

function postOneClick() {
  return server.anonymousApi
    .post(unsubscribePath)
    .type('form')
    .send('List-Unsubscribe=One-Click')
    .expect(200);
}

async function getUnsubscribedEmails({ api } = agent) {
  return (await api.get('/unsubscribed-emails').expect(200)).body.emails;
}

function deleteAnne() {
  return agent.pushMutations([createTestMutation('contact.delete', { id: agent.contactIds[0] })]);
}

describe('an unsubscribe', () => {
  it('is not recorded by GET', async () => {
    await server.anonymousApi.get(unsubscribePath).expect(200);

    expect(await getUnsubscribedEmails()).toEqual([]);
  });

  it('is recorded once by repeated POST requests', async () => {
    await postOneClick();
    await postOneClick();

    expect(await getUnsubscribedEmails()).toEqual(['anne@example.org']);
  });

  it('stops a message that is already queued', async () => {
    await agent.postCampaign().expect(200);

    await postOneClick();
    await server.drainJobQueue();

    expect(server.mailbox.addresses).toEqual([BRUNO.email]);
  });

  it('holds after the contact is deleted and imported again', async () => {
    await postOneClick();
    await deleteAnne();
    await agent.pushMutations([createContactMutation({ segment: 'client', email: 'Anne@Example.org' })]);

    await agent.deliverCampaign();

    expect(server.mailbox.addresses).toEqual([BRUNO.email]);
  });

  it('is accepted after the contact is deleted', async () => {
    await deleteAnne();

    await postOneClick();

    await agent.pushMutations([createContactMutation(ANNE)]);
    expect(await getUnsubscribedEmails()).toEqual(['anne@example.org']);
  });

  it('does not apply to another agent', async () => {
    const otherAgent = await server.createAgent([ANNE]);

    await postOneClick();

    expect(await getUnsubscribedEmails(otherAgent)).toEqual([]);
  });
});

describe('the page', () => {
  it('shows markup in the name of the sender as text', async () => {
    await agent.overrideProfile({ displayName: '<b>Camille</b>' });

    const { text } = await server.anonymousApi.get(unsubscribePath);

    expect(text).toContain('group emails from &lt;b&gt;Camille&lt;/b&gt;.');
  });

  it('confirms an earlier unsubscribe', async () => {
    await postOneClick();

    expect((await server.anonymousApi.get(unsubscribePath)).text).toContain('<h1>You are unsubscribed</h1>');
  });

  it.each([
    ['en-GB,en;q=0.9', 'en'],
    ['de-DE', 'fr'],
  ])('of a French sender answers Accept-Language %s in %s', async (acceptLanguage, expectedLocale) => {
    await agent.overrideProfile({ locale: 'fr' });

    const { text } = await server.anonymousApi.get(unsubscribePath).set('Accept-Language', acceptLanguage);

    expect(text).toContain(`<html lang="${expectedLocale}">`);
  });

  it.each([
    ['get', 'truncated'],
    ['post', '00000000-0000-4000-8000-000000000000'],
  ])('explains an unknown link: method=%s, token=%s', async (method, token) => {
    const response = await server.anonymousApi[method](`/unsubscribe/${token}`);

    expect(response).toMatchObject({ status: 404, text: expect.stringContaining('This link does not work') });
  });
});
