import type { CalendarDate, Timestamp } from '../dates.ts';
import type {
  Buyer,
  BuyerCriteria,
  Channel,
  CloseReason,
  Contact,
  Lead,
  Profile,
  Property,
  PropertyDetails,
  Stage,
  Touch,
} from '../records.ts';

export type ProfileChanges = Partial<
  Pick<
    Profile,
    | 'displayName'
    | 'yearlyTarget'
    | 'avgCommission'
    | 'mandateToSaleRate'
    | 'contactToMandateRate'
    | 'pushToken'
    | 'timeZone'
    | 'locale'
    | 'countryCode'
    | 'emailSignature'
    | 'onboardedAt'
  >
>;

export type ContactChanges = Partial<
  Omit<Contact, 'id' | 'ownerId' | 'source' | 'lastTouchAt' | 'lastTouchDate' | 'createdAt'>
>;

export type UnsoldStage = Exclude<Stage, 'sold'>;

interface IdInput {
  id: string;
}

interface UpdateInput<Fields> extends IdInput {
  changes: Partial<Fields>;
}

interface SnoozeInput extends IdInput {
  dueAt: CalendarDate;
}

interface CompletionInput extends IdInput {
  contactId: string | null;
  touchId: string;
  channel: Channel;
  note?: string;
}

export interface SequenceIds {
  sequenceId: string;
  /** In step order. */
  taskIds: string[];
}

export interface InputByMutationType {
  'profile.update': { changes: ProfileChanges };
  'contact.create': Pick<Contact, 'id' | 'name' | 'segment' | 'source' | 'nextDueAt'> & ContactChanges;
  'contact.update': UpdateInput<ContactChanges>;
  'contact.snooze': SnoozeInput;
  'contact.delete': IdInput;
  'touch.create': Pick<Touch, 'id' | 'contactId' | 'channel' | 'at' | 'localDate'> &
    Partial<Pick<Touch, 'note' | 'taskKind'>>;
  'touch.update': UpdateInput<Pick<Touch, 'channel' | 'note' | 'at' | 'localDate'>>;
  'touch.delete': IdInput;
  'property.create': IdInput & PropertyDetails & { sellerId: string | null; stage: UnsoldStage };
  'property.update': UpdateInput<PropertyDetails & Pick<Property, 'sellerId' | 'commissionAmount'>>;
  'property.changeStage': IdInput & { stage: UnsoldStage };
  'property.markSold': IdInput & SequenceIds & { soldAt: CalendarDate; commissionAmount: number };
  'property.snooze': SnoozeInput;
  'property.completeFollowUp': CompletionInput;
  'property.delete': IdInput;
  'lead.create': Pick<Lead, 'id' | 'contactId' | 'listingText' | 'listedPrice'> &
    SequenceIds & { startAt?: CalendarDate };
  'lead.update': UpdateInput<Pick<Lead, 'listingText' | 'listedPrice'>>;
  'lead.convert': IdInput & PropertyDetails & { propertyId: string };
  'lead.close': IdInput & { closeReason: CloseReason };
  'lead.delete': IdInput;
  'task.complete': CompletionInput;
  'task.snooze': SnoozeInput;
  'task.skip': IdInput;
  'buyer.create': Pick<Buyer, 'id' | 'contactId'> & Partial<BuyerCriteria>;
  'buyer.update': UpdateInput<BuyerCriteria & Pick<Buyer, 'archivedAt'>>;
  'buyer.delete': IdInput;
  'match.setDismissed': IdInput & { buyerId: string; propertyId: string; dismissed: boolean };
}

export type MutationType = keyof InputByMutationType;

/** What a screen submits. The sync engine adds the metadata. */
export type MutationRequest<T extends MutationType = MutationType> = {
  [Type in T]: { type: Type; input: InputByMutationType[Type] };
}[T];

export interface MutationMetadata {
  id: string;
  occurredAt: Timestamp;
  /** The device's calendar day at `occurredAt`. */
  localDate: CalendarDate;
}

export type Mutation<T extends MutationType = MutationType> = MutationMetadata & MutationRequest<T>;
