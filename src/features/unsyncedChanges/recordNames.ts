import type { Mutation } from '@domain/mutations/types';
import type { Records } from '@domain/recordSet';

/** Returns the name of the contact or property that a record of any collection is about. */
export type FindRecordName = (id: string | null) => string | null;

/** A record either has a name, or takes that of the record it belongs to. */
type NameSource = { name: string } | { parentId: string | null };

function findNameSource(records: Records, id: string): NameSource | undefined {
  const name = records.contacts.get(id)?.name ?? records.properties.get(id)?.title;
  if (name !== undefined) return { name };
  const task = records.tasks.get(id);
  if (task) return { parentId: task.contactId ?? task.propertyId };
  const record = records.touches.get(id) ?? records.leads.get(id) ?? records.buyers.get(id);
  return record && { parentId: record.contactId };
}

function listCreatedRecords({ type, input }: Mutation): [id: string, NameSource][] {
  switch (type) {
    case 'contact.create':
      return [[input.id, { name: input.name }]];
    case 'property.create':
      return [[input.id, { name: input.title }]];
    case 'lead.convert':
      return [[input.propertyId, { name: input.title }]];
    case 'property.markSold':
      return input.taskIds.map((id) => [id, { parentId: input.id }]);
    case 'lead.create':
      return [input.id, ...input.taskIds].map((id) => [id, { parentId: input.contactId }]);
    case 'touch.create':
    case 'buyer.create':
      return [[input.id, { parentId: input.contactId }]];
    default:
      return [];
  }
}

/** Looks in each of `recordSets`, then in `mutations`, where a record whose creation was rejected still exists. */
export function createRecordNameFinder(recordSets: Records[], mutations: Mutation[]): FindRecordName {
  const createdRecords = new Map(mutations.flatMap(listCreatedRecords));

  return function findRecordName(id): string | null {
    if (id === null) return null;
    const source =
      recordSets.map((records) => findNameSource(records, id)).find(Boolean) ?? createdRecords.get(id);
    if (!source) return null;
    return 'name' in source ? source.name : findRecordName(source.parentId);
  };
}
