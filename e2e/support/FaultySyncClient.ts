import { randomUUID } from 'node:crypto';
import { createAuthenticatedClient, createHttpClient } from '../../src/api/httpClient';
import { createSyncApi } from '../../src/api/syncApi';
import { MutationRejectedError } from '../../src/sync/replay';
import { SyncEngine } from '../../src/sync/SyncEngine';
import { StorageError, UserStorage } from '../../src/sync/UserStorage';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { signInAgent } from './agents';
import { API_URL } from './environment';

/** Storage whose process can end after any single write, also in the middle of a `multiSet`. */
class CrashingStorage extends MemoryStorage {
  hasCrashed = false;

  constructor(items, shouldCrash) {
    super();
    this.items = items;
    this.shouldCrash = shouldCrash;
  }

  runWrite(write) {
    if (!this.hasCrashed) write();
    this.hasCrashed ||= this.shouldCrash();
    if (this.hasCrashed) throw new Error('the process has ended');
  }

  async multiSet(entries) {
    for (const [key, value] of entries) this.runWrite(() => this.items.set(key, value));
  }

  async multiRemove(keys) {
    for (const key of keys) this.runWrite(() => this.items.delete(key));
  }
}

/** The app's sync engine against the real server, with injected network faults, crashes and 401 responses. */
export class FaultySyncClient {
  areFaultsEnabled = false;
  /** The mutations that the engine reported as saved. */
  acceptedMutationIds = [];
  storageItems = new Map();

  /** `observePush(mutations, sendRequest)` wraps each request that reaches the server. */
  constructor(subject, random, observePush) {
    this.subject = subject;
    this.random = random;
    this.observePush = observePush;
  }

  shouldInjectFault(percentage) {
    return this.areFaultsEnabled && this.random.generateBoolean(percentage);
  }

  async sendWithFaults(storage, sendRequest) {
    if (storage.hasCrashed || this.shouldInjectFault(15)) throw new Error('request lost');
    if (this.shouldInjectFault(15)) await sendRequest();
    const response = await sendRequest();
    if (this.shouldInjectFault(15)) throw new Error('response lost');
    return response;
  }

  async restartEngine() {
    this.engine?.stopSyncing();
    if (this.storage) this.storage.hasCrashed = true;
    // Waits for the stopped engine's request in flight.
    await this.engine?.runSync();

    this.token ??= (await signInAgent(this.subject)).token;
    this.httpClient = createAuthenticatedClient(
      createHttpClient(API_URL),
      this.token,
      () => (this.token = null),
    );
    const api = createSyncApi(this.httpClient);
    const storage = new CrashingStorage(this.storageItems, () => this.shouldInjectFault(4));
    this.storage = storage;
    this.engine = new SyncEngine({
      api: {
        pushMutations: (mutations) =>
          this.sendWithFaults(storage, () => this.observePush(mutations, () => api.pushMutations(mutations))),
        pullChanges: (cursor) => this.sendWithFaults(storage, () => api.pullChanges(cursor)),
      },
      storage: new UserStorage(storage, this.subject),
      createId: () => (this.lastMutationId = randomUUID()),
      reportError: () => undefined,
    });
    await this.engine.runSync();
  }

  async recoverEngine() {
    while (!this.token || this.storage.hasCrashed || !this.engine.store.getState().records)
      await this.restartEngine();
  }

  /** The engine's next request gets a 401. */
  revokeSession() {
    return this.httpClient.delete('/auth/session', {
      validateStatus: (status) => status === 204 || status === 401,
    });
  }

  async submitMutation({ type, input }) {
    try {
      await this.engine.submitMutations([{ type, input }], { isUndoable: this.random.generateBoolean(30) });
      this.acceptedMutationIds.push(this.lastMutationId);
    } catch (error) {
      if (!(error instanceof MutationRejectedError || error instanceof StorageError)) throw error;
    }
  }

  async syncWithoutFaults() {
    this.areFaultsEnabled = false;
    do await this.recoverEngine();
    while (!(await this.engine.flushChanges()));
  }
}
