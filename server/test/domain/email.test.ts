import { expect, it } from 'vitest';
import { isEmailAddress } from '../../src/domain/email.ts';

it.each(['marc@example.org', "anne.o'neil+lyon@mail.example.org", 'zoe@société.example'])(
  'accepts %j',
  (text) => {
    expect(isEmailAddress(text)).toBe(true);
  },
);

it.each([
  '',
  'marc',
  'marc@example',
  'marc..delorme@example.org',
  'Marc <marc@example.org>',
  'marc@example.org,anne@example.org',
  'marc@example.org\n',
  'marc@example.org\r\nBcc: anne@example.org',
])('rejects %j', (text) => {
  expect(isEmailAddress(text)).toBe(false);
});

it('rejects an address of 255 characters', () => {
  expect(isEmailAddress('@example.org'.padStart(255, 'a'))).toBe(false);
});
