import { findSimilarContact } from '@/features/network/similarContacts';
import { createTestContact } from '../../support/factories';

const LANDLINE = '+33472000000';
const contact = createTestContact({ name: 'Anne Vidal', phoneE164: LANDLINE, email: 'vidal@example.org' });

function createCandidate(fields) {
  return { name: '', phoneE164: null, email: null, notes: '', ...fields };
}

it.each([
  ['duplicate', { name: 'anne VIDAL', phoneE164: LANDLINE }],
  ['phone', { name: 'Marc Vidal', phoneE164: LANDLINE }],
  ['email', { name: 'Marc Vidal', email: 'Vidal@Example.org' }],
  ['name', { name: 'Anne Vidal' }],
])('reports the similarity %s for %j', (similarity, fields) => {
  expect(findSimilarContact([contact], createCandidate(fields))).toEqual({ contact, similarity });
});

it('treats the same name with another number as another person', () => {
  expect(
    findSimilarContact([contact], createCandidate({ name: 'Anne Vidal', phoneE164: '+33612345678' })),
  ).toBeNull();
});

it('prefers a duplicate to someone who shares the landline', () => {
  const contacts = [createTestContact({ name: 'Marc Vidal', phoneE164: LANDLINE }), contact];

  const match = findSimilarContact(contacts, createCandidate({ name: 'Anne Vidal', phoneE164: LANDLINE }));

  expect(match.contact.name).toBe('Anne Vidal');
});

it('does not match an empty form with a name that has no letters', () => {
  expect(
    findSimilarContact([createTestContact({ name: '❤️', phoneE164: null })], createCandidate()),
  ).toBeNull();
});
