import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { confirmAction } from '@/components/sheets/confirmAction';
import { openSheet } from '@/components/sheets/sheetStore';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { countUnsyncedEntries } from '@/features/unsyncedChanges/syncStatus';
import { useRuntime } from '@/runtime';
import { useSession } from '@/session/useSession';
import { UnsyncedWarningSheet, type UnsyncedWarningChoice } from '../components/UnsyncedWarningSheet';

async function confirmSignOut(unsyncedCount: number): Promise<boolean> {
  if (unsyncedCount === 0) {
    return confirmAction({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
  }
  const choice = await openSheet<UnsyncedWarningChoice>((closeSheet) => (
    <UnsyncedWarningSheet count={unsyncedCount} onChoose={closeSheet} />
  ));
  if (choice === 'review') router.navigate('/unsynced-changes');
  return choice === 'signOut';
}

/** `signOut` first tries to send the pending changes, during which `isSyncing` is true. */
export function useSignOut(): { signOut: () => Promise<void>; isSyncing: boolean } {
  const { sessionManager } = useRuntime();
  const { engine } = useSession();
  const handleError = useErrorHandler();
  const [isSyncing, setIsSyncing] = useState(false);

  async function signOut(): Promise<void> {
    if (engine.store.getState().pendingEntries.length > 0) {
      setIsSyncing(true);
      await engine.flushChanges();
      setIsSyncing(false);
    }
    // The sync can end an expired session. A sheet opened then would appear at the next sign-in.
    if (sessionManager.store.getState().session === null) return;
    const isConfirmed = await confirmSignOut(countUnsyncedEntries(engine.store.getState()));
    if (isConfirmed) await sessionManager.signOut().catch(handleError);
  }

  return { signOut, isSyncing };
}
