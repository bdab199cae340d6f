import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offlineTitle: 'Vous êtes hors ligne.',
  offlineMessage: 'L’IA, les campagnes et les achats sont en pause.',
  offlinePending_one: '{{count}} modification sera synchronisée plus tard.',
  offlinePending_other: '{{count}} modifications seront synchronisées plus tard.',
  rejected_one: '{{count}} modification n’a pas pu être enregistrée dans votre compte.',
  rejected_other: '{{count}} modifications n’ont pas pu être enregistrées dans votre compte.',
  review: 'Voir',
  signOutWarning:
    'Votre compte conserve ses données. Toute modification présente uniquement sur ce téléphone sera perdue.',
};
