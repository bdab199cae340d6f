import { t } from 'i18next';
import { z } from 'zod';
import { getFormatters } from '@/i18n/formatters';
import { normalizeEmail } from '@/utils/email';
import { parseAmount, parseRate, parseWholeNumber } from '@/utils/numberParsing';
import { formatPhoneNumber, getPhoneNumberProblem, normalizePhoneNumber } from '@/utils/phone';
import { FULL_RATE, LIMITS } from '@domain/limits';

/** Converts a field's text to its value. Error messages are translated when the text is parsed. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

/** Gives null for blank text, and applies `schema` to any other. */
export function makeOptional<Value>(schema: FieldSchema<Value>): FieldSchema<Value | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: () => t('validation.tooLong', { limit: getFormatters().formatNumber(maxLength) }),
    });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, { error: () => t('validation.required') });
}

export const nameSchema = createRequiredTextSchema(LIMITS.nameLength);
export const notesSchema = createTextSchema(LIMITS.notesLength);

function createParsingSchema<Value>(
  parseText: (text: string) => Value | null,
  getErrorMessage: (text: string) => string,
): FieldSchema<Value> {
  return createRequiredTextSchema(LIMITS.notesLength).transform((text, context) => {
    const value = parseText(text);
    if (value === null) context.addIssue(getErrorMessage(text));
    return value ?? z.NEVER;
  });
}

function limitRange(
  schema: FieldSchema<number>,
  min: number,
  max: number,
  formatLimit: (limit: number) => string,
): FieldSchema<number> {
  return schema.pipe(
    z
      .number()
      .min(min, { error: () => t('validation.tooSmall', { limit: formatLimit(min) }) })
      .max(max, { error: () => t('validation.tooLarge', { limit: formatLimit(max) }) }),
  );
}

/** Gives whole euros. */
export function createAmountSchema(min = 1): FieldSchema<number> {
  const schema = createParsingSchema(parseAmount, () => t('validation.amount'));
  return limitRange(schema, min, LIMITS.amount, (limit) => getFormatters().formatMoney(limit));
}

export function createWholeNumberSchema(min: number, max: number): FieldSchema<number> {
  return limitRange(
    createParsingSchema(parseWholeNumber, () => t('validation.wholeNumber')),
    min,
    max,
    String,
  );
}

/** Gives basis points. */
export const rateSchema = limitRange(
  createParsingSchema(parseRate, () => t('validation.rate')),
  1,
  FULL_RATE,
  (limit) => getFormatters().formatRate(limit),
);

export const emailSchema = createParsingSchema(normalizeEmail, () => t('validation.email'));

/** Gives E.164. */
export function createPhoneSchema(countryCode: string): FieldSchema<string> {
  return createParsingSchema(
    (text) => normalizePhoneNumber(text, countryCode),
    (text) => t(`validation.phone.${getPhoneNumberProblem(text, countryCode)}`),
  );
}

/** For `formatOnBlur`. Text that cannot be parsed stays as typed. */
export function formatAmountInput(text: string): string {
  const amount = parseAmount(text);
  return amount === null ? text : getFormatters().formatNumber(amount);
}

/** For `formatOnBlur`. Text that cannot be parsed stays as typed. */
export function formatPhoneInput(text: string, countryCode: string): string {
  const phoneE164 = normalizePhoneNumber(text, countryCode);
  return phoneE164 === null ? text : formatPhoneNumber(phoneE164);
}
