import { getGreetingName } from './names.ts';
import type { Contact, Locale, Profile } from './records.ts';

export const FIRST_NAME_PLACEHOLDER = '{firstName}';

/** `{firstName}, a question` */
const LEADING_VOCATIVE_PATTERN = /^\{firstName\} *, *(\S?)/gmu;
/** `Happy new year, {firstName}` */
const TRAILING_VOCATIVE_PATTERN = /, *\{firstName\}(?=[^\S\n]*(?:[,.!?:;]|$))/gmu;
/** `Hello {firstName}` */
const GREETING_PATTERN =
  /\b(hello|hi|hey|morning|afternoon|evening|thanks|thank you|bonjour|bonsoir|salut|coucou|merci) +\{firstName\}/giu;

const FOOTER_TEXTS: Record<Locale, { formatReason: (senderName: string) => string; linkLabel: string }> = {
  en: {
    formatReason: (senderName) => `You are receiving this because you are in touch with ${senderName}.`,
    linkLabel: 'Unsubscribe',
  },
  fr: {
    formatReason: (senderName) => `Vous recevez ce message car vous êtes en contact avec ${senderName}.`,
    linkLabel: 'Se désinscrire',
  },
};

type CampaignSender = Pick<Profile, 'displayName' | 'emailSignature' | 'locale'>;

/** Every field is plain text. */
export interface CampaignMessage {
  senderName: string;
  recipientName: string;
  subject: string;
  body: string;
  /** The lines below the sender's name. Can be empty. */
  signature: string;
  footer: string;
  unsubscribeLabel: string;
}

function collapseToOneLine(text: string): string {
  return text.replace(/ *[\p{Cc}\u2028\u2029]+ */gu, ' ').trim();
}

function removeVocatives(template: string): string {
  return template
    .replace(LEADING_VOCATIVE_PATTERN, (_match, letter: string) => letter.toUpperCase())
    .replace(TRAILING_VOCATIVE_PATTERN, '')
    .replace(GREETING_PATTERN, '$1');
}

/** A company has no first name: a greeting omits it, and any other sentence takes the whole name. */
export function fillFirstName(template: string, contact: Pick<Contact, 'name' | 'greetingName'>): string {
  const greetingName = getGreetingName(contact);
  return (greetingName === null ? removeVocatives(template) : template)
    .split(FIRST_NAME_PLACEHOLDER)
    .join(collapseToOneLine(greetingName ?? contact.name));
}

/** Returns the first word in braces that `fillFirstName` would leave in the message. */
export function findUnknownPlaceholder(template: string): string | undefined {
  return template
    .match(/\{{1,2}[\p{L} _-]{1,30}\}{1,2}/gu)
    ?.find((placeholder) => placeholder !== FIRST_NAME_PLACEHOLDER);
}

export function renderCampaignMessage(
  template: { subject: string; body: string },
  contact: Pick<Contact, 'name' | 'greetingName'>,
  sender: CampaignSender,
): CampaignMessage {
  const senderName = collapseToOneLine(sender.displayName);
  const { formatReason, linkLabel } = FOOTER_TEXTS[sender.locale];
  return {
    senderName,
    recipientName: collapseToOneLine(contact.name),
    subject: collapseToOneLine(fillFirstName(template.subject, contact)),
    body: fillFirstName(template.body, contact).trim(),
    signature: sender.emailSignature ?? '',
    footer: formatReason(senderName),
    unsubscribeLabel: linkLabel,
  };
}
