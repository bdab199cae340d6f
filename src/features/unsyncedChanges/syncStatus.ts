import type { SyncState } from '@/sync/syncStore';

export type SyncStatus = 'rejected' | 'offline' | 'failed' | 'saving' | 'saved';

/** Returns the fact that most needs the agent's attention. */
export function getSyncStatus(state: SyncState): SyncStatus {
  if (state.rejectedEntries.length > 0) return 'rejected';
  if (!state.isOnline) return 'offline';
  if (state.syncErrorCode !== null) return 'failed';
  return state.pendingEntries.length > 0 ? 'saving' : 'saved';
}

export function countUnsyncedEntries(state: SyncState): number {
  return state.pendingEntries.length + state.rejectedEntries.length;
}
