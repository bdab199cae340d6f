import type { today as english } from '../en/today';

export const today: typeof english = {
  greeting: 'Bonjour {{name}}',
  progress: 'Fait : {{doneCount}} sur {{totalCount}}',
  remaining: 'encore {{count}}',
  nothingDue: 'Rien de prévu aujourd’hui',
  onCadence: 'à jour',
  onCadenceLabel: '{{percent}} de votre réseau est à jour',
  onCadenceExplanation:
    'Une personne est à jour quand votre dernier échange respecte son rythme. Chaque échange noté fait monter ce chiffre, un report ne change rien.',
  understood: 'Compris',
  trialUntil: 'Votre essai Pro dure jusqu’au {{date}}.',
  groups: {
    cadence: 'Garder le lien',
    pipeline: 'Pipeline',
    postsale: 'Après-vente',
    prospecting: 'Pige',
  },
  showAll: 'Afficher les {{count}}',
  showFewer: 'Réduire',
  draft: 'Brouillon IA',
  emptyTitle: 'Aucune action prévue : ajoutez votre premier contact.',
  emptyMessage:
    'Commencez par dix personnes qui vous font déjà confiance. Nous vous dirons quand les recontacter.',
  importContacts: 'Importer depuis mon téléphone',
  addContact: 'Ajouter un contact',
  finishedTitle: 'Tout est fait pour aujourd’hui',
  finishedPeople_one: '{{count}} personne a eu de vos nouvelles.',
  finishedPeople_other: '{{count}} personnes ont eu de vos nouvelles.',
  finishedWeek: 'Cela fait {{count}} cette semaine.',
  finishedWithoutTouches: 'Aucune prise de nouvelles n’est prévue aujourd’hui.',
  weekAhead: 'La semaine à venir',
  actions_one: '{{count}} action',
  actions_other: '{{count}} actions',
  backlogTitle: '{{count}} personnes attendent',
  backlogMessage:
    'C’est beaucoup pour une journée. Gardez les plus urgentes et répartissez les autres sur les deux prochaines semaines.',
  backlogAction: 'Répartir sur deux semaines',
  backlogToast: '{{count}} relances réparties sur deux semaines.',
  lockedTitle_one: '{{count}} relance vendeur en attente',
  lockedTitle_other: '{{count}} relances vendeurs en attente',
  lockedCaption: 'Passez à Pro pour reprendre le suivi',
};
