import type { more as english } from '../en/more';

export const more: typeof english = {
  editProfile: 'Modifier le profil',
  pro: 'Pro',
  stats: 'Statistiques',
  statsCaption_one: '{{count}} échange cette semaine',
  statsCaption_other: '{{count}} échanges cette semaine',
  simulator: 'Simulateur',
  simulatorCaption_one: '{{value}} contact par mois',
  simulatorCaption_other: '{{value}} contacts par mois',
  simulatorLocked: 'Planifiez votre année',
  campaigns: 'Campagnes',
  campaignsCaption_one: '{{count}} e-mail restant',
  campaignsCaption_other: '{{count}} e-mails restants',
  campaignsUnlimited: 'E-mails illimités',
  campaignsLocked: 'Écrivez à un segment',
  referrals: 'Parrainage',
};
