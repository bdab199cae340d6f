import { startBackgroundWork } from '@/features/account/backgroundWork';
import { createRuntime } from '@/runtime';
import { createTestContact, createTestRecords, TEST_TIME } from '../../support/factories';
import { createApiError, FakeApi } from '../../support/FakeApi';
import { createTestServices } from '../../support/testServices';

/** Signs in with one runtime, then starts a second on the same storage without any view. */
async function startHeadlessRuntime(settingsChanges = {}) {
  const services = createTestServices();
  const api = new FakeApi(createTestRecords({ contacts: [createTestContact()] }));
  const { sessionManager, settingsStore } = createRuntime(services, api.httpClient);
  await sessionManager.signIn({ idToken: 'id-token' });
  await jest.advanceTimersByTimeAsync(0);
  settingsStore.setState(({ settings }) => ({
    settings: { ...settings, reminderEnabled: true, ...settingsChanges },
  }));
  services.reminders.permission = 'granted';

  const runtime = createRuntime(services, api.httpClient);
  startBackgroundWork(runtime);
  return { ...services, api, sessionManager: runtime.sessionManager };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_TIME) }));
afterEach(() => jest.clearAllTimers());

it('registers the background task once a session is open', async () => {
  const { backgroundSync, sessionManager } = await startHeadlessRuntime();

  await sessionManager.restoreSession();

  expect(backgroundSync.isRegistered).toBe(true);
});

it('unregisters the background task at sign-out', async () => {
  const { backgroundSync, sessionManager } = await startHeadlessRuntime();
  await sessionManager.restoreSession();

  await sessionManager.signOut();

  expect(backgroundSync.isRegistered).toBe(false);
});

it('schedules the digests from the records that the background task pulled', async () => {
  const { api, backgroundSync, reminders } = await startHeadlessRuntime();
  api.records = createTestRecords({ contacts: [createTestContact({ name: 'Inès Roux' })] });

  await backgroundSync.runTask();

  expect(reminders.scheduledReminders[0].body).toBe('On your list: Inès Roux.');
});

it('writes the digests in the language of Settings', async () => {
  const { backgroundSync, reminders } = await startHeadlessRuntime({ language: 'fr' });

  await backgroundSync.runTask();

  expect(reminders.scheduledReminders[0].title).toBe('1 action prévue aujourd’hui');
});

it('reports a failed sync to the system', async () => {
  const { api, backgroundSync } = await startHeadlessRuntime();
  api.isReachable = false;

  expect(await backgroundSync.runTask()).toBe(false);
});

it('cancels the digests at sign-out', async () => {
  const { backgroundSync, reminders, sessionManager } = await startHeadlessRuntime();
  await backgroundSync.runTask();

  await sessionManager.signOut();

  expect(reminders.scheduledReminders).toEqual([]);
});

it('cancels the digests when the background task finds the session expired', async () => {
  const { api, backgroundSync, reminders } = await startHeadlessRuntime();
  await backgroundSync.runTask();
  api.handlers['GET /sync'] = () => Promise.reject(createApiError(401, 'unauthorized'));

  await backgroundSync.runTask();

  expect(reminders.scheduledReminders).toEqual([]);
});
