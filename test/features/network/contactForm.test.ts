import {
  buildCreateContactRequests,
  buildUpdateContactRequests,
  createContactFormSchema,
  createEmptyFormInput,
  createFormInput,
} from '@/features/network/contactForm';
import {
  applyTestMutations,
  createTestContact,
  createTestMutation,
  createTestRecords,
  TEST_DATE,
} from '../../support/factories';

const schema = createContactFormSchema('FR');

function parseNewContact(fields) {
  return schema.safeParse({ ...createEmptyFormInput('partner'), name: 'Maëlle Garnier', ...fields });
}

function saveNewContact(fields) {
  const requests = buildCreateContactRequests('contact-id', parseNewContact(fields).data, TEST_DATE);
  const mutations = requests.map(({ type, input }) => createTestMutation(type, input));
  return applyTestMutations(createTestRecords(), mutations).contacts.get('contact-id');
}

describe('validation', () => {
  it.each([
    ['a blank name', { name: '  ' }, 'Fill in this field.'],
    ['a long name', { name: 'a'.repeat(201) }, 'Use 200 characters or fewer.'],
    ['long notes', { notes: 'a'.repeat(10_001) }, 'Use 10,000 characters or fewer.'],
    ['an incomplete email', { email: 'maelle@' }, 'Enter one email address. Example: marie@example.org'],
  ])('rejects %s', (_description, fields, message) => {
    expect(parseNewContact(fields).error.issues).toMatchObject([{ message }]);
  });

  it('converts blank optional fields to null', () => {
    const { data } = parseNewContact({ phoneE164: ' ', email: '', greetingName: ' ' });

    expect(data).toMatchObject({ phoneE164: null, email: null, greetingName: null });
  });
});

describe('a new contact', () => {
  it('is due today', () => {
    expect(saveNewContact().nextDueAt).toBe('2027-01-08');
  });

  it('is due one cadence after lastTouchDate', () => {
    expect(saveNewContact({ lastTouchDate: '2027-01-01' }).nextDueAt).toBe('2027-02-15');
  });

  it('applies a custom cadence to lastTouchDate', () => {
    expect(saveNewContact({ lastTouchDate: '2027-01-01', cadenceDays: 10 }).nextDueAt).toBe('2027-01-11');
  });
});

describe('an edited contact', () => {
  const contact = createTestContact({
    email: 'marc@example.org',
    referrerContactId: 'referrer-id',
    birthday: '02-29',
    cadenceDays: 20,
  });

  function buildRequests(fields) {
    return buildUpdateContactRequests(contact, schema.parse({ ...createFormInput(contact), ...fields }));
  }

  it('sends nothing when no field changed', () => {
    expect(buildRequests()).toEqual([]);
  });

  it('sends only the changed field', () => {
    expect(buildRequests({ notes: 'Prefers mornings' })).toEqual([
      { type: 'contact.update', input: { id: contact.id, changes: { notes: 'Prefers mornings' } } },
    ]);
  });

  it('sends null for cleared fields', () => {
    const [request] = buildRequests({ phoneE164: '', referrer: null });

    expect(request.input.changes).toEqual({ phoneE164: null, referrerContactId: null });
  });
});
