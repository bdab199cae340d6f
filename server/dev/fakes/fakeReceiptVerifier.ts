import { PLAN_IDS } from '../../src/domain/subscriptions.ts';
import type { ReceiptVerifier } from '../../src/modules/billing/receiptVerifier.ts';

/** Accepts `dev:<planId>:<transactionId>`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => {
    const [, planName, transactionId] = /^dev:(\w+):([\w.-]{1,100})$/.exec(receipt) ?? [];
    const planId = PLAN_IDS.find((id) => id === planName);
    return planId && transactionId ? { planId, transactionId } : null;
  },
};
