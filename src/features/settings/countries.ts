import { t } from 'i18next';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/max';
import { compareStrings, normalizeText } from '@domain/text';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** Hermes has no `Intl.DisplayNames`, so the names are translations. */
function getCountryNames(): Record<string, string> {
  return t('settings.countries', { returnObjects: true });
}

/** A country outside the list, which a profile can take from the phone's region, shows as its code. */
export function getCountryName(countryCode: string): string {
  return getCountryNames()[countryCode] ?? countryCode;
}

/** Returns the countries whose name contains `query`: `selectedCode` first, then in alphabetical order. */
export function searchCountries(query: string, selectedCode: string): Country[] {
  const normalizedQuery = normalizeText(query);
  const otherCountries = Object.entries(getCountryNames())
    .filter(([code]) => code !== selectedCode)
    .map(([code, name]) => ({ code, name }))
    .sort((left, right) => compareStrings(normalizeText(left.name), normalizeText(right.name)));
  return [{ code: selectedCode, name: getCountryName(selectedCode) }, ...otherCountries].filter(({ name }) =>
    normalizeText(name).includes(normalizedQuery),
  );
}

/** Such as `+33`. Returns null for a country without a numbering plan. */
export function formatCallingCode(countryCode: string): string | null {
  return isSupportedCountry(countryCode) ? `+${getCountryCallingCode(countryCode)}` : null;
}
