import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const WINDOW_MS = 60_000;

const server = await startTestServer({ rateLimits: { signInsPerMinute: 2, requestsPerMinute: 3 } });

/** The limiter reads the system clock, which stays frozen between calls. */
function startNextWindow() {
  vi.setSystemTime(Date.now() + WINDOW_MS);
}

async function signInAtRequestLimit() {
  const agent = await server.signIn();
  await Promise.all([agent.pullChanges(), agent.pullChanges(), agent.pullChanges()]);
  return agent;
}

beforeEach(startNextWindow);
afterAll(() => {
  vi.useRealTimers();
});

it('refuses a sign-in past the limit of the address', async () => {
  await Promise.all([server.signIn(), server.signIn()]);

  const response = await server.requestSession({ idToken: 'dev:third' }).expect(429);

  expect(response.body).toEqual({ code: 'rate_limited', message: 'rate limit exceeded: limitPerMinute=2' });
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  await Promise.all([server.signIn(), server.signIn()]);

  const response = await server.requestSession({ idToken: 'dev:third' }).set('X-Forwarded-For', '192.0.2.1');

  expect(response.status).toBe(429);
});

it('refuses a request past the limit of the user', async () => {
  const agent = await signInAtRequestLimit();

  const response = await agent.api.get('/sync').expect(429);

  expect(response.body).toEqual({ code: 'rate_limited', message: 'rate limit exceeded: limitPerMinute=3' });
});

it('shares the limit between the sessions of a user', async () => {
  const { subject } = await signInAtRequestLimit();
  const secondDevice = await server.signIn({ subject });

  expect((await secondDevice.api.get('/sync')).status).toBe(429);
});

it('does not limit another user at the same address', async () => {
  await signInAtRequestLimit();
  const otherAgent = await server.signIn();

  expect((await otherAgent.api.get('/sync')).status).toBe(200);
});

it('accepts requests again in the next window', async () => {
  const agent = await signInAtRequestLimit();

  startNextWindow();

  expect((await agent.api.get('/sync')).status).toBe(200);
});
