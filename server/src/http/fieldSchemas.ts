import { z } from 'zod';
import { isEmailAddress } from '../domain/email.ts';
import { LIMITS } from '../domain/limits.ts';
import { LOCALES } from '../domain/records.ts';

/** PostgreSQL cannot store U+0000 or a lone surrogate. Neither is visible text. */
function removeUnstorableCharacters(text: string): string {
  return text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(removeUnstorableCharacters).trim().max(maxLength);
}

function isInDateRange(dateOrTimestamp: string): boolean {
  const date = dateOrTimestamp.slice(0, 10);
  return date >= LIMITS.minDate && date <= LIMITS.maxDate;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const DATE_RANGE_MESSAGE = `expected a date from ${LIMITS.minDate} to ${LIMITS.maxDate}`;

/** PostgreSQL returns UUIDs in lowercase, and ids are also compared in memory. */
export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso.date().refine(isInDateRange, DATE_RANGE_MESSAGE);
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInDateRange, DATE_RANGE_MESSAGE)
  .overwrite((timestamp) => new Date(timestamp).toISOString());
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const notesSchema = createTextSchema(LIMITS.notesLength);
export const amountSchema = z.int().min(0).max(LIMITS.amount);
export const emailSchema = z.string().trim().refine(isEmailAddress, 'expected one email address');
export const localeSchema = z.enum(LOCALES);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'expected an IANA time zone');
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
