const originalHandler = ErrorUtils.getGlobalHandler();

/** Loads the adapter over a stand-in that, like the library, installs a global handler and uploads `error.message`. */
function loadReporter({ firebaseApps = [{}], isEnabled = false } = {}) {
  const crashlytics = { isCrashlyticsCollectionEnabled: isEnabled, userId: '', reports: ['stored crash'] };
  jest.resetModules();
  jest.doMock('@react-native-firebase/app', () => ({ getApps: () => firebaseApps }));
  jest.doMock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => {
      if (firebaseApps.length === 0) throw new Error("No Firebase App '[DEFAULT]' has been created");
      ErrorUtils.setGlobalHandler((error) => crashlytics.reports.push(error.message));
      return crashlytics;
    },
    recordError: (_instance, error) => crashlytics.reports.push(error.message),
    deleteUnsentReports: async () => (crashlytics.reports = []),
    setCrashlyticsCollectionEnabled: async (_instance, value) =>
      (crashlytics.isCrashlyticsCollectionEnabled = value),
    setUserId: async (_instance, userId) => {
      if (crashlytics.isCrashlyticsCollectionEnabled) crashlytics.userId = userId;
    },
  }));
  return {
    crashlytics,
    reporter: jest.requireActual('@/services/device/crashlyticsReporter').crashlyticsReporter,
  };
}

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  delete globalThis.HermesInternal;
});

it('stays off in a build without the Google services files', async () => {
  const { reporter, crashlytics } = loadReporter({ firebaseApps: [] });

  await reporter.enableReports('user-id');

  expect(crashlytics.isCrashlyticsCollectionEnabled).toBe(false);
});

it('records nothing before the consent', () => {
  const { reporter, crashlytics } = loadReporter();

  reporter.recordError(new TypeError());

  expect(crashlytics.reports).toEqual(['stored crash']);
});

it('deletes the crashes stored before the consent', async () => {
  const { reporter, crashlytics } = loadReporter();

  await reporter.enableReports('user-id');

  expect(crashlytics).toEqual({ isCrashlyticsCollectionEnabled: true, userId: 'user-id', reports: [] });
});

it('keeps the crashes stored after the consent', async () => {
  const { reporter, crashlytics } = loadReporter({ isEnabled: true });

  await reporter.enableReports('user-id');

  expect(crashlytics.reports).toEqual(['stored crash']);
});

it('ends disabled and without a user id when the consent is withdrawn at once', async () => {
  const { reporter, crashlytics } = loadReporter();

  await Promise.all([reporter.enableReports('user-id'), reporter.disableReports()]);

  expect(crashlytics).toMatchObject({ isCrashlyticsCollectionEnabled: false, userId: '' });
});

it('redacts a recorded error', () => {
  const { reporter, crashlytics } = loadReporter({ isEnabled: true });

  reporter.recordError(new TypeError('Marc Delorme'));

  expect(crashlytics.reports.at(-1)).toBe('TypeError');
});

it('redacts an uncaught error', () => {
  const { crashlytics } = loadReporter({ isEnabled: true });

  ErrorUtils.getGlobalHandler()(new TypeError('Marc Delorme'), true);

  expect(crashlytics.reports.at(-1)).toBe('TypeError');
});

it('redacts an unhandled rejection', () => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  const { crashlytics } = loadReporter({ isEnabled: true });
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new TypeError('Marc Delorme'));

  expect(crashlytics.reports.at(-1)).toBe('TypeError');
});
