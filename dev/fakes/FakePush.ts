import type { Push, PushNotification } from '@/services/interfaces/push';

type PushListener = (notification: PushNotification) => void;

export class FakePush implements Push {
  token: string | null = 'dev-push-token';
  registerCallCount = 0;
  private readonly listeners = new Set<PushListener>();

  async register(): Promise<string | null> {
    this.registerCallCount += 1;
    return this.token;
  }

  onReceive(listener: PushListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitNotification(notification: PushNotification): void {
    for (const listener of this.listeners) listener(notification);
  }
}
