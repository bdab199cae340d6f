import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useSyncSummary } from '@/features/unsyncedChanges/hooks/useSyncSummary';
import { useSettings } from '@/settings/useSettings';
import { CountryRow, LanguageRow, ThemeRow } from '../components/PreferenceRows';
import { SettingsRow, SettingsSection, SettingsSwitchRow } from '../components/SettingsList';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const syncSummary = useSyncSummary();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <SettingsSection title={t('settings.sections.preferences')}>
        <LanguageRow />
        <CountryRow />
        <ThemeRow />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.data')} footnote={t('settings.crashReportsCaption')}>
        <SettingsRow
          icon={syncSummary.icon}
          title={t('unsyncedChanges.title')}
          caption={syncSummary.label}
          onPress={() => router.navigate('/unsynced-changes')}
        />
        <SettingsSwitchRow
          icon="bug-outline"
          title={t('settings.crashReports')}
          value={settings.crashReportsEnabled}
          onValueChange={(crashReportsEnabled) => updateSettings({ crashReportsEnabled })}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.about')}>
        <SettingsRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy')}
          onPress={() => router.navigate('/privacy')}
        />
        <SettingsRow
          icon="document-text-outline"
          title={t('settings.terms')}
          onPress={() => router.navigate('/terms')}
        />
        <SettingsRow
          icon="information-circle-outline"
          title={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </SettingsSection>
    </Screen>
  );
}
