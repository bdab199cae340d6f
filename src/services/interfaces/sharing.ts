export interface Sharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
