import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  createPhoneSchema,
  emailSchema,
  makeOptional,
  nameSchema,
  notesSchema,
} from '@/components/forms/fieldSchemas';
import type { ContactSelection } from '@/features/contacts/contactSelection';
import { getChangedFields } from '@/utils/changedFields';
import { createId } from '@/utils/ids';
import { formatPhoneNumber } from '@/utils/phone';
import type { CalendarDate } from '@domain/dates';
import type { ContactChanges, MutationRequest } from '@domain/mutations/types';
import { CONSENT_STATUSES, SEGMENTS, type Contact, type Segment } from '@domain/records';
import { getTouchTime } from './touchForm';

interface CommonFields extends Pick<
  Contact,
  'name' | 'segment' | 'cadenceDays' | 'notes' | 'birthday' | 'consentStatus' | 'remindersPaused'
> {
  referrer: ContactSelection | null;
  /** Only the form of a new contact offers it. */
  lastTouchDate: CalendarDate | null;
}

type OptionalTextField = 'phoneE164' | 'email' | 'greetingName';

/** The fields as typed. */
export type ContactFormInput = CommonFields & Record<OptionalTextField, string>;
/** The fields after validation. */
export type ContactFormValues = CommonFields & Pick<Contact, OptionalTextField>;
export type ContactFormControl = Control<ContactFormInput, unknown, ContactFormValues>;

export function createContactFormSchema(countryCode: string): z.ZodType<ContactFormValues, ContactFormInput> {
  return z.object({
    name: nameSchema,
    phoneE164: makeOptional(createPhoneSchema(countryCode)),
    email: makeOptional(emailSchema),
    segment: z.enum(SEGMENTS),
    cadenceDays: z.number().nullable(),
    notes: notesSchema,
    lastTouchDate: z.string().nullable(),
    referrer: z.object({ id: z.string() }).nullable(),
    greetingName: makeOptional(nameSchema),
    birthday: z.string().nullable(),
    consentStatus: z.enum(CONSENT_STATUSES),
    remindersPaused: z.boolean(),
  });
}

export function createEmptyFormInput(segment: Segment = 'wider'): ContactFormInput {
  return {
    name: '',
    phoneE164: '',
    email: '',
    segment,
    cadenceDays: null,
    notes: '',
    lastTouchDate: null,
    referrer: null,
    greetingName: '',
    birthday: null,
    consentStatus: 'unknown',
    remindersPaused: false,
  };
}

export function createFormInput(contact: Contact): ContactFormInput {
  return {
    name: contact.name,
    phoneE164: contact.phoneE164 === null ? '' : formatPhoneNumber(contact.phoneE164),
    email: contact.email ?? '',
    segment: contact.segment,
    cadenceDays: contact.cadenceDays,
    notes: contact.notes,
    lastTouchDate: null,
    referrer: contact.referrerContactId === null ? null : { id: contact.referrerContactId },
    greetingName: contact.greetingName ?? '',
    birthday: contact.birthday,
    consentStatus: contact.consentStatus,
    remindersPaused: contact.remindersPaused,
  };
}

function getContactFields({
  referrer,
  lastTouchDate,
  ...fields
}: ContactFormValues): ContactChanges & Pick<Contact, 'name' | 'segment'> {
  return { ...fields, referrerContactId: referrer?.id ?? null };
}

/** The contact is due today, unless `values.lastTouchDate` logs a touch that starts the cadence. */
export function buildCreateContactRequests(
  id: string,
  values: ContactFormValues,
  today: CalendarDate,
): MutationRequest[] {
  const contactRequest: MutationRequest = {
    type: 'contact.create',
    input: { ...getContactFields(values), id, source: 'manual', nextDueAt: today },
  };
  if (values.lastTouchDate === null) return [contactRequest];
  const time = getTouchTime(values.lastTouchDate, today);
  return [
    contactRequest,
    { type: 'touch.create', input: { id: createId(), contactId: id, channel: 'other', ...time } },
  ];
}

/** `initialContact` is the contact that the form opened with. Returns no request when nothing changed. */
export function buildUpdateContactRequests(
  initialContact: Contact,
  values: ContactFormValues,
): MutationRequest[] {
  const changes = getChangedFields(initialContact, getContactFields(values));
  if (Object.keys(changes).length === 0) return [];
  return [{ type: 'contact.update', input: { id: initialContact.id, changes } }];
}
