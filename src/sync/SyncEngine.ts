import type { SyncApi } from '@/api/syncApi';
import { getLocalDate } from '@/utils/localDates';
import type { Mutation, MutationRequest } from '@domain/mutations/types';
import type { Records } from '@domain/recordSet';
import { getErrorCode } from './errorCodes';
import { Outbox, type OutboxEntry } from './Outbox';
import { RecordCache, type Snapshot } from './RecordCache';
import { applyNewMutations, replayEntries } from './replay';
import { SerialQueue } from './SerialQueue';
import { SyncScheduler } from './SyncScheduler';
import { createSyncStore } from './syncStore';
import { pullSnapshot, pushEntries } from './transfer';
import type { UserStorage } from './UserStorage';

export const UNDO_TIMEOUT_MS = 5_000;

export interface SyncEngineOptions {
  api: SyncApi;
  storage: UserStorage;
  createId: () => string;
  /** Receives failures other than a lost connection, once for each run of the same failure. */
  reportError: (error: unknown) => void;
}

/** Keeps one user's records in `store`, and exchanges them with the server. It needs no React. */
export class SyncEngine {
  readonly store = createSyncStore();
  private readonly scheduler = new SyncScheduler(() => this.runCycle());
  private readonly outboxQueue = new SerialQueue();
  private readonly outbox: Outbox;
  private readonly cache: RecordCache;
  private snapshot: Snapshot | null = null;
  /** The last action's entries, kept from the server while Undo is available. */
  private heldEntries: OutboxEntry[] = [];
  private holdTimer: ReturnType<typeof setTimeout> | undefined;
  /** A cycle can still succeed after the connection is lost, and must not report the phone as online. */
  private hasDisconnectedDuringCycle = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.outbox = new Outbox(options.storage);
    this.cache = new RecordCache(options.storage);
  }

  /** Pushes, then pulls. The first call also loads the cache. Resolves to false after a failure, and never rejects. */
  runSync(): Promise<boolean> {
    return this.scheduler.requestCycle();
  }

  /** Ends the Undo period and syncs, so that the server has every change. */
  flushChanges(): Promise<boolean> {
    this.holdEntries([]);
    return this.runSync();
  }

  setConnected(isConnected: boolean): void {
    this.hasDisconnectedDuringCycle = !isConnected;
    if (isConnected === this.store.getState().isOnline) return;
    this.store.setState({ isOnline: isConnected });
    if (!isConnected) return;
    this.scheduler.resetBackoff();
    void this.runSync();
  }

  stopSyncing(): void {
    this.holdEntries([]);
    this.scheduler.stopScheduling();
  }

  getRecords(): Records {
    const { records } = this.store.getState();
    if (records === null) throw new Error('records are not loaded yet');
    return records;
  }

  /** Returns the server's records as last pulled, without the pending entries. */
  getSyncedRecords(): Records | null {
    return this.snapshot?.records ?? null;
  }

  /** Saves one user action and shows its result. Rejects with `MutationRejectedError` or `StorageError`, and then changes nothing. */
  submitMutations(requests: readonly MutationRequest[], { isUndoable = false } = {}): Promise<void> {
    const mutations = requests.map((request) => this.createMutation(request));
    return this.outboxQueue.runOperation(async () => {
      const records = applyNewMutations(this.getRecords(), mutations);
      const entries = await this.outbox.appendMutations(mutations);
      this.holdEntries(isUndoable ? entries : []);
      this.store.setState({ records, pendingEntries: this.outbox.getPendingEntries() });
      if (this.getSendableEntries().length > 0) void this.runSync();
    });
  }

  /** Removes the last action if it is still held. Resolves to false when it is too late. */
  undoLastAction(): Promise<boolean> {
    return this.updateOutbox(async () => {
      const entries = this.heldEntries;
      await this.outbox.removeEntries(entries);
      this.holdEntries([]);
      return entries.length > 0;
    });
  }

  /** Sends rejected entries again, in their original order. */
  async retryEntries(entries: OutboxEntry[]): Promise<void> {
    const sequenceNumbers = new Set(entries.map((entry) => entry.sequenceNumber));
    await this.updateOutbox(() => {
      // `entries` can be stale, and must not restore an entry that was discarded in the meantime.
      const retriedEntries = this.outbox
        .getRejectedEntries()
        .filter(
          (entry) => sequenceNumbers.has(entry.sequenceNumber) && entry.rejectionCode !== 'unreadable_entry',
        );
      return this.outbox.saveEntries(retriedEntries.map((entry) => ({ ...entry, rejectionCode: null })));
    });
    await this.runSync();
  }

  discardEntries(entries: OutboxEntry[]): Promise<void> {
    return this.updateOutbox(() => this.outbox.removeEntries(entries));
  }

  private createMutation(request: MutationRequest): Mutation {
    const now = new Date();
    // Serializing drops undefined fields, so the phone applies exactly what the server will receive.
    const serializedRequest: MutationRequest = JSON.parse(JSON.stringify(request));
    return {
      ...serializedRequest,
      id: this.options.createId(),
      occurredAt: now.toISOString(),
      localDate: getLocalDate(now),
    };
  }

  private holdEntries(entries: OutboxEntry[]): void {
    clearTimeout(this.holdTimer);
    this.heldEntries = entries;
    if (entries.length > 0) this.holdTimer = setTimeout(() => void this.flushChanges(), UNDO_TIMEOUT_MS);
  }

  private getSendableEntries(): OutboxEntry[] {
    return this.outbox.getPendingEntries().filter((entry) => !this.heldEntries.includes(entry));
  }

  private updateOutbox<T>(operation: () => Promise<T>): Promise<T> {
    return this.outboxQueue.runOperation(() => operation().finally(() => this.publishRecords()));
  }

  private publishRecords(): void {
    const pendingEntries = this.outbox.getPendingEntries();
    this.store.setState({
      records: this.snapshot && replayEntries(this.snapshot.records, pendingEntries),
      pendingEntries,
      rejectedEntries: this.outbox.getRejectedEntries(),
    });
  }

  /** An unreadable cache leaves `records` null until a later read or a full pull succeeds. */
  private async loadStorage(): Promise<void> {
    await this.outbox.loadEntries();
    try {
      this.snapshot = await this.cache.loadSnapshot();
    } catch (error) {
      if (this.store.getState().syncErrorCode === null) this.options.reportError(error);
    }
    this.publishRecords();
  }

  private async exchangeChanges(): Promise<void> {
    const entries = await this.outboxQueue.runOperation(() => this.getSendableEntries());
    const { appliedEntries, rejectedEntries } = await pushEntries(this.options.api, entries);
    const { snapshot, changes, isFullPull } = await pullSnapshot(this.options.api, this.snapshot);
    this.snapshot = snapshot;
    try {
      await this.cache.saveSnapshot(snapshot, changes, isFullPull);
    } catch (error) {
      await this.outboxQueue.runOperation(() => this.publishRecords());
      throw error;
    }
    // The saved cache now holds the effect of the pushed entries, so they can leave the outbox.
    await this.updateOutbox(async () => {
      await this.outbox.saveEntries(rejectedEntries);
      await this.outbox.removeEntries(appliedEntries);
    });
  }

  private async runCycle(): Promise<boolean> {
    this.hasDisconnectedDuringCycle = false;
    this.store.setState({ isSyncing: true });
    try {
      if (this.snapshot === null) await this.loadStorage();
      await this.exchangeChanges();
      this.store.setState({
        isSyncing: false,
        syncErrorCode: null,
        isOnline: !this.hasDisconnectedDuringCycle,
        lastSyncedAt: new Date().toISOString(),
      });
      return true;
    } catch (error) {
      const syncErrorCode = getErrorCode(error);
      const isOnline = syncErrorCode !== 'network_error';
      if (isOnline && syncErrorCode !== this.store.getState().syncErrorCode) this.options.reportError(error);
      this.store.setState({ isSyncing: false, syncErrorCode, isOnline });
      return false;
    }
  }
}
