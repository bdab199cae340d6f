import { describe, expect, it } from 'vitest';
import { addDays, addDaysToTimestamp } from '../../src/domain/dates.ts';
import { suggestBirthdays } from '../../src/modules/coach/sources/birthdays.ts';
import { suggestCoolingSegments } from '../../src/modules/coach/sources/coolingSegments.ts';
import { suggestIntroductionThanks } from '../../src/modules/coach/sources/introductions.ts';
import { suggestPaceActions } from '../../src/modules/coach/sources/monthlyPace.ts';
import { suggestNewMatches } from '../../src/modules/coach/sources/newMatches.ts';
import { suggestReferralRequests } from '../../src/modules/coach/sources/pastClients.ts';
import { suggestSetupSteps } from '../../src/modules/coach/sources/setupSteps.ts';
import { suggestStalledMandates } from '../../src/modules/coach/sources/stalledMandates.ts';
import {
  createTestBuyer,
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTouch,
  TEST_DATE,
  TEST_TIME,
} from '../support/factories.ts';

const getPastDate = (dayCount) => addDays(TEST_DATE, -dayCount);
const getPastTime = (dayCount) => addDaysToTimestamp(TEST_TIME, -dayCount);

describe('suggestBirthdays', () => {
  it.each([
    ['01-08', '2027-01-08', 1],
    ['01-09', '2027-01-08', 0],
    ['02-29', '2027-02-28', 1],
    ['02-29', '2028-02-28', 0],
    ['02-29', '2028-02-29', 1],
  ])('gives a birthday of %s on %s %i suggestions', (birthday, today, expectedCount) => {
    const records = createTestRecords({ contacts: [createTestContact({ birthday })] });

    expect(suggestBirthdays(records, today)).toHaveLength(expectedCount);
  });
});

describe('suggestNewMatches', () => {
  function getSuggestions({ buyer, property, matches }) {
    const buyers = [
      createTestBuyer({ id: 'buyer', contactId: 'nadia', createdAt: getPastTime(90), ...buyer }),
    ];
    const properties = [createTestProperty({ id: 'flat', ...property })];
    return suggestNewMatches(createTestRecords({ buyers, properties, matches }), TEST_DATE);
  }

  it('suggests a match of 80 on a mandate of 21 days ago', () => {
    expect(getSuggestions({ property: { price: 310_000, stageChangedAt: getPastTime(21) } })).toMatchObject([
      { contactId: 'nadia', propertyId: 'flat', titleParams: { score: 80 } },
    ]);
  });

  it('suggests an old mandate to a new buyer', () => {
    expect(
      getSuggestions({ buyer: { createdAt: TEST_TIME }, property: { stageChangedAt: getPastTime(90) } }),
    ).toHaveLength(1);
  });

  it.each([
    ['a score of 75', { property: { city: 'Bron' } }],
    ['a match of 22 days ago', { property: { stageChangedAt: getPastTime(22) } }],
    ['a property without a mandate', { property: { stage: 'valuation' } }],
    ['a property under offer', { property: { stage: 'offer' } }],
    [
      'a dismissed match',
      { matches: [{ id: 'match', buyerId: 'buyer', propertyId: 'flat', dismissed: true }] },
    ],
  ])('ignores %s', (_description, fields) => {
    expect(getSuggestions(fields)).toEqual([]);
  });
});

describe('suggestIntroductionThanks', () => {
  const oldContact = { createdAt: getPastTime(31) };

  function getSuggestions({ referrer, contact, property }) {
    const contacts = [
      createTestContact({ id: 'paul', ...referrer }),
      createTestContact({ id: 'olivier', referrerContactId: 'paul', ...contact }),
    ];
    const properties = property ? [createTestProperty({ sellerId: 'olivier', ...property })] : [];
    return suggestIntroductionThanks(createTestRecords({ contacts, properties }), TEST_DATE);
  }

  it.each([
    ['a new contact', {}, 'contact'],
    ['a mandate', { contact: oldContact, property: {} }, 'mandate'],
    ['a sale', { contact: oldContact, property: { stage: 'sold', soldAt: TEST_DATE } }, 'sale'],
    ['a future sale', { contact: oldContact, property: { stage: 'sold', soldAt: '2027-03-01' } }, 'mandate'],
  ])('thanks the referrer of %s', (_description, fields, outcome) => {
    expect(getSuggestions(fields)).toMatchObject([{ contactId: 'paul', titleParams: { outcome } }]);
  });

  it.each([
    ['a referrer touched since', { referrer: { lastTouchDate: TEST_DATE } }],
    ['an introduction of 31 days ago', { contact: oldContact }],
    ['an imported contact', { contact: { source: 'import' } }],
    ['a property without a mandate', { contact: oldContact, property: { stage: 'valuation' } }],
  ])('ignores %s', (_description, fields) => {
    expect(getSuggestions(fields)).toEqual([]);
  });
});

describe('suggestStalledMandates', () => {
  function getSuggestions(...fieldsList) {
    const properties = fieldsList.map((fields) =>
      createTestProperty({ sellerId: 'claire', stageChangedAt: getPastTime(45), ...fields }),
    );
    return suggestStalledMandates(createTestRecords({ properties }), TEST_DATE);
  }

  it('suggests mandates of at least 45 days, oldest first', () => {
    expect(getSuggestions({}, { stageChangedAt: getPastTime(70) })).toMatchObject([
      { titleParams: { dayCount: 70 } },
      { titleParams: { dayCount: 45 } },
    ]);
  });

  it.each([
    ['a mandate of 44 days', { stageChangedAt: getPastTime(44) }],
    ['a property under offer', { stage: 'offer' }],
    ['a property without a seller', { sellerId: null }],
  ])('ignores %s', (_description, fields) => {
    expect(getSuggestions(fields)).toEqual([]);
  });
});

describe('suggestReferralRequests', () => {
  const createSale = (dayCount) =>
    createTestProperty({ sellerId: 'paul', stage: 'sold', soldAt: getPastDate(dayCount) });

  function getSuggestions({ contact, ...lists }) {
    const contacts = [
      createTestContact({ id: 'paul', segment: 'client', lastTouchDate: getPastDate(31), ...contact }),
    ];
    return suggestReferralRequests(createTestRecords({ contacts, ...lists }), TEST_DATE);
  }

  it('suggests a client on cadence whose sale is 91 days old', () => {
    expect(getSuggestions({ properties: [createSale(91)] })).toMatchObject([{ contactId: 'paul' }]);
  });

  it.each([
    ['a partner', { contact: { segment: 'partner' } }],
    ['a client touched 30 days ago', { contact: { lastTouchDate: getPastDate(30) } }],
    ['a client off cadence', { contact: { lastTouchDate: getPastDate(91) } }],
    ['a client with paused reminders', { contact: { remindersPaused: true } }],
    ['a client whose sale is 90 days old', { properties: [createSale(90)] }],
    ['a client who is selling', { properties: [createTestProperty({ sellerId: 'paul' })] }],
    ['a client who is buying', { buyers: [createTestBuyer({ contactId: 'paul' })] }],
  ])('ignores %s', (_description, fields) => {
    expect(getSuggestions(fields)).toEqual([]);
  });
});

describe('suggestCoolingSegments', () => {
  function getSuggestions(daysSinceTouch) {
    const contacts = daysSinceTouch.map((dayCount, index) =>
      createTestContact({ id: `partner-${index}`, lastTouchDate: getPastDate(dayCount) }),
    );
    return suggestCoolingSegments(createTestRecords({ contacts }), TEST_DATE);
  }

  it('suggests the contacts off cadence, oldest touch first', () => {
    expect(getSuggestions([1, 1, 50, 80]).map(({ contactId }) => contactId)).toEqual([
      'partner-3',
      'partner-2',
    ]);
  });

  it('records the segment and its rate', () => {
    expect(getSuggestions([1, 1, 50, 80])[0].titleParams).toEqual({ segment: 'partner', onCadenceRate: 0.5 });
  });

  it('ignores a segment with a rate of 60%', () => {
    expect(getSuggestions([1, 1, 1, 50, 50])).toEqual([]);
  });

  it('ignores a segment of two contacts', () => {
    expect(getSuggestions([50, 50])).toEqual([]);
  });
});

describe('suggestPaceActions', () => {
  function getSuggestions(touchedCount, today = TEST_DATE) {
    const touchedContacts = Array.from({ length: touchedCount }, () =>
      createTestContact({ segment: 'prospect', lastTouchDate: TEST_DATE }),
    );
    const records = createTestRecords({
      contacts: [...touchedContacts, createTestContact({ id: 'antoine', segment: 'prospect' })],
      touches: touchedContacts.map(({ id }) => createTestTouch({ contactId: id })),
    });
    return suggestPaceActions(records, today);
  }

  it('suggests the untouched prospect, then a new one, with 3 of 20 contacts after a week', () => {
    expect(getSuggestions(3)).toMatchObject([
      { title: 'coach.behindPace', contactId: 'antoine', titleParams: { actualCount: 3, targetCount: 20 } },
      { title: 'coach.findProspect', contactId: null },
    ]);
  });

  it('suggests nothing with 4 of 20 contacts after a week', () => {
    expect(getSuggestions(4)).toEqual([]);
  });

  it('suggests nothing on the 1st', () => {
    expect(getSuggestions(0, '2027-02-01')).toEqual([]);
  });
});

describe('suggestSetupSteps', () => {
  function getTitles(contacts, accountAgeDays) {
    const records = createTestRecords({ contacts }, { createdAt: getPastTime(accountAgeDays) });
    return suggestSetupSteps(records, TEST_DATE).map(({ title }) => title);
  }

  it('leaves out a fulfilled step', () => {
    expect(getTitles([createTestContact()], 14)).toEqual([
      'coach.setupProperty',
      'coach.setupBuyer',
      'coach.setupLead',
    ]);
  });

  it('suggests nothing after 14 days', () => {
    expect(getTitles([createTestContact()], 15)).toEqual([]);
  });

  it('treats an old account without contacts as new', () => {
    expect(getTitles([], 100)).toContain('coach.setupContacts');
  });
});
