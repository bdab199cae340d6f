import type { Locale } from '../../domain/records.ts';
import type { PushMessage } from '../push/pushSender.ts';
import type { Campaign } from './schemas.ts';

interface PushTexts {
  sentTitle: string;
  failedTitle: string;
  formatSent: (count: number) => string;
  formatFailed: (count: number) => string;
}

const PUSH_TEXTS: Record<Locale, PushTexts> = {
  en: {
    sentTitle: 'Your campaign has been sent',
    failedTitle: 'Your campaign could not be completed',
    formatSent: (count) => (count === 1 ? '1 email sent' : `${count} emails sent`),
    formatFailed: (count) => `${count} failed`,
  },
  fr: {
    sentTitle: 'Votre campagne est envoyée',
    failedTitle: 'Votre campagne n’a pas abouti',
    formatSent: (count) => (count <= 1 ? `${count} e-mail envoyé` : `${count} e-mails envoyés`),
    formatFailed: (count) => `${count} en échec`,
  },
};

export function buildCompletionPush({ id, status, sent, failed }: Campaign, locale: Locale): PushMessage {
  const texts = PUSH_TEXTS[locale];
  const failedText = failed > 0 ? `, ${texts.formatFailed(failed)}` : '';
  return {
    title: status === 'sent' ? texts.sentTitle : texts.failedTitle,
    body: `${texts.formatSent(sent)}${failedText}.`,
    path: `/campaigns/${id}`,
  };
}
