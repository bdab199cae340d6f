import { countDaysBetween, type CalendarDate } from '../../../domain/dates.ts';
import type { Records } from '../../../domain/recordSet.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';

const MIN_STALLED_DAYS = 45;

export function suggestStalledMandates({ properties }: Records, today: CalendarDate): Suggestion[] {
  return [...properties.values()]
    .filter(({ stage, sellerId }) => stage === 'mandate' && sellerId !== null)
    .map((property) => ({
      property,
      dayCount: countDaysBetween(property.stageChangedAt.slice(0, 10), today),
    }))
    .filter(({ dayCount }) => dayCount >= MIN_STALLED_DAYS)
    .sort((left, right) => right.dayCount - left.dayCount)
    .map(({ property, dayCount }) =>
      createSuggestion('coach.stalledMandate', {
        contactId: property.sellerId,
        propertyId: property.id,
        titleParams: { dayCount },
      }),
    );
}
