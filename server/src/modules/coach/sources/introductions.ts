import { INTRODUCTION_OUTCOMES, type IntroductionOutcome } from '../../../domain/coach.ts';
import { addDays, type CalendarDate } from '../../../domain/dates.ts';
import { getMandateDate, isInRange } from '../../../domain/propertyMilestones.ts';
import type { Contact } from '../../../domain/records.ts';
import { findRecord, type Records } from '../../../domain/recordSet.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';
import { hasTouchSince } from './lastTouch.ts';

const MAX_EVENT_AGE_DAYS = 30;

interface IntroductionEvent {
  referrer: Contact;
  outcome: IntroductionOutcome;
  date: CalendarDate;
}

/** The creation date of an imported contact is not the date of their introduction. */
function selectContactEvents({ contacts }: Records): IntroductionEvent[] {
  return [...contacts.values()].flatMap(({ referrerContactId, source, createdAt }) => {
    const referrer = findRecord(contacts, referrerContactId);
    if (!referrer || source === 'import') return [];
    return [{ referrer, outcome: 'contact', date: createdAt.slice(0, 10) }];
  });
}

function selectPropertyEvents({ contacts, properties }: Records, today: CalendarDate): IntroductionEvent[] {
  return [...properties.values()].flatMap((property): IntroductionEvent[] => {
    const referrer = findRecord(contacts, findRecord(contacts, property.sellerId)?.referrerContactId);
    const mandateDate = getMandateDate(property);
    if (!referrer || mandateDate === null || property.stage === 'lost') return [];
    if (property.soldAt !== null && property.soldAt <= today)
      return [{ referrer, outcome: 'sale', date: property.soldAt }];
    return [{ referrer, outcome: 'mandate', date: mandateDate }];
  });
}

/** Thanks are owed to a referrer without a touch since their introduction, or since its mandate or sale. */
export function suggestIntroductionThanks(records: Records, today: CalendarDate): Suggestion[] {
  const range = { startDate: addDays(today, -MAX_EVENT_AGE_DAYS), endDate: today };
  return [...selectPropertyEvents(records, today), ...selectContactEvents(records)]
    .filter(({ date }) => isInRange(date, range))
    .filter(({ referrer, date }) => !hasTouchSince(referrer, date))
    .sort(
      (left, right) =>
        INTRODUCTION_OUTCOMES.indexOf(left.outcome) - INTRODUCTION_OUTCOMES.indexOf(right.outcome),
    )
    .map(({ referrer, outcome, date }) =>
      createSuggestion('coach.thanks', {
        contactId: referrer.id,
        titleParams: { outcome },
        relevantSince: date,
      }),
    );
}
