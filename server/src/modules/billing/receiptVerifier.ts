import type { PlanId } from '../../domain/subscriptions.ts';

export interface VerifiedReceipt {
  planId: PlanId;
  transactionId: string;
}

export interface ReceiptVerifier {
  /** Returns null when the receipt is not genuine. */
  verifyReceipt: (receipt: string) => Promise<VerifiedReceipt | null>;
}
