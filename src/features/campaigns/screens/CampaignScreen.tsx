import { FlashList } from '@shopify/flash-list';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBottomInset } from '@/components/bottomInsets';
import { ListCardItem } from '@/components/Card';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { ReadOnlyBanner } from '@/features/plans/components/ReadOnlyBanner';
import { useProGuard } from '@/features/plans/hooks/useEntitlements';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { SPACING } from '@/theme/tokens';
import { formatSegmentAndDate } from '../campaignTexts';
import { CampaignFallbackScreen, QueryErrorBanner } from '../components/QueryStates';
import { RecipientRow } from '../components/RecipientRow';
import { ReportSummary } from '../components/ReportSummary';
import { RetryButton } from '../components/RetryButton';
import { useAllowanceRefresh } from '../hooks/useAllowance';
import { useCampaign } from '../hooks/useCampaignQueries';
import { sortRecipientsByResult } from '../recipientLists';

export function CampaignScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCampaign(id);
  const campaign = query.data;
  const isSending = campaign?.status === 'sending';
  const recipients = useMemo(() => sortRecipientsByResult(campaign?.recipients ?? []), [campaign]);
  const requirePro = useProGuard('campaigns');
  const refreshControl = useSyncRefreshControl(query.refetch);
  const paddingBottom = useBottomInset();
  useAllowanceRefresh(isSending);

  if (!campaign) return <CampaignFallbackScreen query={query} />;
  if (campaign.status === 'draft') return <Redirect href={`/campaigns/${id}/edit`} />;

  const header = (
    <Header title={t('campaigns.report.title')} subtitle={formatSegmentAndDate(campaign)}>
      <IconButton
        icon="copy-outline"
        label={t('campaigns.report.duplicate')}
        onPress={requirePro(() => router.navigate({ pathname: '/campaigns/new', params: { sourceId: id } }))}
      />
    </Header>
  );

  const listHeader = (
    <Column gap={SPACING.cardGap} style={{ paddingBottom: SPACING.cardGap }}>
      <OfflineBanner />
      <ReadOnlyBanner module="campaigns" />
      <QueryErrorBanner query={query} />
      <ReportSummary campaign={campaign} />
      <SectionHeader title={t('campaigns.audience.title')} count={campaign.recipientCount} />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={!isSending && campaign.failed > 0 && <RetryButton campaign={campaign} />}
    >
      <FlashList
        data={recipients}
        keyExtractor={({ position }) => String(position)}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === recipients.length - 1}>
            <RecipientRow {...item} />
          </ListCardItem>
        )}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
      />
    </Screen>
  );
}
