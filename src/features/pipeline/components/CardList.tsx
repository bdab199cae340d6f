import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTabBarInset } from '@/components/bottomInsets';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { SPACING } from '@/theme/tokens';

interface CardListProps<Item> {
  items: readonly Item[];
  /** The list scrolls to the top when this changes. */
  filterKey?: string;
  renderCard: (item: Item) => ReactNode;
  /** Hidden while the list is empty. */
  header?: ReactElement;
  emptyState: ReactElement;
}

export function CardList<Item extends { id: string }>({
  items,
  filterKey,
  renderCard,
  header,
  emptyState,
}: CardListProps<Item>): ReactNode {
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useTabBarInset();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      ListHeaderComponent={header && items.length > 0 ? <View style={styles.item}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.cardGap } });
