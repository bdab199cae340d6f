import { t } from 'i18next';
import { getFormatters } from '@/i18n/formatters';
import { getLocalDate } from '@/utils/localDates';
import { PROSPECTING_DURATION_DAYS } from '@domain/leads';
import type { Contact } from '@domain/records';
import type { LeadSummary } from './leadSummaries';

/** Returns the sequence day of an active lead, or the status of any other. */
export function describeLeadProgress({ status, sequenceDay }: LeadSummary): string {
  if (status !== 'active') return t(`prospecting.status.${status}`);
  return t('prospecting.dayProgress', { day: sequenceDay, dayCount: PROSPECTING_DURATION_DAYS });
}

/** Returns why the lead's sequence has ended. */
export function describeLeadOutcome({ convertedAt, closeReason, status, contact }: LeadSummary): string {
  if (convertedAt !== null)
    return t('prospecting.outcome.converted', { date: getFormatters().formatDate(convertedAt) });
  if (closeReason !== null) return t(`prospecting.closure.reasons.${closeReason}`);
  if (contact.consentStatus === 'refused') return t('prospecting.closure.reasons.do_not_contact');
  return t(status === 'closed' ? 'prospecting.outcome.expired' : 'prospecting.outcome.noStepsLeft');
}

export function describeConsent({ consentStatus, consentAt }: Contact): string {
  if (consentStatus === 'unknown') return t('prospecting.consent.unknown');
  if (consentAt === null) return t(`prospecting.consent.status.${consentStatus}`);
  return t(`prospecting.consent.${consentStatus}`, {
    date: getFormatters().formatDate(getLocalDate(consentAt)),
  });
}
