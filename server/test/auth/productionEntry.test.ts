import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { startTestIssuer, TEST_CLIENT_ID } from './testIssuer.ts';

const { databaseUrl, dependencies } = await startTestServer();
const issuer = await startTestIssuer();

const CONFIGURATION = {
  DATABASE_URL: databaseUrl,
  PORT: '0',
  PUBLIC_URL: dependencies.publicUrl,
  OIDC_ISSUER: issuer.url,
  OIDC_CLIENT_ID: TEST_CLIENT_ID,
  SMTP_URL: dependencies.smtpUrl,
  MAIL_FROM: dependencies.mailFromAddress,
};

function spawnProductionEntry(overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...CONFIGURATION, ...overrides },
  });
  return { child, exitCode: once(child, 'exit').then(([code]) => code), errorOutput: readText(child.stderr) };
}

async function waitForPort({ child, errorOutput }) {
  for await (const line of createInterface({ input: child.stdout })) {
    const { msg, port } = JSON.parse(line);
    if (msg === 'server listening') return port;
  }
  throw new Error(`server exited before listening: stderr=${await errorOutput}`);
}

it('exits with the names of the missing settings', async () => {
  // An empty value takes precedence over server/.env; an unset variable does not.
  const { exitCode, errorOutput } = spawnProductionEntry({ OIDC_ISSUER: '', SMTP_URL: '' });

  expect(await errorOutput).toContain('Missing or invalid OIDC_ISSUER, SMTP_URL:');
  expect(await exitCode).toBe(1);
});

describe('with a complete configuration', () => {
  let serverProcess;
  let api;

  beforeAll(async () => {
    serverProcess = spawnProductionEntry();
    api = supertest(`http://127.0.0.1:${await waitForPort(serverProcess)}`);
  });

  afterAll(async () => {
    serverProcess.child.kill('SIGTERM');
    await serverProcess.exitCode;
  });

  function requestSession(idToken) {
    return api
      .post('/auth/session')
      .send({ idToken, timeZone: 'Europe/Paris', locale: 'en', countryCode: 'FR' });
  }

  it('issues a working session for a token of the issuer', async () => {
    const session = await requestSession(
      await issuer.createIdToken({ sub: 'nadia', name: 'Nadia Benali' }),
    ).expect(200);

    const response = await api.get('/sync').auth(session.body.token, { type: 'bearer' }).expect(200);

    expect(response.body.profile.displayName).toBe('Nadia Benali');
  });

  it('refuses a dev: token', async () => {
    const response = await requestSession('dev:established').expect(401);

    expect(response.body.code).toBe('invalid_id_token');
  });

  it('has no dev routes', async () => {
    const session = await requestSession(await issuer.createIdToken()).expect(200);

    const response = await api.get('/dev/accounts').auth(session.body.token, { type: 'bearer' });

    expect(response.status).toBe(404);
  });
});
