import type { Collection, RecordByCollection } from '../../domain/recordSet.ts';

type ColumnType = 'uuid' | 'text' | 'integer' | 'boolean' | 'date' | 'timestamptz' | 'jsonb';

/** Each collection is a table of the same name, and each field a column with its name in snake_case. */
const COLUMN_TYPES: { [C in Collection]: Record<keyof RecordByCollection[C], ColumnType> } = {
  contacts: {
    id: 'uuid',
    ownerId: 'uuid',
    name: 'text',
    phoneE164: 'text',
    email: 'text',
    segment: 'text',
    cadenceDays: 'integer',
    lastTouchAt: 'timestamptz',
    lastTouchDate: 'date',
    nextDueAt: 'date',
    notes: 'text',
    source: 'text',
    referrerContactId: 'uuid',
    greetingName: 'text',
    birthday: 'text',
    remindersPaused: 'boolean',
    consentStatus: 'text',
    consentAt: 'timestamptz',
    createdAt: 'timestamptz',
  },
  touches: {
    id: 'uuid',
    ownerId: 'uuid',
    contactId: 'uuid',
    channel: 'text',
    note: 'text',
    at: 'timestamptz',
    localDate: 'date',
    taskKind: 'text',
  },
  properties: {
    id: 'uuid',
    ownerId: 'uuid',
    sellerId: 'uuid',
    title: 'text',
    city: 'text',
    type: 'text',
    rooms: 'integer',
    price: 'integer',
    stage: 'text',
    nextFollowUpAt: 'date',
    stageChangedAt: 'timestamptz',
    stageHistory: 'jsonb',
    soldAt: 'date',
    commissionAmount: 'integer',
  },
  sequences: {
    id: 'uuid',
    ownerId: 'uuid',
    kind: 'text',
    contactId: 'uuid',
    propertyId: 'uuid',
    startAt: 'date',
    status: 'text',
  },
  leads: {
    id: 'uuid',
    ownerId: 'uuid',
    contactId: 'uuid',
    listingText: 'text',
    listedPrice: 'integer',
    sequenceId: 'uuid',
    closeReason: 'text',
    convertedAt: 'date',
    propertyId: 'uuid',
  },
  tasks: {
    id: 'uuid',
    ownerId: 'uuid',
    kind: 'text',
    contactId: 'uuid',
    sequenceId: 'uuid',
    propertyId: 'uuid',
    title: 'text',
    titleParams: 'jsonb',
    scheduledAt: 'date',
    dueAt: 'date',
    status: 'text',
    completedAt: 'date',
  },
  buyers: {
    id: 'uuid',
    ownerId: 'uuid',
    contactId: 'uuid',
    budgetMin: 'integer',
    budgetMax: 'integer',
    city: 'text',
    type: 'text',
    roomsMin: 'integer',
    financing: 'text',
    urgency: 'text',
    score: 'integer',
    archivedAt: 'timestamptz',
    createdAt: 'timestamptz',
  },
  matches: {
    id: 'uuid',
    ownerId: 'uuid',
    buyerId: 'uuid',
    propertyId: 'uuid',
    score: 'integer',
    dismissed: 'boolean',
  },
};

interface Column {
  field: string;
  name: string;
  type: ColumnType;
}

/** Returns a comma-separated SQL list with one item for each column of `collection`. */
export function formatColumnList(collection: Collection, formatColumn: (column: Column) => string): string {
  return Object.entries(COLUMN_TYPES[collection])
    .map(([field, type]) => formatColumn({ field, type, name: field.replace(/[A-Z]/g, '_$&').toLowerCase() }))
    .join(', ');
}

export function formatSelectList(collection: Collection): string {
  return formatColumnList(collection, ({ name, field }) => `${name} AS "${field}"`);
}
