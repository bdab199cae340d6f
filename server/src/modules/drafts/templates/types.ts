import type { DraftTone, EmailPurpose } from '../../../domain/drafts.ts';
import type { OpenStage } from '../../../domain/pipeline.ts';
import type { PropertyDetails, PropertyType, Segment } from '../../../domain/records.ts';
import type { StepTitle } from '../../../domain/sequences.ts';

export const VERSION_INDEXES = [0, 1, 2] as const;

export type VersionIndex = (typeof VERSION_INDEXES)[number];

/**
 * Three versions in each tone. A version states only what the records prove,
 * and no French word agrees with the gender of the agent or of the contact.
 */
export type Template<Version = string> = Record<DraftTone, [Version, Version, Version]>;

type Recency = 'unknown' | 'recent' | 'elapsed';
export type PersonalPurpose = 'thanks' | 'introduction_thanks' | 'meeting' | 'referral_request' | 'birthday';

interface Email {
  subject: string;
  paragraphs: string[];
}

interface Duration {
  unit: 'week' | 'month';
  count: number;
}

/** The parts of a message that depend on the grammar of a language. */
export interface Phrases {
  formatGreeting: (name: string | null, tone: DraftTone) => string;
  closings: Record<DraftTone, string>;
  formatSelfIntroduction: (agentName: string) => string;
  formatDuration: (duration: Duration) => string;
  overOneYear: string;
  /** Such as `your flat`. */
  formatOwnProperty: (type: PropertyType, tone: DraftTone) => string;
  /** Such as `a flat with 3 rooms in Lyon`. It leaves out the title, which is the agent's own label. */
  formatListing: (property: PropertyDetails) => string;
  formatPrice: (amount: number) => string;
}

/** Each message follows the greeting on the same line, so it starts in lowercase. */
export interface TemplateCatalog {
  phrases: Phrases;
  checkInOpeners: Record<Recency, Template>;
  checkIns: Record<Segment, Template>;
  personalMessages: Record<PersonalPurpose, Template>;
  sellerUpdates: Record<OpenStage, Template>;
  propertyMatch: Template;
  sequenceSteps: Record<StepTitle, Template>;
  emails: Record<EmailPurpose, Template<Email>>;
  /** The paragraph of an email that depends on who receives it. */
  segmentOffers: Record<Segment, Record<DraftTone, string>>;
}
