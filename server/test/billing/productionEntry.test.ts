import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { startTestIssuer, TEST_CLIENT_ID } from '../auth/testIssuer.ts';
import { startTestServer } from '../support/testServer.ts';

const { databaseUrl, dependencies } = await startTestServer();
const issuer = await startTestIssuer();

/** Returns the URL of the server, which stops at the end of the test. */
async function startProductionEntry() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    cwd: new URL('../..', import.meta.url),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      PUBLIC_URL: dependencies.publicUrl,
      OIDC_ISSUER: issuer.url,
      OIDC_CLIENT_ID: TEST_CLIENT_ID,
      SMTP_URL: dependencies.smtpUrl,
      MAIL_FROM: dependencies.mailFromAddress,
    },
  });
  const exitEvent = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGTERM');
    await exitEvent;
  });
  for await (const line of createInterface({ input: child.stdout })) {
    const { msg, port } = JSON.parse(line);
    if (msg === 'server listening') return `http://127.0.0.1:${port}`;
  }
  throw new Error('server exited before listening');
}

it('grants nothing for a dev: receipt in production', async () => {
  const api = supertest.agent(await startProductionEntry());
  const idToken = await issuer.createIdToken();
  const session = await api
    .post('/auth/session')
    .send({ idToken, timeZone: 'Europe/Paris', locale: 'en', countryCode: 'FR' });
  api.auth(session.body.token, { type: 'bearer' });

  const response = await api.post('/billing/receipt').send({ receipt: 'dev:unlimited_yearly:1' }).expect(503);

  expect(response.body.code).toBe('billing_unavailable');
  expect((await api.get('/sync')).body.profile).toMatchObject({
    plan: 'free',
    proUntil: null,
    unlimitedUntil: null,
  });
});
