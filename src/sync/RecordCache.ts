import type { Profile } from '@domain/records';
import {
  COLLECTIONS,
  createRecords,
  type AnyRecord,
  type Change,
  type Collection,
  type Records,
} from '@domain/recordSet';
import { StorageError, type UserStorage } from './UserStorage';

const FORMAT_VERSION = 1;
/** Chunks keep the write for one change small. */
const CHUNK_COUNT = 64;
/** Android cannot read back a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 600_000;
const KEY_PREFIX = 'cache/';
const METADATA_KEY = 'metadata';

/** The server's records as of `cursor`. */
export interface Snapshot {
  records: Records;
  cursor: string;
}

interface Metadata {
  formatVersion: number;
  cursor: string;
  profile: Profile;
}

function getChunkIndex(id: string): number {
  return parseInt(id.slice(-2), 16) % CHUNK_COUNT;
}

function parseItem<T>(items: Map<string, string | null>, key: string): T {
  try {
    return JSON.parse(items.get(key) ?? '');
  } catch {
    throw new StorageError(`cache item is corrupt: key=${key}`);
  }
}

/** Returns one JSON array, or several when very long notes make the chunk too large for one value. */
function serializeChunk(records: AnyRecord[]): string[] {
  const value = JSON.stringify(records);
  if (value.length <= MAX_VALUE_LENGTH || records.length === 1) return [value];
  const middleIndex = Math.floor(records.length / 2);
  return [records.slice(0, middleIndex), records.slice(middleIndex)].flatMap(serializeChunk);
}

function groupIntoChunks(records: Iterable<AnyRecord>, chunkIndexes: Set<number>): Map<number, AnyRecord[]> {
  const chunks = new Map([...chunkIndexes].map((index): [number, AnyRecord[]] => [index, []]));
  for (const record of records) chunks.get(getChunkIndex(record.id))?.push(record);
  return chunks;
}

/** Stores the last pulled snapshot. It can always be rebuilt by a full pull. */
export class RecordCache {
  private readonly dirtyChunks = new Map<Collection, Set<number>>();
  /** The keys of the chunks that are stored in several values. */
  private readonly splitChunkKeys = new Set<string>();
  private isReplacementPending = false;

  constructor(private readonly storage: UserStorage) {}

  /** Returns null when there is no complete cache of this format. Rejects when an item is unreadable. */
  async loadSnapshot(): Promise<Snapshot | null> {
    const items = await this.storage.readItems(KEY_PREFIX);
    if (!items.has(METADATA_KEY)) return null;
    const { formatVersion, cursor, profile } = parseItem<Metadata>(items, METADATA_KEY);
    if (formatVersion !== FORMAT_VERSION) return null;
    const keys = [...items.keys()];
    for (const key of keys) {
      if (key.endsWith('/1')) this.splitChunkKeys.add(KEY_PREFIX + key.slice(0, -1));
    }
    const lists = COLLECTIONS.map((collection) => [
      collection,
      keys
        .filter((key) => key.startsWith(`${collection}/`))
        .flatMap((key) => parseItem<AnyRecord[]>(items, key)),
    ]);
    return { cursor, records: createRecords(profile, Object.fromEntries(lists)) };
  }

  /**
   * Writes the chunks that `changes` affect, then the cursor, so an interrupted save only repeats a pull.
   * After a failure, the next call also writes the chunks of this one.
   */
  async saveSnapshot(
    { records, cursor }: Snapshot,
    changes: readonly Change[],
    isFullPull: boolean,
  ): Promise<void> {
    this.markChunksDirty(changes);
    this.isReplacementPending ||= isFullPull;
    if (this.isReplacementPending) await this.removeSnapshot();
    for (const [collection, chunkIndexes] of this.dirtyChunks) {
      await this.writeChunks(collection, groupIntoChunks(records[collection].values(), chunkIndexes));
    }
    const metadata: Metadata = { formatVersion: FORMAT_VERSION, cursor, profile: records.profile };
    await this.storage.writeItem(KEY_PREFIX + METADATA_KEY, JSON.stringify(metadata));
    this.dirtyChunks.clear();
    this.isReplacementPending = false;
  }

  removeSnapshot(): Promise<void> {
    return this.removeChunks(KEY_PREFIX);
  }

  private async writeChunks(collection: Collection, chunks: Map<number, AnyRecord[]>): Promise<void> {
    const items: [string, string][] = [];
    for (const [chunkIndex, chunk] of chunks) {
      const chunkKey = `${KEY_PREFIX}${collection}/${chunkIndex}/`;
      const values = serializeChunk(chunk);
      if (values.length > 1) this.splitChunkKeys.add(chunkKey);
      if (this.splitChunkKeys.has(chunkKey)) await this.removeChunks(chunkKey);
      values.forEach((value, partIndex) => items.push([chunkKey + partIndex, value]));
    }
    await this.storage.writeItems(items);
  }

  /** Removes the metadata first, so that an interruption leaves no cache rather than an incomplete one. */
  private async removeChunks(keyPrefix: string): Promise<void> {
    await this.storage.removeItems([KEY_PREFIX + METADATA_KEY]);
    await this.storage.removeItemsWithPrefix(keyPrefix);
  }

  private markChunksDirty(changes: readonly Change[]): void {
    for (const change of changes) {
      if (change.kind === 'profile') continue;
      const chunkIndexes = this.dirtyChunks.get(change.collection) ?? new Set();
      this.dirtyChunks.set(
        change.collection,
        chunkIndexes.add(getChunkIndex(change.kind === 'put' ? change.record.id : change.id)),
      );
    }
  }
}
