import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { MissingRecordScreen } from '@/components/States';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { RADII, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { Contact } from '@domain/records';
import { EmptyHistoryCard } from '../components/touches/EmptyHistoryCard';
import { LogTouchButton } from '../components/touches/LogTouchButton';
import { TouchItem } from '../components/touches/TouchItem';
import { useContactTouches } from '../hooks/useContactTouches';
import { useRouteContact } from '../hooks/useRouteContact';

function TouchHistory({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useSyncRefreshControl();
  const touches = useContactTouches(contact.id);
  const lastIndex = touches.length - 1;
  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={contact.name} subtitle={t('network.history.touchCount', { count: touches.length })} />
      }
      footer={<LogTouchButton contact={contact} />}
    >
      <FlashList
        data={touches}
        keyExtractor={(touch) => touch.id}
        renderItem={({ item, index }) => (
          <View
            style={[styles.cell, index === 0 && styles.firstCell, index === lastIndex && styles.lastCell]}
          >
            <TouchItem touch={item} isLast={index === lastIndex} />
          </View>
        )}
        ListEmptyComponent={EmptyHistoryCard}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

export function TouchHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const contact = useRouteContact();
  if (!contact) return <MissingRecordScreen title={t('network.detail.missingTitle')} />;
  return <TouchHistory contact={contact} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  // Consecutive cells look like one card. `ListCardItem` would draw dividers across the timeline.
  cell: {
    paddingHorizontal: SPACING.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstCell: {
    paddingTop: SPACING.cardPadding,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastCell: {
    paddingBottom: SPACING.cardPadding,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
