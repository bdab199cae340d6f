import type { AddressBook } from '../interfaces/addressBook';

export const deviceAddressBook: AddressBook = {};
