import type { BackgroundSync } from '@/services/interfaces/backgroundSync';

export class FakeBackgroundSync implements BackgroundSync {
  runTask: (() => Promise<boolean>) | null = null;

  defineTask(runSync: () => Promise<boolean>): void {
    this.runTask = runSync;
  }
}
