import { fork } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startWorker } from '../../src/jobs/worker.ts';
import { RESUME_TASK } from '../../src/modules/campaigns/jobs.ts';
import { SEND_BATCH_TASK } from '../../src/modules/campaigns/service.ts';
import { ANNE, BRUNO, CLAIRE, createNumberedContacts, startCampaignServer } from './campaignServer.ts';

const server = await startCampaignServer();
const { publicUrl } = server.dependencies;

function startWorkerProcess() {
  const workerProcess = fork(new URL('./workerProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.mailbox.url,
      PUBLIC_URL: publicUrl,
    },
  });
  const exitEvent = once(workerProcess, 'exit');
  async function killProcess() {
    workerProcess.kill('SIGKILL');
    await exitEvent;
  }
  onTestFinished(killProcess);
  return { killProcess };
}

async function runResumeTask(timestamp) {
  server.setCurrentTime(timestamp);
  await server.addJob(RESUME_TASK);
  await server.drainJobQueue();
}

describe('a worker that is stopped half-way', () => {
  const contacts = createNumberedContacts(40);

  async function stopWorkerHalfWay(agent) {
    await agent.postCampaign().expect(200);
    const heldReply = server.mailbox.holdReply(2);
    const worker = await startWorker(server.dependencies);
    const sendReply = await heldReply;
    const shutdown = worker.stop();
    sendReply();
    await shutdown;
  }

  it('does not finish its batch', async () => {
    const agent = await server.createAgent(contacts);

    await stopWorkerHalfWay(agent);

    expect((await agent.getCampaign()).recipients.at(-1).status).toBe('queued');
  });

  it('is resumed without mailing anyone twice', async () => {
    const agent = await server.createAgent(contacts);
    await stopWorkerHalfWay(agent);

    await server.drainJobQueue();

    expect(server.mailbox.addresses.sort()).toEqual(contacts.map(({ email }) => email).sort());
  });
});

describe('a worker that is killed before the second SMTP reply', () => {
  async function killWorkerHalfWay(agent) {
    await agent.postCampaign().expect(200);
    const { killProcess } = startWorkerProcess();
    await server.mailbox.holdReply(2);
    await killProcess();
  }

  it('is resumed without mailing anyone twice', async () => {
    await killWorkerHalfWay(await server.createAgent());

    await runResumeTask('2027-01-08T09:04:00.000Z');

    expect(server.mailbox.addresses).toEqual([ANNE.email, BRUNO.email, CLAIRE.email]);
  });

  it('leaves that recipient marked as interrupted', async () => {
    const agent = await server.createAgent();
    await killWorkerHalfWay(agent);

    await runResumeTask('2027-01-08T09:04:00.000Z');

    expect(await agent.getCampaign()).toMatchObject({
      status: 'sent',
      recipients: [{ status: 'sent' }, { status: 'skipped', reason: 'interrupted' }, { status: 'sent' }],
    });
  });
});

it('does not interrupt a message that has been in progress for less than the stall timeout', async () => {
  const agent = await server.createAgent([ANNE]);
  server.mailbox.onMessage = () => runResumeTask('2027-01-08T09:02:00.000Z');

  await agent.deliverCampaign();

  expect(await agent.getCampaign()).toMatchObject({ sent: 1, skipped: 0 });
});

it('does not interrupt the first message of a campaign that waited longer than the stall timeout', async () => {
  const agent = await server.createAgent([ANNE]);
  await agent.postCampaign().expect(200);
  server.setCurrentTime('2027-01-08T09:10:00.000Z');
  server.mailbox.onMessage = () => runResumeTask('2027-01-08T09:10:01.000Z');

  await server.drainJobQueue();

  expect(await agent.getCampaign()).toMatchObject({ sent: 1, skipped: 0 });
});

it('mails nobody twice when two processes work on one campaign', async () => {
  const contacts = createNumberedContacts(40);
  const agent = await server.createAgent(contacts);
  await agent.postCampaign().expect(200);
  startWorkerProcess();
  const sendFirstReply = await server.mailbox.holdReply(1);
  server.mailbox.onMessage = sendFirstReply;

  await server.addJob(SEND_BATCH_TASK, { ownerId: agent.profile.id, campaignId: agent.campaignId });
  await server.drainJobQueue();
  await expect.poll(agent.getCampaign).toMatchObject({ status: 'sent', sent: 40 });

  expect(server.mailbox.addresses.sort()).toEqual(contacts.map(({ email }) => email).sort());
});
