import { formatCallingCode, searchCountries } from '@/features/settings/countries';
import { i18n } from '@/i18n';

afterEach(() => i18n.changeLanguage('en'));

it('lists the selected country first, then the others by their name in the language of the app', async () => {
  await i18n.changeLanguage('fr');

  const names = searchCountries('', 'CH').map(({ name }) => name);

  expect(names.slice(0, 4)).toEqual(['Suisse', 'Albanie', 'Allemagne', 'Andorre']);
});

it('ignores case and accents in the query', () => {
  expect(searchCountries('REUNION', 'FR')).toEqual([{ code: 'RE', name: 'Réunion' }]);
});

it('lists a selected country outside Europe by its code', () => {
  expect(searchCountries('', 'CA')[0]).toEqual({ code: 'CA', name: 'CA' });
});

it('lists only countries with a numbering plan', () => {
  expect(searchCountries('', 'FR').filter(({ code }) => formatCallingCode(code) === null)).toEqual([]);
});
