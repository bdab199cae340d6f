import 'react-native-gesture-handler/jestSetup';
import '@/i18n';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-FR', languageCode: 'en', regionCode: 'FR' }];
  const calendars = [{ timeZone: 'Europe/Paris' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout, and FlashList renders no row without sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

// The sheet's own scroll view needs a native node handle.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  __esModule: true,
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
