import type { CalendarDate, Timestamp } from './dates.ts';

export const PLANS = ['free', 'pro', 'unlimited'] as const;
export const LOCALES = ['en', 'fr'] as const;
export const SEGMENTS = ['close', 'client', 'partner', 'prospect', 'wider', 'team', 'recruitment'] as const;
export const CONTACT_SOURCES = ['manual', 'import'] as const;
export const CONSENT_STATUSES = ['unknown', 'granted', 'refused'] as const;
export const CHANNELS = ['whatsapp', 'call', 'email', 'meeting', 'other'] as const;
export const PROPERTY_TYPES = ['flat', 'house', 'land', 'other'] as const;
export const STAGES = ['prospect', 'valuation', 'mandate', 'offer', 'agreement', 'sold', 'lost'] as const;
export const FINANCING_STATUSES = ['none', 'preapproved', 'cash'] as const;
export const URGENCIES = ['low', 'mid', 'high'] as const;
export const SEQUENCE_KINDS = ['postsale', 'prospecting'] as const;
export const SEQUENCE_STATUSES = ['active', 'done', 'stopped'] as const;
export const STORED_TASK_KINDS = [...SEQUENCE_KINDS, 'coach'] as const;
export const TASK_KINDS = ['cadence', 'pipeline', ...STORED_TASK_KINDS] as const;
export const TASK_STATUSES = ['open', 'done', 'snoozed', 'skipped'] as const;
export const CLOSE_REASONS = ['not_interested', 'sold_privately', 'other_agent', 'do_not_contact'] as const;

export type Plan = (typeof PLANS)[number];
export type Locale = (typeof LOCALES)[number];
export type Segment = (typeof SEGMENTS)[number];
export type ContactSource = (typeof CONTACT_SOURCES)[number];
export type ConsentStatus = (typeof CONSENT_STATUSES)[number];
export type Channel = (typeof CHANNELS)[number];
export type PropertyType = (typeof PROPERTY_TYPES)[number];
export type Stage = (typeof STAGES)[number];
export type FinancingStatus = (typeof FINANCING_STATUSES)[number];
export type Urgency = (typeof URGENCIES)[number];
export type SequenceKind = (typeof SEQUENCE_KINDS)[number];
export type SequenceStatus = (typeof SEQUENCE_STATUSES)[number];
type StoredTaskKind = (typeof STORED_TASK_KINDS)[number];
export type TaskKind = (typeof TASK_KINDS)[number];
type TaskStatus = (typeof TASK_STATUSES)[number];
export type CloseReason = (typeof CLOSE_REASONS)[number];

export interface Profile {
  id: string;
  /** Set only when the identity provider has verified it. */
  email: string | null;
  displayName: string;
  /** The paid plan when the server read the profile. `getEntitlements` decides access. */
  plan: Plan;
  trialEndsAt: Timestamp | null;
  proUntil: Timestamp | null;
  unlimitedUntil: Timestamp | null;
  referralCode: string;
  referredBy: string | null;
  yearlyTarget: number;
  avgCommission: number;
  /** In basis points. */
  mandateToSaleRate: number;
  /** In basis points. */
  contactToMandateRate: number;
  /** The `YYYY-MM` month that `aiUsesMonth` and `emailsMonth` count. */
  usageMonth: string;
  aiUsesMonth: number;
  emailsMonth: number;
  pushToken: string | null;
  timeZone: string;
  locale: Locale;
  countryCode: string;
  emailSignature: string | null;
  onboardedAt: Timestamp | null;
  createdAt: Timestamp;
}

interface OwnedRecord {
  id: string;
  ownerId: string;
}

export interface Contact extends OwnedRecord {
  name: string;
  phoneE164: string | null;
  email: string | null;
  segment: Segment;
  /** Overrides the segment's default cadence. */
  cadenceDays: number | null;
  lastTouchAt: Timestamp | null;
  /** The `localDate` of the latest touch, so that lists need not read the touches. */
  lastTouchDate: CalendarDate | null;
  nextDueAt: CalendarDate;
  notes: string;
  source: ContactSource;
  referrerContactId: string | null;
  greetingName: string | null;
  /** As `MM-DD`. */
  birthday: string | null;
  remindersPaused: boolean;
  consentStatus: ConsentStatus;
  consentAt: Timestamp | null;
  createdAt: Timestamp;
}

export interface Touch extends OwnedRecord {
  contactId: string;
  channel: Channel;
  note: string;
  at: Timestamp;
  localDate: CalendarDate;
  /** The kind of the task that this touch completed. */
  taskKind: TaskKind | null;
}

interface StageChange {
  stage: Stage;
  date: CalendarDate;
  /** Lets a replayed mutation detect that it is already in the history. */
  mutationId: string;
}

export interface PropertyDetails {
  title: string;
  city: string;
  type: PropertyType;
  rooms: number;
  price: number;
}

export interface Property extends OwnedRecord, PropertyDetails {
  sellerId: string | null;
  stage: Stage;
  nextFollowUpAt: CalendarDate | null;
  stageChangedAt: Timestamp;
  /** Oldest first. The first item is the creation. */
  stageHistory: StageChange[];
  soldAt: CalendarDate | null;
  commissionAmount: number | null;
}

export interface Lead extends OwnedRecord {
  contactId: string;
  listingText: string;
  listedPrice: number;
  sequenceId: string;
  closeReason: CloseReason | null;
  convertedAt: CalendarDate | null;
  /** The property created by the conversion, while that property exists. */
  propertyId: string | null;
}

export interface Sequence extends OwnedRecord {
  kind: SequenceKind;
  contactId: string | null;
  propertyId: string | null;
  startAt: CalendarDate;
  status: SequenceStatus;
}

export interface Task extends OwnedRecord {
  kind: StoredTaskKind;
  contactId: string | null;
  sequenceId: string | null;
  propertyId: string | null;
  /** A translation key, such as `postsale.referral`. */
  title: string;
  titleParams: Record<string, string | number>;
  /** The planned date. Snoozing moves `dueAt` only. */
  scheduledAt: CalendarDate;
  dueAt: CalendarDate;
  status: TaskStatus;
  completedAt: CalendarDate | null;
}

export interface BuyerCriteria {
  budgetMin: number | null;
  budgetMax: number | null;
  city: string | null;
  type: PropertyType | null;
  roomsMin: number | null;
  financing: FinancingStatus | null;
  urgency: Urgency | null;
}

export interface Buyer extends OwnedRecord, BuyerCriteria {
  contactId: string;
  score: number;
  archivedAt: Timestamp | null;
  createdAt: Timestamp;
}

/** Stored only to record a dismissal. `score` is the score at that time. */
export interface Match extends OwnedRecord {
  buyerId: string;
  propertyId: string;
  score: number;
  dismissed: boolean;
}
