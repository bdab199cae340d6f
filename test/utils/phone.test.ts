import {
  formatPhoneNumber,
  getPhoneNumberProblem,
  isMobileNumber,
  normalizePhoneNumber,
} from '@/utils/phone';

describe('normalizePhoneNumber', () => {
  it.each([
    ['no separator', '0612345678'],
    ['spaces', '06 12 34 56 78'],
    ['dots', '06.12.34.56.78'],
    ['slashes', '06/12/34/56/78'],
    ['en dashes', '06–12–34–56–78'],
    ['non-breaking hyphens', '06\u201112\u201134\u201156\u201178'],
    ['no-break spaces', '06\u00a012\u00a034\u00a056\u00a078'],
    ['narrow no-break spaces', '06\u202f12\u202f34\u202f56\u202f78'],
    ['bidirectional marks', '\u202a+33 6 12 34 56 78\u202c'],
    ['full-width digits', '＋３３６１２３４５６７８'],
    ['surrounding whitespace', '\t0612345678\r\n'],
    ['the 00 prefix', '0033612345678'],
    ['a bracketed trunk prefix', '+33 (0)6 12 34 56 78'],
    ['a trunk prefix after the calling code', '+33 06 12 34 56 78'],
    ['a bracketed calling code', '(+33) 6 12 34 56 78'],
    ['the zero dropped by a spreadsheet', '612345678'],
    ['the plus dropped by a spreadsheet', '33612345678'],
    ['the text marker of a spreadsheet', "'0612345678"],
    ['a label', 'Tél : 06 12 34 56 78'],
    ['a trailing remark', '06 12 34 56 78 (portable)'],
    ['a tel scheme', 'tel:+33612345678'],
  ])('reads a French mobile number with %s', (_description, input) => {
    expect(normalizePhoneNumber(input, 'FR')).toBe('+33612345678');
  });

  it.each([
    ['Réunion', '0692 12 34 56', '+262692123456'],
    ['Guadeloupe', '0690 12 34 56', '+590690123456'],
    ['Martinique', '0696 20 12 34', '+596696201234'],
    ['French Guiana', '0694 20 12 34', '+594694201234'],
  ])('gives a national number of %s its own calling code', (_department, input, expected) => {
    expect(normalizePhoneNumber(input, 'FR')).toBe(expected);
  });

  it.each([
    ['BE', '0470 12 34 56', '+32470123456'],
    ['CH', '078 123 45 67', '+41781234567'],
    ['GB', '07400 123456', '+447400123456'],
  ])('reads a national number in country %s', (countryCode, input, expected) => {
    expect(normalizePhoneNumber(input, countryCode)).toBe(expected);
  });

  it('keeps the leading zero of an Italian landline', () => {
    expect(normalizePhoneNumber('+39 02 1234 5678', 'FR')).toBe('+390212345678');
  });

  it('accepts an unallocated range that has a calling code', () => {
    expect(normalizePhoneNumber('+33 6 39 98 12 34', 'FR')).toBe('+33639981234');
  });

  it('accepts an unallocated range in national format', () => {
    expect(normalizePhoneNumber('06 39 98 12 34', 'FR')).toBe('+33639981234');
  });

  it('rejects a national number when the country is unknown', () => {
    expect(normalizePhoneNumber('0612345678', 'ZZ')).toBeNull();
  });

  it.each([
    ['empty text', ''],
    ['a word', 'inconnu'],
    ['a short code', '3949'],
    ['a 6-digit fragment', '912 345'],
    ['a service code', '*123#'],
    ['a missing digit', '06 12 34 56 7'],
    ['a missing digit hidden by a trunk prefix', '+33 06 12 34 56 7'],
    ['an extra digit', '06 12 34 56 789'],
    ['two numbers', '06 12 34 56 78 / 07 81 23 45 67'],
    ['scientific notation', '3.36123E+10'],
    ['an unassigned calling code', '+999 123456789'],
    ['more than the 15 digits of E.164', '+49 30 1234 5678 90123'],
  ])('rejects %s', (_description, input) => {
    expect(normalizePhoneNumber(input, 'FR')).toBeNull();
  });
});

describe('getPhoneNumberProblem', () => {
  it.each([
    ['06 39 98 12', 'tooShort'],
    ['06 12 34 56 7', 'tooShort'],
    ['+33 06 12 34 56 7', 'tooShort'],
    ['06 12 34 56 789', 'tooLong'],
    ['+999 123456789', 'invalid'],
    ['inconnu', 'invalid'],
  ])('reports %s as %s', (input, expected) => {
    expect(getPhoneNumberProblem(input, 'FR')).toBe(expected);
  });
});

describe('formatPhoneNumber', () => {
  it('groups the digits in international format', () => {
    expect(formatPhoneNumber('+33612345678')).toBe('+33 6 12 34 56 78');
  });

  it('returns a number with an unassigned calling code unchanged', () => {
    expect(formatPhoneNumber('+999123456789')).toBe('+999123456789');
  });
});

describe('isMobileNumber', () => {
  it('accepts a mobile number', () => {
    expect(isMobileNumber('+33612345678')).toBe(true);
  });

  it('rejects a landline', () => {
    expect(isMobileNumber('+33472000000')).toBe(false);
  });
});
