import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ANNE, BRUNO, CLAIRE, startCampaignServer } from './campaignServer.ts';

const server = await startCampaignServer();

describe('the monthly cap', () => {
  it('accepts a send that reaches exactly 500', async () => {
    const agent = await server.createAgent([ANNE, BRUNO], { emailsMonth: 498 });

    await agent.postCampaign();

    expect(await agent.getEmailCount()).toBe(500);
  });

  it('refuses whole a send that would pass 500', async () => {
    const agent = await server.createAgent([ANNE, BRUNO], { emailsMonth: 499 });

    const response = await agent.postCampaign();
    await server.drainJobQueue();

    expect(response).toMatchObject({ status: 429, body: { code: 'email_cap_reached' } });
    expect(server.mailbox.addresses).toEqual([]);
  });

  it('holds under concurrent requests', async () => {
    const agent = await server.createAgent([ANNE, BRUNO], { emailsMonth: 495 });

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => agent.postCampaign({ id: randomUUID() })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429, 429]);
  });

  it('does not apply to Unlimited', async () => {
    const agent = await server.createAgent([ANNE], {
      emailsMonth: 900,
      unlimitedUntil: '2028-01-01T00:00:00.000Z',
    });

    await agent.postCampaign();

    expect(await agent.getEmailCount()).toBe(901);
  });

  it('counts a repeated request once', async () => {
    const agent = await server.createAgent();

    await Promise.all([agent.postCampaign(), agent.postCampaign()]);

    expect(await agent.getEmailCount()).toBe(3);
  });

  it('resets on the 1st in the time zone of the profile', async () => {
    const agent = await server.createAgent([ANNE], {
      emailsMonth: 500,
      proUntil: '2028-01-01T00:00:00.000Z',
    });
    server.setCurrentTime('2027-01-31T23:00:00.000Z');

    await agent.postCampaign();

    expect(await agent.getEmailCount()).toBe(1);
  });

  it('refunds a failed message', async () => {
    const agent = await server.createAgent();
    server.mailbox.responseCodesByAddress[CLAIRE.email] = 550;

    await agent.deliverCampaign();

    expect(await agent.getEmailCount()).toBe(2);
  });

  it('does not refund a January message from the February count', async () => {
    const agent = await server.createAgent();
    await agent.postCampaign().expect(200);
    server.setCurrentTime('2027-02-01T09:00:00.000Z');
    await agent.overrideProfile({ emailsMonth: 10 });
    await server.mailbox.stopServer();

    await server.drainJobQueue();

    expect(await agent.getEmailCount()).toBe(10);
  });

  it('counts a retried message again', async () => {
    const agent = await server.createAgent();
    await server.mailbox.stopServer();
    await agent.deliverCampaign();

    await agent.api.post(`${agent.campaignPath}/retry`);

    expect(await agent.getEmailCount()).toBe(3);
  });

  it('refuses a retry that would pass 500', async () => {
    const agent = await server.createAgent();
    await server.mailbox.stopServer();
    await agent.deliverCampaign();
    await agent.overrideProfile({ emailsMonth: 498 });

    const response = await agent.api.post(`${agent.campaignPath}/retry`);

    expect(response).toMatchObject({ status: 429, body: { code: 'email_cap_reached' } });
  });
});
