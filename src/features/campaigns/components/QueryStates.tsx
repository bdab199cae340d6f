import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiErrorCode } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { EmptyState, ErrorState, MissingRecordScreen } from '@/components/States';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { getErrorMessage } from '@/features/sync/hooks/useErrorHandler';
import { useIsOnline } from '@/sync/hooks';
import { RADII } from '@/theme/tokens';
import { goBack } from '@/utils/navigation';

const HERO_HEIGHT = 116;

interface QueryProps {
  query: UseQueryResult;
}

/** The body of a screen whose query has no data: offline, failed or loading. */
export function QueryFallback({
  query,
  offlineAction,
}: QueryProps & { offlineAction: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <>
        <OfflineBanner />
        <EmptyState
          icon="cloud-offline"
          tone="amber"
          title={t('campaigns.offlineTitle')}
          message={t('campaigns.offlineMessage')}
        >
          {offlineAction}
        </EmptyState>
      </>
    );
  if (query.isError)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  return (
    <>
      <Skeleton height={HERO_HEIGHT} borderRadius={RADII.card} />
      <SkeletonList />
    </>
  );
}

/** The whole screen of a campaign that has not loaded. */
export function CampaignFallbackScreen({ query }: QueryProps): ReactNode {
  const { t } = useTranslation();
  const errorCode = getApiErrorCode(query.error);
  if (errorCode === 'not_found' || errorCode === 'invalid_input')
    return <MissingRecordScreen title={t('campaigns.missingTitle')} />;
  return (
    <Screen header={<Header title={t('campaigns.report.title')} />}>
      <QueryFallback query={query} offlineAction={<Button label={t('common.goBack')} onPress={goBack} />} />
    </Screen>
  );
}

/** For a failed query on a screen that still has something to show. */
export function QueryErrorBanner({ query, message }: QueryProps & { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isError) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message={message ?? getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
