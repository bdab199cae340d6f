import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { SheetHeader } from '@/components/sheets/SheetHeader';
import { openSheet } from '@/components/sheets/sheetStore';
import { getErrorMessage } from '@/features/sync/hooks/useErrorHandler';
import { countUnsyncedEntries } from '@/features/unsyncedChanges/syncStatus';
import { useServices } from '@/runtime';
import { useSession } from '@/session/useSession';
import { useIsOnline, useSyncState } from '@/sync/hooks';
import type { SyncState } from '@/sync/syncStore';
import { useToday } from '@/utils/clock';
import { fetchExportJson } from '../api/accountApi';

/** Pending entries are sent before the export, unless the sync is failing. */
function countOmittedEntries(state: SyncState): number {
  return state.isOnline && state.syncErrorCode !== null
    ? countUnsyncedEntries(state)
    : state.rejectedEntries.length;
}

function ExportSheet({ onShared }: { onShared: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { engine, httpClient } = useSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const omittedCount = useSyncState(countOmittedEntries);

  async function shareExport(): Promise<void> {
    await engine.flushChanges();
    await sharing.shareJsonFile(`keyfolk-${today}.json`, await fetchExportJson(httpClient));
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: shareExport, onSuccess: onShared });

  return (
    <>
      <SheetHeader title={t('account.export.title')} subtitle={t('account.export.message')} />
      <Column gap={8}>
        <Banner icon="lock-closed-outline" tone="slate" message={t('account.export.privacyNotice')} />
        {omittedCount > 0 && (
          <Banner
            icon="alert-circle-outline"
            message={t('account.export.omitted', { count: omittedCount })}
          />
        )}
        {!isOnline && (
          <Banner
            icon="cloud-offline-outline"
            title={t('sync.offlineTitle')}
            message={t('account.export.offline')}
          />
        )}
        {isOnline && error && (
          <Banner icon="alert-circle-outline" tone="red" message={getErrorMessage(error)} />
        )}
      </Column>
      <Button
        icon={error ? 'refresh' : 'share-outline'}
        label={t(error ? 'common.retry' : 'account.export.action')}
        disabled={!isOnline}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}

export async function openExportSheet(): Promise<void> {
  await openSheet((closeSheet) => <ExportSheet onShared={closeSheet} />);
}
