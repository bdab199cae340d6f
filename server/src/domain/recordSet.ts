import { addToIndexes, getCandidateIds } from './fieldIndexes.ts';
import type { Buyer, Contact, Lead, Match, Profile, Property, Sequence, Task, Touch } from './records.ts';

export const COLLECTIONS = [
  'contacts',
  'touches',
  'properties',
  'leads',
  'sequences',
  'tasks',
  'buyers',
  'matches',
] as const;

export type Collection = (typeof COLLECTIONS)[number];

export interface RecordByCollection {
  contacts: Contact;
  touches: Touch;
  properties: Property;
  leads: Lead;
  sequences: Sequence;
  tasks: Task;
  buyers: Buyer;
  matches: Match;
}

export type AnyRecord = RecordByCollection[Collection];

export type RecordLists = { [C in Collection]: RecordByCollection[C][] };

/** One owner's profile and records, each collection keyed by id. */
export type Records = { profile: Profile } & {
  [C in Collection]: ReadonlyMap<string, RecordByCollection[C]>;
};

export interface Deletion {
  collection: Collection;
  id: string;
}

export type Change =
  | { kind: 'profile'; profile: Profile }
  | { kind: 'put'; collection: Collection; record: AnyRecord }
  | ({ kind: 'delete' } & Deletion);

export function putRecord<C extends Collection>(collection: C, record: RecordByCollection[C]): Change {
  return { kind: 'put', collection, record };
}

export function deleteRecord(collection: Collection, id: string): Change {
  return { kind: 'delete', collection, id };
}

export function deleteRecords(collection: Collection, records: readonly AnyRecord[]): Change[] {
  return records.map((record) => deleteRecord(collection, record.id));
}

/** Returns the records whose `field` equals `value`. */
export function filterByField<T extends AnyRecord, F extends keyof T>(
  records: ReadonlyMap<string, T>,
  field: F,
  value: T[F],
): T[] {
  return getCandidateIds(records, field, value).flatMap((id) => {
    const record = records.get(id);
    return record && record[field] === value ? [record] : [];
  });
}

/** Looks up a nullable reference. */
export function findRecord<T>(records: ReadonlyMap<string, T>, id: string | null | undefined): T | null {
  return id ? (records.get(id) ?? null) : null;
}

function indexById<T extends AnyRecord>(records: readonly T[] = []): Map<string, T> {
  const recordsById = new Map<string, T>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

export function createRecords(profile: Profile, lists: Partial<RecordLists> = {}): Records {
  return {
    profile,
    contacts: indexById(lists.contacts),
    touches: indexById(lists.touches),
    properties: indexById(lists.properties),
    leads: indexById(lists.leads),
    sequences: indexById(lists.sequences),
    tasks: indexById(lists.tasks),
    buyers: indexById(lists.buyers),
    matches: indexById(lists.matches),
  };
}

/** Accumulates changes without modifying the base records. Each collection is copied once, on its first change. */
export class RecordsDraft {
  records: Records;
  private readonly copies = new Map<Collection, Map<string, AnyRecord>>();

  constructor(baseRecords: Records) {
    this.records = baseRecords;
  }

  applyChanges(changes: readonly Change[]): void {
    for (const change of changes) {
      if (change.kind === 'profile') this.records = { ...this.records, profile: change.profile };
      else if (change.kind === 'put') this.setRecord(change.collection, change.record);
      else this.getCopy(change.collection).delete(change.id);
    }
  }

  private setRecord(collection: Collection, record: AnyRecord): void {
    addToIndexes(this.getCopy(collection).set(record.id, record), record);
  }

  private getCopy(collection: Collection): Map<string, AnyRecord> {
    let copy = this.copies.get(collection);
    if (!copy) {
      copy = new Map<string, AnyRecord>(this.records[collection]);
      this.copies.set(collection, copy);
      this.records = { ...this.records, [collection]: copy };
    }
    return copy;
  }
}
