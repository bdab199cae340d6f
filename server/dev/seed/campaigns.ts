import type { OwnerTransaction } from '../../src/db/transactions.ts';
import type { Timestamp } from '../../src/domain/dates.ts';
import type { Records } from '../../src/domain/recordSet.ts';

export async function seedCampaigns(
  transaction: OwnerTransaction,
  records: Records,
  now: Timestamp,
): Promise<void> {
  void [transaction, records, now];
}
