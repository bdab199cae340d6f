import { t } from 'i18next';
import { confirmAction } from '@/components/sheets/confirmAction';
import { showToast } from '@/components/Toast';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { useSession } from '@/session/useSession';
import type { OutboxEntry } from '@/sync/Outbox';
import type { SyncEngine } from '@/sync/SyncEngine';
import { playSuccessHaptic } from '@/utils/haptics';

interface EntryActions {
  retryEntries: (entries: OutboxEntry[]) => Promise<void>;
  discardEntries: (entries: OutboxEntry[]) => Promise<void>;
}

export function isRetryable(entry: OutboxEntry): boolean {
  return entry.rejectionCode !== 'unreadable_entry';
}

async function retryEntries(engine: SyncEngine, entries: OutboxEntry[]): Promise<void> {
  await engine.retryEntries(entries);
  const sequenceNumbers = new Set(entries.map((entry) => entry.sequenceNumber));
  const wasRetried = (entry: OutboxEntry): boolean => sequenceNumbers.has(entry.sequenceNumber);
  const { pendingEntries, rejectedEntries } = engine.store.getState();
  const rejectedCount = rejectedEntries.filter(wasRetried).length;

  if (rejectedCount > 0) {
    showToast({ message: t('unsyncedChanges.rejectedAgain', { count: rejectedCount }), isError: true });
  } else if (pendingEntries.some(wasRetried)) {
    showToast({ message: t('sync.offlinePending', { count: entries.length }) });
  } else {
    playSuccessHaptic();
    showToast({ message: t('unsyncedChanges.retrySucceeded', { count: entries.length }) });
  }
}

async function discardEntries(engine: SyncEngine, entries: OutboxEntry[]): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('unsyncedChanges.discardTitle', { count: entries.length }),
    message: t('unsyncedChanges.discardMessage', { count: entries.length }),
    confirmLabel: t('unsyncedChanges.discard'),
    isDestructive: true,
  });
  if (isConfirmed) await engine.discardEntries(entries);
}

export function useEntryActions(): EntryActions {
  const { engine } = useSession();
  const handleError = useErrorHandler();
  return {
    retryEntries: (entries) => retryEntries(engine, entries).catch(handleError),
    discardEntries: (entries) => discardEntries(engine, entries).catch(handleError),
  };
}
