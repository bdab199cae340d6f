export interface CrashReporter {
  /** Starts reporting, also on later launches. `userId` is the only identifier that the app attaches. */
  enableReports: (userId: string) => Promise<void>;
  disableReports: () => Promise<void>;
  /** Records a non-fatal error. The adapter must not upload contact data that `error.message` may quote. */
  recordError: (error: unknown) => void;
}
