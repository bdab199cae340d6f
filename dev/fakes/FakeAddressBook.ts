import type { AddressBook, AddressBookEntry, AddressBookPermission } from '@/services/interfaces/addressBook';
import { createAddressBookEntries } from './addressBookEntries';

/** How many entries limited access shares at first, and how many the access picker adds. */
const LIMITED_ENTRY_COUNT = 5;

export class FakeAddressBook implements AddressBook {
  permission: AddressBookPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  permissionOutcome: AddressBookPermission = 'granted';
  entries = createAddressBookEntries();
  private sharedEntryCount = LIMITED_ENTRY_COUNT;

  async getPermission(): Promise<AddressBookPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<AddressBookPermission> {
    if (this.permission === 'undetermined' || this.permission === 'denied')
      this.permission = this.permissionOutcome;
    return this.permission;
  }

  async presentAccessPicker(): Promise<void> {
    this.sharedEntryCount += LIMITED_ENTRY_COUNT;
  }

  async readEntries(): Promise<AddressBookEntry[]> {
    if (this.permission === 'granted') return this.entries;
    if (this.permission === 'limited') return this.entries.slice(0, this.sharedEntryCount);
    throw new Error(`address book is not readable: permission=${this.permission}`);
  }
}
