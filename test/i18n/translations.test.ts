import { i18n } from '@/i18n';
import { en } from '@/i18n/en';
import { fr } from '@/i18n/fr';

function flattenTexts(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

/** A singular form may spell out its count, so `count` is left out. */
function listParameterNames(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, new Set(text.match(/(?<={{)(?!count\b)\w+/g))]),
  );
}

it('uses the same parameters in French as in English', () => {
  expect(listParameterNames(fr)).toEqual(listParameterNames(en));
});

it('uses the singular for zero in French', () => {
  expect(i18n.t('units.days', { count: 0, lng: 'fr' })).toBe('0 jour');
});

it('keeps translation syntax in a user’s text as text', () => {
  expect(i18n.t('today.greeting', { name: '$t(common.back) <b> $&' })).toBe('Hello, $t(common.back) <b> $&');
});
