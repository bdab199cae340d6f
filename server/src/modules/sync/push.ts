import pg from 'pg';
import { z } from 'zod';
import { runOwnerTransaction, type OwnerTransaction } from '../../db/transactions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Timestamp } from '../../domain/dates.ts';
import { applyAuthorizedMutation } from '../../domain/mutations/authorization.ts';
import {
  rejectMutation,
  STATUS_BY_REJECTION_CODE,
  type RejectionCode,
} from '../../domain/mutations/result.ts';
import type { Mutation } from '../../domain/mutations/types.ts';
import type { Change } from '../../domain/recordSet.ts';
import { lockOwner } from '../profile/service.ts';
import { loadAffectedRecords } from './loadRecords.ts';
import { mutationSchema } from './mutationSchemas.ts';
import { countContacts, insertAppliedMutationIds, selectAppliedMutationIds } from './recordQueries.ts';
import { saveChanges } from './saveChanges.ts';
import type { PushResult } from './schemas.ts';

const mutationIdSchema = z.object({ id: z.string() }).catch({ id: '' });

function createRejectedResult(id: string, code: RejectionCode): PushResult {
  return { id, status: STATUS_BY_REJECTION_CODE[code], code };
}

async function applyBatch(
  transaction: OwnerTransaction,
  inputs: unknown[],
  now: Timestamp,
): Promise<PushResult[]> {
  const parseResults = inputs.map((input) => mutationSchema.safeParse(input));
  const mutations: Mutation[] = parseResults.flatMap((parseResult) => parseResult.data ?? []);

  const { profile, entitlements, syncVersion } = await lockOwner(transaction, now);
  const appliedIds = await selectAppliedMutationIds(
    transaction,
    mutations.map(({ id }) => id),
  );
  const draft = await loadAffectedRecords(transaction, profile, mutations);
  const hasNewContacts = mutations.some(({ type }) => type === 'contact.create');
  const unloadedContactCount = hasNewContacts
    ? (await countContacts(transaction)) - draft.records.contacts.size
    : 0;

  const changeLists: Change[][] = [];
  const results = parseResults.map(({ data: mutation }, index): PushResult => {
    if (!mutation) return createRejectedResult(mutationIdSchema.parse(inputs[index]).id, 'invalid_input');
    const result = appliedIds.has(mutation.id)
      ? rejectMutation('already_applied')
      : applyAuthorizedMutation(
          draft.records,
          mutation,
          entitlements,
          unloadedContactCount + draft.records.contacts.size,
        );
    if (!result.ok) return createRejectedResult(mutation.id, result.code);
    draft.applyChanges(result.changes);
    changeLists.push(result.changes);
    appliedIds.add(mutation.id);
    return { id: mutation.id, status: 200 };
  });

  await saveChanges(transaction, changeLists.flat(), syncVersion);
  await insertAppliedMutationIds(
    transaction,
    results.filter(({ status }) => status === 200).map(({ id }) => id),
  );
  return results;
}

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
function isConstraintError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');
}

/** Applies `inputs` in one transaction. After a constraint error, applies each alone to reject only the offender. */
export async function pushMutations(
  dependencies: Dependencies,
  ownerId: string,
  inputs: unknown[],
): Promise<PushResult[]> {
  const { pool, logger, getCurrentTime } = dependencies;
  try {
    return await runOwnerTransaction(pool, ownerId, (transaction) =>
      applyBatch(transaction, inputs, getCurrentTime()),
    );
  } catch (error) {
    if (!isConstraintError(error)) throw error;
    logger.warn({ err: error, ownerId, mutationCount: inputs.length }, 'push violated a constraint');
  }
  if (inputs.length === 1)
    return [createRejectedResult(mutationIdSchema.parse(inputs[0]).id, 'invalid_input')];

  const results: PushResult[] = [];
  for (const input of inputs) results.push(...(await pushMutations(dependencies, ownerId, [input])));
  return results;
}
