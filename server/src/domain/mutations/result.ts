import type { Change } from '../recordSet.ts';

export const STATUS_BY_REJECTION_CODE = {
  invalid_input: 400,
  invalid_budget_range: 400,
  lead_already_converted: 400,
  plan_required: 403,
  contact_limit_reached: 403,
  account_limit_reached: 400,
  not_found: 404,
  already_applied: 409,
} as const;

export type RejectionCode = keyof typeof STATUS_BY_REJECTION_CODE;

interface Rejection {
  ok: false;
  code: RejectionCode;
}

export type MutationResult = { ok: true; changes: Change[] } | Rejection;

export function acceptChanges(changes: Change[]): MutationResult {
  return { ok: true, changes };
}

export function rejectMutation(code: RejectionCode): Rejection {
  return { ok: false, code };
}
