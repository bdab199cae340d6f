import type { OwnerTransaction } from '../../db/transactions.ts';
import type { CalendarDate, Timestamp } from '../../domain/dates.ts';
import { getEntitlements, type Entitlements } from '../../domain/entitlements.ts';
import type { Profile } from '../../domain/records.ts';
import { HttpError } from '../../http/errors.ts';
import { incrementSyncVersion, selectProfile, type ProfileRow } from './queries.ts';

export interface Owner {
  profile: Profile;
  entitlements: Entitlements;
  /** After `lockOwner`, the version that this transaction gives to the rows it writes. */
  syncVersion: number;
  syncEpoch: string;
}

export function getDateInTimeZone(timestamp: Timestamp, timeZone: string): CalendarDate {
  // The Swedish date format is YYYY-MM-DD.
  return new Date(timestamp).toLocaleDateString('sv-SE', { timeZone });
}

/** Derives the plan and resets the usage counters on read, so that neither depends on a job. */
function convertToOwner(row: ProfileRow | undefined, now: Timestamp): Owner {
  if (!row) throw new HttpError('unauthorized', 'the account no longer exists');
  const { syncVersion, syncEpoch, ...fields } = row;
  const entitlements = getEntitlements(fields, now);
  const usageMonth = getDateInTimeZone(now, fields.timeZone).slice(0, 7);
  const usageReset = usageMonth > fields.usageMonth ? { usageMonth, aiUsesMonth: 0, emailsMonth: 0 } : {};
  return {
    profile: { ...fields, ...usageReset, plan: entitlements.plan },
    entitlements,
    syncVersion,
    syncEpoch,
  };
}

export async function readOwner(transaction: OwnerTransaction, now: Timestamp): Promise<Owner> {
  return convertToOwner(await selectProfile(transaction), now);
}

/** Every writer calls this first. The row lock serializes an owner's writes, so versions commit in order. */
export async function lockOwner(transaction: OwnerTransaction, now: Timestamp): Promise<Owner> {
  return convertToOwner(await incrementSyncVersion(transaction), now);
}

export function assertProAccess({ entitlements }: Owner): void {
  if (!entitlements.hasProAccess)
    throw new HttpError('plan_required', `Pro access required: plan=${entitlements.plan}`);
}
