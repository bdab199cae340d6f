import type { CalendarDate } from '@domain/dates';
import type { DraftPurpose } from '@domain/drafts';
import type { DueTask } from '@domain/dueTasks';
import { hasMandate } from '@domain/matches';
import { isOpenStage } from '@domain/pipeline';
import type { Contact, Property } from '@domain/records';
import { filterByField, type Records } from '@domain/recordSet';

export interface DraftTarget {
  contact: Contact;
  /** The task that the message is for. Logging the touch afterwards completes it. */
  task?: DueTask;
  /** A property to propose to a buyer. */
  matchedProperty?: Property;
  /** The purpose to start with. The default follows from the other fields. */
  purpose?: DraftPurpose;
}

export type DraftTopic =
  | { purpose: Exclude<DraftPurpose, 'sequence_step'>; propertyId?: string }
  | { purpose: 'sequence_step'; taskId: string; stepTitle: string };

export type DraftTopics = [initialTopic: DraftTopic, ...otherTopics: DraftTopic[]];

const CHECK_IN_TOPIC: DraftTopic = { purpose: 'check_in' };

function getMatchTopic({ matchedProperty }: DraftTarget): DraftTopic | null {
  if (!matchedProperty || !hasMandate(matchedProperty.stage)) return null;
  return { purpose: 'property_match', propertyId: matchedProperty.id };
}

function getStepTopic({ task }: DraftTarget): DraftTopic | null {
  if (task?.kind !== 'postsale' && task?.kind !== 'prospecting') return null;
  return { purpose: 'sequence_step', taskId: task.id, stepTitle: task.task.title };
}

/** Prefers the property of the task when the contact is selling several. */
function getSellerTopic({ contact, task }: DraftTarget, { properties }: Records): DraftTopic | null {
  const taskPropertyId = task?.kind === 'cadence' ? undefined : task?.property?.id;
  const openProperties = filterByField(properties, 'sellerId', contact.id).filter(({ stage }) =>
    isOpenStage(stage),
  );
  const property = openProperties.find(({ id }) => id === taskPropertyId) ?? openProperties[0];
  return property ? { purpose: 'seller_update', propertyId: property.id } : null;
}

function getInitialPurpose(target: DraftTarget, today: CalendarDate): DraftPurpose {
  const purpose = target.purpose ?? (getMatchTopic(target) ?? getStepTopic(target))?.purpose;
  if (purpose) return purpose;
  if (target.task?.kind === 'pipeline') return 'seller_update';
  return target.contact.birthday === today.slice(5) ? 'birthday' : 'check_in';
}

/** Returns the topics that fit `target`, each purpose at most once. */
export function selectDraftTopics(target: DraftTarget, records: Records, today: CalendarDate): DraftTopics {
  const isReferrer = filterByField(records.contacts, 'referrerContactId', target.contact.id).length > 0;
  const candidates: (DraftTopic | null)[] = [
    getMatchTopic(target),
    getStepTopic(target),
    CHECK_IN_TOPIC,
    getSellerTopic(target, records),
    { purpose: 'thanks' },
    { purpose: 'meeting' },
    { purpose: 'referral_request' },
    isReferrer ? { purpose: 'introduction_thanks' } : null,
    { purpose: 'birthday' },
  ];
  const topics = candidates.filter((topic) => topic !== null);
  const initialPurpose = getInitialPurpose(target, today);
  const initialTopic = topics.find(({ purpose }) => purpose === initialPurpose) ?? CHECK_IN_TOPIC;
  return [initialTopic, ...topics.filter((topic) => topic !== initialTopic)];
}
