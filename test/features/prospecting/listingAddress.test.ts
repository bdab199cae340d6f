import { splitListingAddress } from '@/features/prospecting/listingAddress';

it.each([
  ['88 rue Garibaldi, Lyon', '88 rue Garibaldi', 'Lyon'],
  ['88, rue Garibaldi, Lyon 6e', '88, rue Garibaldi', 'Lyon 6e'],
  ['88 rue Garibaldi 69006 Lyon', '88 rue Garibaldi', 'Lyon'],
  ['5 allée des Cèdres, 69130 Écully, France', '5 allée des Cèdres', 'Écully'],
  ['88, rue Garibaldi', '88, rue Garibaldi', ''],
  ['Flat near the park', 'Flat near the park', ''],
])('splits %p into the title %p and the city %p', (listingText, title, city) => {
  expect(splitListingAddress(listingText)).toEqual({ title, city });
});
