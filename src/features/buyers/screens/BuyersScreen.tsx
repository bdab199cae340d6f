import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { LockedModule } from '@/features/plans/components/LockedModule';
import { useEntitlements, useProGuard } from '@/features/plans/hooks/useEntitlements';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { useCollection } from '@/sync/hooks';
import { filterByField } from '@domain/recordSet';
import { BuyerList } from '../components/BuyerList';

export function BuyersScreen(): ReactNode {
  const { t } = useTranslation();
  const buyers = useCollection('buyers');
  const { hasProAccess } = useEntitlements();
  const requirePro = useProGuard('buyers');
  const refreshControl = useSyncRefreshControl();
  const title = t('common.tabs.buyers');
  const hasBuyers = buyers.size > 0;

  if (!hasBuyers && !hasProAccess)
    return (
      <Screen hasTabBar header={<Header variant="tab" title={title} />}>
        <LockedModule module="buyers" />
      </Screen>
    );

  const addBuyer = requirePro(() => router.navigate('/buyers/new'));
  const activeBuyerCount = filterByField(buyers, 'archivedAt', null).length;
  const header = (
    <Header variant="tab" title={title} subtitle={t('buyers.list.subtitle', { count: activeBuyerCount })}>
      <IconButton icon="add" variant="primary" label={t('buyers.list.add')} onPress={addBuyer} />
    </Header>
  );

  if (!hasBuyers)
    return (
      <Screen hasTabBar header={header} refreshControl={refreshControl}>
        <OfflineBanner />
        <EmptyState icon="key" title={t('buyers.list.emptyTitle')} message={t('buyers.list.emptyMessage')}>
          <Button icon="add" label={t('buyers.list.emptyAction')} onPress={addBuyer} />
        </EmptyState>
      </Screen>
    );

  return (
    <Screen isScrollable={false} header={header}>
      <BuyerList />
    </Screen>
  );
}
