import { selectSuggestions } from '@/features/coach/suggestions';
import {
  composeSuggestionMessage,
  getSuggestionReason,
  getSuggestionTitle,
} from '@/features/coach/suggestionTexts';
import { i18n } from '@/i18n';
import { COACH_TITLES } from '@domain/coach';
import {
  createTestBuyer,
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTask,
  TEST_DATE,
} from '../../support/factories';

const MATCH_TASK = { title: 'coach.newMatch', propertyId: 'flat', titleParams: { score: 100 } };
const YESTERDAY = '2027-01-07';

function getSuggestions({ task, contact, property, buyer }) {
  const records = createTestRecords({
    contacts: [createTestContact({ id: 'nadia', name: 'Nadia Benali', ...contact })],
    properties: [createTestProperty({ id: 'flat', ...property })],
    buyers: [createTestBuyer({ contactId: 'nadia', ...buyer })],
    tasks: [createTestTask({ kind: 'coach', title: 'coach.birthday', contactId: 'nadia', ...task })],
  });
  return selectSuggestions(records, TEST_DATE);
}

afterEach(() => i18n.changeLanguage('en'));

describe('selectSuggestions', () => {
  it.each([
    ['an open task of today', {}],
    ['a task snoozed until today', { status: 'snoozed', scheduledAt: YESTERDAY }],
    ['a task snoozed until yesterday', { status: 'snoozed', scheduledAt: '2027-01-04', dueAt: YESTERDAY }],
  ])('includes %s', (_description, task) => {
    expect(getSuggestions({ task })).toHaveLength(1);
  });

  it.each([
    ['an open task of yesterday', { task: { scheduledAt: YESTERDAY, dueAt: YESTERDAY } }],
    ['a task snoozed until tomorrow', { task: { status: 'snoozed', dueAt: '2027-01-09' } }],
    ['a done task', { task: { status: 'done' } }],
    ['a title from a newer server', { task: { title: 'coach.unknown' } }],
    ['a contact who has since refused messages', { contact: { consentStatus: 'refused' } }],
    ['a fulfilled set-up step', { task: { title: 'coach.setupProperty', contactId: null } }],
    [
      'a match whose buyer is archived',
      { task: MATCH_TASK, buyer: { archivedAt: '2027-01-08T10:00:00.000Z' } },
    ],
    [
      'a stalled mandate that now has an offer',
      { task: { title: 'coach.stalledMandate', propertyId: 'flat' }, property: { stage: 'offer' } },
    ],
  ])('excludes %s', (_description, fields) => {
    expect(getSuggestions(fields)).toEqual([]);
  });
});

describe('suggestion texts', () => {
  it('gives the score and the financing as the reason of a match', () => {
    const [suggestion] = getSuggestions({ task: MATCH_TASK });

    expect(getSuggestionReason(suggestion, TEST_DATE)).toBe('New 100% match, financing approved');
  });

  it('sends belated wishes for a snoozed birthday', () => {
    const [suggestion] = getSuggestions({ task: { status: 'snoozed', scheduledAt: YESTERDAY } });

    expect(composeSuggestionMessage(suggestion, suggestion.contact, TEST_DATE)).toMatch(
      /^Hello Nadia, a little late/,
    );
  });

  it.each([
    ['en', 'close'],
    ['en', 'client'],
    ['fr', 'close'],
    ['fr', 'client'],
  ])('leaves no placeholder or key in %s for the %s segment', async (language, segment) => {
    await i18n.changeLanguage(language);
    const contact = createTestContact({ segment, lastTouchDate: '2026-11-23' });
    const titleParams = {
      score: 80,
      dayCount: 70,
      segment,
      onCadenceRate: 0.5,
      actualCount: 3,
      targetCount: 20,
    };

    const texts = COACH_TITLES.flatMap((title) => {
      const suggestion = {
        task: createTestTask({ title, titleParams }),
        contact,
        property: createTestProperty(),
        match: null,
      };
      return [
        getSuggestionTitle(suggestion),
        getSuggestionReason(suggestion, TEST_DATE),
        composeSuggestionMessage(suggestion, contact, TEST_DATE),
      ];
    });

    expect(texts.filter((text) => /[{}]|coach\.|undefined|NaN/.test(text))).toEqual([]);
  });
});
