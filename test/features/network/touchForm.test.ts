import {
  buildLogTouchRequests,
  buildUpdateTouchRequests,
  predictNextDueDate,
} from '@/features/network/touchForm';
import {
  applyTestMutations,
  createTestContact,
  createTestMutation,
  createTestRecords,
  createTestTouch,
  TEST_DATE,
  TEST_TIME,
} from '../../support/factories';

const contact = createTestContact({
  segment: 'partner',
  lastTouchAt: '2026-11-23T17:00:00.000Z',
  lastTouchDate: '2026-11-23',
  nextDueAt: '2027-01-08',
});

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_TIME) }));

function logTouch(localDate, customDueDate = null) {
  const requests = buildLogTouchRequests(
    contact,
    { channel: 'call', note: '', localDate },
    customDueDate,
    TEST_DATE,
  );
  const mutations = requests.map(({ type, input }) => createTestMutation(type, input));
  const records = applyTestMutations(createTestRecords({ contacts: [contact] }), mutations);
  return { nextDueAt: records.contacts.get(contact.id).nextDueAt, touch: [...records.touches.values()][0] };
}

describe.each([
  ['made today', '2027-01-08', '2027-02-22'],
  ['backdated after the latest', '2027-01-01', '2027-02-15'],
  ['backdated to the day of a later one', '2026-11-23', '2027-01-08'],
  ['older than the latest', '2026-10-01', '2027-01-08'],
])('a touch %s', (_description, localDate, expected) => {
  it(`leaves the contact due on ${expected}`, () => {
    expect(logTouch(localDate).nextDueAt).toBe(expected);
  });

  it(`is predicted to give ${expected}`, () => {
    expect(predictNextDueDate(contact, localDate, TEST_DATE)).toBe(expected);
  });
});

it('prefers a custom due date to the cadence', () => {
  expect(logTouch(TEST_DATE, '2027-03-15').nextDueAt).toBe('2027-03-15');
});

it('completes the due cadence task with a touch made today', () => {
  expect(logTouch(TEST_DATE).touch.taskKind).toBe('cadence');
});

it('completes no task with a backdated touch', () => {
  expect(logTouch('2027-01-07').touch.taskKind).toBeNull();
});

describe('buildUpdateTouchRequests', () => {
  function buildRequests(fields) {
    const values = { channel: 'call', note: '', localDate: TEST_DATE };
    return buildUpdateTouchRequests(createTestTouch(values), { ...values, ...fields }, TEST_DATE);
  }

  it('sends nothing when no field changed', () => {
    expect(buildRequests()).toEqual([]);
  });

  it('keeps the time when only the note changed', () => {
    expect(buildRequests({ note: 'Selling' })[0].input.changes).toEqual({ note: 'Selling' });
  });

  it('moves the time to local noon of a new date', () => {
    expect(buildRequests({ localDate: '2027-01-04' })[0].input.changes).toEqual({
      localDate: '2027-01-04',
      at: '2027-01-04T11:00:00.000Z',
    });
  });
});
