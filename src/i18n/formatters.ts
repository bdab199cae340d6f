import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { useTranslation } from 'react-i18next';
import { getLocalNoon } from '@/utils/localDates';
import { countDaysBetween, type CalendarDate } from '@domain/dates';
import { FULL_RATE } from '@domain/limits';
import type { Locale } from '@domain/records';
import { i18n } from '.';

const DATE_PATTERNS = {
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  shortWithWeekday: 'EEE d MMM',
  long: 'd MMMM',
  longWithYear: 'd MMMM yyyy',
  longWithWeekday: 'EEEE d MMMM',
  full: 'EEEE d MMMM yyyy',
  dayAndMonth: 'd MMMM',
  shortDayAndMonth: 'd MMM',
  weekday: 'EEE',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** These styles show the year of a date that is not in the current year. */
const STYLES_WITH_OPTIONAL_YEAR: DateStyle[] = ['short', 'long', 'longWithWeekday'];

export interface Formatters {
  /** With at most one decimal. */
  formatNumber: (value: number) => string;
  formatMoney: (amount: number) => string;
  /** Such as `€420k` or `€4.6M`. */
  formatCompactMoney: (amount: number) => string;
  /** Formats a share from 0 to 1 as a whole percentage. */
  formatPercent: (share: number) => string;
  formatRate: (basisPoints: number) => string;
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  /** Such as `tomorrow`, `in 3 weeks` or `26 days ago`. */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
  /** Such as `2 days late`, `Today` or `in 6 days`. */
  formatDueDate: (dueAt: CalendarDate, today: CalendarDate) => string;
}

function createNumberFormatter(localeCode: string, maximumFractionDigits: number): (value: number) => string {
  const numberFormat = new Intl.NumberFormat(localeCode, { maximumFractionDigits });
  // French groups digits with U+202F, which has almost no width in the app's font.
  return (value) => numberFormat.format(value).replaceAll('\u202f', '\u00a0');
}

function createFormatters(locale: Locale): Formatters {
  const t = i18n.getFixedT(locale);
  const dateLocale = locale === 'fr' ? fr : enGB;
  const formatNumber = createNumberFormatter(dateLocale.code, 1);
  const formatWithTwoDecimals = createNumberFormatter(dateLocale.code, 2);

  function formatMoney(amount: number): string {
    return t('units.euros', { value: formatNumber(Math.round(amount)) });
  }

  function formatCompactMoney(amount: number): string {
    if (amount < 1_000) return formatMoney(amount);
    if (amount < 999_950) return t('units.thousandEuros', { value: formatNumber(amount / 1_000) });
    return t('units.millionEuros', { value: formatWithTwoDecimals(amount / 1_000_000) });
  }

  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const noon = getLocalNoon(date);
    const needsYear =
      STYLES_WITH_OPTIONAL_YEAR.includes(style) && noon.getFullYear() !== new Date().getFullYear();
    const pattern = DATE_PATTERNS[style] + (needsYear ? ' yyyy' : '');
    // French writes the first of the month, and no other day, as an ordinal.
    const needsOrdinal = locale === 'fr' && noon.getDate() === 1;
    return format(noon, needsOrdinal ? pattern.replace('d', 'do') : pattern, { locale: dateLocale });
  }

  function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    const offset = countDaysBetween(today, date);
    if (offset === 0) return t('dates.today');
    if (offset === 1) return t('dates.tomorrow');
    if (offset === -1) return t('dates.yesterday');
    if (offset >= 14 && offset < 60)
      return t('dates.future', { duration: t('units.weeks', { count: Math.round(offset / 7) }) });
    return t(offset > 0 ? 'dates.future' : 'dates.past', { duration: formatDuration(Math.abs(offset)) });
  }

  function formatDuration(dayCount: number): string {
    if (dayCount < 60) return t('units.days', { count: dayCount });
    if (dayCount < 730) return t('units.months', { count: Math.round(dayCount / 30.4) });
    return t('units.years', { count: Math.round(dayCount / 365) });
  }

  function formatDueDate(dueAt: CalendarDate, today: CalendarDate): string {
    if (dueAt < today) return t('dates.overdue', { count: countDaysBetween(dueAt, today) });
    return dueAt === today ? t('dates.dueToday') : formatRelativeDate(dueAt, today);
  }

  return {
    formatNumber,
    formatMoney,
    formatCompactMoney,
    formatPercent: (share) => t('units.percent', { value: formatNumber(Math.round(share * 100)) }),
    formatRate: (basisPoints) =>
      t('units.percent', { value: formatWithTwoDecimals((basisPoints * 100) / FULL_RATE) }),
    formatDate,
    formatRelativeDate,
    formatDueDate,
  };
}

const formattersByLocale: Partial<Record<Locale, Formatters>> = {};

/** Returns the language that the app is showing. */
export function getAppLocale(): Locale {
  return i18n.language === 'fr' ? 'fr' : 'en';
}

export function getFormatters(): Formatters {
  const locale = getAppLocale();
  formattersByLocale[locale] ??= createFormatters(locale);
  return formattersByLocale[locale];
}

export function useFormatters(): Formatters {
  // Subscribes the component to language changes.
  useTranslation();
  return getFormatters();
}

/** For a date or duration that starts a line. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
