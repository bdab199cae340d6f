import { getNameKey, type SearchableContact } from '@/features/contacts/contactSearch';
import { isDuplicateContact } from '@/features/contacts/duplicates';
import type { Contact } from '@domain/records';

/** Strongest first. */
const SIMILARITIES = ['duplicate', 'phone', 'email', 'name'] as const;

type Similarity = (typeof SIMILARITIES)[number];

export interface SimilarContact {
  contact: Contact;
  similarity: Similarity;
}

/** Returns the contact that is most likely the same person as `candidate`, or null. */
export function findSimilarContact(
  contacts: readonly Contact[],
  candidate: SearchableContact,
): SimilarContact | null {
  const { phoneE164 } = candidate;
  const email = candidate.email?.toLowerCase();
  const nameKey = getNameKey(candidate);
  const predicates: Record<Similarity, (contact: Contact) => boolean> = {
    duplicate: (contact) => nameKey !== '' && isDuplicateContact(contact, candidate),
    phone: (contact) => phoneE164 !== null && contact.phoneE164 === phoneE164,
    email: (contact) => email !== undefined && contact.email?.toLowerCase() === email,
    // The same name with two different numbers is two people.
    name: (contact) =>
      nameKey !== '' && getNameKey(contact) === nameKey && (phoneE164 === null || contact.phoneE164 === null),
  };
  for (const similarity of SIMILARITIES) {
    const contact = contacts.find(predicates[similarity]);
    if (contact) return { contact, similarity };
  }
  return null;
}
