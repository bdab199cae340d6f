import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import type { DeviceServices } from '@/services/device/createDeviceServices';
import type { Connectivity } from '@/services/interfaces/connectivity';
import type { Links } from '@/services/interfaces/links';
import { FakeAddressBook } from './fakes/FakeAddressBook';
import { FakeBackgroundSync } from './fakes/FakeBackgroundSync';
import { FakeReminders } from './fakes/FakeReminders';
import { browserSharing } from './fakes/browserSharing';
import { createFakeTokenStorage } from './fakes/fakeTokenStorage';

const browserConnectivity: Connectivity = {
  onChange: (listener) => {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** A browser stays in the foreground for most links, so this emits the event that a return to the app causes. */
function simulateReturnToApp(): void {
  setTimeout(() => document.dispatchEvent(new Event('visibilitychange')));
}

const browserLinks: Links = {
  openUrl: async (url) => {
    window.open(url, '_blank', 'noopener');
    simulateReturnToApp();
    return true;
  },
  openSettings: async () => {
    console.info('A phone opens the system settings here.');
    simulateReturnToApp();
  },
};

function adaptInputsToBrowser(): void {
  // The bottom sheet calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // Fields draw their own focus outline.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
}

/** The stack gives a covered screen `display: none`. FlashList then measures rows of height 0 and renders them all. */
function preserveCoveredScreenLayout(): void {
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }</style>',
  );
}

/** Replaces the device adapters in the browser preview. */
export function createBrowserServices(apiUrl: string): DeviceServices {
  adaptInputsToBrowser();
  preserveCoveredScreenLayout();
  return {
    apiUrl,
    storage: AsyncStorage,
    tokenStorage: createFakeTokenStorage(AsyncStorage),
    connectivity: browserConnectivity,
    links: browserLinks,
    sharing: browserSharing,
    addressBook: new FakeAddressBook(),
    reminders: new FakeReminders(),
    backgroundSync: new FakeBackgroundSync(),
  };
}
