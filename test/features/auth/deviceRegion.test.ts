import { selectCountryCode, selectTimeZone } from '@/features/auth/deviceRegion';

it.each([
  [['BE', 'FR'], 'BE'],
  [['ch'], 'CH'],
  [['419', 'MX'], 'MX'],
  [['150'], 'FR'],
  [[null], 'FR'],
])('selects from the regions %j the country %s', (regionCodes, expected) => {
  expect(selectCountryCode(regionCodes)).toBe(expected);
});

it.each(['Europe/Paris', 'America/Argentina/Buenos_Aires', 'Etc/GMT+1'])(
  'keeps the time zone %s',
  (timeZone) => {
    expect(selectTimeZone(timeZone)).toBe(timeZone);
  },
);

it.each([null, 'GMT+01:00', 'Etc/Unknown'])('replaces the time zone %s with UTC', (timeZone) => {
  expect(selectTimeZone(timeZone)).toBe('UTC');
});
