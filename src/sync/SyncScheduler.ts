import { SerialQueue } from './SerialQueue';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs one sync cycle at a time, and repeats a failed one with backoff and jitter. */
export class SyncScheduler {
  private readonly queue = new SerialQueue();
  private queuedCycle: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  /** `runCycle` resolves to false after a failure, and never rejects. */
  constructor(private readonly runCycle: () => Promise<boolean>) {}

  /** Resolves with the result of a cycle that starts after this call. Calls made before it starts share it. */
  requestCycle(): Promise<boolean> {
    this.queuedCycle ??= this.queue.runOperation(() => {
      this.queuedCycle = null;
      return this.isStopped ? false : this.runCycleWithRetry();
    });
    return this.queuedCycle;
  }

  resetBackoff(): void {
    this.failureCount = 0;
  }

  stopScheduling(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runCycleWithRetry(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    const hasSucceeded = await this.runCycle();
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    if (!hasSucceeded && !this.isStopped) {
      this.retryTimer = setTimeout(() => void this.requestCycle(), calculateRetryDelayMs(this.failureCount));
    }
    return hasSucceeded;
  }
}
