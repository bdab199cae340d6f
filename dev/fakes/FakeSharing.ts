import type { Sharing } from '@/services/interfaces/sharing';

export class FakeSharing implements Sharing {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { fileName: string; json: string }[] = [];

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareJsonFile(fileName: string, json: string): Promise<void> {
    this.sharedFiles.push({ fileName, json });
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}
