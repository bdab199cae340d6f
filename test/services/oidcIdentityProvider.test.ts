import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createOidcIdentityProvider } from '@/services/device/oidcIdentityProvider';

// Only the native modules are mocked, so the installed expo-auth-session builds and parses each request.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => nodeCrypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const DISCOVERY_URL = 'https://id.example/.well-known/openid-configuration';
const TOKEN_URL = 'https://id.example/token';
const provider = createOidcIdentityProvider({ oidcIssuer: 'https://id.example/', oidcClientId: 'keyfolk' });
let responseBodies;

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `keyfolk://sign-in?${new URLSearchParams({ state, ...parameters })}` };
  });
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

beforeEach(() => {
  responseBodies = {
    [DISCOVERY_URL]: { authorization_endpoint: 'https://id.example/authorize', token_endpoint: TOKEN_URL },
    [TOKEN_URL]: { access_token: 'access-token', id_token: 'id-token' },
  };
  globalThis.fetch = jest.fn(async (url) => ({ headers: new Map(), json: async () => responseBodies[url] }));
  mockRedirect({ code: 'authorization-code' });
});

it('returns the ID token', async () => {
  expect(await provider.requestIdToken()).toBe('id-token');
});

it('requests an authorization code with PKCE', async () => {
  await provider.requestIdToken();

  expect(getAuthorizationParameters()).toMatchObject({
    client_id: 'keyfolk',
    redirect_uri: 'keyfolk://sign-in',
    response_type: 'code',
    scope: 'openid email profile',
    code_challenge_method: 'S256',
  });
});

it('exchanges the code with the verifier of the challenge', async () => {
  await provider.requestIdToken();

  const body = new URLSearchParams(fetch.mock.lastCall[1].body);
  expect(body.get('code')).toBe('authorization-code');
  expect(createHash('sha256').update(body.get('code_verifier')).digest('base64url')).toBe(
    getAuthorizationParameters().code_challenge,
  );
});

it.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await provider.requestIdToken()).toBeNull();
});

it('returns null when the user declines on the page of the provider', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await provider.requestIdToken()).toBeNull();
});

it('rejects a redirect with another state', async () => {
  mockRedirect({ code: 'authorization-code', state: 'stale-state' });

  await expect(provider.requestIdToken()).rejects.toThrow('code=state_mismatch');
});

it('rejects a discovery document without endpoints', async () => {
  responseBodies[DISCOVERY_URL] = { error: 'not_found' };

  await expect(provider.requestIdToken()).rejects.toThrow('no authorization_endpoint');
});

it('rejects a token response without an ID token', async () => {
  responseBodies[TOKEN_URL] = { access_token: 'access-token' };

  await expect(provider.requestIdToken()).rejects.toThrow('no id_token');
});
