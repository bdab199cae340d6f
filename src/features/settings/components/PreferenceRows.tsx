import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openMenu } from '@/components/sheets/openMenu';
import { openSheet } from '@/components/sheets/sheetStore';
import { useSubmitMutations } from '@/features/sync/hooks/useSubmitMutations';
import { useSettings } from '@/settings/useSettings';
import { useProfile } from '@/sync/hooks';
import { LOCALES } from '@domain/records';
import { getCountryName } from '../countries';
import { CountryPickerSheet } from './CountryPickerSheet';
import { SettingsRow } from './SettingsList';

const LANGUAGE_OPTIONS = ['system', ...LOCALES] as const;

const THEME_OPTIONS = [
  { theme: 'system', icon: 'phone-portrait-outline' },
  { theme: 'light', icon: 'sunny-outline' },
  { theme: 'dark', icon: 'moon-outline' },
] as const;

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const title = t('settings.language');
  const items = LANGUAGE_OPTIONS.map((language) => ({
    label: t(`settings.languages.${language}`),
    caption: language === 'system' ? t('settings.followsPhone') : undefined,
    isSelected: language === settings.language,
    onSelect: () => updateSettings({ language }),
  }));
  return (
    <SettingsRow
      icon="language-outline"
      title={title}
      value={t(`settings.languages.${settings.language}`)}
      onPress={() => openMenu({ title, items })}
    />
  );
}

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const title = t('settings.theme');
  const items = THEME_OPTIONS.map(({ theme, icon }) => ({
    icon,
    label: t(`settings.themes.${theme}`),
    caption: theme === 'system' ? t('settings.followsPhone') : undefined,
    isSelected: theme === settings.theme,
    onSelect: () => updateSettings({ theme }),
  }));
  return (
    <SettingsRow
      icon="contrast-outline"
      title={title}
      value={t(`settings.themes.${settings.theme}`)}
      onPress={() => openMenu({ title, items })}
    />
  );
}

export function CountryRow(): ReactNode {
  const { t } = useTranslation();
  const selectedCode = useProfile().countryCode;
  const submitMutations = useSubmitMutations();

  async function changeCountry(): Promise<void> {
    const countryCode = await openSheet<string>((closeSheet) => (
      <CountryPickerSheet selectedCode={selectedCode} onSelect={closeSheet} />
    ));
    if (countryCode === undefined || countryCode === selectedCode) return;
    await submitMutations([{ type: 'profile.update', input: { changes: { countryCode } } }]);
  }

  return (
    <SettingsRow
      icon="call-outline"
      title={t('settings.country')}
      caption={t('settings.countryCaption')}
      value={getCountryName(selectedCode)}
      onPress={changeCountry}
    />
  );
}
