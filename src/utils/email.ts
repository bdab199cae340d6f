import { isEmailAddress } from '@domain/email';

/** What surrounds a pasted address, outermost first. Each pattern captures the text inside. */
const WRAPPER_PATTERNS = {
  trailingPunctuation: /^(.*)[.,;]$/,
  label: /^(?:e-?mail|mail|courriel)\s*:(.*)$/i,
  displayName: /^[^<@]*<(.*)>$/,
  addressAsDisplayName: /^["']?([^\s<]+?)["']?\s*<\1>$/,
  quotesOrBrackets: /^["'“‘«([](.*)["'”’»)\]]$/,
  mailtoLink: /^mailto:([^?]*).*$/i,
};

/** Returns the bare address in typed or pasted text, such as `Marie <marie@example.org>`, or null. */
export function normalizeEmail(input: string): string | null {
  let text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  for (const pattern of Object.values(WRAPPER_PATTERNS)) text = text.replace(pattern, '$1').trim();
  return isEmailAddress(text) ? text : null;
}
