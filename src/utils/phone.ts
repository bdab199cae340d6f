import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

/**
 * These share France's national numbering plan but have their own calling codes. Saint Pierre and Miquelon is
 * omitted, because its 6-digit local numbers would make a door code or a truncated number valid.
 */
const FRENCH_OVERSEAS_COUNTRIES: CountryCode[] = ['RE', 'YT', 'GP', 'MQ', 'GF'];

/** The plus and 15 digits. The library accepts longer numbers for some countries. */
const MAX_E164_LENGTH = 16;
/** A shorter national number outside the known ranges is more likely a fragment than a new range. */
const MIN_UNALLOCATED_DIGIT_COUNT = 9;

function cleanPhoneInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^\(?(\+|00)/, '+');
}

function getCandidateCountries(countryCode: string): CountryCode[] {
  if (countryCode === 'FR') return ['FR', ...FRENCH_OVERSEAS_COUNTRIES];
  return isSupportedCountry(countryCode) ? [countryCode] : [];
}

/** The library keeps a trunk prefix when the number is too short without it, which hides a missing digit. */
function hasMissingDigit(phoneNumber: PhoneNumber): boolean {
  const { countryCallingCode, nationalNumber } = phoneNumber;
  if (!nationalNumber.startsWith('0') || phoneNumber.isValid()) return false;
  return validatePhoneNumberLength(`+${countryCallingCode}${nationalNumber.slice(1)}`) === 'TOO_SHORT';
}

function hasPossibleLength(phoneNumber: PhoneNumber): boolean {
  return (
    phoneNumber.isPossible() && phoneNumber.number.length <= MAX_E164_LENGTH && !hasMissingDigit(phoneNumber)
  );
}

function normalizeNationalNumber(text: string, countryCode: string): string | null {
  const countries = getCandidateCountries(countryCode);
  for (const country of countries) {
    const phoneNumber = parsePhoneNumberFromString(text, country);
    if (phoneNumber?.isValid() && hasPossibleLength(phoneNumber)) return phoneNumber.number;
  }
  const unallocatedNumber = parsePhoneNumberFromString(text, countries[0]);
  if (!unallocatedNumber || !hasPossibleLength(unallocatedNumber)) return null;
  return unallocatedNumber.nationalNumber.length >= MIN_UNALLOCATED_DIGIT_COUNT
    ? unallocatedNumber.number
    : null;
}

/** Returns the number in E.164, or null. A possible length is enough, so that ranges newer than the metadata pass. */
export function normalizePhoneNumber(input: string, countryCode: string): string | null {
  const text = cleanPhoneInput(input);
  if (!text.startsWith('+')) return normalizeNationalNumber(text, countryCode);
  const phoneNumber = parsePhoneNumberFromString(text);
  return phoneNumber && hasPossibleLength(phoneNumber) ? phoneNumber.number : null;
}

/** Names the cause for an input that `normalizePhoneNumber` rejects. */
export function getPhoneNumberProblem(
  input: string,
  countryCode: string,
): 'tooShort' | 'tooLong' | 'invalid' {
  const text = cleanPhoneInput(input);
  const [country] = getCandidateCountries(countryCode);
  const phoneNumber = parsePhoneNumberFromString(text, country);
  const lengthProblem = validatePhoneNumberLength(text, country);
  if (lengthProblem === 'TOO_SHORT' || (phoneNumber && hasMissingDigit(phoneNumber))) return 'tooShort';
  return lengthProblem === 'TOO_LONG' ? 'tooLong' : 'invalid';
}

export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}

export function isMobileNumber(phoneE164: string): boolean {
  const type = parsePhoneNumberFromString(phoneE164)?.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
}
