import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

/** These share France's national numbering plan but have their own calling codes. */
const FRENCH_OVERSEAS_COUNTRIES: CountryCode[] = ['RE', 'YT', 'GP', 'MQ', 'GF', 'PM'];

/** The plus and 15 digits. The library accepts longer numbers for some countries. */
const MAX_E164_LENGTH = 16;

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

/** Returns the number in E.164, or null. A number with a calling code needs only a possible length, so new ranges pass. */
export function normalizePhoneNumber(input: string, countryCode: string): string | null {
  const text = cleanPhoneInput(input);
  if (text.startsWith('+')) {
    const phoneNumber = parsePhoneNumberFromString(text);
    return phoneNumber && hasPossibleLength(phoneNumber) ? phoneNumber.number : null;
  }
  for (const country of getCandidateCountries(countryCode)) {
    const phoneNumber = parsePhoneNumberFromString(text, country);
    if (phoneNumber?.isValid() && hasPossibleLength(phoneNumber)) return phoneNumber.number;
  }
  return null;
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
