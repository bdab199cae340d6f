import { normalizeText } from '@domain/text';

/** Returns `isMatch`, which is true for a text that contains every word of `query`, ignoring case and accents. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(' ').filter(Boolean);
  return function isMatch(text) {
    if (words.length === 0) return true;
    // Without apostrophes, both `tete dor` and `tete d'or` find Tête-d’Or.
    const searchText = normalizeText(text.replace(/['’]/g, ''));
    return words.every((word) => searchText.includes(word));
  };
}
