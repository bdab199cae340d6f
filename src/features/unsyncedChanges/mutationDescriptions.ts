import { t } from 'i18next';
import { getCountryName } from '@/features/settings/countries';
import { getFormatters } from '@/i18n/formatters';
import { getLocalDate } from '@/utils/localDates';
import { formatPhoneNumber } from '@/utils/phone';
import type { CalendarDate } from '@domain/dates';
import type { ContactChanges, Mutation, ProfileChanges } from '@domain/mutations/types';
import type { Buyer, Lead, Match, Property, Sequence, Task, Touch } from '@domain/records';
import type { FindRecordName } from './recordNames';

/** Any leap year, so that 29 February can be formatted. */
const BIRTHDAY_YEAR = 2000;

/** The input fields that mean something to the agent. */
type DisplayedFields = Required<Omit<ContactChanges, 'consentAt'> & Omit<ProfileChanges, 'onboardedAt'>> &
  Pick<Touch, 'channel' | 'localDate' | 'note'> &
  Pick<Property, 'title' | 'city' | 'type' | 'rooms' | 'price'> &
  Pick<Property, 'sellerId' | 'stage' | 'soldAt' | 'commissionAmount'> &
  Pick<Lead, 'listingText' | 'listedPrice' | 'closeReason'> &
  Pick<Buyer, 'budgetMin' | 'budgetMax' | 'roomsMin' | 'financing' | 'urgency' | 'archivedAt'> &
  Pick<Match, 'buyerId' | 'dismissed'> &
  Pick<Sequence, 'startAt'> &
  Pick<Task, 'dueAt'>;

type FieldName = keyof DisplayedFields;
type FieldValues = { [Name in FieldName]: NonNullable<DisplayedFields[Name]> };
type FieldFormatters = {
  [Name in FieldName]: (value: FieldValues[Name], findRecordName: FindRecordName) => string;
};

const formatMoney = (amount: number): string => getFormatters().formatMoney(amount);
const formatRate = (basisPoints: number): string => getFormatters().formatRate(basisPoints);
const formatDate = (date: CalendarDate): string => getFormatters().formatDate(date, 'long');
const formatBoolean = (value: boolean): string => t(value ? 'unsyncedChanges.yes' : 'unsyncedChanges.no');
const formatReference = (id: string, findRecordName: FindRecordName): string =>
  findRecordName(id) ?? t('unsyncedChanges.deletedRecord');

/** In display order. */
const FIELD_FORMATTERS: FieldFormatters = {
  name: String,
  displayName: String,
  greetingName: String,
  phoneE164: formatPhoneNumber,
  email: String,
  segment: (segment) => t(`terms.segment.${segment}`),
  cadenceDays: (count) => t('units.days', { count }),
  nextDueAt: formatDate,
  referrerContactId: formatReference,
  birthday: (birthday) => getFormatters().formatDate(`${BIRTHDAY_YEAR}-${birthday}`, 'dayAndMonth'),
  remindersPaused: formatBoolean,
  consentStatus: (status) => t(`unsyncedChanges.consentStatus.${status}`),
  channel: (channel) => t(`terms.channel.${channel}`),
  localDate: formatDate,
  dueAt: formatDate,
  title: String,
  sellerId: formatReference,
  city: String,
  type: (type) => t(`terms.propertyType.${type}`),
  rooms: String,
  price: formatMoney,
  stage: (stage) => t(`terms.stage.${stage}`),
  soldAt: formatDate,
  commissionAmount: formatMoney,
  listingText: String,
  listedPrice: formatMoney,
  startAt: formatDate,
  closeReason: (reason) => t(`prospecting.closure.reasons.${reason}`),
  budgetMin: formatMoney,
  budgetMax: formatMoney,
  roomsMin: String,
  financing: (financing) => t(`buyers.financing.${financing}`),
  urgency: (urgency) => t(`buyers.urgency.${urgency}`),
  archivedAt: (timestamp) => formatDate(getLocalDate(timestamp)),
  buyerId: formatReference,
  dismissed: formatBoolean,
  yearlyTarget: formatMoney,
  avgCommission: formatMoney,
  mandateToSaleRate: formatRate,
  contactToMandateRate: formatRate,
  locale: (locale) => t(`settings.languages.${locale}`),
  countryCode: getCountryName,
  timeZone: String,
  pushToken: () => t('unsyncedChanges.thisPhone'),
  emailSignature: String,
  notes: String,
  note: String,
};

const FIELD_NAMES = Object.keys(FIELD_FORMATTERS) as FieldName[];

const DEFAULT_VALUES: Partial<FieldValues> = { remindersPaused: false, consentStatus: 'unknown' };

export interface MutationDescription {
  action: string;
  /** The contact or property concerned, when it is known. */
  subject: string | null;
  fields: { label: string; value: string }[];
}

function formatField<Name extends FieldName>(
  name: Name,
  value: FieldValues[Name],
  findRecordName: FindRecordName,
): string {
  return FIELD_FORMATTERS[name](value, findRecordName);
}

function findSubject({ type, input }: Mutation, findRecordName: FindRecordName): string | null {
  if (type === 'profile.update') return null;
  if (type === 'match.setDismissed') return findRecordName(input.propertyId);
  return findRecordName(input.id) ?? ('contactId' in input ? findRecordName(input.contactId) : null);
}

/** An update lists every changed field. Other mutations leave out blanks, defaults and their subject's name. */
export function describeMutation(mutation: Mutation, findRecordName: FindRecordName): MutationDescription {
  const { input } = mutation;
  const isUpdate = 'changes' in input;
  const values: { id?: string } & { [Name in FieldName]?: FieldValues[Name] | null } = isUpdate
    ? input.changes
    : input;
  const subject = findSubject(mutation, findRecordName);

  const fields = FIELD_NAMES.flatMap((name) => {
    const value = values[name];
    if (value === undefined) return [];
    const isBlank = value === null || value === '';
    if (!isUpdate && (isBlank || value === subject || value === DEFAULT_VALUES[name])) return [];
    return {
      label: t(`unsyncedChanges.fields.${name}`),
      value: isBlank ? t('unsyncedChanges.cleared') : formatField(name, value, findRecordName),
    };
  });
  return { action: t(`unsyncedChanges.actions.${mutation.type}`), subject, fields };
}
