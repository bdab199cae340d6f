import { LIMITS } from './limits.ts';

const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}[\p{L}\p{N}-]+$/u;

/** Accepts exactly one bare address, so that a stored email can never add a header or a recipient. */
export function isEmailAddress(text: string): boolean {
  return text.length <= LIMITS.emailLength && EMAIL_PATTERN.test(text);
}
