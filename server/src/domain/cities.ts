import { normalizeText } from './text.ts';

/** Matches a postcode or a district number in normalized text: `69006`, `6e`, `6 eme`, `1er`, `6th`. */
const NUMBER_PATTERN = /\b(\d+ ?(e|er|eme|ieme|th|nd|rd)?|1st)\b/g;
const PARIS_ROMAN_DISTRICT_PATTERN = /\bparis [ivx]+(e|er|eme)?\b/;
const DISTRICT_WORD_PATTERN = /\b(arrondissement|arr|district|cedex)\b/g;

/** Returns a key that ignores case, accents, hyphens, St/Saint, postcodes and district numbers. */
export function getCityKey(city: string): string {
  const normalizedCity = normalizeText(city);
  const cityKey = normalizedCity
    .replace(NUMBER_PATTERN, ' ')
    .replace(PARIS_ROMAN_DISTRICT_PATTERN, 'paris')
    .replace(DISTRICT_WORD_PATTERN, ' ')
    .replace(/\bst(e?)\b/g, 'saint$1')
    .replace(/ +/g, ' ')
    .trim();
  // A bare postcode keeps its digits, or all postcodes would compare equal.
  return cityKey || normalizedCity;
}
