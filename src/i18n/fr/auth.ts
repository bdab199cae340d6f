import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Keyfolk',
  title: 'Votre réseau, votre prochaine vente.',
  subtitle: 'Keyfolk vous dit chaque jour qui contacter, pour qu’on pense à vous au moment de déménager.',
  illustration: {
    contactName: 'Marc Delorme',
    contactCaption: 'Prendre des nouvelles',
    mandateTitle: 'Mandat signé',
    mandateCaption: 'Grâce à Marc',
    saleCaption: 'Relance dans 7 jours',
  },
  signIn: 'Se connecter ou créer un compte',
  enterReferralCode: 'J’ai un code de parrainage',
  referralCode: 'Code de parrainage',
  referralHint: 'Nouveau compte : {{referredDays}} jours de Pro au lieu de {{usualDays}}.',
  privacyNotice:
    'Vos données restent privées, hébergées en Europe (RGPD). Export et suppression à tout moment.',
  offline: 'Une connexion à Internet est nécessaire pour continuer.',
  cancelled: 'Connexion annulée. Réessayez quand vous voulez.',
  accountDeleted:
    'Vous pourrez en créer un autre après l’effacement de ses données, sous une semaine environ.',
};
