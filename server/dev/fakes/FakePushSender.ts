import type { PushMessage, PushSender } from '../../src/modules/push/pushSender.ts';

export class FakePushSender implements PushSender {
  readonly sentMessages: (PushMessage & { pushToken: string })[] = [];

  async sendPush(pushToken: string, message: PushMessage): Promise<void> {
    this.sentMessages.push({ pushToken, ...message });
  }
}
