import { expect, it } from 'vitest';
import { rankSuggestions } from '../../src/modules/coach/ranking.ts';
import { createSuggestion } from '../../src/modules/coach/suggestion.ts';
import {
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTask,
  TEST_DATE,
} from '../support/factories.ts';

const thanks = createSuggestion('coach.thanks', { contactId: 'paul', relevantSince: '2026-12-15' });

function getRanking(suggestions, lists = {}) {
  return rankSuggestions(suggestions, createTestRecords(lists), TEST_DATE);
}

function rankTitles(titles) {
  const suggestions = titles.map((title, index) =>
    createSuggestion(title, { contactId: `contact-${index}` }),
  );
  return getRanking(suggestions).map(({ title }) => title);
}

function createThanksTask(date, fields = {}) {
  return createTestTask({
    kind: 'coach',
    title: 'coach.thanks',
    contactId: 'paul',
    scheduledAt: date,
    dueAt: date,
    ...fields,
  });
}

it('picks the three most important suggestions', () => {
  const titles = ['coach.coolingSegment', 'coach.thanks', 'coach.referral', 'coach.newMatch'];

  expect(rankTitles(titles)).toEqual(['coach.newMatch', 'coach.thanks', 'coach.referral']);
});

it('repeats a source only after the others', () => {
  const titles = ['coach.newMatch', 'coach.newMatch', 'coach.newMatch', 'coach.referral'];

  expect(rankTitles(titles)).toEqual(['coach.newMatch', 'coach.referral', 'coach.newMatch']);
});

it('keeps both birthdays of one day', () => {
  const titles = ['coach.newMatch', 'coach.thanks', 'coach.birthday', 'coach.birthday'];

  expect(rankTitles(titles)).toEqual(['coach.birthday', 'coach.birthday', 'coach.newMatch']);
});

it('picks one suggestion for each contact', () => {
  expect(getRanking([createSuggestion('coach.referral', { contactId: 'paul' }), thanks])).toEqual([thanks]);
});

it.each([
  ['has a due cadence task', { contacts: [createTestContact({ id: 'paul' })] }],
  [
    'has a due follow-up',
    {
      contacts: [createTestContact({ id: 'paul', remindersPaused: true })],
      properties: [createTestProperty({ sellerId: 'paul', nextFollowUpAt: TEST_DATE })],
    },
  ],
  [
    'has a snoozed suggestion',
    { tasks: [createThanksTask('2027-01-10', { title: 'coach.referral', status: 'snoozed' })] },
  ],
])('leaves out a contact who %s', (_description, lists) => {
  expect(getRanking([thanks], lists)).toEqual([]);
});

it('keeps the birthday of a contact with a due task', () => {
  const birthday = createSuggestion('coach.birthday', { contactId: 'paul' });

  expect(getRanking([birthday], { contacts: [createTestContact({ id: 'paul' })] })).toEqual([birthday]);
});

it('leaves out even the birthday of a contact who refused messages', () => {
  const contacts = [createTestContact({ id: 'paul', consentStatus: 'refused' })];

  expect(getRanking([createSuggestion('coach.birthday', { contactId: 'paul' })], { contacts })).toEqual([]);
});

it('does not repeat a suggestion after 14 days', () => {
  expect(getRanking([thanks], { tasks: [createThanksTask('2026-12-25')] })).toEqual([]);
});

it('repeats an expired suggestion after 15 days', () => {
  expect(getRanking([thanks], { tasks: [createThanksTask('2026-12-24')] })).toEqual([thanks]);
});

it.each(['done', 'skipped'])('does not repeat a suggestion that was %s for the same event', (status) => {
  expect(getRanking([thanks], { tasks: [createThanksTask('2026-12-15', { status })] })).toEqual([]);
});

it('repeats a done suggestion for a later event', () => {
  expect(getRanking([thanks], { tasks: [createThanksTask('2026-12-14', { status: 'done' })] })).toEqual([
    thanks,
  ]);
});
