import { SessionManager } from '@/session/SessionManager';
import { createTestRecords, TEST_OWNER_ID } from '../support/factories';
import { createApiError, FakeApi } from '../support/FakeApi';
import { createTestServices } from '../support/testServices';
import { createContactRequest, listContactNames } from '../sync/engineSetup';

async function signIn(services = createTestServices(), server = new FakeApi(createTestRecords())) {
  const sessionManager = new SessionManager(services, server.httpClient);
  await sessionManager.signIn({ idToken: 'id-token' });
  const { engine } = sessionManager.store.getState().session;
  await engine.runSync();
  return { services, server, sessionManager, engine };
}

async function getStatusAfterRestart({ services, server }) {
  const sessionManager = new SessionManager(services, server.httpClient);
  await sessionManager.restoreSession();
  return sessionManager.store.getState().status;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('restores the session after a restart', async () => {
  expect(await getStatusAfterRestart(await signIn())).toBe('signedIn');
});

it('ignores a token that survived a reinstall', async () => {
  const setup = await signIn();
  setup.services.storage.items.clear();

  expect(await getStatusAfterRestart(setup)).toBe('signedOut');
});

it('does not treat a keychain error as signed out', async () => {
  const setup = await signIn();
  jest.spyOn(setup.services.tokenStorage, 'readToken').mockRejectedValue(new Error('keychain locked'));

  expect(await getStatusAfterRestart(setup)).toBe('unreadable');
});

it('leaves nothing in storage after a sign-out during a sync', async () => {
  const { services, sessionManager, engine } = await signIn();
  await engine.submitMutations([createContactRequest('Marc')]);

  await sessionManager.signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([...services.storage.items.keys()]).toEqual([]);
});

it('deletes a shared export at sign-out', async () => {
  const { services, sessionManager } = await signIn();
  await services.sharing.shareJsonFile('export.json', '{}');

  await sessionManager.signOut();

  expect(services.sharing.sharedFiles).toEqual([]);
});

it('leaves nothing in storage when the account was deleted on another phone', async () => {
  const { services, server, engine } = await signIn();
  server.handlers['POST /sync'] = () => Promise.reject(createApiError(401, 'deleted_account_session'));

  await engine.submitMutations([createContactRequest('Marc')]);
  await jest.advanceTimersByTimeAsync(0);

  expect([...services.storage.items.keys()]).toEqual([]);
});

it('sends the outbox in a background start', async () => {
  const { services, server, engine } = await signIn();
  engine.stopSyncing();
  await engine.submitMutations([createContactRequest('Marc')]);

  await new SessionManager(services, server.httpClient).syncInBackground();

  expect(listContactNames(server.records)).toEqual(['Marc']);
});

describe('after a 401', () => {
  async function expireSession() {
    const setup = await signIn();
    setup.server.handlers['POST /sync'] = () => Promise.reject(createApiError(401, 'unauthorized'));
    await setup.engine.submitMutations([createContactRequest('Marc')]);
    await jest.advanceTimersByTimeAsync(0);
    return setup;
  }

  it('signs out', async () => {
    const { sessionManager } = await expireSession();

    expect(sessionManager.store.getState()).toEqual({ status: 'expired', session: null });
  });

  it('keeps only the outbox in storage', async () => {
    const { services } = await expireSession();

    expect([...services.storage.items.keys()]).toEqual([`user/${TEST_OWNER_ID}/outbox/1`]);
  });

  it('sends the outbox when the same user signs in', async () => {
    const { services } = await expireSession();

    const { server } = await signIn(services);

    expect(listContactNames(server.records)).toEqual(['Marc']);
  });

  it('does not send the outbox when another user signs in', async () => {
    const { services } = await expireSession();

    const { server } = await signIn(services, new FakeApi(createTestRecords({}, { id: 'another-user' })));

    expect(listContactNames(server.records)).toEqual([]);
  });
});
