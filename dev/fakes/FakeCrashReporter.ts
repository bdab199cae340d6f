import type { CrashReporter } from '@/services/interfaces/crashReporter';

/** Records errors with or without consent, since nothing leaves the process. */
export class FakeCrashReporter implements CrashReporter {
  readonly recordedErrors: unknown[] = [];
  /** Null while reports are disabled. */
  userId: string | null = null;

  constructor(private readonly logError?: (error: unknown) => void) {}

  async enableReports(userId: string): Promise<void> {
    this.userId = userId;
  }

  async disableReports(): Promise<void> {
    this.userId = null;
  }

  recordError(error: unknown): void {
    this.recordedErrors.push(error);
    this.logError?.(error);
  }
}
