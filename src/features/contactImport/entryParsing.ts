import { isExists } from 'date-fns/isExists';
import type { AddressBookEntry } from '@/services/interfaces/addressBook';
import { normalizeEmail } from '@/utils/email';
import { formatPhoneNumber, normalizePhoneNumber } from '@/utils/phone';
import { LIMITS } from '@domain/limits';

const LEAP_YEAR = 2000;

/** An address book entry, reduced to values that the server accepts. */
export interface ParsedEntry {
  id: string;
  name: string;
  /** In E.164. */
  phoneNumbers: string[];
  /** As written on the phone. */
  rawPhoneNumbers: string[];
  emails: string[];
  /** `MM-DD`. */
  birthday: string | null;
}

/** Returns one line of at most `maxLength` code units, without control characters or lone surrogates. */
export function cleanText(text: string, maxLength: number): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}

function formatBirthday(birthday: AddressBookEntry['birthday']): string | null {
  if (birthday === null || !isExists(LEAP_YEAR, birthday.month - 1, birthday.day)) return null;
  return [birthday.month, birthday.day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** An entry without a name is named after its number or email. Returns null when it has neither. */
export function parseEntry(entry: AddressBookEntry, countryCode: string): ParsedEntry | null {
  const rawPhoneNumbers = entry.phoneNumbers.map((number) => number.trim()).filter((number) => number !== '');
  const phoneNumbers = rawPhoneNumbers.flatMap((number) => normalizePhoneNumber(number, countryCode) ?? []);
  const emails = entry.emails.flatMap((email) => normalizeEmail(email) ?? []);

  function getFallbackName(): string {
    return phoneNumbers[0] ? formatPhoneNumber(phoneNumbers[0]) : (emails[0] ?? rawPhoneNumbers[0] ?? '');
  }

  const name = cleanText(entry.name, LIMITS.nameLength) || cleanText(getFallbackName(), LIMITS.nameLength);
  if (name === '') return null;
  return {
    id: entry.id,
    name,
    phoneNumbers,
    rawPhoneNumbers,
    emails,
    birthday: formatBirthday(entry.birthday),
  };
}
