import type { Contact, Segment } from './records.ts';
import { compareStrings, normalizeText } from './text.ts';

/** Why a contact cannot receive a campaign. */
export const BLOCK_REASONS = ['no_email', 'unsubscribed', 'refused', 'duplicate'] as const;

export type BlockReason = (typeof BLOCK_REASONS)[number];

export type AudienceContact = Pick<Contact, 'id' | 'name' | 'email' | 'segment' | 'consentStatus'>;

export interface AudienceEntry<C extends AudienceContact = Contact> {
  contact: C;
  blockReason: BlockReason | null;
}

/** Sets of addresses, as `getEmailKey` returns them. */
type BlockedEmails = Record<Exclude<BlockReason, 'no_email'>, ReadonlySet<string>>;

export function getEmailKey(email: string): string {
  return email.toLowerCase();
}

export function getBlockReason(email: string | null, blockedEmails: BlockedEmails): BlockReason | null {
  if (email === null) return 'no_email';
  const emailKey = getEmailKey(email);
  if (blockedEmails.unsubscribed.has(emailKey)) return 'unsubscribed';
  if (blockedEmails.refused.has(emailKey)) return 'refused';
  return blockedEmails.duplicate.has(emailKey) ? 'duplicate' : null;
}

/** A refusal covers the address, also where another contact has the same one. */
export function collectRefusedEmails(contacts: readonly AudienceContact[]): Set<string> {
  return new Set(
    contacts.flatMap(({ email, consentStatus }) =>
      consentStatus === 'refused' && email !== null ? getEmailKey(email) : [],
    ),
  );
}

function sortByNameAndId<C extends AudienceContact>(contacts: readonly C[]): C[] {
  return contacts
    .map((contact) => ({ contact, nameKey: normalizeText(contact.name) }))
    .sort(
      (left, right) =>
        compareStrings(left.nameKey, right.nameKey) || compareStrings(left.contact.id, right.contact.id),
    )
    .map(({ contact }) => contact);
}

/**
 * Returns the contacts of `segment` in name order. Of those who share an address, the first receives the
 * campaign. `contacts` must also hold the refused contacts of the other segments.
 */
export function buildAudience<C extends AudienceContact>(
  contacts: readonly C[],
  segment: Segment,
  unsubscribedEmails: ReadonlySet<string>,
): AudienceEntry<C>[] {
  const blockedEmails = {
    unsubscribed: unsubscribedEmails,
    refused: collectRefusedEmails(contacts),
    duplicate: new Set<string>(),
  };
  return sortByNameAndId(contacts.filter((contact) => contact.segment === segment)).map((contact) => {
    const blockReason = getBlockReason(contact.email, blockedEmails);
    if (contact.email !== null) blockedEmails.duplicate.add(getEmailKey(contact.email));
    return { contact, blockReason };
  });
}

export function selectRecipients<C extends AudienceContact>(
  audience: readonly AudienceEntry<C>[],
  excludedContactIds: readonly string[],
): C[] {
  const excludedIds = new Set(excludedContactIds);
  return audience
    .filter(({ contact, blockReason }) => blockReason === null && !excludedIds.has(contact.id))
    .map(({ contact }) => contact);
}
