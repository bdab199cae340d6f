import { randomUUID } from 'node:crypto';
import { createSyncApi } from '@/api/syncApi';
import { SyncEngine } from '@/sync/SyncEngine';
import { UserStorage } from '@/sync/UserStorage';
import { COLLECTIONS } from '@domain/recordSet';
import {
  createContactMutation,
  createTestProfile,
  createTestRecords,
  TEST_OWNER_ID,
} from '../support/factories';
import { FakeApi } from '../support/FakeApi';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';

/** Returns an engine that has run its first cycle. `restartEngine` starts another on the same storage. */
export async function startEngine(records = createTestRecords()) {
  const server = new FakeApi(records);
  const api = createSyncApi(server.httpClient);
  const storage = new MemoryStorage();
  const reportError = jest.fn();
  let engine;

  async function restartEngine() {
    engine?.stopSyncing();
    engine = new SyncEngine({
      api,
      storage: new UserStorage(storage, TEST_OWNER_ID),
      createId: randomUUID,
      reportError,
    });
    await engine.runSync();
    return engine;
  }

  return {
    engine: await restartEngine(),
    server,
    api,
    storage,
    reportError,
    restartEngine,
    listStorageKeys: (keyPart) => [...storage.items.keys()].filter((key) => key.includes(keyPart)),
  };
}

export function createContactRequest(name, fields = {}) {
  const { type, input } = createContactMutation({ name, ...fields });
  return { type, input };
}

export function listContactNames(records) {
  return [...records.contacts.values()].map((contact) => contact.name);
}

export function createPullPage(lists = {}, fields = {}) {
  const records = Object.fromEntries(COLLECTIONS.map((collection) => [collection, lists[collection] ?? []]));
  return {
    profile: createTestProfile(),
    records,
    deletions: [],
    cursor: 'next',
    hasMore: false,
    resetRequired: false,
    ...fields,
  };
}
