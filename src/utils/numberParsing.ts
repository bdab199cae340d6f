import { FULL_RATE } from '@domain/limits';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits with one separator, then optional decimals after the other separator. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d{0,2})?$/;
/** A space between digits that does not precede a group of three, as in `310 00`. */
const MISPLACED_SPACE_PATTERN = /\d\s+(\d{1,2}|\d{4,})(?!\d)/;
const MULTIPLIER_BY_SUFFIX: Record<string, number> = { k: 1_000, m: 1_000_000 };

function cleanNumberInput(input: string): string {
  return input
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}'’]/gu, '');
}

function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Returns whole euros for forms such as `310 000`, `310.000`, `310,000`, `310 000,00 €`, `310k` and `1,2M`, or null. */
export function parseAmount(input: string): number | null {
  if (MISPLACED_SPACE_PATTERN.test(input)) return null;
  const text = cleanNumberInput(input)
    .replace(/^(€|eur)|(€|eur|euros?)$/g, '')
    .replace(/[.,]-$/, '');
  const [, digits = '', suffix = ''] = /^([\d.,]+)([km]?)$/.exec(text) ?? [];
  // In `1,250M` the comma is a decimal mark.
  const groupSeparator = suffix === 'm' ? undefined : GROUPED_PATTERN.exec(digits)?.[1];
  const ungroupedDigits = groupSeparator ? digits.replaceAll(groupSeparator, '') : digits;
  // `310.0000` is a typing error, not 310 euros.
  if (suffix === '' && /[.,]\d{3}/.test(ungroupedDigits)) return null;
  const value = parseDecimal(ungroupedDigits);
  return value === null ? null : Math.round(value * (MULTIPLIER_BY_SUFFIX[suffix] ?? 1));
}

/** Returns basis points, or null. Without a percent sign, a value below 1 is a fraction: `0.5` is 50%. */
export function parseRate(input: string): number | null {
  const text = cleanNumberInput(input);
  const value = parseDecimal(text.replace(/%$/, ''));
  if (value === null) return null;
  const isFraction = value < 1 && !text.endsWith('%');
  return Math.round(isFraction ? value * FULL_RATE : value * 100);
}

export function parseWholeNumber(input: string): number | null {
  const text = input.normalize('NFKC').trim();
  return /^\d+$/.test(text) ? Number(text) : null;
}
