import { shallow } from 'zustand/vanilla/shallow';
import type { SyncApi } from '@/api/syncApi';
import type { ApiSchema } from '@/api/types';
import type { RejectionCode } from '@domain/mutations/result';
import {
  COLLECTIONS,
  createRecords,
  deleteRecord,
  putRecord,
  RecordsDraft,
  type Change,
} from '@domain/recordSet';
import { splitIntoBatches } from './batches';
import type { OutboxEntry } from './Outbox';
import type { Snapshot } from './RecordCache';

export interface PushOutcome {
  appliedEntries: OutboxEntry[];
  /** Each holds only its rejected mutations. */
  rejectedEntries: OutboxEntry[];
}

export async function pushEntries(api: SyncApi, entries: OutboxEntry[]): Promise<PushOutcome> {
  const rejectionCodes = new Map<string, RejectionCode>();
  for (const batch of splitIntoBatches(entries.flatMap((entry) => entry.mutations))) {
    for (const { id, code } of await api.pushMutations(batch)) {
      if (code !== undefined && code !== 'already_applied') rejectionCodes.set(id, code);
    }
  }

  const outcome: PushOutcome = { appliedEntries: [], rejectedEntries: [] };
  for (const entry of entries) {
    const mutations = entry.mutations.filter(({ id }) => rejectionCodes.has(id));
    const rejectionCode = mutations[0] && rejectionCodes.get(mutations[0].id);
    if (rejectionCode) outcome.rejectedEntries.push({ ...entry, mutations, rejectionCode });
    else outcome.appliedEntries.push(entry);
  }
  return outcome;
}

export interface PullOutcome {
  snapshot: Snapshot;
  changes: Change[];
  isFullPull: boolean;
}

function listPageChanges(page: ApiSchema<'PullResponse'>): Change[] {
  return [
    ...page.deletions.map(({ collection, id }) => deleteRecord(collection, id)),
    ...COLLECTIONS.flatMap((collection) =>
      page.records[collection].map((record) => putRecord(collection, record)),
    ),
  ];
}

/** Reads every page after `previousSnapshot`. Unchanged collections keep their identity, so screens do not re-render. */
export async function pullSnapshot(api: SyncApi, previousSnapshot: Snapshot | null): Promise<PullOutcome> {
  let lastPage = await api.pullChanges(previousSnapshot?.cursor ?? null);
  let pages = [lastPage];
  while (lastPage.hasMore) {
    lastPage = await api.pullChanges(lastPage.cursor);
    pages = lastPage.resetRequired ? [lastPage] : [...pages, lastPage];
  }

  const { profile, cursor } = lastPage;
  const isFullPull = previousSnapshot === null || pages.some((page) => page.resetRequired);
  const draft = new RecordsDraft(isFullPull ? createRecords(profile) : previousSnapshot.records);
  const changes = pages.flatMap(listPageChanges);
  if (!shallow(profile, draft.records.profile)) changes.push({ kind: 'profile', profile });
  draft.applyChanges(changes);
  return { snapshot: { records: draft.records, cursor }, changes, isFullPull };
}
