import { normalizeText } from '@domain/text';
import { getNameKey, type SearchableContact } from './contactSearch';

/**
 * Two people are duplicates when they have a key in common: the same normalized name, with either a shared
 * item of `details` (E.164 numbers and emails) or no details on both sides.
 */
export function buildDuplicateKeys(name: string, details: readonly string[]): string[] {
  // A name of only emoji or punctuation normalizes to an empty string.
  const nameKey = normalizeText(name) || name.trim();
  if (details.length === 0) return [nameKey];
  return details.map((detail) => `${nameKey}\n${detail.toLowerCase()}`);
}

function getContactKeys({ name, phoneE164, email }: SearchableContact): string[] {
  return buildDuplicateKeys(
    name,
    [phoneE164, email].filter((detail) => detail !== null),
  );
}

/** Returns the duplicate keys of all `contacts`, so that each look-up takes constant time. */
export function buildDuplicateIndex(contacts: Iterable<SearchableContact>): Set<string> {
  return new Set([...contacts].flatMap(getContactKeys));
}

export function isDuplicateContact(left: SearchableContact, right: SearchableContact): boolean {
  if (getNameKey(left) !== getNameKey(right)) return false;
  const rightKeys = getContactKeys(right);
  return getContactKeys(left).some((key) => rightKeys.includes(key));
}

export function findDuplicateContact<T extends SearchableContact>(
  contacts: Iterable<T>,
  candidate: SearchableContact,
): T | undefined {
  return [...contacts].find((contact) => isDuplicateContact(contact, candidate));
}
