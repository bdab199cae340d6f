import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { confirmAction } from '@/components/sheets/confirmAction';
import { openSheet } from '@/components/sheets/sheetStore';
import { countLocalDrafts } from '@/features/campaigns/hooks/useCampaignQueries';
import { hasStoredReceipts } from '@/features/plans/ReceiptQueue';
import { useErrorHandler } from '@/features/sync/hooks/useErrorHandler';
import { countUnsyncedEntries } from '@/features/unsyncedChanges/syncStatus';
import { useRuntime } from '@/runtime';
import { useSession } from '@/session/useSession';
import {
  UnsyncedWarningSheet,
  type UnsyncedCounts,
  type UnsyncedWarningChoice,
} from '../components/UnsyncedWarningSheet';

function confirmPendingPurchase(): Promise<boolean> {
  return confirmAction({
    title: t('account.signOut.purchaseTitle'),
    message: t('account.signOut.purchaseMessage'),
    confirmLabel: t('account.signOut.confirmAnyway'),
    isDestructive: true,
  });
}

async function confirmSignOut(counts: UnsyncedCounts, hasPendingPurchase: boolean): Promise<boolean> {
  if (hasPendingPurchase && !(await confirmPendingPurchase())) return false;
  if (counts.changeCount === 0 && counts.draftCount === 0) {
    if (hasPendingPurchase) return true;
    return confirmAction({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
  }
  const choice = await openSheet<UnsyncedWarningChoice>((closeSheet) => (
    <UnsyncedWarningSheet {...counts} onChoose={closeSheet} />
  ));
  if (choice === 'reviewChanges') router.navigate('/unsynced-changes');
  if (choice === 'reviewDrafts') router.navigate('/campaigns');
  return choice === 'signOut';
}

/** `signOut` first tries to send the pending changes, during which `isSyncing` is true. */
export function useSignOut(): { signOut: () => Promise<void>; isSyncing: boolean } {
  const { services, sessionManager } = useRuntime();
  const session = useSession();
  const { engine } = session;
  const handleError = useErrorHandler();
  const [isSyncing, setIsSyncing] = useState(false);

  async function signOut(): Promise<void> {
    if (engine.store.getState().pendingEntries.length > 0) {
      setIsSyncing(true);
      await engine.flushChanges();
      setIsSyncing(false);
    }
    // Unreadable storage must not prevent signing out.
    const [draftCount, hasPendingPurchase] = await Promise.all([
      countLocalDrafts(session),
      hasStoredReceipts(session.storage),
    ]).catch((error: unknown) => {
      services.crashReporter.recordError(error);
      return [0, false] as const;
    });
    // The sync can end an expired session. A sheet opened then would appear at the next sign-in.
    if (sessionManager.store.getState().session === null) return;
    const changeCount = countUnsyncedEntries(engine.store.getState());
    if (await confirmSignOut({ changeCount, draftCount }, hasPendingPurchase))
      await sessionManager.signOut().catch(handleError);
  }

  return { signOut, isSyncing };
}
