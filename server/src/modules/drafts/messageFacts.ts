import type { OwnerTransaction } from '../../db/transactions.ts';
import type { CalendarDate } from '../../domain/dates.ts';
import { hasMandate } from '../../domain/matches.ts';
import { isOpenStage } from '../../domain/pipeline.ts';
import type { Contact } from '../../domain/records.ts';
import type { Collection, RecordByCollection } from '../../domain/recordSet.ts';
import { isStepTitle } from '../../domain/sequences.ts';
import { HttpError } from '../../http/errors.ts';
import { selectRecordsByIds } from '../sync/recordQueries.ts';
import type { MessageFacts, MessageTopic } from './composer.ts';
import type { DraftRequest } from './schemas.ts';

async function loadRecord<C extends Collection>(
  transaction: OwnerTransaction,
  collection: C,
  id: string | undefined,
): Promise<RecordByCollection[C]> {
  if (id === undefined)
    throw new HttpError('invalid_input', `the purpose requires a record id: collection=${collection}`);
  const [record] = await selectRecordsByIds(transaction, collection, 'id', [id]);
  if (!record) throw new HttpError('not_found', `record not found: collection=${collection}, id=${id}`);
  return record;
}

async function loadSellerTopic(
  transaction: OwnerTransaction,
  { propertyId }: DraftRequest,
  contact: Contact,
): Promise<MessageTopic> {
  const { sellerId, stage, type } = await loadRecord(transaction, 'properties', propertyId);
  if (sellerId !== contact.id || !isOpenStage(stage))
    throw new HttpError(
      'invalid_input',
      `expected an open property of the contact: propertyId=${propertyId}`,
    );
  return { purpose: 'seller_update', stage, propertyType: type };
}

async function loadMatchTopic(
  transaction: OwnerTransaction,
  { propertyId }: DraftRequest,
): Promise<MessageTopic> {
  const property = await loadRecord(transaction, 'properties', propertyId);
  if (!hasMandate(property.stage) || !isOpenStage(property.stage))
    throw new HttpError('invalid_input', `expected a property with a mandate: stage=${property.stage}`);
  return { purpose: 'property_match', property };
}

async function loadStepTopic(
  transaction: OwnerTransaction,
  { taskId }: DraftRequest,
  contact: Contact,
): Promise<MessageTopic> {
  const { contactId, propertyId, title } = await loadRecord(transaction, 'tasks', taskId);
  if (contactId !== contact.id || !isStepTitle(title))
    throw new HttpError('invalid_input', `expected a sequence step of the contact: taskId=${taskId}`);
  const property = propertyId === null ? null : await loadRecord(transaction, 'properties', propertyId);
  return { purpose: 'sequence_step', stepTitle: title, propertyType: property?.type ?? 'other' };
}

async function loadTopic(
  transaction: OwnerTransaction,
  request: DraftRequest,
  contact: Contact,
): Promise<MessageTopic> {
  const { purpose } = request;
  if (purpose === 'seller_update') return loadSellerTopic(transaction, request, contact);
  if (purpose === 'property_match') return loadMatchTopic(transaction, request);
  if (purpose === 'sequence_step') return loadStepTopic(transaction, request, contact);
  return { purpose };
}

/** Loads the records that `request` names, and throws when they do not allow the message. */
export async function loadMessageFacts(
  transaction: OwnerTransaction,
  request: DraftRequest,
  agentName: string,
  today: CalendarDate,
): Promise<MessageFacts> {
  const contact = await loadRecord(transaction, 'contacts', request.contactId);
  if (contact.consentStatus === 'refused')
    throw new HttpError('contact_refused', `the contact refused messages: contactId=${contact.id}`);
  return { topic: await loadTopic(transaction, request, contact), contact, agentName, today };
}
