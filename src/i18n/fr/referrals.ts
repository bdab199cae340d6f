import type { referrals as english } from '../en/referrals';

export const referrals: typeof english = {
  title: 'Parrainage',
  invitationCaption: 'Gagnez un mois',
  monthsEarned_one: '{{count}} mois gagné',
  monthsEarned_other: '{{count}} mois gagnés',
  offerTitle: 'Offrez {{referredTrialDays}} jours, gagnez un mois',
  offerMessage:
    'Les agents que vous parrainez essaient Pro {{referredTrialDays}} jours au lieu de {{trialDays}}. Quand ils s’abonnent, vous gagnez un mois de Pro.',
  copyCode: 'Copier mon code : {{code}}',
  codeCopied: 'Code copié.',
  shareCode: 'Partager mon code',
  shareMessage:
    'J’utilise Keyfolk pour entretenir mon réseau et suivre mes ventes. Mon code {{code}} donne {{referredTrialDays}} jours d’essai Pro au lieu de {{trialDays}}.\n\nUne fois l’application installée, ce lien remplit le code : {{link}}',
  joinedCount: 'Inscrits',
  subscribedCount: 'Abonnés',
  daysEarned: 'Jours Pro',
  listTitle: 'Vos parrainages',
  unnamedInvitee: 'Personne invitée',
  joinedOn: 'Inscription le {{date}}',
  subscribedOn: 'Abonnement le {{date}}',
  statuses: {
    converted: '+{{rewardDays}} jours',
    trial: 'En essai',
    free: 'Gratuit',
    deleted: 'Compte fermé',
  },
  emptyTitle: 'Pas encore d’inscription',
  emptyMessage: 'Partagez votre code avec d’autres agents. Ils apparaîtront ici dès leur inscription.',
  offlineTitle: 'La liste demande une connexion',
  offlineMessage: 'Vous pouvez tout de même copier et partager votre code.',
};
