import { buildDigests } from '@/features/reminders/digests';
import { i18n } from '@/i18n';
import {
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTask,
} from '../../support/factories';

const NINE_O_CLOCK = { hour: 9, minute: 0 };

function buildTestDigests(lists, { profile, now = '2027-01-08T08:00:00+01:00' } = {}) {
  return buildDigests(createTestRecords(lists, profile), NINE_O_CLOCK, new Date(now));
}

function createContacts(names, fields) {
  return names.map((name) => createTestContact({ name, ...fields }));
}

afterEach(() => i18n.changeLanguage('en'));

it('names who is due, at the chosen time, and leads to Today', () => {
  const [digest] = buildTestDigests({ contacts: createContacts(['Inès Roux', 'Marc Delorme']) });

  expect(digest).toEqual({
    deliverAt: new Date('2027-01-08T09:00:00+01:00'),
    title: '2 actions due today',
    body: 'On your list: Inès Roux and Marc Delorme.',
    path: '/',
  });
});

it('names the first three of a longer list', () => {
  const [digest] = buildTestDigests({ contacts: createContacts(['Anne', 'Bruno', 'Claire', 'David']) });

  expect(digest.body).toBe('Start with Anne, Bruno and Claire.');
});

it('names a newly due contact before the overdue ones', () => {
  const contacts = [
    ...createContacts(['Anne', 'Bruno', 'Claire']),
    ...createContacts(['Zoé'], { nextDueAt: '2027-01-09' }),
  ];

  expect(buildTestDigests({ contacts })[1].body).toBe('Start with Zoé, Anne and Bruno.');
});

it('names a person with two actions once', () => {
  const seller = createTestContact();
  const properties = [createTestProperty({ sellerId: seller.id, nextFollowUpAt: '2027-01-08' })];

  expect(buildTestDigests({ contacts: [seller], properties })[0].body).toBe('On your list: Marc Delorme.');
});

it('builds one digest a day for 30 days', () => {
  const digests = buildTestDigests({ contacts: [createTestContact()] });

  expect(digests).toHaveLength(30);
  expect(digests[29].deliverAt).toEqual(new Date('2027-02-06T09:00:00+01:00'));
});

it('starts tomorrow once the time has passed', () => {
  const [digest] = buildTestDigests(
    { contacts: [createTestContact()] },
    { now: '2027-01-08T09:00:00+01:00' },
  );

  expect(digest.deliverAt).toEqual(new Date('2027-01-09T09:00:00+01:00'));
});

it('keeps the local time when daylight saving starts', () => {
  const [digest] = buildTestDigests(
    { contacts: [createTestContact()] },
    { now: '2027-03-27T12:00:00+01:00' },
  );

  expect(digest.deliverAt).toEqual(new Date('2027-03-28T09:00:00+02:00'));
});

it('skips the days on which nothing is due', () => {
  const [digest] = buildTestDigests({ contacts: [createTestContact({ nextDueAt: '2027-01-20' })] });

  expect(digest.deliverAt).toEqual(new Date('2027-01-20T09:00:00+01:00'));
});

it.each([{ remindersPaused: true }, { consentStatus: 'refused' }])(
  'leaves out a contact with %j',
  (fields) => {
    expect(buildTestDigests({ contacts: [createTestContact(fields)] })).toEqual([]);
  },
);

it('leaves out Pro tasks from the end of the trial', () => {
  const profile = { proUntil: null, trialEndsAt: '2027-01-09T12:00:00.000Z' };

  const digests = buildTestDigests(
    { properties: [createTestProperty({ nextFollowUpAt: '2027-01-08' })] },
    { profile },
  );

  expect(digests.map(({ deliverAt }) => deliverAt.getDate())).toEqual([8, 9]);
});

it('counts a prospecting sequence once, from its first pending step', () => {
  const lead = createTestContact({ remindersPaused: true });
  const tasks = ['2027-02-04', '2027-02-06'].map((dueAt) =>
    createTestTask({
      kind: 'prospecting',
      sequenceId: 'sequence',
      contactId: lead.id,
      scheduledAt: dueAt,
      dueAt,
    }),
  );

  const digests = buildTestDigests({ contacts: [lead], tasks });

  expect(digests.map(({ title }) => title)).toEqual(Array(3).fill('1 action due today'));
});

it('writes in the language of the app', async () => {
  await i18n.changeLanguage('fr');

  expect(buildTestDigests({ contacts: [createTestContact()] })[0].title).toBe('1 action prévue aujourd’hui');
});
