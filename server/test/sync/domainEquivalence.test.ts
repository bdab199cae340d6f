import { expect, it } from 'vitest';
import { mutationSchema } from '../../src/modules/sync/mutationSchemas.ts';
import { createMutationGenerator, MUTATION_TYPES } from '../support/randomMutations.ts';
import { startTestServer } from '../support/testServer.ts';
import { createSyncClient } from './syncClient.ts';

const SEEDS = Array.from({ length: Number(process.env.SEED_COUNT ?? 4) }, (_, index) => index + 1);
/** The first batch fills the account. In the small ones, no other mutation loads a record that the loader omits. */
const BATCH_SIZES = [150, ...Array(60).fill(3), 20, 20];

const server = await startTestServer();

it('generates every mutation type that the server accepts', () => {
  const acceptedTypes = mutationSchema.options.map((option) => option.shape.type.value);

  expect(new Set(MUTATION_TYPES)).toEqual(new Set(acceptedTypes));
});

it.each(SEEDS)(
  'POST /sync gives the result of applyMutation on the complete record set: seed=%i',
  async (seed) => {
    const agent = await server.signIn();
    const client = createSyncClient(agent);
    const generator = createMutationGenerator(seed);
    let records = await client.pullRecords();

    for (const batchSize of BATCH_SIZES) {
      const batch = generator.generateBatch(records, batchSize);

      const results = await agent.pushMutations(batch.mutations);
      records = await client.pullRecords();

      expect(results.map(({ status }) => status)).toEqual(batch.statuses);
      expect(records).toEqual(batch.records);
    }
  },
);
