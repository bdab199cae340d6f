import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTabBarInset } from '@/components/bottomInsets';
import { ListCardItem } from '@/components/Card';
import { Column } from '@/components/Layout';
import { OfflineBanner, RejectedChangesBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { SPACING } from '@/theme/tokens';
import type { Contact } from '@domain/records';
import { ContactLimitBanner } from './ContactLimitBanner';
import { ContactRow } from './ContactRow';

function ListBanners(): ReactNode {
  return (
    <Column gap={SPACING.cardGap}>
      <OfflineBanner />
      <RejectedChangesBanner />
      <ContactLimitBanner />
      {/* Adds one gap below the banners, and none when there is no banner. */}
      <View />
    </Column>
  );
}

interface ContactListProps {
  contacts: readonly Contact[];
  /** The list scrolls to the top when this value changes. */
  scrollResetKey: string;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onSelectedChange: (ids: readonly string[], isSelected: boolean) => void;
  emptyState: ReactElement;
}

export function ContactList({
  contacts,
  scrollResetKey,
  selectedIds,
  onSelectedChange,
  emptyState,
}: ContactListProps): ReactNode {
  const listRef = useRef<FlashListRef<Contact>>(null);
  const refreshControl = useSyncRefreshControl();
  const tabBarInset = useTabBarInset();
  // In selection mode, the screen's footer is between the list and the tab bar.
  const paddingBottom = selectedIds ? SPACING.cardGap : tabBarInset;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={contacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === contacts.length - 1}>
          <ContactRow
            contact={item}
            isSelected={selectedIds?.has(item.id)}
            onSelectedChange={onSelectedChange}
          />
        </ListCardItem>
      )}
      ListHeaderComponent={ListBanners}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
    />
  );
}
