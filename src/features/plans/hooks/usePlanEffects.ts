import { t } from 'i18next';
import { useEffect } from 'react';
import { showToast } from '@/components/Toast';
import { useServices } from '@/runtime';
import { useIsOnline } from '@/sync/hooks';
import type { ReceiptOutcome, ReceiptQueue } from '../ReceiptQueue';
import { useHasPendingPurchase, useReceiptQueue } from './useReceiptQueue';

const RETRY_INTERVAL_MS = 30_000;

function showOutcome(outcome: ReceiptOutcome): void {
  if (outcome.status === 'applied') showToast({ message: t('plans.purchase.confirmed') });
  if (outcome.status === 'rejected') showToast({ message: t(`errors.${outcome.code}`), isError: true });
}

async function retryPurchases(queue: ReceiptQueue): Promise<void> {
  for (const outcome of await queue.retryPurchases()) showOutcome(outcome);
}

/** Posts renewals, and retries pending receipts at launch, on reconnect and at intervals. Mounted once. */
export function usePlanEffects(): void {
  const { billing } = useServices();
  const queue = useReceiptQueue();
  const hasPendingPurchase = useHasPendingPurchase();
  const isOnline = useIsOnline();

  useEffect(
    () => billing.onEntitlementChange((purchase) => void queue.submitPurchase(purchase).then(showOutcome)),
    [billing, queue],
  );

  useEffect(() => {
    if (isOnline) void retryPurchases(queue);
  }, [isOnline, queue]);

  useEffect(() => {
    if (!isOnline || !hasPendingPurchase) return;
    const timer = setInterval(() => void retryPurchases(queue), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasPendingPurchase, queue]);
}
