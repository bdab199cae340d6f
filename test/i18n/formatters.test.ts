import { i18n } from '@/i18n';
import { getFormatters } from '@/i18n/formatters';
import { TEST_DATE, TEST_TIME } from '../support/factories';

async function getFormattersFor(locale) {
  await i18n.changeLanguage(locale);
  return getFormatters();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
});

it.each([
  ['en', '€310,000'],
  ['fr', '310\u00a0000\u00a0€'],
])('formats money in %s as %s', async (locale, expected) => {
  expect((await getFormattersFor(locale)).formatMoney(310_000)).toBe(expected);
});

it.each([
  [999, '€999'],
  [420_000, '€420k'],
  [999_999, '€1M'],
  [4_640_000, '€4.64M'],
])('abbreviates %d euros as %s', async (amount, expected) => {
  expect((await getFormattersFor('en')).formatCompactMoney(amount)).toBe(expected);
});

it.each([
  ['en', '2027-03-01', '1 March'],
  ['en', '2028-03-01', '1 March 2028'],
  ['fr', '2027-03-01', '1er mars'],
  ['fr', '2027-03-02', '2 mars'],
])('formats a date in %s: %s as %s', async (locale, date, expected) => {
  expect((await getFormattersFor(locale)).formatDate(date, 'long')).toBe(expected);
});

it.each([
  ['2027-01-07', '1 day late'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'tomorrow'],
  ['2027-01-14', 'in 6 days'],
  ['2027-01-29', 'in 3 weeks'],
  ['2027-07-08', 'in 6 months'],
])('describes the due date %s as "%s"', async (dueAt, expected) => {
  expect((await getFormattersFor('en')).formatDueDate(dueAt, TEST_DATE)).toBe(expected);
});
