export interface BackgroundSync {
  /** Must be called while the entry module loads. `runSync` resolves to false when the sync failed. */
  defineTask: (runSync: () => Promise<boolean>) => void;
  /** Asks the system to run the task periodically. The system decides when, and whether. */
  registerTask: () => Promise<void>;
  unregisterTask: () => Promise<void>;
}
