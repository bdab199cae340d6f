export interface BackgroundSync {
  /** Must be called while the entry module loads. `runSync` resolves to false when the sync failed. */
  defineTask: (runSync: () => Promise<boolean>) => void;
}
