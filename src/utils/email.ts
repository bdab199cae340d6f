import { isEmailAddress } from '@domain/email';

/** Returns the bare address in typed or pasted text, such as `Marie <marie@example.org>`, or null. */
export function normalizeEmail(input: string): string | null {
  const address = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/[.,;]$/, '')
    .replace(/^[^<@]*<(.*)>$/, '$1')
    .replace(/^mailto:/i, '');
  return isEmailAddress(address) ? address : null;
}
