import { addDays, isWeekend } from '../../src/domain/dates.ts';
import { selectDueTasks } from '../../src/domain/dueTasks.ts';
import type { ContactChanges } from '../../src/domain/mutations/types.ts';
import type { Channel, ContactSource, Segment, TaskKind } from '../../src/domain/records.ts';
import { normalizeText } from '../../src/domain/text.ts';
import type { AccountBuilder } from './AccountBuilder.ts';

export const HISTORY_DAYS = 400;

const EMAIL_DOMAINS = ['example.org', 'example.com', 'example.net'];
/** The French regulator reserves this range for fiction. */
const FICTION_PHONE_PREFIX = '+3363998';
const MAX_SNOOZE_DAYS = 42;

export interface TouchSeed {
  daysAgo: number;
  channel: Channel;
  note?: string;
  taskKind?: TaskKind | null;
}

export interface ContactSeed extends ContactChanges {
  name: string;
  segment: Segment;
  source?: ContactSource;
  referrerName?: string;
  createdDaysAgo?: number;
  touches?: TouchSeed[];
}

export function addTouch(
  builder: AccountBuilder,
  contactId: string,
  { daysAgo, ...fields }: TouchSeed,
): void {
  builder.applyRequest(daysAgo, {
    type: 'touch.create',
    input: {
      id: builder.random.generateId(),
      contactId,
      at: builder.generateTimestamp(daysAgo),
      localDate: builder.getDate(daysAgo),
      ...fields,
    },
  });
}

/** Returns the id of the contact, which has a phone number and an email unless `seed` sets them to null. */
export function addContact(builder: AccountBuilder, seed: ContactSeed): string {
  const { referrerName, createdDaysAgo = HISTORY_DAYS, touches = [], ...fields } = seed;
  const id = builder.random.generateId();
  builder.applyRequest(createdDaysAgo, {
    type: 'contact.create',
    input: {
      id,
      source: 'manual',
      nextDueAt: builder.getDate(createdDaysAgo),
      phoneE164: `${FICTION_PHONE_PREFIX}${1000 + builder.records.contacts.size * 31}`,
      email: `${normalizeText(seed.name).replaceAll(' ', '.')}@${builder.random.pickItem(EMAIL_DOMAINS)}`,
      referrerContactId: referrerName ? builder.getContactId(referrerName) : null,
      ...fields,
    },
  });
  for (const touch of touches) addTouch(builder, id, touch);
  return id;
}

/** Snoozes every due contact that is not in `excludedNames` to a coming weekday. */
export function snoozeDueContacts(builder: AccountBuilder, excludedNames: string[]): void {
  const weekdays = Array.from({ length: MAX_SNOOZE_DAYS }, (_, index) =>
    addDays(builder.today, index + 1),
  ).filter((date) => !isWeekend(date));
  for (const { id, contact } of selectDueTasks(builder.records, builder.today).cadence) {
    if (contact && excludedNames.includes(contact.name)) continue;
    builder.applyRequest(0, {
      type: 'contact.snooze',
      input: { id, dueAt: builder.random.pickItem(weekdays) },
    });
  }
}
