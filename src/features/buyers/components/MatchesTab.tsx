import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useBottomInset } from '@/components/bottomInsets';
import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyState, NoResults } from '@/components/States';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { getUnavailableReason } from '@/features/tasks/outreach';
import { SPACING } from '@/theme/tokens';
import type { ScoredMatch } from '@domain/matches';
import type { Buyer, Contact } from '@domain/records';
import { useToggleArchive } from '../hooks/useToggleArchive';
import { buildMatchListItems, type MatchListItem } from '../matchListItems';
import { CardSeparator } from './CardSeparator';
import { ListBanners } from './ListBanners';
import { MatchCard } from './MatchCard';

function UnreachableBanner({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const reason = getUnavailableReason(contact, 'whatsapp');
  if (reason === null) return null;
  return (
    <Banner
      icon="logo-whatsapp"
      message={t(`tasks.unavailable.${reason}`)}
      action={{
        label: t('buyers.matches.editContact'),
        onPress: () => router.navigate(`/contacts/${contact.id}/edit`),
      }}
    />
  );
}

function EmptyMatches({ buyer }: { buyer: Buyer }): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('buyers');
  const toggleArchive = useToggleArchive(buyer);
  if (buyer.archivedAt !== null)
    return (
      <EmptyState
        icon="archive"
        tone="slate"
        title={t('buyers.matches.archivedTitle')}
        message={t('buyers.matches.archivedMessage')}
      >
        <Button label={t('buyers.detail.reactivate')} onPress={toggleArchive} />
      </EmptyState>
    );
  return (
    <EmptyState icon="home" title={t('buyers.matches.emptyTitle')} message={t('buyers.matches.emptyMessage')}>
      <Button
        label={t('buyers.matches.editSearch')}
        onPress={requirePro(() => router.navigate(`/buyers/${buyer.id}/edit`))}
      />
      <Button
        variant="text"
        label={t('buyers.matches.addProperty')}
        onPress={requirePro(() => router.navigate('/properties/new'))}
      />
    </EmptyState>
  );
}

interface MatchesTabProps {
  buyer: Buyer;
  contact: Contact;
  matches: readonly ScoredMatch[];
}

export function MatchesTab({ buyer, contact, matches }: MatchesTabProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const refreshControl = useSyncRefreshControl();
  const [isShowingDismissed, setIsShowingDismissed] = useState(false);

  function renderItem({ item }: { item: MatchListItem }): ReactElement {
    switch (item.type) {
      case 'match':
        return <MatchCard match={item.match} contact={contact} />;
      case 'overBudgetHeading':
        return <SectionHeader title={t('buyers.matches.overBudgetTitle')} />;
      case 'allDismissedNotice':
        return (
          <NoResults
            icon="home"
            title={t('buyers.matches.allDismissedTitle')}
            message={t('buyers.matches.allDismissedMessage')}
          />
        );
      case 'dismissedToggle':
        return (
          <Button
            variant="text"
            label={
              isShowingDismissed
                ? t('buyers.matches.hideDismissed')
                : t('buyers.matches.showDismissed', { count: item.dismissedCount })
            }
            onPress={() => setIsShowingDismissed(!isShowingDismissed)}
          />
        );
    }
  }

  return (
    <FlashList
      data={buildMatchListItems(matches, isShowingDismissed)}
      keyExtractor={(item) => (item.type === 'match' ? item.match.property.id : item.type)}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <ListBanners>{matches.length > 0 && <UnreachableBanner contact={contact} />}</ListBanners>
      }
      ListEmptyComponent={<EmptyMatches buyer={buyer} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
    />
  );
}
