/** Input limits, shared by the app's forms and the server's request schemas. */
export const LIMITS = {
  nameLength: 200,
  emailLength: 254,
  notesLength: 10_000,
  signatureLength: 1_000,
  amount: 1_000_000_000,
  roomCount: 99,
  cadenceDays: 730,
  contactsPerAccount: 20_000,
  mutationsPerRequest: 500,
  requestBytes: 2 * 1024 * 1024,
  minDate: '1900-01-01',
  maxDate: '2199-12-31',
} as const;

/** A rate of 100% in basis points. */
export const FULL_RATE = 10_000;
