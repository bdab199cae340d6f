import { LOCALES, type Locale } from '@domain/records';
import type { Settings } from './settingsStore';

/** Returns the language of Settings, or else the phone's first language that the app supports. */
export function resolveLanguage(
  setting: Settings['language'],
  phoneLocales: readonly { languageCode: string | null }[],
): Locale {
  if (setting !== 'system') return setting;
  const supportedLanguages = phoneLocales.flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
