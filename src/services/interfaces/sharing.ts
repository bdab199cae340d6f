export interface Sharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Resolves when the share sheet closes. No copy of the file stays in the app's storage. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
}
