import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services';
import { deviceAddressBook } from './deviceAddressBook';
import { deviceBackgroundSync } from './deviceBackgroundSync';
import { createDeviceConnectivity } from './deviceConnectivity';
import { deviceLinks } from './deviceLinks';
import { deviceReminders } from './deviceReminders';
import { deviceSharing } from './deviceSharing';
import { deviceTokenStorage } from './deviceTokenStorage';

/** The services that the phone provides without any vendor account. */
export type DeviceServices = Omit<Services, 'identityProvider' | 'billing' | 'push' | 'crashReporter'>;

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    storage: AsyncStorage,
    tokenStorage: deviceTokenStorage,
    connectivity: createDeviceConnectivity(apiUrl),
    links: deviceLinks,
    sharing: deviceSharing,
    addressBook: deviceAddressBook,
    reminders: deviceReminders,
    backgroundSync: deviceBackgroundSync,
  };
}
