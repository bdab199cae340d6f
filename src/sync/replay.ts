import { getEntitlements } from '@domain/entitlements';
import { applyMutation } from '@domain/mutations/applyMutation';
import { applyAuthorizedMutation } from '@domain/mutations/authorization';
import type { RejectionCode } from '@domain/mutations/result';
import type { Mutation } from '@domain/mutations/types';
import { RecordsDraft, type Records } from '@domain/recordSet';
import type { OutboxEntry } from './Outbox';

export class MutationRejectedError extends Error {
  override name = 'MutationRejectedError';

  constructor(
    readonly code: RejectionCode,
    mutationType: string,
  ) {
    super(`mutation rejected: type=${mutationType}, code=${code}`);
  }
}

/** Applies the mutations of a new user action, all or none. */
export function applyNewMutations(records: Records, mutations: readonly Mutation[]): Records {
  const draft = new RecordsDraft(records);
  for (const mutation of mutations) {
    const entitlements = getEntitlements(records.profile, mutation.occurredAt);
    const result = applyAuthorizedMutation(
      draft.records,
      mutation,
      entitlements,
      draft.records.contacts.size,
    );
    if (!result.ok) throw new MutationRejectedError(result.code, mutation.type);
    draft.applyChanges(result.changes);
  }
  return draft.records;
}

/** Applies pending entries over the server's records, skipping the mutations that the domain rejects. */
export function replayEntries(records: Records, entries: readonly OutboxEntry[]): Records {
  const draft = new RecordsDraft(records);
  for (const mutation of entries.flatMap((entry) => entry.mutations)) {
    const result = applyMutation(draft.records, mutation);
    if (result.ok) draft.applyChanges(result.changes);
  }
  return draft.records;
}
