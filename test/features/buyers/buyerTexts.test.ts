import { composeMatchMessage, describeMatchedBuyer, describeSearch } from '@/features/buyers/buyerTexts';
import { getCriterionLabels } from '@/features/buyers/criterionLabels';
import { i18n } from '@/i18n';
import { selectBuyerMatches } from '@domain/matches';
import {
  createTestBuyer,
  createTestContact,
  createTestProperty,
  createTestRecords,
} from '../../support/factories';

function createMatch(buyerFields, propertyFields) {
  const records = createTestRecords({ properties: [createTestProperty(propertyFields)] });
  return selectBuyerMatches(records, createTestBuyer(buyerFields))[0];
}

afterEach(() => i18n.changeLanguage('en'));

it.each([
  [{}, 'Flat · 3+ rooms · Lyon · €200k–\u2060€300k'],
  [{ budgetMin: null }, 'Flat · 3+ rooms · Lyon · up to €300k'],
  [{ budgetMax: null, type: null, roomsMin: 0, city: null }, 'From €200k'],
  [{ budgetMin: null, budgetMax: null, type: null, roomsMin: null, city: null }, 'No search criteria yet'],
])('describes a search with %o', (buyerFields, expectedText) => {
  expect(describeSearch(createTestBuyer(buyerFields))).toBe(expectedText);
});

it.each([
  [{ price: 310_000 }, '€10k over'],
  [{ price: 150_000 }, '€50k under the minimum'],
  [{ city: 'Bron' }, 'In Bron'],
  [{ type: 'house' }, 'Not a flat'],
  [{ rooms: 2 }, 'Only 2 rooms'],
])('labels the criterion that a property with %o misses', (propertyFields, label) => {
  const labels = getCriterionLabels(createMatch({}, propertyFields));

  expect(labels.filter(({ status }) => status !== 'met')).toEqual([{ status: 'missed', label }]);
});

it('labels a blank criterion', () => {
  expect(getCriterionLabels(createMatch({ city: null }))).toContainEqual({
    status: 'blank',
    label: 'No city set',
  });
});

it('says what a property lacks for a matched buyer', () => {
  expect(describeMatchedBuyer(createMatch({ budgetMin: null, roomsMin: 4 }))).toBe(
    'Up to €300k · wants 4 rooms',
  );
});

it('mentions no rooms in the message about a plot of land', () => {
  const property = createTestProperty({ title: 'Les Grandes Terres', type: 'land', rooms: 0 });

  expect(composeMatchMessage(createTestContact(), property)).toBe(
    'Hello Marc, I have a plot of land that could suit your search: Les Grandes Terres, Lyon, at €295,000. Would you like to arrange a viewing?',
  );
});

it.each([
  ['close', 'un appartement de 3 pièces qui pourrait te plaire'],
  ['prospect', 'Souhaitez-vous organiser une visite'],
])('addresses segment %s in the right French register', async (segment, expectedText) => {
  await i18n.changeLanguage('fr');

  const message = composeMatchMessage(createTestContact({ segment }), createTestProperty());

  expect(message.replace(/\s/g, ' ')).toContain(expectedText);
});
