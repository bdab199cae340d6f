import type { CoachTitle } from '../../domain/coach.ts';
import type { CalendarDate } from '../../domain/dates.ts';
import type { Task } from '../../domain/records.ts';

/** `titleParams` holds no name or other text of the user, so that deleting a record leaves no trace. */
export interface Suggestion extends Pick<Task, 'contactId' | 'propertyId' | 'titleParams'> {
  title: CoachTitle;
  /** The same suggestion, done or dismissed on or after this date, suppresses this one. */
  relevantSince: CalendarDate | null;
}

export function createSuggestion(
  title: CoachTitle,
  fields: Partial<Omit<Suggestion, 'title'>> = {},
): Suggestion {
  return { title, contactId: null, propertyId: null, titleParams: {}, relevantSince: null, ...fields };
}
