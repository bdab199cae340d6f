/** Letters that Unicode decomposition leaves unchanged. */
const ASCII_BY_LETTER: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Returns lowercase words separated by one space, without accents, ligatures or punctuation. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđı]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Compares by code unit, for dates, ids and precomputed sort keys. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
