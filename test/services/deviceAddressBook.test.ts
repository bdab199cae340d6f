import { Contact, getPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { deviceAddressBook } from '@/services/device/deviceAddressBook';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {
    FULL_NAME: 'fullName',
    COMPANY: 'company',
    PHONES: 'phones',
    EMAILS: 'emails',
    BIRTHDAY: 'birthday',
    DATES: 'dates',
  },
  getPermissionsAsync: jest.fn(),
}));

function mockContacts(contacts) {
  Contact.getAllDetails.mockImplementation(async (fields, { offset, limit }) =>
    contacts
      .slice(offset, offset + limit)
      .map((contact) => Object.fromEntries(['id', ...fields].map((field) => [field, contact[field]]))),
  );
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['granted', { status: 'granted', granted: true }],
  ['limited', { status: 'granted', granted: true, accessPrivileges: 'limited' }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission %s', async (expected, response) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceAddressBook.getPermission()).toBe(expected);
});

it('reads every page', async () => {
  mockContacts(Array.from({ length: 2_000 }, (_, index) => ({ id: String(index) })));

  const entries = await deviceAddressBook.readEntries();

  expect(new Set(entries.map(({ id }) => id)).size).toBe(2_000);
});

it('omits missing numbers and addresses', async () => {
  mockContacts([{ id: '1', fullName: null, phones: [{}, { number: '3949' }], emails: [{ address: null }] }]);

  expect(await deviceAddressBook.readEntries()).toEqual([
    { id: '1', name: '', phoneNumbers: ['3949'], emails: [], birthday: null },
  ]);
});

it('names an entry without a person after its company', async () => {
  mockContacts([{ id: '1', fullName: '', company: 'Cabinet Dentaire' }]);

  expect(await deviceAddressBook.readEntries()).toMatchObject([{ name: 'Cabinet Dentaire' }]);
});

it.each([
  ['ios', { birthday: { month: 3, day: 14 } }],
  [
    'android',
    {
      dates: [
        { label: 'anniversary', date: { month: 6, day: 1 } },
        { label: 'birthday', date: { month: 3, day: 14 } },
      ],
    },
  ],
])('reads the birthday on %s', async (platform, fields) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockContacts([{ id: '1', ...fields }]);

  expect(await deviceAddressBook.readEntries()).toMatchObject([{ birthday: { month: 3, day: 14 } }]);
});

it('reads the entries without birthdays when Android rejects a malformed date', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockContacts([{ id: '1', fullName: 'Alice Perrin' }]);
  Contact.getAllDetails.mockRejectedValueOnce(new Error('Invalid date format'));

  expect(await deviceAddressBook.readEntries()).toMatchObject([{ name: 'Alice Perrin' }]);
  expect(Contact.getAllDetails.mock.lastCall[0]).toEqual(['fullName', 'company', 'phones', 'emails']);
});
