import { addDays, type CalendarDate } from '../../../domain/dates.ts';
import { compareMatchesBestFirst, selectAllMatches, type ScoredMatch } from '../../../domain/matches.ts';
import type { Records } from '../../../domain/recordSet.ts';
import { createSuggestion, type Suggestion } from '../suggestion.ts';

const MIN_STRONG_SCORE = 80;
const MAX_MATCH_AGE_DAYS = 21;

/** A match exists from the later of the buyer's creation and the property's move to its stage. */
function getMatchDate({ buyer, property }: ScoredMatch): CalendarDate {
  const timestamp = buyer.createdAt > property.stageChangedAt ? buyer.createdAt : property.stageChangedAt;
  return timestamp.slice(0, 10);
}

/** Only the mandate stage counts: before it a property cannot be sent, and after it there is a buyer. */
export function suggestNewMatches(records: Records, today: CalendarDate): Suggestion[] {
  const earliestDate = addDays(today, -MAX_MATCH_AGE_DAYS);
  return selectAllMatches(records)
    .filter(({ score, property }) => score >= MIN_STRONG_SCORE && property.stage === 'mandate')
    .filter((match) => getMatchDate(match) >= earliestDate)
    .sort(compareMatchesBestFirst)
    .map((match) =>
      createSuggestion('coach.newMatch', {
        contactId: match.buyer.contactId,
        propertyId: match.property.id,
        titleParams: { score: match.score },
        relevantSince: getMatchDate(match),
      }),
    );
}
