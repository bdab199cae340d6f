import { t } from 'i18next';
import { composeMatchMessage } from '@/features/buyers/buyerTexts';
import { composeCheckInMessage, composeGreeting, getDefaultTone } from '@/features/tasks/messages';
import { capitalizeFirstLetter, getFormatters } from '@/i18n/formatters';
import { INTRODUCTION_OUTCOMES } from '@domain/coach';
import { countDaysBetween, type CalendarDate } from '@domain/dates';
import { getShortName } from '@domain/names';
import { SEGMENTS, type Contact } from '@domain/records';
import type { Suggestion } from './suggestions';

export function getSuggestionTitle({ task, contact, property }: Suggestion): string {
  const fullName = contact?.name ?? '';
  return t(`${task.title}.title`, { fullName, name: getShortName(fullName), property: property?.title });
}

export function getSuggestionReason(
  { task, contact, property, match }: Suggestion,
  today: CalendarDate,
): string {
  const { formatPercent, formatRelativeDate } = getFormatters();
  const { title, titleParams, scheduledAt } = task;
  const lastTouch = contact?.lastTouchDate && formatRelativeDate(contact.lastTouchDate, today);
  switch (title) {
    case 'coach.birthday': {
      const date = capitalizeFirstLetter(formatRelativeDate(scheduledAt, today));
      return lastTouch ? t('coach.birthday.reason', { date, lastTouch }) : date;
    }
    case 'coach.newMatch':
      return t(`coach.newMatch.reason.${match?.buyer.financing ?? 'none'}`, {
        score: formatPercent(Number(titleParams.score) / 100),
      });
    case 'coach.thanks': {
      const outcome = INTRODUCTION_OUTCOMES.find((value) => value === titleParams.outcome) ?? 'contact';
      return t(`coach.thanks.reason.${outcome}`);
    }
    case 'coach.stalledMandate': {
      const count = Number(titleParams.dayCount) + countDaysBetween(scheduledAt, today);
      return t('coach.stalledMandate.reason', {
        property: property?.title,
        duration: t('units.days', { count }),
      });
    }
    case 'coach.referral':
      return lastTouch ? t('coach.referral.reason', { lastTouch }) : t('terms.segment.client');
    case 'coach.coolingSegment': {
      const segment = SEGMENTS.find((value) => value === titleParams.segment) ?? 'wider';
      return t('coach.coolingSegment.reason', {
        segment: t(`terms.segmentGroup.${segment}`),
        rate: formatPercent(Number(titleParams.onCadenceRate)),
      });
    }
    case 'coach.behindPace':
    case 'coach.findProspect':
      return t('coach.paceReason', {
        actualCount: titleParams.actualCount,
        targetCount: titleParams.targetCount,
      });
    default:
      return t(`${title}.reason`);
  }
}

/** Returns the prefilled WhatsApp text. It needs no connection and counts no AI use. */
export function composeSuggestionMessage(
  { task, property }: Suggestion,
  contact: Contact,
  today: CalendarDate,
): string {
  const greeting = composeGreeting(contact);
  const tone = getDefaultTone(contact);
  switch (task.title) {
    case 'coach.birthday':
      return `${greeting} ${t(`coach.birthday.${task.scheduledAt < today ? 'belatedMessage' : 'message'}.${tone}`)}`;
    case 'coach.thanks':
    case 'coach.stalledMandate':
    case 'coach.referral':
      return `${greeting} ${t(`${task.title}.message.${tone}`)}`;
    case 'coach.newMatch':
      return property ? composeMatchMessage(contact, property) : composeCheckInMessage(contact);
    default:
      return composeCheckInMessage(contact);
  }
}
