import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n } from '@/i18n';
import { resolveLanguage } from '@/settings/language';
import { useSettings } from '@/settings/useSettings';

export function useLanguageSetting(): void {
  const language = resolveLanguage(useSettings().settings.language, useLocales());

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
