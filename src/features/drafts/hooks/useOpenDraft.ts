import type { DueTask } from '@domain/dueTasks';
import type { Contact, Property } from '@domain/records';

export interface DraftTarget {
  contact: Contact;
  /** The task that the message is for. Logging the touch afterwards completes it. */
  task?: DueTask;
  /** A property to propose to a buyer. */
  matchedProperty?: Property;
}

export function useOpenDraft(): (target: DraftTarget) => Promise<void> {
  return async () => undefined;
}
