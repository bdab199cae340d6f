/** After `denied` the system can prompt again. After `blocked` only the system settings can grant access. */
export type AddressBookPermission = 'undetermined' | 'granted' | 'limited' | 'denied' | 'blocked';

/** One entry as the phone holds it. No field is validated, and any can be empty. */
export interface AddressBookEntry {
  id: string;
  name: string;
  phoneNumbers: string[];
  emails: string[];
  /** `month` is from 1 to 12. */
  birthday: { month: number; day: number } | null;
}

export interface AddressBook {
  getPermission: () => Promise<AddressBookPermission>;
  /** Shows the system prompt. */
  requestPermission: () => Promise<AddressBookPermission>;
  /** Lets the user share more entries while the permission is `limited`. */
  presentAccessPicker: () => Promise<void>;
  readEntries: () => Promise<AddressBookEntry[]>;
}
