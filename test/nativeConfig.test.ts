function loadConfig(configPath, environment) {
  jest.resetModules();
  const replacedEnvironment = jest.replaceProperty(process, 'env', {
    ...process.env,
    GOOGLE_SERVICES_JSON: undefined,
    GOOGLE_SERVICES_PLIST: undefined,
    ...environment,
  });
  const config = jest.requireActual(configPath);
  replacedEnvironment.restore();
  return config;
}

it('applies no Firebase plugin without the Google services files', () => {
  expect(loadConfig('../app.config', {}).plugins).not.toContain('@react-native-firebase/app');
});

it('applies the Crashlytics plugin with only the Android file', () => {
  const { plugins } = loadConfig('../app.config', { GOOGLE_SERVICES_JSON: 'google-services.json' });

  expect(plugins).toContain('@react-native-firebase/crashlytics');
});

it('removes the symbol upload from the iOS build without the iOS file', () => {
  const { dependencies } = loadConfig('../react-native.config', {});

  expect(dependencies['@react-native-firebase/crashlytics'].platforms.ios.scriptPhases).toEqual([]);
});
