import type { Sharing } from '@/services/interfaces/sharing';

export class FakeSharing implements Sharing {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
