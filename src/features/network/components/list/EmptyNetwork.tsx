import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { AddFirstContactButtons } from '@/features/today/components/AddFirstContactButtons';

export function EmptyNetwork({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  return (
    <Screen hasTabBar header={header} refreshControl={refreshControl}>
      <OfflineBanner />
      <EmptyState icon="people" title={t('network.list.emptyTitle')} message={t('network.list.emptyMessage')}>
        <AddFirstContactButtons />
      </EmptyState>
    </Screen>
  );
}
