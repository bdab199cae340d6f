const { version } = require('./package.json');

const BRAND_COLOR = '#047857';
const APPLICATION_ID = 'app.keyfolk';

// The Firebase plugins fail for a platform without its Google services file, and an Android app that has the
// file but not the Crashlytics plugin crashes at start-up.
const crashlyticsPlugins =
  process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics', './plugins/withCrashlyticsPlist']
    : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Keyfolk',
  slug: 'keyfolk',
  scheme: 'keyfolk',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    fr: {
      ios: {
        NSContactsUsageDescription:
          'Choisissez qui ajouter à votre réseau. Seules les personnes cochées sont enregistrées dans votre compte.',
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-background-task',
    'expo-web-browser',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Pick the people to add to your network. Only the ones you tick are saved to your account.',
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#02140f' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 200 }],
    ...crashlyticsPlugins,
  ],
  extra: {
    apiUrl: process.env.API_URL,
    oidcIssuer: process.env.OIDC_ISSUER,
    oidcClientId: process.env.OIDC_CLIENT_ID,
    oidcButtonLabel: process.env.OIDC_BUTTON_LABEL,
  },
};
