import { countOverdueContacts, parseSegment, sortContacts } from '@/features/network/contactList';
import { createTestContact, TEST_DATE } from '../../support/factories';

function sortNamesByDueDate(fieldsList) {
  return sortContacts(fieldsList.map(createTestContact), 'dueDate').map(({ name }) => name);
}

describe('sortContacts by due date', () => {
  it('puts the earliest date first', () => {
    const names = sortNamesByDueDate([
      { name: 'Anne', nextDueAt: '2027-02-01' },
      { name: 'Zoé', nextDueAt: '2026-12-31' },
    ]);

    expect(names).toEqual(['Zoé', 'Anne']);
  });

  it('orders equal dates by name', () => {
    expect(sortNamesByDueDate([{ name: 'Zoé' }, { name: 'Émile' }])).toEqual(['Émile', 'Zoé']);
  });

  it.each([{ remindersPaused: true }, { consentStatus: 'refused' }])(
    'puts a contact with %j last',
    (fields) => {
      const names = sortNamesByDueDate([
        { name: 'Anne', nextDueAt: '2026-01-01', ...fields },
        { name: 'Zoé' },
      ]);

      expect(names).toEqual(['Zoé', 'Anne']);
    },
  );
});

describe('countOverdueContacts', () => {
  it.each([
    [1, { nextDueAt: '2027-01-07' }],
    [0, { nextDueAt: '2027-01-08' }],
    [0, { nextDueAt: '2027-01-07', remindersPaused: true }],
    [0, { nextDueAt: '2027-01-07', consentStatus: 'refused' }],
  ])('counts %i on 8 January for %j', (expected, fields) => {
    expect(countOverdueContacts([createTestContact(fields)], TEST_DATE)).toBe(expected);
  });
});

it('ignores an unknown segment parameter', () => {
  expect(parseSegment('friends')).toBeUndefined();
});
