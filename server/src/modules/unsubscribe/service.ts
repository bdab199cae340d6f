import { createHash } from 'node:crypto';
import type { OwnerTransaction } from '../../db/transactions.ts';
import { getEmailKey } from '../../domain/campaignAudience.ts';
import { selectContactEmails, selectUnsubscribedHashes } from './queries.ts';

/** `ownerId` is the salt, so equal hashes never reveal that two agents know the same person. */
export function hashEmail(ownerId: string, email: string): string {
  return createHash('sha256')
    .update(`${ownerId}:${getEmailKey(email)}`)
    .digest('hex');
}

/** Returns those of `emails` that have unsubscribed, as `getEmailKey` returns them. */
export async function findUnsubscribedEmails(
  transaction: OwnerTransaction,
  emails: readonly string[],
): Promise<Set<string>> {
  const keysByHash = new Map(
    emails.map((email) => [hashEmail(transaction.ownerId, email), getEmailKey(email)]),
  );
  const unsubscribedHashes = await selectUnsubscribedHashes(transaction, [...keysByHash.keys()]);
  return new Set(unsubscribedHashes.flatMap((emailHash) => keysByHash.get(emailHash) ?? []));
}

export async function listUnsubscribedEmails(transaction: OwnerTransaction): Promise<string[]> {
  return [...(await findUnsubscribedEmails(transaction, await selectContactEmails(transaction)))];
}
