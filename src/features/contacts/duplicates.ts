import { getNameKey, type SearchableContact } from './contactSearch';

/** A duplicate has the same name, and either shares a phone or an email or has neither on both sides. */
export function isDuplicateContact(left: SearchableContact, right: SearchableContact): boolean {
  if (getNameKey(left) !== getNameKey(right)) return false;
  const sharesPhone = left.phoneE164 !== null && left.phoneE164 === right.phoneE164;
  const sharesEmail = left.email !== null && left.email.toLowerCase() === right.email?.toLowerCase();
  const hasNoDetails = [left.phoneE164, left.email, right.phoneE164, right.email].every(
    (detail) => detail === null,
  );
  return sharesPhone || sharesEmail || hasNoDetails;
}

export function findDuplicateContact<T extends SearchableContact>(
  contacts: Iterable<T>,
  candidate: SearchableContact,
): T | undefined {
  return [...contacts].find((contact) => isDuplicateContact(contact, candidate));
}
