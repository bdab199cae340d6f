// Without these indexes, deleting many contacts would scan every collection once for each contact.

type Index = Map<unknown, Set<string>>;
type RecordMap = ReadonlyMap<string, { id: string }>;

const indexesByRecordMap = new WeakMap<RecordMap, Map<PropertyKey, Index>>();

function addToIndex(index: Index, field: PropertyKey, record: { id: string }): void {
  const value: unknown = Reflect.get(record, field);
  index.set(value, (index.get(value) ?? new Set<string>()).add(record.id));
}

/** Returns the ids of the records whose `field` equals `value`, or once did. Builds the index on first use. */
export function getCandidateIds(records: RecordMap, field: PropertyKey, value: unknown): string[] {
  const indexes = indexesByRecordMap.get(records) ?? new Map<PropertyKey, Index>();
  let index = indexes.get(field);
  if (!index) {
    index = new Map();
    for (const record of records.values()) addToIndex(index, field, record);
    indexesByRecordMap.set(records, indexes.set(field, index));
  }
  return [...(index.get(value) ?? [])];
}

/** Must be called for each record that is set in `records`. A deletion needs no call. */
export function addToIndexes(records: RecordMap, record: { id: string }): void {
  indexesByRecordMap.get(records)?.forEach((index, field) => addToIndex(index, field, record));
}
