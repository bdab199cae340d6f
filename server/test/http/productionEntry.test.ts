import { describe, expect, it, onTestFinished } from 'vitest';
import { createContactMutation } from '../support/factories.ts';
import { configureProductionEntry } from '../support/productionEntry.ts';
import { startTestServer } from '../support/testServer.ts';

const testServer = await startTestServer();
const { pool } = testServer.dependencies;
const { issuer, spawnProcess, startProcess } = await configureProductionEntry(testServer);
const server = await startProcess();

async function signInWithClaims(claims) {
  const { body } = await server.requestSession({ idToken: await issuer.createIdToken(claims) }).expect(200);
  return server.resumeSession(body);
}

it('exits with the names of the missing settings', async () => {
  // An empty value takes precedence over server/.env; an unset variable does not.
  const { exitCode, errorOutput } = spawnProcess({ OIDC_ISSUER: '', SMTP_URL: '' });

  expect(await errorOutput).toContain('Missing or invalid OIDC_ISSUER, SMTP_URL:');
  expect(await exitCode).toBe(1);
});

it('issues a working session for a token of the issuer', async () => {
  const agent = await signInWithClaims({ sub: 'nadia', name: 'Nadia Benali' });

  expect((await agent.pullChanges()).profile.displayName).toBe('Nadia Benali');
});

describe('a later sign-in with another email', () => {
  it.each([
    [true, 'new@example.org'],
    [false, 'old@example.org'],
  ])('and email_verified=%s leaves the profile with %s', async (isVerified, expectedEmail) => {
    const sub = `email-verified-${isVerified}`;
    await signInWithClaims({ sub, email: 'old@example.org', email_verified: true });

    const agent = await signInWithClaims({ sub, email: 'new@example.org', email_verified: isVerified });

    expect(agent.profile.email).toBe(expectedEmail);
  });
});

it('refuses a dev: token', async () => {
  const response = await server.requestSession({ idToken: 'dev:established' });

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_id_token' } });
});

it('grants nothing for a dev: receipt', async () => {
  const agent = await server.signIn();

  const response = await agent.api.post('/billing/receipt').send({ receipt: 'dev:unlimited_yearly:1' });

  expect(response).toMatchObject({ status: 503, body: { code: 'billing_unavailable' } });
  expect((await agent.pullChanges()).profile).toMatchObject({ proUntil: null, unlimitedUntil: null });
});

it('has no dev routes', async () => {
  const agent = await server.signIn();

  expect((await agent.api.get('/dev/accounts')).status).toBe(404);
});

it('logs a database error without the contact data that it quotes', async () => {
  await pool.query(`
    CREATE FUNCTION keyfolk.raise_error() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN RAISE 'name=%', NEW.name USING DETAIL = NEW.name; END $$;
    CREATE TRIGGER raise_error BEFORE INSERT ON keyfolk.contacts
      FOR EACH ROW EXECUTE FUNCTION keyfolk.raise_error()`);
  onTestFinished(() => pool.query('DROP FUNCTION keyfolk.raise_error CASCADE'));
  const agent = await server.signIn();

  await agent.api.post('/sync').send({ mutations: [createContactMutation({ name: 'Marc Delorme' })] });
  await server.waitForLogEntry({ msg: 'request failed', route: '/sync' });

  expect(JSON.stringify(server.logEntries)).not.toContain('Delorme');
});
