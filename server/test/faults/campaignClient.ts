import { randomUUID } from 'node:crypto';
import { createContactMutation } from '../support/factories.ts';

/** Queues a campaign to new contacts with `emails`. */
export async function queueCampaign(agent, emails) {
  await agent.pushMutations(emails.map((email) => createContactMutation({ name: email, email })));
  await agent.api
    .post('/campaigns')
    .send({ id: randomUUID(), segment: 'partner', subject: 'News', body: 'Hello', consentConfirmed: true })
    .expect(200);
}

export async function getLatestCampaign(agent) {
  return (await agent.api.get('/campaigns').expect(200)).body.campaigns[0];
}
