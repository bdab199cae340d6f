import type { Locale } from '../../domain/records.ts';
import { REFERRAL_REWARD_DAYS } from '../../domain/subscriptions.ts';
import type { PushMessage } from '../push/pushSender.ts';
import { abbreviateInviteeName } from './inviteeName.ts';

export function createRewardMessage(locale: Locale, inviteeDisplayName: string): PushMessage {
  const name = abbreviateInviteeName(inviteeDisplayName);
  const textsByLocale: Record<Locale, Omit<PushMessage, 'path'>> = {
    en: {
      title: 'You have earned a month of Pro',
      body: `${name ?? 'An agent you invited'} has subscribed. We have added ${REFERRAL_REWARD_DAYS} days of Pro to your account.`,
    },
    fr: {
      title: 'Vous avez gagné un mois de Pro',
      body: `${name ?? 'Une personne que vous parrainez'} vient de s’abonner. Nous avons ajouté ${REFERRAL_REWARD_DAYS} jours de Pro à votre compte.`,
    },
  };
  return { ...textsByLocale[locale], path: '/referrals' };
}
