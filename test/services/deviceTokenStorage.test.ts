import * as SecureStore from 'expo-secure-store';
import { deviceTokenStorage } from '@/services/device/deviceTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => deviceTokenStorage.saveToken('session-token'));

it('reads the saved token', async () => {
  expect(await deviceTokenStorage.readToken()).toBe('session-token');
});

it('reads null after the token is deleted', async () => {
  await deviceTokenStorage.deleteToken();

  expect(await deviceTokenStorage.readToken()).toBeNull();
});

it('saves the token so that a locked phone can read it', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('does not report a keychain error as a missing token', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('keychain unavailable'));

  await expect(deviceTokenStorage.readToken()).rejects.toThrow('keychain unavailable');
});
