import { getInitialStage, searchProperties, sortProperties } from '@/features/pipeline/propertyLists';
import { createTestProperty, TEST_DATE } from '../../support/factories';
import { createPropertyRecords } from './sellerRecords';

it('sorts a stage by the earliest follow-up', () => {
  const properties = ['2027-01-20', '2027-01-06'].map((nextFollowUpAt) =>
    createTestProperty({ nextFollowUpAt }),
  );

  expect(sortProperties(properties)).toMatchObject([
    { nextFollowUpAt: '2027-01-06' },
    { nextFollowUpAt: '2027-01-20' },
  ]);
});

it('sorts sales newest first', () => {
  const properties = ['2026-03-01', '2026-11-01'].map((soldAt) =>
    createTestProperty({ stage: 'sold', nextFollowUpAt: null, soldAt }),
  );

  expect(sortProperties(properties)).toMatchObject([{ soldAt: '2026-11-01' }, { soldAt: '2026-03-01' }]);
});

it('opens on the first stage with a due follow-up', () => {
  const properties = [
    createTestProperty({ stage: 'valuation' }),
    createTestProperty({ stage: 'offer', nextFollowUpAt: TEST_DATE }),
  ];

  expect(getInitialStage(properties, TEST_DATE)).toBe('offer');
});

it('opens on the first stage with a property when nothing is due', () => {
  const properties = [createTestProperty({ stage: 'valuation' }), createTestProperty({ stage: 'offer' })];

  expect(getInitialStage(properties, TEST_DATE)).toBe('valuation');
});

it.each(['tete dor', "tete d'or"])('finds a title with an apostrophe for %p', (query) => {
  const { properties, contacts } = createPropertyRecords({ title: 'Rue Tête-d’Or' });

  expect(searchProperties([...properties.values()], contacts, query)).toHaveLength(1);
});

it.each([
  ['ecully', 1],
  ['blanc DUGUESCLIN', 1],
  ['ecully garibaldi', 0],
])('searches title, city and seller for %p', (query, expectedCount) => {
  const { properties, contacts } = createPropertyRecords({ city: 'Écully' });

  expect(searchProperties([...properties.values()], contacts, query)).toHaveLength(expectedCount);
});
