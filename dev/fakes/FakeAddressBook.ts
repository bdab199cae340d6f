import type { AddressBook } from '@/services/interfaces/addressBook';

export class FakeAddressBook implements AddressBook {}
