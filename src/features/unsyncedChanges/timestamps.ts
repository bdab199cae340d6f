import { t } from 'i18next';
import { formatTimeOfDay } from '@/features/reminders/timeOfDay';
import { getFormatters } from '@/i18n/formatters';
import { getLocalDate } from '@/utils/localDates';
import type { CalendarDate, Timestamp } from '@domain/dates';

/** Such as `today at 9:05` or `6 Jan at 17:30`. */
export function formatTimestamp(timestamp: Timestamp, today: CalendarDate): string {
  const instant = new Date(timestamp);
  const date = getLocalDate(instant);
  return t('unsyncedChanges.dateAndTime', {
    date: date === today ? t('dates.today') : getFormatters().formatDate(date),
    time: formatTimeOfDay({ hour: instant.getHours(), minute: instant.getMinutes() }),
  });
}
