import type { CrashReporter } from '@/services/interfaces/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly recordedErrors: unknown[] = [];

  constructor(private readonly logError?: (error: unknown) => void) {}

  recordError(error: unknown): void {
    this.recordedErrors.push(error);
    this.logError?.(error);
  }
}
