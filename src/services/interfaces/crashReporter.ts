export interface CrashReporter {
  /** Records a non-fatal error. The adapter must not upload contact data that `error.message` may quote. */
  recordError: (error: unknown) => void;
}
