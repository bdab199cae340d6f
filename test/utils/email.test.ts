import { normalizeEmail } from '@/utils/email';

it.each([
  ['surrounding whitespace', '\u00a0marie@example.org \r\n'],
  ['invisible characters', '\u200bmarie@example.org\u200e'],
  ['a full-width at sign', 'marie＠example.org'],
  ['the full stop of a sentence', 'marie@example.org.'],
  ['a label', 'E-mail : marie@example.org'],
  ['a display name', 'Marie Dupont <marie@example.org>'],
  ['a quoted display name and a separator', '"Dupont, Marie" <marie@example.org>;'],
  ['itself as the display name', "'marie@example.org' <marie@example.org>"],
  ['spaces inside angle brackets', 'Marie < marie@example.org >'],
  ['quotes', '"marie@example.org"'],
  ['French quotes', '« marie@example.org »'],
  ['brackets', '(marie@example.org)'],
  ['a mailto scheme and a subject', 'mailto:marie@example.org?subject=Bonjour'],
])('reads an address pasted with %s', (_description, input) => {
  expect(normalizeEmail(input)).toBe('marie@example.org');
});

it.each(['Marie.Dupont@Example.org', "o'brien@example.org", 'marie+immo@mail.example.org'])(
  'keeps %s unchanged',
  (address) => {
    expect(normalizeEmail(address)).toBe(address);
  },
);

it.each([
  ['empty text', ''],
  ['a missing at sign', 'marie.example.org'],
  ['a missing top-level domain', 'marie@example'],
  ['a comma for a dot', 'marie@example,org'],
  ['a space in the local part', 'marie dupont@example.org'],
  ['two addresses', 'marie@example.org; paul@example.org'],
  ['two named addresses', 'Marie <marie@example.org>, Paul <paul@example.org>'],
  ['a bare address before a named one', 'marie@example.org, Paul <paul@example.org>'],
  ['a second line', 'marie@example.org\nBcc: paul@example.org'],
])('rejects %s', (_description, input) => {
  expect(normalizeEmail(input)).toBeNull();
});
