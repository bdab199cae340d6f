import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyMutation } from '../../src/domain/mutations/applyMutation.ts';
import { COLLECTIONS, RecordsDraft } from '../../src/domain/recordSet.ts';
import {
  applyTestMutations,
  createContactMutation,
  createTestMutation,
  createTestRecords,
} from '../support/factories.ts';
import {
  createConversionMutation,
  createFollowUpMutation,
  createLeadMutation,
  createSaleMutation,
  createTaskCompletionMutation,
  createTouchMutation,
} from '../support/mutationFactories.ts';
import { createMutationGenerator, MUTATION_TYPES } from '../support/randomMutations.ts';

const COLLECTION_BY_REFERENCE = {
  contactId: 'contacts',
  sellerId: 'contacts',
  referrerContactId: 'contacts',
  propertyId: 'properties',
  sequenceId: 'sequences',
  buyerId: 'buyers',
};

/** Applies `mutations` as the outbox does, skipping those that the domain rejects. */
function replayMutations(records, mutations) {
  const draft = new RecordsDraft(records);
  for (const mutation of mutations) {
    const result = applyMutation(draft.records, mutation);
    if (result.ok) draft.applyChanges(result.changes);
  }
  return draft.records;
}

function assertOnRandomRecords(assertInvariant) {
  fc.assert(
    fc.property(fc.noShrink(fc.nat()), (seed) => {
      const generator = createMutationGenerator(seed);
      assertInvariant(generator.generateBatch(createTestRecords(), 120).records, generator);
    }),
    { seed: 1, numRuns: 40 },
  );
}

describe('a missing record', () => {
  const input = { id: 'missing', contactId: null, changes: {} };

  it.each(MUTATION_TYPES.filter((type) => !/^profile\.|\.(create|delete)$/.test(type)))(
    'rejects %s as not found',
    (type) => {
      expect(applyMutation(createTestRecords(), createTestMutation(type, input))).toEqual({
        ok: false,
        code: 'not_found',
      });
    },
  );

  it.each(MUTATION_TYPES.filter((type) => type.endsWith('.delete')))('accepts %s without changes', (type) => {
    expect(applyMutation(createTestRecords(), createTestMutation(type, input))).toEqual({
      ok: true,
      changes: [],
    });
  });
});

describe('random mutations', () => {
  it('never modify the records they are applied to', () => {
    assertOnRandomRecords((records, generator) => {
      const snapshot = structuredClone(records);

      generator.generateBatch(records, 40);

      expect(records).toEqual(snapshot);
    });
  });

  it('leave no reference to a missing record', () => {
    assertOnRandomRecords((records) => {
      const allRecords = COLLECTIONS.flatMap((collection) => [...records[collection].values()]);

      for (const [field, collection] of Object.entries(COLLECTION_BY_REFERENCE)) {
        expect(
          allRecords.filter((record) => record[field] && !records[collection].has(record[field])),
        ).toEqual([]);
      }
    });
  });

  it('keep a sequence active exactly while it has a pending task', () => {
    assertOnRandomRecords((records) => {
      const activeSequences = [...records.sequences.values()].filter(({ status }) => status === 'active');
      const pendingTasks = [...records.tasks.values()].filter(
        ({ status }) => status === 'open' || status === 'snoozed',
      );

      expect(new Set(activeSequences.map(({ id }) => id))).toEqual(
        new Set(pendingTasks.map(({ sequenceId }) => sequenceId)),
      );
    });
  });

  it('keep lastTouchDate equal to the date of the latest touch', () => {
    assertOnRandomRecords((records) => {
      for (const contact of records.contacts.values()) {
        const touches = [...records.touches.values()].filter(({ contactId }) => contactId === contact.id);
        const touchDates = touches.map(({ localDate }) => localDate).sort();

        expect(contact.lastTouchDate).toBe(touchDates.at(-1) ?? null);
      }
    });
  });
});

describe('replay over a cache that already holds the effect', () => {
  it('changes nothing for any single mutation', () => {
    assertOnRandomRecords((records, generator) => {
      for (let index = 0; index < 15; index += 1) {
        const { mutations, records: cache } = generator.generateBatch(records, 1);

        expect(replayMutations(cache, mutations)).toEqual(cache);
      }
    });
  });

  const outbox = [
    createContactMutation({ id: 'seller', segment: 'prospect' }),
    createLeadMutation({ id: 'lead', contactId: 'seller' }),
    createTouchMutation({ contactId: 'seller' }),
    createConversionMutation({ id: 'lead', propertyId: 'flat' }),
    createFollowUpMutation({ id: 'flat', contactId: 'seller' }),
    createTestMutation('property.changeStage', { id: 'flat', stage: 'offer' }),
    createSaleMutation({ id: 'flat', taskIds: ['day7', 'day14', 'anniversary'] }),
    createTaskCompletionMutation({ id: 'day7', contactId: 'seller' }),
    createSaleMutation({ id: 'flat', soldAt: '2027-01-04' }),
    createTestMutation('property.changeStage', { id: 'flat', stage: 'agreement' }),
  ];

  it.each([...outbox.keys()])(
    'changes nothing for a lead-to-sale outbox replayed from index %i',
    (startIndex) => {
      const cache = applyTestMutations(createTestRecords(), outbox);

      expect(replayMutations(cache, outbox.slice(startIndex))).toEqual(cache);
    },
  );
});
