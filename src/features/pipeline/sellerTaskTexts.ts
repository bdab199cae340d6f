import { t } from 'i18next';
import { composeCheckInMessage, composeGreeting, getDefaultTone } from '@/features/tasks/messages';
import type { DueTask } from '@domain/dueTasks';
import type { Contact, Property, Task } from '@domain/records';
import { filterByField, findRecord, type Records } from '@domain/recordSet';
import {
  isStepTitle,
  type PostSaleStepTitle,
  type ProspectingStepTitle,
  type StepTitle,
} from '@domain/sequences';
import { isPostSaleStepTitle } from './sequenceSteps';

function getStepKey(title: StepTitle): `pipeline.${PostSaleStepTitle}` | ProspectingStepTitle {
  return isPostSaleStepTitle(title) ? `pipeline.${title}` : title;
}

/** Returns an empty string for a `title` that is not a sequence step. */
export function getStepText(title: string, field: 'title' | 'advice'): string {
  return isStepTitle(title) ? t(`${getStepKey(title)}.${field}`) : '';
}

/** Returns what a pipeline, post-sale or prospecting task is about, for its row on Today. */
export function describeSellerTask(task: DueTask): string {
  if (task.kind === 'cadence') return '';
  if (task.kind !== 'pipeline') return getStepText(task.task.title, 'title');
  // A row without a seller already has the property as its title.
  return task.contact ? task.property.title : t(`terms.stage.${task.property.stage}`);
}

function composeFollowUpMessage({ stage, title }: Property, contact: Contact): string {
  if (stage === 'sold' || stage === 'lost') return composeCheckInMessage(contact);
  const body = t(`pipeline.stageMessages.${stage}.${getDefaultTone(contact)}`, { address: title });
  return `${composeGreeting(contact)} ${body}`;
}

function getStepAddress({ propertyId, sequenceId }: Task, records: Records): string {
  const property = findRecord(records.properties, propertyId);
  if (property) return property.title;
  if (sequenceId === null) return '';
  return filterByField(records.leads, 'sequenceId', sequenceId)[0]?.listingText ?? '';
}

export function composeStepMessage(step: Task, contact: Contact, records: Records): string {
  if (!isStepTitle(step.title)) return composeCheckInMessage(contact);
  const body = t(`${getStepKey(step.title)}.message.${getDefaultTone(contact)}`, {
    address: getStepAddress(step, records),
    agentName: records.profile.displayName,
  });
  return `${composeGreeting(contact)} ${body}`;
}

/** Returns the prefilled WhatsApp text of a pipeline, post-sale or prospecting task. */
export function composeSellerTaskMessage(task: DueTask, contact: Contact, records: Records): string {
  if (task.kind === 'cadence') return composeCheckInMessage(contact);
  if (task.kind === 'pipeline') return composeFollowUpMessage(task.property, contact);
  return composeStepMessage(task.task, contact, records);
}
