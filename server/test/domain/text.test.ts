import { expect, it } from 'vitest';
import { normalizeText } from '../../src/domain/text.ts';

it.each([
  ['Hélène Lecœur', 'helene lecoeur'],
  ['LÆTITIA  D’ARC', 'laetitia d arc'],
  [' Jean-Noël 🏡 ', 'jean noel'],
  ['Søren Weiß', 'soren weiss'],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ['王伟', '王伟'],
  ['...', ''],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
