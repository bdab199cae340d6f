import {
  buildDuplicateIndex,
  buildDuplicateKeys,
  findDuplicateContact,
  isDuplicateContact,
} from '@/features/contacts/duplicates';
import { createTestContact } from '../../support/factories';

const LANDLINE = '+33465717703';

function createContact(name, phoneE164 = null, email = null) {
  return createTestContact({ name, phoneE164, email });
}

it.each([
  [
    'a shared phone and names that differ by case, accents and ligatures',
    ['Hélène Lecœur', LANDLINE],
    ['HELENE LECOEUR', LANDLINE],
  ],
  [
    'a shared email in another case',
    ['Anne Vidal', LANDLINE, 'anne@example.org'],
    ['Anne Vidal', null, 'Anne@Example.org'],
  ],
  ['the same name without details on either side', ['Anne Vidal'], ['Anne Vidal']],
  ['the same emoji as a name', ['🍕'], ['🍕']],
])('finds a duplicate in %s', (_description, left, right) => {
  expect(isDuplicateContact(createContact(...left), createContact(...right))).toBe(true);
});

it.each([
  ['a couple who share a landline', ['Anne Vidal', LANDLINE], ['Marc Vidal', LANDLINE]],
  ['namesakes with different numbers', ['Jean Martin', '+33639980011'], ['Jean Martin', '+33639980012']],
  ['namesakes of whom only one has details', ['Jean Martin', LANDLINE], ['Jean Martin']],
  ['different emoji as names', ['🍕'], ['❤️']],
])('finds two people in %s', (_description, left, right) => {
  expect(isDuplicateContact(createContact(...left), createContact(...right))).toBe(false);
});

it('returns the namesake who has the same number', () => {
  const contacts = [createContact('Jean Martin', '+33639980011'), createContact('Jean Martin', LANDLINE)];

  expect(findDuplicateContact(contacts, createContact('jean martin', LANDLINE))).toBe(contacts[1]);
});

it('finds an indexed contact by the second number of an entry', () => {
  const index = buildDuplicateIndex([createContact('Anne Vidal', LANDLINE)]);

  const keys = buildDuplicateKeys('Anne Vidal', ['+33639980011', LANDLINE]);

  expect(keys.map((key) => index.has(key))).toEqual([false, true]);
});
