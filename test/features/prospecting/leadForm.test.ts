import { findNewLeadConflict } from '@/features/prospecting/leadDuplicates';
import { buildLeadFormInput, createLeadFormSchema } from '@/features/prospecting/leadFormSchema';
import { buildLeadUpdateRequests } from '@/features/prospecting/leadRequests';
import { selectLeadSummaries } from '@/features/prospecting/leadSummaries';
import { TEST_DATE } from '../../support/factories';
import { CONTACT_ID, createLeadRecords, LEAD_ID } from '../pipeline/sellerRecords';

const [LEAD] = selectLeadSummaries(
  createLeadRecords({}, { consentStatus: 'granted', consentAt: '2027-01-04T08:30:00.000Z' }),
  TEST_DATE,
);

function parseForm(fields) {
  return createLeadFormSchema('FR', TEST_DATE).safeParse({
    ...buildLeadFormInput(LEAD, TEST_DATE),
    ...fields,
  });
}

it.each([
  ['startAt', '2027-01-09', 'Choose today or an earlier date.'],
  ['startAt', '2026-10-09', 'Choose a date in the last 90 days.'],
  ['consentDate', '2027-01-09', 'Choose today or an earlier date.'],
])('rejects a %s of %s', (field, date, message) => {
  expect(parseForm({ [field]: date }).error.issues).toMatchObject([{ path: [field], message }]);
});

it('accepts a start date exactly 90 days ago', () => {
  expect(parseForm({ startAt: '2026-10-10' }).success).toBe(true);
});

it('builds no update for an unchanged form', () => {
  expect(buildLeadUpdateRequests(LEAD, parseForm({}).data)).toEqual([]);
});

it('updates only the changed price', () => {
  expect(buildLeadUpdateRequests(LEAD, parseForm({ listedPrice: '219k' }).data)).toEqual([
    { type: 'lead.update', input: { id: LEAD_ID, changes: { listedPrice: 219_000 } } },
  ]);
});

it('stores a corrected consent date on the contact', () => {
  expect(buildLeadUpdateRequests(LEAD, parseForm({ consentDate: '2027-01-02' }).data)).toEqual([
    {
      type: 'contact.update',
      input: { id: CONTACT_ID, changes: { consentStatus: 'granted', consentAt: '2027-01-02T11:00:00.000Z' } },
    },
  ]);
});

it('refuses a second active lead for the same person and address', () => {
  expect(
    findNewLeadConflict(createLeadRecords(), parseForm({ listingText: '12, Rue du Mail' }).data, TEST_DATE),
  ).toBe('activeLeadError');
});

it('allows a second lead for the same person at another address', () => {
  expect(
    findNewLeadConflict(createLeadRecords(), parseForm({ listingText: '3 rue Coste' }).data, TEST_DATE),
  ).toBeNull();
});

it('refuses a lead for a contact who refused and has not agreed since', () => {
  const records = createLeadRecords({}, { consentStatus: 'refused' });

  expect(findNewLeadConflict(records, parseForm({ consentStatus: 'unknown' }).data, TEST_DATE)).toBe(
    'refusedError',
  );
});
