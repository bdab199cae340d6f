import { getCityKey } from '@domain/cities';
import type { Records } from '@domain/recordSet';
import { compareStrings, normalizeText } from '@domain/text';

const MAX_SUGGESTION_COUNT = 3;

/** Returns one spelling of each city of the buyers and properties, the most used first. */
export function selectUsedCities({ buyers, properties }: Pick<Records, 'buyers' | 'properties'>): string[] {
  const useCounts = new Map<string, number>();
  for (const { city } of [...buyers.values(), ...properties.values()]) {
    if (city) useCounts.set(city, (useCounts.get(city) ?? 0) + 1);
  }
  const sortedEntries = [...useCounts].sort(
    ([leftCity, leftCount], [rightCity, rightCount]) =>
      rightCount - leftCount || compareStrings(leftCity, rightCity),
  );
  const citiesByKey = new Map<string, string>();
  for (const [city] of sortedEntries) {
    const cityKey = getCityKey(city);
    if (!citiesByKey.has(cityKey)) citiesByKey.set(cityKey, city);
  }
  return [...citiesByKey.values()];
}

export function suggestCities(usedCities: readonly string[], typedText: string): string[] {
  if (usedCities.includes(typedText.trim())) return [];
  const query = normalizeText(typedText);
  return usedCities.filter((city) => normalizeText(city).includes(query)).slice(0, MAX_SUGGESTION_COUNT);
}
