import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactDetails,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Platform } from 'react-native';
import type { AddressBook, AddressBookEntry, AddressBookPermission } from '../interfaces/addressBook';

/** Android binds one SQL variable for each contact of a page, and allows only 999 before Android 12. */
const PAGE_SIZE = 900;
const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES, ContactField.EMAILS];

function convertPermission(response: ContactsPermissionResponse): AddressBookPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function convertEntry(details: Partial<ContactDetails> & { id: string }): AddressBookEntry {
  return {
    id: details.id,
    name: details.fullName || details.company || '',
    phoneNumbers: details.phones?.flatMap((phone) => phone.number ?? []) ?? [],
    emails: details.emails?.flatMap((email) => email.address ?? []) ?? [],
    birthday: details.birthday ?? details.dates?.find(({ label }) => label === 'birthday')?.date ?? null,
  };
}

async function readPages(fields: ContactField[]): Promise<AddressBookEntry[]> {
  const entries: AddressBookEntry[] = [];
  let hasMore = true;
  while (hasMore) {
    const page = await Contact.getAllDetails(fields, { limit: PAGE_SIZE, offset: entries.length });
    entries.push(...page.map(convertEntry));
    hasMore = page.length === PAGE_SIZE;
  }
  return entries;
}

function readEntries(): Promise<AddressBookEntry[]> {
  if (Platform.OS === 'ios') return readPages([...FIELDS, ContactField.BIRTHDAY]);
  // Android has the birthday only among the dates, and one malformed date rejects the whole query.
  return readPages([...FIELDS, ContactField.DATES]).catch(() => readPages(FIELDS));
}

export const deviceAddressBook: AddressBook = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestPermissionsAsync()),
  presentAccessPicker: async () => {
    await Contact.presentAccessPicker();
  },
  readEntries,
};
