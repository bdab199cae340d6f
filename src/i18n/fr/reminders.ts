import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Rappel quotidien',
  channelName: 'Rappels',
  timeFormat: '{{hour}} h {{minute}}',
  off: 'Désactivé',
  toggle: 'Me prévenir chaque jour',
  time: 'Heure',
  timeTitle: 'Me prévenir à {{time}}',
  hour: 'Heure',
  minutes: 'Minutes',
  optionLabel: '{{label}} : {{value}}',
  explanation:
    'Une notification par jour au plus, et aucune quand rien n’est prévu. Elle arrive même hors ligne et ouvre Ma journée.',
  preview: 'Aperçu',
  previewDate: 'Aperçu · {{date}}',
  nextDate: 'Prochain rappel · {{date}}',
  emptyPreviewTitle: 'Rien de prévu d’ici 30 jours',
  emptyPreviewBody: 'Votre rappel nommera les personnes à contacter.',
  digest: {
    title_one: '{{count}} action prévue aujourd’hui',
    title_other: '{{count}} actions prévues aujourd’hui',
    allNames: 'Au programme : {{names}}.',
    firstNames: 'Commencez par {{names}}.',
    nameList: '{{firstItems}} et {{lastItem}}',
  },
  deniedTitle: 'Les notifications de Keyfolk sont désactivées',
  deniedMessage:
    'Autorisez-les dans les réglages du téléphone pour recevoir un rappel par jour, avec les personnes à contacter.',
  openSettings: 'Ouvrir les réglages',
  offerTitle: 'Gardez le rythme demain',
  offerMessage: 'Recevez un rappel à {{time}} les jours où une relance est prévue.',
  offerAccept: 'Me prévenir',
  offerDecline: 'Non merci',
  enabledToast: 'Rappel quotidien réglé sur {{time}}.',
  change: 'Modifier',
};
