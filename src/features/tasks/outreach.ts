import type { Contact } from '@domain/records';
import type { TaskReference } from './taskMutations';

export type OutreachChannel = 'whatsapp' | 'call' | 'email';

/** Stored under `PENDING_OUTREACH_KEY` while the agent is in another app, since the system may end this one. */
export interface PendingOutreach {
  contactId: string;
  channel: OutreachChannel;
  task: TaskReference;
}

export const PENDING_OUTREACH_KEY = 'pendingOutreach';

/** Returns why `channel` is disabled for `contact`, as a key under `tasks.unavailable`, or null. */
export function getUnavailableReason(
  contact: Contact,
  channel: OutreachChannel,
): 'refused' | 'missingPhone' | 'missingEmail' | null {
  if (contact.consentStatus === 'refused') return 'refused';
  if (channel === 'email') return contact.email === null ? 'missingEmail' : null;
  return contact.phoneE164 === null ? 'missingPhone' : null;
}

/** WhatsApp requires the digits without the plus. */
export function buildWhatsAppUrl(phoneE164: string, text: string): string {
  // encodeURIComponent throws on a lone surrogate, which a truncated emoji leaves behind.
  return `https://wa.me/${phoneE164.slice(1)}?text=${encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, ''))}`;
}

export function buildOutreachUrl(
  { phoneE164, email }: Contact,
  channel: OutreachChannel,
  text: string,
): string | null {
  if (channel === 'email') return email && `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  if (phoneE164 === null) return null;
  return channel === 'call' ? `tel:${phoneE164}` : buildWhatsAppUrl(phoneE164, text);
}
