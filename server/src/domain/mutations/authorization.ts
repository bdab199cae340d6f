import type { Entitlements } from '../entitlements.ts';
import { LIMITS } from '../limits.ts';
import type { Records } from '../recordSet.ts';
import { applyMutation } from './applyMutation.ts';
import { rejectMutation, type MutationResult } from './result.ts';
import type { Mutation } from './types.ts';

const FREE_PLAN_MUTATION_PATTERN = /^(profile|contact|touch)\./;

/**
 * Applies `mutation` if the plan and the account limits allow it.
 * `contactCount` is a parameter because the server's `records` hold only the contacts concerned.
 */
export function applyAuthorizedMutation(
  records: Records,
  mutation: Mutation,
  entitlements: Entitlements,
  contactCount: number,
): MutationResult {
  if (!entitlements.hasProAccess && !FREE_PLAN_MUTATION_PATTERN.test(mutation.type))
    return rejectMutation('plan_required');
  const result = applyMutation(records, mutation);
  if (!result.ok || mutation.type !== 'contact.create') return result;
  if (entitlements.contactLimit !== null && contactCount >= entitlements.contactLimit)
    return rejectMutation('contact_limit_reached');
  return contactCount >= LIMITS.contactsPerAccount ? rejectMutation('account_limit_reached') : result;
}
