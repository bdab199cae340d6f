import { z } from 'zod';
import { notesSchema } from '@/components/forms/fieldSchemas';
import { buildTouchRequest } from '@/features/tasks/taskMutations';
import { getChangedFields } from '@/utils/changedFields';
import { createId } from '@/utils/ids';
import { getLocalNoon } from '@/utils/localDates';
import { calculateNextDueDate } from '@domain/cadence';
import type { CalendarDate } from '@domain/dates';
import type { MutationRequest } from '@domain/mutations/types';
import { CHANNELS, type Contact, type Touch } from '@domain/records';
import { compareTouchesNewestFirst } from '@domain/touches';

export const touchFormSchema = z.object({
  channel: z.enum(CHANNELS),
  note: notesSchema,
  localDate: z.string(),
});

export type TouchFormValues = z.infer<typeof touchFormSchema>;

/** A backdated touch has no known time of day, so it is placed at noon. */
export function getTouchTime(localDate: CalendarDate, today: CalendarDate): Pick<Touch, 'at' | 'localDate'> {
  const instant = localDate === today ? new Date() : getLocalNoon(localDate);
  return { at: instant.toISOString(), localDate };
}

/** Returns the due date after a touch on `localDate`. A touch older than the latest does not move it. */
export function predictNextDueDate(
  contact: Contact,
  localDate: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  const { lastTouchAt, lastTouchDate } = contact;
  const isOlderTouch =
    lastTouchAt !== null &&
    lastTouchDate !== null &&
    compareTouchesNewestFirst(getTouchTime(localDate, today), { at: lastTouchAt, localDate: lastTouchDate }) >
      0;
  return isOlderTouch ? contact.nextDueAt : calculateNextDueDate(contact, localDate);
}

/** `customDueDate` replaces the due date that the cadence would give. */
export function buildLogTouchRequests(
  contact: Contact,
  { localDate, ...details }: TouchFormValues,
  customDueDate: CalendarDate | null,
  today: CalendarDate,
): MutationRequest[] {
  // Only a touch made today can complete today's task.
  const touchRequest: MutationRequest =
    localDate === today
      ? buildTouchRequest(contact, details)
      : {
          type: 'touch.create',
          input: { id: createId(), contactId: contact.id, ...getTouchTime(localDate, today), ...details },
        };
  if (customDueDate === null) return [touchRequest];
  return [touchRequest, { type: 'contact.snooze', input: { id: contact.id, dueAt: customDueDate } }];
}

/** Returns no request when nothing changed. */
export function buildUpdateTouchRequests(
  touch: Touch,
  values: TouchFormValues,
  today: CalendarDate,
): MutationRequest[] {
  const changes = getChangedFields(touch, values);
  if (Object.keys(changes).length === 0) return [];
  const time = changes.localDate === undefined ? {} : getTouchTime(changes.localDate, today);
  return [{ type: 'touch.update', input: { id: touch.id, changes: { ...changes, ...time } } }];
}
