import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import type { DeviceServices } from '@/services/device/createDeviceServices';
import { createBrowserServices } from './browserServices';
import { FakeBilling } from './fakes/FakeBilling';
import { FakeCrashReporter } from './fakes/FakeCrashReporter';
import { FakePush } from './fakes/FakePush';
import { createTestLoginProvider } from './testLogins/testLoginProvider';

declare global {
  /** Set by the end-to-end tests, whose server has its own port. */
  var KEYFOLK_API_URL: string | undefined;
}

// A phone reaches the development machine at the address that served the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = globalThis.KEYFOLK_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;

function createPlatformServices(): DeviceServices {
  if (Platform.OS === 'web') return createBrowserServices(apiUrl);
  // Some device adapters throw when a browser imports them.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/services/device/createDeviceServices').createDeviceServices(apiUrl);
}

const services = {
  ...createPlatformServices(),
  billing: new FakeBilling(),
  push: new FakePush(),
  crashReporter: new FakeCrashReporter(console.warn),
};

registerApp({ ...services, identityProvider: createTestLoginProvider(services) });

// Lets the browser console and the end-to-end tests control the fakes.
Object.assign(globalThis, { keyfolkServices: services });
