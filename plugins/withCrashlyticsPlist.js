const { copyFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies the Google services file next to the Xcode project, where the build phase of Crashlytics 26.4.0 reads it.
 * See https://github.com/invertase/react-native-firebase/issues/9304.
 */
module.exports = function withCrashlyticsPlist(config) {
  const plistPath = config.ios?.googleServicesFile;
  if (!plistPath) return config;
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await copyFile(
        path.resolve(projectRoot, plistPath),
        path.join(platformProjectRoot, 'GoogleService-Info.plist'),
      );
      return modConfig;
    },
  ]);
};
