process.env.TZ = 'Europe/Paris';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@domain/(.*)$': '<rootDir>/server/src/domain/$1',
      // expo-router's test library loads this mock, which the bottom sheet cannot run on.
      '^react-native-reanimated/mock$': '<rootDir>/test/support/actualReanimated.js',
      // Metro also loads these from source. The worklets in their CommonJS builds capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file loads every route.
  testTimeout: 120_000,
  // One process that runs every file grows to almost 3 GB.
  workerIdleMemoryLimit: '1GB',
};
