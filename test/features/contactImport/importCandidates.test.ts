import { buildCandidates, findDuplicateEntryIds } from '@/features/contactImport/importCandidates';
import { planImport, summarizeImport } from '@/features/contactImport/importPlan';
import { createAddressBookEntries } from '../../../dev/fakes/addressBookEntries';
import { createTestContact, TEST_DATE } from '../../support/factories';

function createCandidates(...fieldsList) {
  const defaults = { name: 'Alice Perrin', phoneNumbers: [], emails: [], birthday: null };
  return buildCandidates(
    fieldsList.map((fields, index) => ({ id: String(index), ...defaults, ...fields })),
    'FR',
  );
}

describe('buildCandidates', () => {
  it.each([
    [
      'prefers a mobile number',
      { phoneNumbers: ['04 65 71 55 18', '06 12 34 56 78'] },
      { phoneE164: '+33612345678' },
    ],
    [
      'falls back to a landline',
      { phoneNumbers: ['3949', '04 65 71 55 18'] },
      { phoneE164: '+33465715518', notes: '' },
    ],
    ['keeps an unusable number in the notes', { phoneNumbers: ['3949'] }, { phoneE164: null, notes: '3949' }],
    [
      'rejects a number of more than 15 digits',
      { phoneNumbers: ['+49 30 1234567890123'] },
      { phoneE164: null },
    ],
    [
      'takes the first valid email',
      { emails: ['alice@', 'alice@example.org'] },
      { email: 'alice@example.org' },
    ],
    ['keeps a birthday on 29 February', { birthday: { month: 2, day: 29 } }, { birthday: '02-29' }],
    ['drops a birthday that does not exist', { birthday: { month: 2, day: 31 } }, { birthday: null }],
    [
      'names a nameless entry after its number',
      { name: '', phoneNumbers: ['0612345678'] },
      { name: '+33 6 12 34 56 78' },
    ],
    [
      'names a nameless entry after its email',
      { name: ' ', emails: ['alice@example.org'] },
      { name: 'alice@example.org' },
    ],
    ['removes control characters from a name', { name: ' Alice\nPerrin\u0000' }, { name: 'Alice Perrin' }],
    ['keeps the emoji of a name', { name: 'Alice 🎾' }, { name: 'Alice 🎾' }],
    [
      'truncates a long name without splitting an emoji',
      { name: `${'a'.repeat(199)}🎾` },
      { name: 'a'.repeat(199) },
    ],
  ])('%s', async (_description, entry, expected) => {
    expect(await createCandidates(entry)).toMatchObject([expected]);
  });

  it('omits an entry without a name, number or email', async () => {
    expect(await createCandidates({ name: '' })).toEqual([]);
  });

  it('merges two entries that a third one links', async () => {
    const candidates = await createCandidates(
      { phoneNumbers: ['06 12 34 56 78'] },
      { emails: ['alice@example.org'] },
      { name: 'ALICE PERRIN', phoneNumbers: ['+33612345678'], emails: ['alice@example.org'] },
    );

    expect(candidates).toMatchObject([
      { name: 'Alice Perrin', phoneE164: '+33612345678', email: 'alice@example.org' },
    ]);
  });

  it('sorts by name, with emoji and numbers last', async () => {
    const candidates = await createCandidates(
      { name: '3949' },
      { name: 'Zoé' },
      { name: '🍕' },
      { name: 'Émile' },
    );

    expect(candidates.map(({ name }) => name)).toEqual(['Émile', 'Zoé', '🍕', '3949']);
  });
});

it('marks every candidate as a duplicate after the whole address book is imported', async () => {
  const candidates = await buildCandidates(createAddressBookEntries(), 'FR');
  const contacts = planImport(
    candidates.map((candidate) => ({ candidate, segment: 'wider' })),
    [],
    TEST_DATE,
  );

  const duplicateEntryIds = findDuplicateEntryIds(candidates, contacts);

  expect(candidates.filter(({ entryId }) => !duplicateEntryIds.has(entryId))).toEqual([]);
});

it.each([
  [false, '2027-01-11'],
  [true, '2027-01-08'],
])('plans around five due contacts with remindersPaused=%s for %s', async (remindersPaused, expectedDate) => {
  const [candidate] = await createCandidates({});
  const contacts = Array.from({ length: 5 }, () => createTestContact({ remindersPaused }));

  expect(planImport([{ candidate, segment: 'client' }], contacts, TEST_DATE)).toMatchObject([
    { nextDueAt: expectedDate },
  ]);
});

it('summarizes the imported contacts', () => {
  const contacts = [
    createTestContact({ segment: 'client', phoneE164: null }),
    createTestContact({ segment: 'client' }),
    createTestContact({ segment: 'close', nextDueAt: '2027-01-11' }),
  ];

  expect(summarizeImport(contacts, TEST_DATE)).toEqual({
    contactCount: 3,
    segmentCounts: { client: 2, close: 1 },
    dueTodayCount: 2,
    missingPhoneCount: 1,
  });
});
