import { useStore } from 'zustand';
import { useSession } from '@/session/useSession';
import type { Profile } from '@domain/records';
import type { Collection, Records } from '@domain/recordSet';
import type { SyncState } from './syncStore';

export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useSession().engine.store, selector);
}

/** `selector` must return a primitive or an existing object. Derive lists with `useMemo`. */
export function useRecordsSelector<T>(selector: (records: Records) => T): T {
  const { engine } = useSession();
  return useStore(engine.store, () => selector(engine.getRecords()));
}

export function useRecords(): Records {
  return useRecordsSelector((records) => records);
}

/** Re-renders only when this collection changes. */
export function useCollection<C extends Collection>(collection: C): Records[C] {
  return useRecordsSelector((records) => records[collection]);
}

export function useProfile(): Profile {
  return useRecordsSelector((records) => records.profile);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}
