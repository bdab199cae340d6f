import { searchBuyerSummaries, selectBuyerSummaries } from '@/features/buyers/buyerSummaries';
import { selectUsedCities, suggestCities } from '@/features/buyers/citySuggestions';
import { buildMatchListItems } from '@/features/buyers/matchListItems';
import { selectBuyerMatches, countMatchesByBuyerId } from '@domain/matches';
import {
  createTestBuyer,
  createTestContact,
  createTestProperty,
  createTestRecords,
} from '../../support/factories';

const records = createTestRecords({
  contacts: [
    createTestContact({ id: 'nadia', name: 'Nadia Benali' }),
    createTestContact({ id: 'elise', name: 'Élise Moreau' }),
    createTestContact({ id: 'hugo', name: 'Hugo Lambert' }),
  ],
  buyers: [
    createTestBuyer({ id: 'nadia', contactId: 'nadia', score: 80 }),
    createTestBuyer({ id: 'elise', contactId: 'elise', score: 80, city: 'Écully', type: 'house' }),
    createTestBuyer({ id: 'hugo', contactId: 'hugo', score: 100 }),
  ],
  properties: [
    createTestProperty({ id: 'overBudget', price: 330_001 }),
    createTestProperty({ id: 'otherCity', city: 'Bron', rooms: 2 }),
    createTestProperty({ id: 'dismissed' }),
    createTestProperty({ id: 'exact', city: 'LYON 6e' }),
  ],
  matches: [{ id: 'match', buyerId: 'nadia', propertyId: 'dismissed', dismissed: true }],
});

describe('buyer list', () => {
  const summaries = selectBuyerSummaries(records, countMatchesByBuyerId(records));

  it('is ordered by score, then by name', () => {
    expect(summaries.map(({ buyer }) => buyer.id)).toEqual(['hugo', 'elise', 'nadia']);
  });

  it('counts the matches that each buyer has not dismissed', () => {
    expect(summaries.map(({ matchCount }) => matchCount)).toEqual([4, 0, 3]);
  });

  it.each([
    ['moreau elise', ['elise']],
    ['ECULLY', ['elise']],
    ['lyon nad', ['nadia']],
    [' ', ['hugo', 'elise', 'nadia']],
    ['paris', []],
  ])('filters on "%s"', (query, expectedIds) => {
    expect(searchBuyerSummaries(summaries, query).map(({ buyer }) => buyer.id)).toEqual(expectedIds);
  });
});

describe('Matches tab', () => {
  const matches = selectBuyerMatches(records, records.buyers.get('nadia'));
  const getItemKeys = (items) => items.map((item) => item.match?.property.id ?? item.type);

  it('lists properties more than 10% over budget last, under a heading', () => {
    expect(getItemKeys(buildMatchListItems(matches, false))).toEqual([
      'exact',
      'otherCity',
      'overBudgetHeading',
      'overBudget',
      'dismissedToggle',
    ]);
  });

  it('appends the dismissed properties on request', () => {
    expect(getItemKeys(buildMatchListItems(matches, true)).slice(-2)).toEqual([
      'dismissedToggle',
      'dismissed',
    ]);
  });

  it('has a notice when every match is dismissed', () => {
    const dismissedMatches = matches.filter((match) => match.isDismissed);

    expect(getItemKeys(buildMatchListItems(dismissedMatches, false))).toEqual([
      'allDismissedNotice',
      'dismissedToggle',
    ]);
  });
});

describe('city suggestions', () => {
  it('has one spelling of each city, the most used first', () => {
    expect(selectUsedCities(records)).toEqual(['Lyon', 'Bron', 'Écully']);
  });

  it('filters on the typed text, ignoring accents', () => {
    expect(suggestCities(['Lyon', 'Écully'], 'ecu')).toEqual(['Écully']);
  });

  it('ends once a city is chosen', () => {
    expect(suggestCities(['Lyon', 'Sainte-Foy-lès-Lyon'], 'Lyon')).toEqual([]);
  });
});
