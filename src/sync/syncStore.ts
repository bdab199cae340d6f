import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Timestamp } from '@domain/dates';
import type { Records } from '@domain/recordSet';
import type { ErrorCode } from './errorCodes';
import type { OutboxEntry } from './Outbox';

export interface SyncState {
  /** The cache with the pending entries replayed on top. Null until the cache or the first pull is loaded. */
  records: Records | null;
  pendingEntries: OutboxEntry[];
  rejectedEntries: OutboxEntry[];
  isSyncing: boolean;
  /** Why the last cycle failed, or null after a success. */
  syncErrorCode: ErrorCode | null;
  /** False when the phone has no connection or the last cycle could not reach the server. */
  isOnline: boolean;
  lastSyncedAt: Timestamp | null;
}

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    records: null,
    pendingEntries: [],
    rejectedEntries: [],
    isSyncing: false,
    syncErrorCode: null,
    isOnline: true,
    lastSyncedAt: null,
  }));
}
