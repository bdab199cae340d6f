import { listBirthdaysInMonth } from '@/features/network/birthdays';

it.each([
  ['02', '02-29'],
  ['04', '04-30'],
  ['12', '12-31'],
])('ends month %s on %s', (month, expected) => {
  expect(listBirthdaysInMonth(month).at(-1)).toBe(expected);
});
