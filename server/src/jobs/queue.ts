import type { OwnerTransaction } from '../db/transactions.ts';

/** The job exists only if the transaction commits. `payload` must hold ids only: the queue is not erased per owner. */
export async function enqueueJob(
  { client }: OwnerTransaction,
  taskName: string,
  payload: object,
): Promise<void> {
  await client.query('SELECT keyfolk.enqueue_job($1, $2)', [taskName, JSON.stringify(payload)]);
}
