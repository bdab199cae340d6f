import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useSession } from '@/session/useSession';
import { useRecords, useSyncState } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { useToday } from '@/utils/clock';
import { EntryCard } from '../components/EntryCard';
import { SyncStatusCard, SyncStatusEmptyState } from '../components/SyncStatusCard';
import { isRetryable, useEntryActions } from '../hooks/useEntryActions';
import { createRecordNameFinder } from '../recordNames';
import { countUnsyncedEntries } from '../syncStatus';
import { formatTimestamp } from '../timestamps';

function SyncButtons(): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { retryEntries } = useEntryActions();
  const isSyncing = useSyncState((state) => state.isSyncing);
  const retryableEntries = useSyncState((state) => state.rejectedEntries).filter(isRetryable);
  const canRetryAll = retryableEntries.length > 1;

  async function syncChanges(): Promise<void> {
    await engine.flushChanges();
    const { syncErrorCode } = engine.store.getState();
    if (syncErrorCode !== null) showToast({ message: t(`errors.${syncErrorCode}`), isError: true });
  }

  return (
    <Row gap={8} align="stretch">
      <Button
        flex={1}
        variant={canRetryAll ? 'secondary' : 'primary'}
        label={t('unsyncedChanges.syncNow')}
        isBusy={isSyncing}
        onPress={syncChanges}
      />
      {canRetryAll && (
        <Button
          flex={1}
          label={t('unsyncedChanges.retryAll')}
          onPress={() => retryEntries(retryableEntries)}
        />
      )}
    </Row>
  );
}

function DiscardAllButton(): ReactNode {
  const { t } = useTranslation();
  const { discardEntries } = useEntryActions();
  const rejectedEntries = useSyncState((state) => state.rejectedEntries);
  if (rejectedEntries.length < 2) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={t('unsyncedChanges.discardAll')}
      onPress={() => discardEntries(rejectedEntries)}
    />
  );
}

function EntryList(): ReactNode {
  const { engine } = useSession();
  const records = useRecords();
  const rejectedEntries = useSyncState((state) => state.rejectedEntries);
  const pendingEntries = useSyncState((state) => state.pendingEntries);
  const refreshControl = useSyncRefreshControl();
  const entries = useMemo(() => [...rejectedEntries, ...pendingEntries], [rejectedEntries, pendingEntries]);
  const findRecordName = useMemo(() => {
    const mutations = entries.flatMap((entry) => entry.mutations);
    // Only the synced records still hold one whose deletion is pending.
    return createRecordNameFinder([records, engine.getSyncedRecords() ?? records], mutations);
  }, [engine, records, entries]);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => String(entry.sequenceNumber)}
      getItemType={(entry) => (entry.rejectionCode === null ? 'pending' : 'rejected')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EntryCard entry={item} findRecordName={findRecordName} />
        </View>
      )}
      ListHeaderComponent={<SyncStatusCard />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

export function UnsyncedChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const isEmpty = useSyncState(countUnsyncedEntries) === 0;
  const subtitle =
    lastSyncedAt === null
      ? undefined
      : t('unsyncedChanges.lastSynced', { dateAndTime: formatTimestamp(lastSyncedAt, today) });

  return (
    <Screen
      header={
        <Header title={t('unsyncedChanges.title')} subtitle={subtitle}>
          <DiscardAllButton />
        </Header>
      }
      footer={<SyncButtons />}
      isScrollable={isEmpty}
    >
      {isEmpty ? <SyncStatusEmptyState /> : <EntryList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  item: { paddingTop: SPACING.cardGap },
});
