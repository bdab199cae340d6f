import { FIRST_NAME_PLACEHOLDER } from '../../domain/campaignMessage.ts';
import { countDaysBetween, type CalendarDate } from '../../domain/dates.ts';
import type { DraftTone, EmailPurpose } from '../../domain/drafts.ts';
import { getGreetingName, getShortName } from '../../domain/names.ts';
import type { OpenStage } from '../../domain/pipeline.ts';
import type { Contact, Locale, PropertyDetails, PropertyType, Segment } from '../../domain/records.ts';
import type { StepTitle } from '../../domain/sequences.ts';
import type { DraftResponse } from './schemas.ts';
import { en } from './templates/en/index.ts';
import { fr } from './templates/fr/index.ts';
import type { PersonalPurpose, Phrases, Template, TemplateCatalog, VersionIndex } from './templates/types.ts';

const CATALOGS: Record<Locale, TemplateCatalog> = { en, fr };

/** A more recent touch is not worth mentioning. */
const MIN_MENTIONED_DAYS = 14;
const MAX_DAYS_IN_WEEKS = 52;
const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;

export type MessageTopic =
  | { purpose: 'check_in' | PersonalPurpose }
  | { purpose: 'seller_update'; stage: OpenStage; propertyType: PropertyType }
  | { purpose: 'property_match'; property: PropertyDetails }
  | { purpose: 'sequence_step'; stepTitle: StepTitle; propertyType: PropertyType };

export interface MessageFacts {
  topic: MessageTopic;
  /** Leaves out `notes`, which a draft must never quote. */
  contact: Pick<Contact, 'name' | 'greetingName' | 'segment' | 'lastTouchDate'>;
  agentName: string;
  today: CalendarDate;
}

interface DraftStyle {
  locale: Locale;
  tone: DraftTone;
  versionIndex: VersionIndex;
}

/** Replaces in one pass, so that a value which contains `{name}` or `$&` stays text. */
function fillPlaceholders(text: string, values: Record<string, string>): string {
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

function renderTemplate(template: Template, style: DraftStyle, values: Record<string, string> = {}): string {
  return fillPlaceholders(template[style.tone][style.versionIndex], values);
}

function formatElapsedTime(dayCount: number, phrases: Phrases): string {
  if (dayCount > DAYS_PER_YEAR) return phrases.overOneYear;
  if (dayCount > MAX_DAYS_IN_WEEKS)
    return phrases.formatDuration({ unit: 'month', count: Math.round(dayCount / DAYS_PER_MONTH) });
  return phrases.formatDuration({ unit: 'week', count: Math.floor(dayCount / 7) });
}

function composeCheckInOpener({ contact, today }: MessageFacts, style: DraftStyle): string {
  const { checkInOpeners, phrases } = CATALOGS[style.locale];
  if (contact.lastTouchDate === null) return renderTemplate(checkInOpeners.unknown, style);
  const dayCount = countDaysBetween(contact.lastTouchDate, today);
  if (dayCount < MIN_MENTIONED_DAYS) return renderTemplate(checkInOpeners.recent, style);
  return renderTemplate(checkInOpeners.elapsed, style, { duration: formatElapsedTime(dayCount, phrases) });
}

function composeMessageText(facts: MessageFacts, style: DraftStyle): string {
  const { topic, contact, agentName } = facts;
  const { phrases, ...catalog } = CATALOGS[style.locale];
  switch (topic.purpose) {
    case 'check_in':
      return `${composeCheckInOpener(facts, style)} ${renderTemplate(catalog.checkIns[contact.segment], style)}`;
    case 'seller_update':
      return renderTemplate(catalog.sellerUpdates[topic.stage], style, {
        ownProperty: phrases.formatOwnProperty(topic.propertyType, style.tone),
      });
    case 'property_match':
      return renderTemplate(catalog.propertyMatch, style, {
        listing: phrases.formatListing(topic.property),
        price: phrases.formatPrice(topic.property.price),
      });
    case 'sequence_step':
      return renderTemplate(catalog.sequenceSteps[topic.stepTitle], style, {
        ownProperty: phrases.formatOwnProperty(topic.propertyType, style.tone),
        selfIntroduction: phrases.formatSelfIntroduction(agentName),
      });
    default:
      return renderTemplate(catalog.personalMessages[topic.purpose], style);
  }
}

export function composeMessage(facts: MessageFacts, style: DraftStyle): DraftResponse {
  const { phrases } = CATALOGS[style.locale];
  const greeting = phrases.formatGreeting(getGreetingName(facts.contact), style.tone);
  const signature =
    style.tone === 'friendly'
      ? getShortName(facts.agentName)
      : `${phrases.closings.formal}\n${facts.agentName}`;
  return { body: `${greeting} ${composeMessageText(facts, style)}\n\n${signature}`.trimEnd() };
}

/** The campaign fills in `{firstName}` and adds the signature for each recipient. */
export function composeEmail(
  purpose: EmailPurpose,
  segment: Segment,
  { locale, tone, versionIndex }: DraftStyle,
): DraftResponse {
  const { emails, segmentOffers, phrases } = CATALOGS[locale];
  const { subject, paragraphs } = emails[purpose][tone][versionIndex];
  const text = [
    phrases.formatGreeting(FIRST_NAME_PLACEHOLDER, tone),
    ...paragraphs,
    phrases.closings[tone],
  ].join('\n\n');
  return { subject, body: fillPlaceholders(text, { segmentOffer: segmentOffers[segment][tone] }) };
}
