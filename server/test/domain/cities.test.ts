import { expect, it } from 'vitest';
import { getCityKey } from '../../src/domain/cities.ts';

it.each([
  ['case', 'LYON', 'lyon'],
  ['accents', 'Écully', 'ecully'],
  ['hyphens', 'Caluire-et-Cuire', 'caluire et cuire'],
  ['the abbreviation St', 'St-Étienne', 'saint etienne'],
  ['the abbreviation Ste', 'Ste. Foy-lès-Lyon', 'sainte foy les lyon'],
  ['a leading postcode', '69006 Lyon', 'lyon'],
  ['a postcode before a name that starts with E', '69130 Écully', 'ecully'],
  ['a postcode before St', '42000 St Étienne', 'saint etienne'],
  ['a trailing postcode', 'Bron (69500)', 'bron'],
  ['a district', 'Lyon 6e', 'lyon'],
  ['a first district', 'Lyon 1er', 'lyon'],
  ['a district written in full', 'Paris 15ème arrondissement', 'paris'],
  ['a district in Roman numerals', 'Paris XVe', 'paris'],
  ['an English ordinal', 'Lyon 1st', 'lyon'],
  ['a cedex', 'Lyon Cedex 03', 'lyon'],
])('ignores %s: %s', (_case, city, expectedKey) => {
  expect(getCityKey(city)).toBe(expectedKey);
});

it('keeps a name that starts with St', () => {
  expect(getCityKey('Strasbourg')).toBe('strasbourg');
});

it('keeps a postcode that has no city name', () => {
  expect(getCityKey('69006')).toBe('69006');
});
