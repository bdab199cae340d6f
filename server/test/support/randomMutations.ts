// Shared by the server's and the app's tests.
import { SeededRandom } from '../../dev/seed/SeededRandom.ts';
import { addDays } from '../../src/domain/dates.ts';
import { applyMutation } from '../../src/domain/mutations/applyMutation.ts';
import { STATUS_BY_REJECTION_CODE } from '../../src/domain/mutations/result.ts';
import {
  CHANNELS,
  CLOSE_REASONS,
  CONSENT_STATUSES,
  FINANCING_STATUSES,
  PROPERTY_TYPES,
  SEGMENTS,
  STAGES,
  URGENCIES,
} from '../../src/domain/records.ts';
import { RecordsDraft } from '../../src/domain/recordSet.ts';
import { TEST_DATE } from './factories.ts';

/** Drawing from these ids produces references to missing records, collisions, and ids created again after deletion. */
const REUSED_IDS = ['00000000-0000-4000-8000-00000000000a', '00000000-0000-4000-8000-00000000000b'];
const REUSED_ID_PERCENTAGE = 8;
const TEXTS = ['Lyon', 'Hélène Lecœur', 'O’Brien "Bob" \\ 🏡', 'Rue du Mail'];
const UNSOLD_STAGES = STAGES.filter((stage) => stage !== 'sold');

/** Generates field values. References mostly name a record of `records`. */
class FieldGenerator {
  constructor(random, records) {
    this.random = random;
    this.records = records;
  }

  pickItem(items) {
    return this.random.pickItem(items);
  }

  pickId(collection) {
    const ids = [...this.records[collection].keys()].sort();
    return this.pickItem(
      ids.length === 0 || this.random.generateBoolean(REUSED_ID_PERCENTAGE) ? REUSED_IDS : ids,
    );
  }

  pickNullableId(collection) {
    return this.random.generateBoolean(80) ? this.pickId(collection) : null;
  }

  pickFields(fields) {
    return Object.fromEntries(Object.entries(fields).filter(() => this.random.generateBoolean(50)));
  }

  generateId() {
    return this.random.generateBoolean(REUSED_ID_PERCENTAGE)
      ? this.pickItem(REUSED_IDS)
      : this.random.generateId();
  }

  generateAmount() {
    return this.random.generateInteger(1, 50) * 10_000;
  }

  generateDate() {
    return addDays(TEST_DATE, this.random.generateInteger(-12, 4) * 5);
  }

  generateTimestamp(date = this.generateDate()) {
    return `${date}T${this.random.generateInteger(10, 19)}:${this.random.generateInteger(10, 59)}:00.250Z`;
  }

  generateContactChanges() {
    return this.pickFields({
      notes: this.pickItem(TEXTS),
      segment: this.pickItem(SEGMENTS),
      cadenceDays: this.pickItem([null, 7, 60]),
      referrerContactId: this.pickNullableId('contacts'),
      remindersPaused: this.pickItem([true, false]),
      consentStatus: this.pickItem(CONSENT_STATUSES),
    });
  }

  generateTouchFields() {
    const localDate = this.generateDate();
    return {
      channel: this.pickItem(CHANNELS),
      note: this.pickItem(TEXTS),
      at: this.generateTimestamp(localDate),
      localDate,
    };
  }

  generatePropertyDetails() {
    return {
      title: this.pickItem(TEXTS),
      city: this.pickItem(TEXTS),
      type: this.pickItem(PROPERTY_TYPES),
      rooms: this.random.generateInteger(0, 6),
      price: this.generateAmount(),
    };
  }

  generateListing() {
    return { listingText: this.pickItem(TEXTS), listedPrice: this.generateAmount() };
  }

  generateBuyerCriteria() {
    return this.pickFields({
      budgetMin: this.generateAmount(),
      budgetMax: this.generateAmount(),
      city: this.pickItem(TEXTS),
      financing: this.pickItem(FINANCING_STATUSES),
      urgency: this.pickItem(URGENCIES),
    });
  }

  generateSequenceIds(stepCount) {
    const laterTaskIds = Array.from({ length: stepCount - 1 }, () => this.random.generateId());
    return { sequenceId: this.generateId(), taskIds: [this.generateId(), ...laterTaskIds] };
  }

  generateCompletion(collection) {
    return {
      id: this.pickId(collection),
      contactId: this.pickNullableId('contacts'),
      touchId: this.generateId(),
      channel: this.pickItem(CHANNELS),
    };
  }
}

const INPUT_GENERATORS = {
  'profile.update': (fields) => ({
    changes: fields.pickFields({
      displayName: fields.pickItem(TEXTS),
      yearlyTarget: fields.generateAmount(),
    }),
  }),
  'contact.create': (fields) => ({
    id: fields.generateId(),
    name: fields.pickItem(TEXTS),
    segment: 'prospect',
    source: 'manual',
    nextDueAt: fields.generateDate(),
    ...fields.generateContactChanges(),
  }),
  'contact.update': (fields) => ({ id: fields.pickId('contacts'), changes: fields.generateContactChanges() }),
  'contact.snooze': (fields) => ({ id: fields.pickId('contacts'), dueAt: fields.generateDate() }),
  'contact.delete': (fields) => ({ id: fields.pickId('contacts') }),
  'touch.create': (fields) => ({
    id: fields.generateId(),
    contactId: fields.pickId('contacts'),
    ...fields.generateTouchFields(),
  }),
  'touch.update': (fields) => ({
    id: fields.pickId('touches'),
    changes: fields.pickFields(fields.generateTouchFields()),
  }),
  'touch.delete': (fields) => ({ id: fields.pickId('touches') }),
  'property.create': (fields) => ({
    id: fields.generateId(),
    sellerId: fields.pickNullableId('contacts'),
    stage: fields.pickItem(UNSOLD_STAGES),
    ...fields.generatePropertyDetails(),
  }),
  'property.update': (fields) => ({
    id: fields.pickId('properties'),
    changes: fields.pickFields({
      sellerId: fields.pickNullableId('contacts'),
      ...fields.generatePropertyDetails(),
    }),
  }),
  'property.changeStage': (fields) => ({
    id: fields.pickId('properties'),
    stage: fields.pickItem(UNSOLD_STAGES),
  }),
  'property.markSold': (fields) => ({
    id: fields.pickId('properties'),
    soldAt: fields.generateDate(),
    commissionAmount: fields.generateAmount(),
    ...fields.generateSequenceIds(3),
  }),
  'property.snooze': (fields) => ({ id: fields.pickId('properties'), dueAt: fields.generateDate() }),
  'property.completeFollowUp': (fields) => fields.generateCompletion('properties'),
  'property.delete': (fields) => ({ id: fields.pickId('properties') }),
  'lead.create': (fields) => ({
    id: fields.generateId(),
    contactId: fields.pickId('contacts'),
    ...fields.pickFields({ startAt: fields.generateDate() }),
    ...fields.generateListing(),
    ...fields.generateSequenceIds(7),
  }),
  'lead.update': (fields) => ({
    id: fields.pickId('leads'),
    changes: fields.pickFields(fields.generateListing()),
  }),
  'lead.convert': (fields) => ({
    id: fields.pickId('leads'),
    propertyId: fields.generateId(),
    ...fields.generatePropertyDetails(),
  }),
  'lead.close': (fields) => ({ id: fields.pickId('leads'), closeReason: fields.pickItem(CLOSE_REASONS) }),
  'lead.delete': (fields) => ({ id: fields.pickId('leads') }),
  'task.complete': (fields) => fields.generateCompletion('tasks'),
  'task.snooze': (fields) => ({ id: fields.pickId('tasks'), dueAt: fields.generateDate() }),
  'task.skip': (fields) => ({ id: fields.pickId('tasks') }),
  'buyer.create': (fields) => ({
    id: fields.generateId(),
    contactId: fields.pickId('contacts'),
    ...fields.generateBuyerCriteria(),
  }),
  'buyer.update': (fields) => ({
    id: fields.pickId('buyers'),
    changes: {
      ...fields.generateBuyerCriteria(),
      ...fields.pickFields({ archivedAt: fields.generateTimestamp() }),
    },
  }),
  'buyer.delete': (fields) => ({ id: fields.pickId('buyers') }),
  'match.setDismissed': (fields) => ({
    id: fields.generateId(),
    buyerId: fields.pickId('buyers'),
    propertyId: fields.pickId('properties'),
    dismissed: fields.pickItem([true, false]),
  }),
};

export const MUTATION_TYPES = Object.keys(INPUT_GENERATORS);

/** Types that add records are three times as likely, so that the record set grows. */
const WEIGHTED_TYPES = MUTATION_TYPES.flatMap((type) =>
  /\.(create|markSold|setDismissed)$/.test(type) ? [type, type, type] : [type],
);

/** Generates schema-valid mutations of every type. The same `seed` and records give the same mutations. */
export function createMutationGenerator(seed) {
  const random = new SeededRandom(String(seed));

  /** Returns a mutation that the domain usually accepts on `records`. */
  function generateMutation(records) {
    const fields = new FieldGenerator(random, records);
    const type = random.pickItem(WEIGHTED_TYPES);
    const localDate = fields.generateDate();
    return {
      id: random.generateId(),
      type,
      occurredAt: fields.generateTimestamp(localDate),
      localDate,
      input: INPUT_GENERATORS[type](fields),
    };
  }

  /** Returns consecutive mutations, with the statuses and the records that `applyMutation` gives for them. */
  function generateBatch(records, mutationCount) {
    const draft = new RecordsDraft(records);
    const mutations = [];
    const statuses = [];
    while (mutations.length < mutationCount) {
      const mutation = generateMutation(draft.records);
      const result = applyMutation(draft.records, mutation);
      if (result.ok) draft.applyChanges(result.changes);
      mutations.push(mutation);
      statuses.push(result.ok ? 200 : STATUS_BY_REJECTION_CODE[result.code]);
    }
    return { mutations, statuses, records: draft.records };
  }

  return { generateMutation, generateBatch };
}
