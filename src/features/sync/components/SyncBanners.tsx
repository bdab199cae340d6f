import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useIsOnline, useSyncState } from '@/sync/hooks';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useSyncState((state) => state.pendingEntries.length);
  if (isOnline) return null;
  const pendingText = count > 0 ? `${t('sync.offlinePending', { count })} ` : '';
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('sync.offlineTitle')}
      message={pendingText + t('sync.offlineMessage')}
    />
  );
}

export function RejectedChangesBanner(): ReactNode {
  const { t } = useTranslation();
  const count = useSyncState((state) => state.rejectedEntries.length);
  if (count === 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="red"
      message={t('sync.rejected', { count })}
      action={{ label: t('sync.review'), onPress: () => router.navigate('/unsynced-changes') }}
    />
  );
}
