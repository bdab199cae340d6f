import type { Contact } from '@domain/records';
import { compareStrings, normalizeText } from '@domain/text';

export type SearchableContact = Pick<Contact, 'name' | 'phoneE164' | 'email' | 'notes'>;

const PHONE_QUERY_PATTERN = /^[\d\s\p{Cf}\p{Pd}+()./]+$/u;

/** Records are immutable, so the result for one object never changes. */
function memoizeByContact(
  computeText: (contact: SearchableContact) => string,
): (contact: SearchableContact) => string {
  const cache = new WeakMap<SearchableContact, string>();
  return (contact) => {
    let text = cache.get(contact);
    if (text === undefined) {
      text = computeText(contact);
      cache.set(contact, text);
    }
    return text;
  };
}

export const getNameKey = memoizeByContact((contact) => normalizeText(contact.name));

/** Apostrophes are removed from the name, so that `ndiaye` finds N’Diaye as `n'diaye` does. */
const getSearchText = memoizeByContact(({ name, email, phoneE164, notes }) =>
  normalizeText([name.replace(/['’]/g, ''), email, phoneE164, notes].join(' ')),
);

/** Computes the search text ahead of a search, which otherwise computes it on demand. */
export function indexContacts(contacts: readonly SearchableContact[]): void {
  contacts.forEach(getSearchText);
}

/** Drops the trunk and international prefixes, so that `06 12 34` is found in `+33612345678`. */
function getPhoneQueryDigits(query: string): string | null {
  return PHONE_QUERY_PATTERN.test(query) ? query.replace(/\(0\)|\D/g, '').replace(/^0+/, '') : null;
}

/** Searches name, phone, email and notes, ignoring case, accents, ligatures and word order. Keeps the order of `contacts`. */
export function searchContacts<T extends SearchableContact>(
  contacts: readonly T[],
  query: string,
): readonly T[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return contacts;
  const normalizedQuery = normalizeText(trimmedQuery);
  if (normalizedQuery === '')
    return contacts.filter(
      (contact) => contact.name.includes(trimmedQuery) || contact.phoneE164?.startsWith(trimmedQuery),
    );

  const digits = getPhoneQueryDigits(trimmedQuery);
  if (digits !== null)
    return contacts.filter(
      (contact) => contact.phoneE164?.includes(digits) || getSearchText(contact).includes(normalizedQuery),
    );

  const words = normalizedQuery.split(' ');
  return contacts.filter((contact) => {
    const searchText = getSearchText(contact);
    return words.every((word) => searchText.includes(word));
  });
}

export function sortContactsByName<T extends SearchableContact>(contacts: Iterable<T>): T[] {
  return [...contacts]
    .map((contact) => ({ contact, key: getNameKey(contact) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ contact }) => contact);
}
