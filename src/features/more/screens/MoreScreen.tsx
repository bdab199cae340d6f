import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { openExportSheet } from '@/features/account/components/ExportSheet';
import { useSignOut } from '@/features/account/hooks/useSignOut';
import { PlanCard } from '@/features/plans/components/PlanCard';
import { useDailyReminder } from '@/features/reminders/hooks/useDailyReminder';
import { formatTimeOfDay } from '@/features/reminders/timeOfDay';
import { SettingsRow } from '@/features/settings/components/SettingsList';
import { OfflineBanner } from '@/features/sync/components/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/hooks/useSyncRefreshControl';
import { ProfileHeader } from '../components/ProfileHeader';
import { ToolGrid } from '../components/ToolGrid';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const reminder = useDailyReminder();
  const { signOut, isSyncing } = useSignOut();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen header={<ProfileHeader />} refreshControl={refreshControl} hasTabBar>
      <OfflineBanner />
      <PlanCard />
      <ToolGrid />
      <ListCard>
        <SettingsRow
          icon="notifications-outline"
          title={t('reminders.title')}
          value={reminder.isActive ? formatTimeOfDay(reminder.time) : t('reminders.off')}
          onPress={() => router.navigate('/reminder')}
        />
        <SettingsRow
          icon="settings-outline"
          title={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
        <SettingsRow icon="download-outline" title={t('account.export.title')} onPress={openExportSheet} />
        <SettingsRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          isBusy={isSyncing}
          onPress={signOut}
        />
        <SettingsRow
          icon="trash-outline"
          title={t('account.deletion.title')}
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </ListCard>
    </Screen>
  );
}
