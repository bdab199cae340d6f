import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { NoResults } from '@/components/States';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { getErrorMessage } from '@/features/sync/hooks/useErrorHandler';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useIsOnline } from '@/sync/hooks';
import { RADII } from '@/theme/tokens';
import type { Referral } from '../api/referralsApi';
import { ReferralCodeCard } from '../components/ReferralCodeCard';
import { ReferralList } from '../components/ReferralList';
import { useReferrals } from '../hooks/useReferrals';

function ReferralResults({ query }: { query: UseQueryResult<Referral[]> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data) return <ReferralList referrals={query.data} />;
  if (!isOnline) {
    return (
      <ListCard>
        <NoResults
          icon="cloud-offline"
          title={t('referrals.offlineTitle')}
          message={t('referrals.offlineMessage')}
        />
      </ListCard>
    );
  }
  if (query.isError) {
    return (
      <ListCard>
        <NoResults icon="alert-circle" title={t('common.errorTitle')} message={getErrorMessage(query.error)}>
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="soft"
            size="small"
            onPress={() => query.refetch()}
          />
        </NoResults>
      </ListCard>
    );
  }
  return (
    <>
      <Skeleton height={90} borderRadius={RADII.card} />
      <SkeletonList rowCount={3} />
    </>
  );
}

export function ReferralScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReferrals();
  const refreshControl = useSyncRefreshControl(query.refetch);
  return (
    <Screen header={<Header title={t('referrals.title')} />} refreshControl={refreshControl}>
      <OfflineBanner />
      <ReferralCodeCard />
      <ReferralResults query={query} />
    </Screen>
  );
}
