import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { LockedModule } from '@/features/plans/components/LockedModule';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useEntitlements, useProGuard } from '@/features/plans/hooks/useEntitlements';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { SPACING } from '@/theme/tokens';
import { buildCampaignListItems } from '../campaignListItems';
import { AllowanceHero, EmailCapBanner } from '../components/Allowance';
import { CampaignCard } from '../components/CampaignCard';
import { DraftCard } from '../components/DraftCard';
import { QueryErrorBanner, QueryFallback } from '../components/QueryStates';
import { useAllowanceRefresh } from '../hooks/useAllowance';
import { isSending, useCampaigns, useLocalDrafts } from '../hooks/useCampaignQueries';

function NewCampaignButton(): ReactNode {
  const { t } = useTranslation();
  const requirePro = useProGuard('campaigns');
  return (
    <Button
      icon="add"
      label={t('campaigns.list.create')}
      onPress={requirePro(() => router.navigate('/campaigns/new'))}
    />
  );
}

function NoCampaigns({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const { hasProAccess } = useEntitlements();
  if (query.data === undefined) return <QueryFallback query={query} offlineAction={<NewCampaignButton />} />;
  if (!hasProAccess) return <LockedModule module="campaigns" />;
  return (
    <>
      <OfflineBanner />
      <EmptyState
        icon="mail"
        title={t('campaigns.list.emptyTitle')}
        message={t('campaigns.list.emptyMessage')}
      >
        <NewCampaignButton />
      </EmptyState>
    </>
  );
}

export function CampaignsScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasProAccess } = useEntitlements();
  const query = useCampaigns();
  const campaigns = query.data ?? [];
  const items = buildCampaignListItems(campaigns, useLocalDrafts().data ?? []);
  const refreshControl = useSyncRefreshControl(query.refetch);
  useAllowanceRefresh(campaigns.some(isSending));

  const header = <Header title={t('campaigns.title')} />;
  if (items.length === 0)
    return (
      <Screen header={header}>
        <NoCampaigns query={query} />
      </Screen>
    );

  const listHeader = (
    <Column gap={SPACING.cardGap} style={styles.item}>
      <OfflineBanner />
      <ReadOnlyBanner module="campaigns" />
      <QueryErrorBanner query={query} />
      {hasProAccess && <AllowanceHero />}
      {hasProAccess && <EmailCapBanner emailCount={1} />}
    </Column>
  );

  return (
    <Screen isScrollable={false} header={header} footer={<NewCampaignButton />}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.type === 'draft' ? <DraftCard draft={item} /> : <CampaignCard campaign={item.campaign} />}
          </View>
        )}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  item: { paddingBottom: SPACING.cardGap },
});
