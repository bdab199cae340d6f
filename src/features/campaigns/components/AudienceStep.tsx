import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCardItem } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonList } from '@/components/Skeleton';
import { EmptyState, NoResults } from '@/components/States';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { SPACING } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';
import { selectRecipients } from '@domain/campaignAudience';
import type { Segment } from '@domain/records';
import type { Audience } from '../hooks/useAudience';
import type { Composer } from '../hooks/useComposer';
import { searchAudience, updateExclusions } from '../recipientLists';
import { AudienceRow } from './AudienceRow';
import { AudienceSummary } from './AudienceSummary';
import { ComposerHeader } from './ComposerHeader';
import { QueryErrorBanner } from './QueryStates';
import { SegmentChips } from './SegmentChips';

function EmptyAudience({ audience }: { audience: Audience }): ReactNode {
  const { t } = useTranslation();
  if (audience.entries.length === 0)
    return (
      <EmptyState
        icon="people"
        title={t('campaigns.audience.emptyTitle')}
        message={t('campaigns.audience.emptyMessage')}
      >
        <Button
          variant="soft"
          icon="download-outline"
          label={t('campaigns.audience.import')}
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    );
  return audience.unsubscribedQuery.isLoading ? <SkeletonList /> : <NoResults />;
}

export function AudienceStep({ composer, audience }: { composer: Composer; audience: Audience }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { entries, unsubscribedQuery } = audience;
  const { segment, excludedContactIds } = composer.content;

  const visibleEntries = useMemo(() => searchAudience(entries, query), [entries, query]);
  const selectableIds = selectRecipients(visibleEntries, []).map(({ id }) => id);
  const excludedIds = new Set(excludedContactIds);
  const hasUncheckedRow = selectableIds.some((id) => excludedIds.has(id));
  const recipientCount = selectRecipients(entries, excludedContactIds).length;

  function selectSegment(selectedSegment: Segment): void {
    if (selectedSegment === segment) return;
    composer.form.setValue('segment', selectedSegment);
    composer.form.setValue('excludedContactIds', []);
    setQuery('');
  }

  function setRowsChecked(contactIds: string[], isChecked: boolean): void {
    playSelectionHaptic();
    const updatedIds = updateExclusions(excludedContactIds, contactIds, isChecked);
    composer.form.setValue('excludedContactIds', updatedIds);
  }

  const toggleAllAction = {
    label: t(hasUncheckedRow ? 'campaigns.audience.checkAll' : 'campaigns.audience.uncheckAll'),
    onPress: () => setRowsChecked(selectableIds, hasUncheckedRow),
  };

  const listHeader = (
    <Column gap={SPACING.cardGap} style={styles.listHeader}>
      <OfflineBanner />
      <QueryErrorBanner query={unsubscribedQuery} message={t('campaigns.audience.unsubscribedError')} />
      <AudienceSummary segment={segment} entries={entries} recipientCount={recipientCount} />
      {entries.every(({ blockReason }) => blockReason !== null) && (
        <Banner icon="information-circle-outline" message={t('campaigns.audience.noneSelectable')} />
      )}
      <SearchField value={query} onChangeText={setQuery} placeholder={t('campaigns.audience.search')} />
      {selectableIds.length > 0 && (
        <SectionHeader title={t('campaigns.audience.listTitle')} action={toggleAllAction} />
      )}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ComposerHeader composer={composer} />}
      footer={
        <Button
          label={t('common.continue')}
          disabled={recipientCount === 0}
          onPress={() => composer.changeStep('message')}
        />
      }
    >
      <Column style={styles.chips}>
        <SegmentChips value={segment} onChange={selectSegment} />
      </Column>
      <FlashList
        key={segment}
        data={unsubscribedQuery.isLoading ? [] : visibleEntries}
        keyExtractor={({ contact }) => contact.id}
        getItemType={({ blockReason }) => (blockReason === null ? 'selectable' : 'blocked')}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === visibleEntries.length - 1}>
            <AudienceRow
              {...item}
              isChecked={!excludedIds.has(item.contact.id)}
              onToggle={() => setRowsChecked([item.contact.id], excludedIds.has(item.contact.id))}
            />
          </ListCardItem>
        )}
        ListHeaderComponent={entries.length > 0 ? listHeader : null}
        ListEmptyComponent={<EmptyAudience audience={audience} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.gutter, paddingTop: 4, paddingBottom: SPACING.cardGap },
  listHeader: { paddingBottom: SPACING.cardGap },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
