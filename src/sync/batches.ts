import { LIMITS } from '@domain/limits';
import type { Mutation } from '@domain/mutations/types';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. The fourth leaves room for the envelope. */
const MAX_BATCH_LENGTH = LIMITS.requestBytes / 4;

/** Splits `mutations`, in order, into lists that each fit one request and one storage value. */
export function splitIntoBatches(mutations: readonly Mutation[]): Mutation[][] {
  const batches: Mutation[][] = [];
  let batchLength = 0;
  for (const mutation of mutations) {
    const mutationLength = JSON.stringify(mutation).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < LIMITS.mutationsPerRequest &&
      batchLength + mutationLength <= MAX_BATCH_LENGTH
    ) {
      batch.push(mutation);
      batchLength += mutationLength;
    } else {
      batches.push([mutation]);
      batchLength = mutationLength;
    }
  }
  return batches;
}
