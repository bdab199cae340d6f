import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTabBarInset } from '@/components/bottomInsets';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { NoResults } from '@/components/States';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useCollection } from '@/sync/hooks';
import { SPACING } from '@/theme/tokens';
import { countMatchesByBuyerId } from '@domain/matches';
import { searchBuyerSummaries, selectBuyerSummaries, type BuyerSummary } from '../buyerSummaries';
import { BuyerCard } from './BuyerCard';
import { CardSeparator } from './CardSeparator';
import { ListBanners } from './ListBanners';

/** The match counts have their own memo, because every logged touch changes `contacts`. */
function useBuyerSummaries(): BuyerSummary[] {
  const buyers = useCollection('buyers');
  const contacts = useCollection('contacts');
  const properties = useCollection('properties');
  const matches = useCollection('matches');
  const matchCounts = useMemo(
    () => countMatchesByBuyerId({ buyers, properties, matches }),
    [buyers, properties, matches],
  );
  return useMemo(
    () => selectBuyerSummaries({ buyers, contacts }, matchCounts),
    [buyers, contacts, matchCounts],
  );
}

export function BuyerList(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<BuyerSummary>>(null);
  const [query, setQuery] = useState('');
  const [isShowingArchived, setIsShowingArchived] = useState(false);

  const isSearching = query.trim() !== '';
  const summaries = searchBuyerSummaries(useBuyerSummaries(), query);
  const activeSummaries = summaries.filter(({ buyer }) => buyer.archivedAt === null);
  const archivedSummaries = summaries.filter(({ buyer }) => buyer.archivedAt !== null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const archivedToggle = (
    <Button
      variant="text"
      label={
        isShowingArchived
          ? t('buyers.list.hideArchived')
          : t('buyers.list.showArchived', { count: archivedSummaries.length })
      }
      onPress={() => setIsShowingArchived(!isShowingArchived)}
    />
  );
  const allArchivedNotice = (
    <NoResults
      icon="archive"
      title={t('buyers.list.allArchivedTitle')}
      message={t('buyers.list.allArchivedMessage')}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={changeQuery} placeholder={t('buyers.list.search')} />
      </View>
      <FlashList
        ref={listRef}
        data={isSearching || isShowingArchived ? [...activeSummaries, ...archivedSummaries] : activeSummaries}
        keyExtractor={({ buyer }) => buyer.id}
        renderItem={({ item }) => <BuyerCard {...item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<ListBanners />}
        ListEmptyComponent={isSearching ? <NoResults /> : allArchivedNotice}
        ListFooterComponent={!isSearching && archivedSummaries.length > 0 ? archivedToggle : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
