import { composeSellerTaskMessage, describeSellerTask } from '@/features/pipeline/sellerTaskTexts';
import { i18n } from '@/i18n';
import { createPipelineTask, wrapStoredTask } from '@domain/dueTasks';
import { TEST_DATE } from '../../support/factories';
import { createLeadRecords, createPropertyRecords, createSaleRecords, PROPERTY_ID } from './sellerRecords';

function getTasks(records) {
  if (records.tasks.size > 0) return [...records.tasks.values()].map((task) => wrapStoredTask(records, task));
  return [createPipelineTask(records, records.properties.get(PROPERTY_ID), TEST_DATE)];
}

function composeMessages(records) {
  return getTasks(records).map((task) => composeSellerTaskMessage(task, task.contact, records));
}

function composeEveryMessage(segment) {
  return [
    ...['prospect', 'valuation', 'mandate', 'offer', 'agreement'].map((stage) =>
      createPropertyRecords({ stage }, { segment }),
    ),
    createSaleRecords(TEST_DATE, { segment }),
    createLeadRecords({}, { segment }),
  ].flatMap(composeMessages);
}

afterEach(() => i18n.changeLanguage('en'));

it('describes a follow-up by its property', () => {
  expect(getTasks(createPropertyRecords()).map(describeSellerTask)).toEqual(['Rue Duguesclin']);
});

it('describes a follow-up without a seller by its stage', () => {
  expect(getTasks(createPropertyRecords({ sellerId: null })).map(describeSellerTask)).toEqual(['Mandate']);
});

it('describes each post-sale step by its title', () => {
  expect(getTasks(createSaleRecords(TEST_DATE)).map(describeSellerTask)).toEqual([
    'Ask how it went',
    'Ask for a referral',
    'First anniversary',
  ]);
});

it.each([
  ['en', /^Hello Bernard, .*Camille Aubert.*your listing \(12 rue du Mail\).*reply STOP/],
  ['fr', /^Bonjour Bernard, .*Camille Aubert.*votre annonce \(12 rue du Mail\).*STOP/],
])(
  'names the agent, the source of the number and the way to refuse on day 0 in %s',
  async (locale, expected) => {
    await i18n.changeLanguage(locale);

    expect(composeMessages(createLeadRecords())[0]).toMatch(expected);
  },
);

it.each(['en', 'fr'])(
  'has a distinct, fully interpolated message for each stage and step in %s',
  async (locale) => {
    await i18n.changeLanguage(locale);

    const messages = composeEveryMessage('prospect').filter((message) => !/{{|\(\)/.test(message));

    expect(new Set(messages).size).toBe(15);
  },
);

it.each(['close', 'team'])('never says vous to the %s segment', async (segment) => {
  await i18n.changeLanguage('fr');

  expect(composeEveryMessage(segment).join(' ')).not.toMatch(/\b(vous|votre|vos)\b/i);
});

it('never says tu to a prospect', async () => {
  await i18n.changeLanguage('fr');

  expect(composeEveryMessage('prospect').join(' ')).not.toMatch(/[ -](tu|toi|ton|ta|tes|te)\s/i);
});
