import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
  setUserId,
  type Crashlytics,
} from '@react-native-firebase/crashlytics';
import { SerialQueue } from '@/sync/SerialQueue';
import type { CrashReporter } from '../interfaces/crashReporter';
import { redactError } from './errorRedaction';

interface HermesGlobals {
  HermesInternal?: {
    enablePromiseRejectionTracker?: (options: {
      allRejections: boolean;
      onUnhandled: (rejectionId: number, reason: unknown) => void;
    }) => void;
  };
}

const inactiveReporter: CrashReporter = {
  enableReports: async () => undefined,
  disableReports: async () => undefined,
  recordError: () => undefined,
};

/** Crashlytics' handler uploads `error.message`, then passes the error on to a native crash that repeats it. */
function redactUncaughtErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));
}

function recordRedactedError(crashlytics: Crashlytics, error: unknown): void {
  if (crashlytics.isCrashlyticsCollectionEnabled) recordError(crashlytics, redactError(error));
}

/** Crashlytics tracks only the rejections of a Promise polyfill, which Hermes does not use. */
function recordUnhandledRejections(crashlytics: Crashlytics): void {
  (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => recordRedactedError(crashlytics, reason),
  });
}

// The native module ignores `setUserId` while collection is off, which decides the order in both functions.
async function enableReports(crashlytics: Crashlytics, userId: string): Promise<void> {
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    // Native crashes are stored even while collection is off. Those predate the consent.
    await deleteUnsentReports(crashlytics);
    await setCrashlyticsCollectionEnabled(crashlytics, true);
  }
  await setUserId(crashlytics, userId);
}

async function disableReports(crashlytics: Crashlytics): Promise<void> {
  await setUserId(crashlytics, '');
  await setCrashlyticsCollectionEnabled(crashlytics, false);
}

function createCrashlyticsReporter(): CrashReporter {
  // This call installs the global error handler that `redactUncaughtErrors` wraps.
  const crashlytics = getCrashlytics();
  redactUncaughtErrors();
  recordUnhandledRejections(crashlytics);
  const queue = new SerialQueue();
  return {
    enableReports: (userId) => queue.runOperation(() => enableReports(crashlytics, userId)),
    disableReports: () => queue.runOperation(() => disableReports(crashlytics)),
    recordError: (error) => recordRedactedError(crashlytics, error),
  };
}

/** A build without the Google services files has no Firebase app, and reports nothing. */
export const crashlyticsReporter = getApps().length > 0 ? createCrashlyticsReporter() : inactiveReporter;
