import { useState } from 'react';
import { useServices } from '@/runtime';
import { playSuccessHaptic } from '@/utils/haptics';
import type { BillingPeriod, PaidPlan } from '@domain/subscriptions';
import { purchasePlan, restorePurchases, type CheckoutResult } from '../checkout';
import { useReceiptQueue } from './useReceiptQueue';

type CheckoutOperation = 'purchase' | 'restore';

export interface Checkout {
  runningOperation: CheckoutOperation | null;
  /** The result of the last operation. */
  result: CheckoutResult | null;
  startPurchase: (plan: PaidPlan, period: BillingPeriod) => Promise<void>;
  startRestore: () => Promise<void>;
}

export function useCheckout(): Checkout {
  const { billing, crashReporter } = useServices();
  const queue = useReceiptQueue();
  const [runningOperation, setRunningOperation] = useState<CheckoutOperation | null>(null);
  const [result, setResult] = useState<CheckoutResult | null>(null);

  async function runOperation(
    operation: CheckoutOperation,
    getResult: () => Promise<CheckoutResult>,
  ): Promise<void> {
    setRunningOperation(operation);
    setResult(null);
    try {
      const newResult = await getResult();
      if (newResult.status === 'activated') playSuccessHaptic();
      setResult(newResult);
    } catch (error) {
      crashReporter.recordError(error);
      setResult({ status: operation === 'purchase' ? 'failed' : 'restoreFailed' });
    }
    setRunningOperation(null);
  }

  return {
    runningOperation,
    result,
    startPurchase: (plan, period) =>
      runOperation('purchase', () => purchasePlan(billing, queue, plan, period)),
    startRestore: () => runOperation('restore', () => restorePurchases(billing, queue)),
  };
}
