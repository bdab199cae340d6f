import { z } from 'zod';
import { STATUS_BY_REJECTION_CODE, type RejectionCode } from '@domain/mutations/result';
import type { Mutation } from '@domain/mutations/types';
import { splitIntoBatches } from './batches';
import type { UserStorage } from './UserStorage';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'outbox/';

/** The mutations of one user action. An action too large for one storage value takes consecutive entries. */
export interface OutboxEntry {
  sequenceNumber: number;
  mutations: Mutation[];
  /** Null while the entry is pending. A rejected entry keeps only its rejected mutations, with the first one's code. */
  rejectionCode: RejectionCode | 'unreadable_entry' | null;
}

function getEntryKey(entry: OutboxEntry): string {
  return KEY_PREFIX + entry.sequenceNumber;
}

/** The server validates each mutation's `input`. */
const storedEntrySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  mutations: z.array(
    z.object({
      id: z.string(),
      type: z.string(),
      occurredAt: z.string(),
      localDate: z.string(),
      input: z.looseObject({}),
    }),
  ),
  rejectionCode: z.enum(Object.keys(STATUS_BY_REJECTION_CODE)).nullable(),
});

/** A value that is corrupt or of another format is never replayed or sent. It stays stored until it is discarded. */
function parseEntry(sequenceNumber: number, value: string | null): OutboxEntry {
  try {
    const { mutations, rejectionCode } = storedEntrySchema.parse(JSON.parse(value ?? ''));
    return { sequenceNumber, mutations, rejectionCode } as OutboxEntry;
  } catch {
    return { sequenceNumber, mutations: [], rejectionCode: 'unreadable_entry' };
  }
}

/** The durable queue of unsynced writes. `entries` changes only after the storage operation succeeds. */
export class Outbox {
  /** In submission order. */
  entries: OutboxEntry[] = [];
  private nextSequenceNumber = 1;

  constructor(private readonly storage: UserStorage) {}

  async loadEntries(): Promise<void> {
    const items = await this.storage.readItems(KEY_PREFIX);
    this.setEntries([...items].map(([key, value]) => parseEntry(Number(key), value)));
    this.nextSequenceNumber = (this.entries.at(-1)?.sequenceNumber ?? 0) + 1;
  }

  getPendingEntries(): OutboxEntry[] {
    return this.entries.filter((entry) => entry.rejectionCode === null);
  }

  getRejectedEntries(): OutboxEntry[] {
    return this.entries.filter((entry) => entry.rejectionCode !== null);
  }

  async appendMutations(mutations: Mutation[]): Promise<OutboxEntry[]> {
    const entries = splitIntoBatches(mutations).map((batch) => ({
      sequenceNumber: this.nextSequenceNumber++,
      mutations: batch,
      rejectionCode: null,
    }));
    await this.saveEntries(entries);
    return entries;
  }

  /** Adds `entries`, or replaces those with the same sequence numbers. */
  async saveEntries(entries: OutboxEntry[]): Promise<void> {
    await this.storage.writeItems(
      entries.map((entry) => [
        getEntryKey(entry),
        JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry }),
      ]),
    );
    this.setEntries([...this.excludeEntries(entries), ...entries]);
  }

  async removeEntries(entries: OutboxEntry[]): Promise<void> {
    await this.storage.removeItems(entries.map(getEntryKey));
    this.setEntries(this.excludeEntries(entries));
  }

  private excludeEntries(excludedEntries: OutboxEntry[]): OutboxEntry[] {
    const sequenceNumbers = new Set(excludedEntries.map((entry) => entry.sequenceNumber));
    return this.entries.filter((entry) => !sequenceNumbers.has(entry.sequenceNumber));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  }
}
