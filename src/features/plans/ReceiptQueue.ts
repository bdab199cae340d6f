import { createStore } from 'zustand/vanilla';
import type { Purchase } from '@/services/interfaces/billing';
import { getErrorCode, type ErrorCode } from '@/sync/errorCodes';
import type { UserStorage } from '@/sync/UserStorage';
import type { Profile } from '@domain/records';

const KEY_PREFIX = 'receipts/';

/** The answers that a retry cannot change. After any other failure the receipt is kept. */
const REJECTION_CODES: ErrorCode[] = [
  'invalid_receipt',
  'receipt_already_used',
  'invalid_input',
  'request_too_large',
];

export type ReceiptOutcome =
  { status: 'applied'; profile: Profile } | { status: 'rejected'; code: ErrorCode } | { status: 'pending' };

export async function hasStoredReceipts(storage: UserStorage): Promise<boolean> {
  return (await storage.readItems(KEY_PREFIX)).size > 0;
}

interface ReceiptQueueOptions {
  storage: UserStorage;
  postReceipt: (receipt: string) => Promise<Profile>;
  /** Receives storage failures, which never prevent a receipt from being posted. */
  reportError: (error: unknown) => void;
}

/**
 * Keeps each receipt until the server has applied or rejected it. Calls may overlap, because the server
 * applies a transaction id once.
 */
export class ReceiptQueue {
  /** The purchases whose last post failed. */
  readonly store = createStore<{ pendingPurchases: Purchase[] }>(() => ({ pendingPurchases: [] }));

  constructor(private readonly options: ReceiptQueueOptions) {}

  async submitPurchase(purchase: Purchase): Promise<ReceiptOutcome> {
    const { storage, reportError } = this.options;
    await storage.writeItem(KEY_PREFIX + purchase.transactionId, purchase.receipt).catch(reportError);
    return this.processPurchase(purchase);
  }

  /** Posts the receipts that are still pending, including those of an earlier launch. */
  async retryPurchases(): Promise<ReceiptOutcome[]> {
    const outcomes: ReceiptOutcome[] = [];
    for (const purchase of await this.loadPurchases()) outcomes.push(await this.processPurchase(purchase));
    return outcomes;
  }

  private async loadPurchases(): Promise<Purchase[]> {
    const storedReceipts = await this.options.storage.readItems(KEY_PREFIX).catch(this.options.reportError);
    const purchases = [...this.store.getState().pendingPurchases];
    for (const [transactionId, receipt] of storedReceipts ?? []) {
      const isListed = purchases.some((purchase) => purchase.transactionId === transactionId);
      if (receipt !== null && !isListed) purchases.push({ transactionId, receipt });
    }
    return purchases;
  }

  private async processPurchase(purchase: Purchase): Promise<ReceiptOutcome> {
    const { storage, reportError } = this.options;
    const outcome = await this.requestOutcome(purchase.receipt);
    const isPending = outcome.status === 'pending';
    if (!isPending) await storage.removeItems([KEY_PREFIX + purchase.transactionId]).catch(reportError);
    this.store.setState(({ pendingPurchases }) => {
      const otherPurchases = pendingPurchases.filter(
        ({ transactionId }) => transactionId !== purchase.transactionId,
      );
      return { pendingPurchases: isPending ? [...otherPurchases, purchase] : otherPurchases };
    });
    return outcome;
  }

  private async requestOutcome(receipt: string): Promise<ReceiptOutcome> {
    try {
      return { status: 'applied', profile: await this.options.postReceipt(receipt) };
    } catch (error) {
      const code = getErrorCode(error);
      return REJECTION_CODES.includes(code) ? { status: 'rejected', code } : { status: 'pending' };
    }
  }
}
