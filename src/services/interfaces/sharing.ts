export interface Sharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Resolves when the share sheet closes. On Android the file stays until `deleteSharedFiles` or the next call. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  deleteSharedFiles: () => Promise<void>;
}
