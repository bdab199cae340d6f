import { t } from 'i18next';
import { z } from 'zod';
import {
  createAmountSchema,
  createPhoneSchema,
  makeOptional,
  nameSchema,
} from '@/components/forms/fieldSchemas';
import { getFormatters } from '@/i18n/formatters';
import { getLocalDate } from '@/utils/localDates';
import { formatPhoneNumber } from '@/utils/phone';
import { addDays, type CalendarDate } from '@domain/dates';
import { PROSPECTING_DURATION_DAYS } from '@domain/leads';
import { CONSENT_STATUSES, type Contact, type Lead } from '@domain/records';
import type { LeadSummary } from './leadSummaries';

export interface LeadFormOutput
  extends Pick<Contact, 'name' | 'phoneE164' | 'consentStatus'>, Pick<Lead, 'listingText' | 'listedPrice'> {
  /** Used only when a lead is created. */
  startAt: CalendarDate;
  /** Used only when `consentStatus` is `granted`. */
  consentDate: CalendarDate;
}

export interface LeadFormInput extends Omit<LeadFormOutput, 'phoneE164' | 'listedPrice'> {
  phoneE164: string;
  listedPrice: string;
}

export function createLeadFormSchema(
  countryCode: string,
  today: CalendarDate,
): z.ZodType<LeadFormOutput, LeadFormInput> {
  const pastDateSchema = z.iso
    .date()
    .refine((date) => date <= today, { error: () => t('prospecting.form.futureDateError') });
  return z.object({
    name: nameSchema,
    phoneE164: makeOptional(createPhoneSchema(countryCode)),
    listingText: nameSchema,
    listedPrice: createAmountSchema(),
    startAt: pastDateSchema.refine((date) => date >= addDays(today, -PROSPECTING_DURATION_DAYS), {
      error: () => t('prospecting.form.expiredDateError'),
    }),
    consentStatus: z.enum(CONSENT_STATUSES),
    consentDate: pastDateSchema,
  });
}

/** Returns the day that the contact agreed, or null without an agreement. */
export function getConsentDate({ consentStatus, consentAt }: Contact): CalendarDate | null {
  return consentStatus === 'granted' && consentAt !== null ? getLocalDate(consentAt) : null;
}

export function buildLeadFormInput(lead: LeadSummary | undefined, today: CalendarDate): LeadFormInput {
  const contact = lead?.contact;
  return {
    name: contact?.name ?? '',
    phoneE164: contact?.phoneE164 ? formatPhoneNumber(contact.phoneE164) : '',
    listingText: lead?.listingText ?? '',
    listedPrice: lead ? getFormatters().formatNumber(lead.listedPrice) : '',
    startAt: today,
    consentStatus: contact?.consentStatus ?? 'unknown',
    consentDate: (contact && getConsentDate(contact)) ?? today,
  };
}
