import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/domain/dates.ts';
import { DRAFT_TONES, EMAIL_PURPOSES } from '../../src/domain/drafts.ts';
import { LOCALES, SEGMENTS } from '../../src/domain/records.ts';
import { POST_SALE_STEP_TITLES, PROSPECTING_STEPS } from '../../src/domain/sequences.ts';
import { composeEmail, composeMessage } from '../../src/modules/drafts/composer.ts';
import { VERSION_INDEXES } from '../../src/modules/drafts/templates/types.ts';
import { createTestContact, createTestProperty, TEST_DATE } from '../support/factories.ts';

const LEFTOVER_PATTERN = /[{}]|undefined|null| ,| {2}/;
const TU_PATTERN = /(?<!\p{L})(tu|te|toi|ton|ta|tes)(?!\p{L})|(?<!\p{L})t’/iu;
const VOUS_PATTERN = /(?<!\p{L}|rendez-)(vous|votre|vôtre|vos)(?!\p{L})/iu;

const TOPICS = [
  ...['thanks', 'introduction_thanks', 'meeting', 'referral_request', 'birthday'].map((purpose) => ({
    purpose,
  })),
  ...['prospect', 'valuation', 'mandate', 'offer', 'agreement'].map((stage) => ({
    purpose: 'seller_update',
    stage,
    propertyType: 'house',
  })),
  ...[...POST_SALE_STEP_TITLES, ...PROSPECTING_STEPS.map(({ title }) => title)].map((stepTitle) => ({
    purpose: 'sequence_step',
    stepTitle,
    propertyType: 'flat',
  })),
  { purpose: 'property_match', property: createTestProperty() },
];

function composeBody({
  topic = { purpose: 'check_in' },
  contact = {},
  agentName = 'Camille Aubert',
  ...style
} = {}) {
  const facts = { topic, contact: createTestContact(contact), agentName, today: TEST_DATE };
  return composeMessage(facts, { locale: 'en', tone: 'friendly', versionIndex: 0, ...style }).body;
}

function composeMatchBody(propertyFields, locale = 'en') {
  return composeBody({
    topic: { purpose: 'property_match', property: createTestProperty(propertyFields) },
    locale,
  });
}

function composeAllMessages({ name = 'Marc Delorme', ...options }) {
  return VERSION_INDEXES.flatMap((versionIndex) => [
    ...TOPICS.map((topic) => composeBody({ topic, contact: { name }, versionIndex, ...options })),
    ...SEGMENTS.map((segment) =>
      composeBody({
        contact: { name, segment, lastTouchDate: options.lastTouchDate ?? null },
        versionIndex,
        ...options,
      }),
    ),
  ]);
}

function composeAllEmails(style) {
  return VERSION_INDEXES.flatMap((versionIndex) =>
    EMAIL_PURPOSES.flatMap((purpose) =>
      SEGMENTS.map((segment) => composeEmail(purpose, segment, { ...style, versionIndex })),
    ),
  );
}

function composeAllTexts(style) {
  return [
    ...[null, TEST_DATE, '2026-11-23'].flatMap((lastTouchDate) =>
      composeAllMessages({ ...style, lastTouchDate }),
    ),
    ...composeAllEmails(style).map(({ subject, body }) =>
      `${subject}\n${body}`.replaceAll('{firstName}', 'Marc'),
    ),
  ];
}

function filterByPattern(texts, pattern) {
  return texts.filter((text) => pattern.test(text));
}

describe.each(LOCALES.flatMap((locale) => DRAFT_TONES.map((tone) => ({ locale, tone }))))(
  '$locale $tone templates',
  (style) => {
    it.each(['Marc Delorme', 'Zoé', 'Cabinet Durand SARL'])('leave no placeholder for %s', (name) => {
      expect(filterByPattern(composeAllTexts({ ...style, name }), LEFTOVER_PATTERN)).toEqual([]);
    });

    it('leave no gap for an agent without a name', () => {
      expect(filterByPattern(composeAllMessages({ ...style, agentName: '' }), LEFTOVER_PATTERN)).toEqual([]);
    });

    it('give three distinct versions of each of the 28 messages', () => {
      expect(new Set(composeAllMessages(style)).size).toBe(84);
    });

    it('greet every email recipient with a literal {firstName}', () => {
      const greetings = new Set(composeAllEmails(style).map(({ body }) => body.split('\n')[0]));

      expect([...greetings]).toEqual([expect.stringMatching(/^\w+ \{firstName\},$/)]);
    });

    it.each(VERSION_INDEXES)(
      'state the sender, the source of the number and the opt-out on day 0, version %i',
      (versionIndex) => {
        const topic = {
          purpose: 'sequence_step',
          stepTitle: 'prospecting.introduction',
          propertyType: 'other',
        };

        expect(composeBody({ ...style, topic, versionIndex })).toMatch(
          /Camille Aubert.*(listing|annonce).*STOP/,
        );
      },
    );
  },
);

describe('French', () => {
  it('never says vous in the friendly tone', () => {
    expect(filterByPattern(composeAllTexts({ locale: 'fr', tone: 'friendly' }), VOUS_PATTERN)).toEqual([]);
  });

  it('never says tu in the formal tone', () => {
    expect(filterByPattern(composeAllTexts({ locale: 'fr', tone: 'formal' }), TU_PATTERN)).toEqual([]);
  });

  it.each(DRAFT_TONES)('puts a no-break space before double punctuation in the %s tone', (tone) => {
    expect(filterByPattern(composeAllTexts({ locale: 'fr', tone }), /[^\u00a0][?!:;]/)).toEqual([]);
  });

  it.each([
    ['Le Havre', 'au Havre'],
    ['Les Lilas', 'aux Lilas'],
    ['Lens', 'à Lens'],
  ])('locates a property in %s as "%s"', (city, expectedLocation) => {
    expect(composeMatchBody({ city }, 'fr')).toContain(`pièces ${expectedLocation},`);
  });
});

it('builds a check-in from the name, the last touch and the segment', () => {
  expect(composeBody({ contact: { lastTouchDate: '2026-11-23' } })).toBe(
    'Hi Marc, it’s been six weeks since we last caught up. How is business? Tell me what kind of client you’re looking for at the moment and I’ll keep an ear out.\n\nCamille',
  );
});

it.each([
  [14, 'two weeks'],
  [52, 'seven weeks'],
  [53, 'two months'],
  [365, 'twelve months'],
  [366, 'over a year'],
])('describes %i days since the last touch as %s', (dayCount, expectedDuration) => {
  expect(composeBody({ contact: { lastTouchDate: addDays(TEST_DATE, -dayCount) } })).toContain(
    expectedDuration,
  );
});

it('does not mention a touch of 13 days ago', () => {
  expect(composeBody({ contact: { lastTouchDate: '2026-12-26' } })).toMatch(/^Hi Marc, I hope your week/);
});

it('greets by the greeting name', () => {
  expect(composeBody({ contact: { greetingName: 'Maître Delorme' } })).toMatch(/^Hi Maître Delorme, /);
});

it('signs a formal message with the full name', () => {
  expect(composeBody({ tone: 'formal' })).toMatch(/\n\nKind regards,\nCamille Aubert$/);
});

it.each([
  [{}, 'a flat with 3 rooms in Lyon, at €295,000'],
  [{ rooms: 1 }, 'a flat with 1 room in Lyon,'],
  [{ type: 'land' }, 'a plot in Lyon,'],
  [{ city: '', rooms: 0 }, 'a flat, at'],
])('describes the property %j as "%s"', (fields, expectedText) => {
  expect(composeMatchBody(fields)).toContain(expectedText);
});

it('keeps placeholder syntax in a city as text', () => {
  expect(composeMatchBody({ city: '{price} $& <b>' })).toContain('in {price} $& <b>, at €295,000');
});

it('ends an email with a closing and no signature', () => {
  const { body } = composeEmail('thanks', 'client', { locale: 'en', tone: 'formal', versionIndex: 0 });

  expect(body).toMatch(/\n\nKind regards,$/);
});
