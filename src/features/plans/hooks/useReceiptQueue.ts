import { useStore } from 'zustand';
import { useServices } from '@/runtime';
import type { CrashReporter } from '@/services/interfaces/crashReporter';
import type { Session } from '@/session/SessionManager';
import { useSession } from '@/session/useSession';
import { postReceipt } from '../api/receiptApi';
import { ReceiptQueue } from '../ReceiptQueue';

const queuesBySession = new WeakMap<Session, ReceiptQueue>();

function getReceiptQueue(session: Session, crashReporter: CrashReporter): ReceiptQueue {
  const existingQueue = queuesBySession.get(session);
  if (existingQueue) return existingQueue;
  const queue = new ReceiptQueue({
    storage: session.storage,
    postReceipt: async (receipt) => {
      const profile = await postReceipt(session.httpClient, receipt);
      await session.engine.runSync();
      return profile;
    },
    reportError: (error) => crashReporter.recordError(error),
  });
  queuesBySession.set(session, queue);
  return queue;
}

export function useReceiptQueue(): ReceiptQueue {
  return getReceiptQueue(useSession(), useServices().crashReporter);
}

export function useHasPendingPurchase(): boolean {
  return useStore(useReceiptQueue().store, (state) => state.pendingPurchases.length > 0);
}
