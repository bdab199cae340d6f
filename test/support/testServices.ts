import { FakeAddressBook } from '../../dev/fakes/FakeAddressBook';
import { FakeBackgroundSync } from '../../dev/fakes/FakeBackgroundSync';
import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { FakeCrashReporter } from '../../dev/fakes/FakeCrashReporter';
import { FakePush } from '../../dev/fakes/FakePush';
import { FakeReminders } from '../../dev/fakes/FakeReminders';
import { FakeSharing } from '../../dev/fakes/FakeSharing';
import { createFakeTokenStorage } from '../../dev/fakes/fakeTokenStorage';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';

function createFakeConnectivity() {
  const listeners = new Set();
  return {
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange: (isConnected) => listeners.forEach((listener) => listener(isConnected)),
  };
}

export function createTestServices() {
  return {
    apiUrl: 'https://api.keyfolk.example',
    storage: new MemoryStorage(),
    tokenStorage: createFakeTokenStorage(new MemoryStorage()),
    connectivity: createFakeConnectivity(),
    links: { openUrl: jest.fn(async () => true), openSettings: jest.fn(async () => undefined) },
    identityProvider: { buttonLabel: null, requestIdToken: jest.fn(async () => 'id-token') },
    sharing: new FakeSharing(),
    addressBook: new FakeAddressBook(),
    reminders: new FakeReminders(),
    backgroundSync: new FakeBackgroundSync(),
    billing: new FakeBilling(),
    push: new FakePush(),
    crashReporter: new FakeCrashReporter(),
  };
}
