import type { CrashReporter } from '../interfaces/crashReporter';

export const crashlyticsReporter: CrashReporter = { recordError: () => undefined };
