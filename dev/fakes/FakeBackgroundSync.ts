import type { BackgroundSync } from '@/services/interfaces/backgroundSync';

export class FakeBackgroundSync implements BackgroundSync {
  runTask: (() => Promise<boolean>) | null = null;
  isRegistered = false;

  defineTask(runSync: () => Promise<boolean>): void {
    this.runTask = runSync;
  }

  async registerTask(): Promise<void> {
    this.isRegistered = true;
  }

  async unregisterTask(): Promise<void> {
    this.isRegistered = false;
  }
}
