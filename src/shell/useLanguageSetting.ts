import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n } from '@/i18n';
import { useSettings } from '@/settings/useSettings';
import { LOCALES } from '@domain/records';

/** Applies the language of Settings, or else the phone's first language that the app supports. */
export function useLanguageSetting(): void {
  const { language: languageSetting } = useSettings().settings;
  const phoneLocale = useLocales().find(({ languageCode }) =>
    LOCALES.some((locale) => locale === languageCode),
  );
  const language = languageSetting === 'system' ? (phoneLocale?.languageCode ?? 'en') : languageSetting;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
