import fc from 'fast-check';

const WRONG_TYPES = [undefined, null, true, [], [null], {}, { toString: 1, length: 3 }];
const BOUNDARY_NUMBERS = [0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308];
const UNUSUAL_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83c',
  '🏡',
  'a\r\nb',
  `'"\\`,
  '{firstName}$&',
  'constructor',
  'a'.repeat(10_001),
];
const BOUNDARY_DATES = [
  '0000-01-01',
  '1900-01-01',
  '2027-02-30',
  '2199-12-31',
  '1900-01-01T00:00:00+23:59',
  '2027-01-08T23:59:60Z',
  '2199-12-31T23:59:59.999999999-23:59',
];
const UNKNOWN_IDS = ['00000000-0000-0000-0000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000'];

export const BAD_JSON_VALUES = [
  ...WRONG_TYPES,
  ...BOUNDARY_NUMBERS,
  ...UNUSUAL_TEXTS,
  ...BOUNDARY_DATES,
  ...UNKNOWN_IDS,
];

/** Already percent-encoded, in part incorrectly. */
export const BAD_URL_PARTS = [
  '%',
  '%zz',
  '%00',
  '%C3%28',
  '%ED%A0%BC',
  '%2F',
  '-1',
  'a'.repeat(5_000),
  ...UNKNOWN_IDS,
];

export const BAD_BODY_TEXTS = [
  '',
  '{',
  '\0',
  '\ufeff{}',
  '{"id":1e999}',
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
];

export const BAD_HEADER_VALUES = {
  Accept: ['', ';;,'],
  'Accept-Encoding': ['br;q=x', 'identity;q=0, *;q=0'],
  'Accept-Language': ['', '*;q=0', '-;q=,'],
  Authorization: ['', 'Bearer', 'Bearer ÿ', `Bearer ${'a'.repeat(5_000)}`],
  'Content-Encoding': ['gzip', 'br', 'deflate', 'unknown'],
  'Content-Type': [
    '/',
    'text/plain',
    'application/json; charset',
    'application/json; charset=utf-16',
    'application/json; charset=utf-99',
  ],
  'If-None-Match': ['*'],
  'X-Forwarded-For': [',', '192.0.2.1, 2001:db8::1'],
};

export function generateJsonValues(seed, count) {
  return fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: count });
}

export function generateAsciiTexts(seed, count) {
  return fc.sample(fc.string({ minLength: 1, maxLength: 40 }), { seed, numRuns: count });
}

/** Returns the key path of every field of `value`, at any depth. */
export function listFieldPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) => [
    [key],
    ...listFieldPaths(field).map((path) => [key, ...path]),
  ]);
}

/** Returns a copy of `value` with `replacement` at the given key path. */
export function replaceField(value, [key, ...otherKeys], replacement) {
  const field = otherKeys.length === 0 ? replacement : replaceField(value[key], otherKeys, replacement);
  return Array.isArray(value) ? value.with(Number(key), field) : { ...value, [key]: field };
}

/** Returns one input for each field and bad value. Each is created anew, so that it is not a repeated request. */
export function corruptEachField(createInput, badValues) {
  return listFieldPaths(createInput()).flatMap((path) =>
    badValues.map((badValue) => replaceField(createInput(), path, badValue)),
  );
}
