import type { stats as english } from '../en/stats';

export const stats: typeof english = {
  title: 'Statistiques',
  period: { fourWeeks: '4 semaines', twelveWeeks: '12 semaines', year: 'Cette année' },
  since: 'Depuis le {{date}}',
  commission: {
    title: 'Honoraires perçus',
    target: 'sur {{amount}} pour tenir l’objectif',
    ahead: '{{amount}} d’avance sur l’objectif',
    progressLabel: '{{percent}} de l’objectif de la période',
    expected: '{{amount}} attendus des ventes à venir',
  },
  touches_one: 'Échange',
  touches_other: 'Échanges',
  mandates_one: 'Mandat',
  mandates_other: 'Mandats',
  sales_one: 'Vente',
  sales_other: 'Ventes',
  weekly: {
    title: 'Échanges par semaine',
    thisWeek: '{{value}} cette semaine',
    summary: '{{average}} par semaine en moyenne. Votre record : {{best}}, la semaine du {{date}}.',
  },
  onCadence: {
    title: 'Réseau à jour, par segment',
    subtitle: 'Personnes contactées selon leur rythme',
  },
  funnel: {
    title: 'Entonnoir de vente',
    subtitle: 'Étapes atteintes par les biens de la période',
    lost_one: '{{count}} perdu',
    lost_other: '{{count}} perdus',
  },
  prospecting: {
    title: 'Pige',
    rate: '{{percent}} de conversion',
    subtitle_one: '{{count}} pige lancée ou convertie sur la période',
    subtitle_other: '{{count}} piges lancées ou converties sur la période',
  },
  referrers: {
    title: 'Vos meilleurs prescripteurs',
    introduced_one: '{{count}} recommandation',
    introduced_other: '{{count}} recommandations',
    mandates_one: '{{count}} mandat',
    mandates_other: '{{count}} mandats',
  },
  nextSteps: {
    title: 'Pour enrichir vos statistiques',
    contacts: { title: 'Ajoutez vos contacts', caption: 'Voyez les segments à jour et ceux à relancer.' },
    touches: { title: 'Notez un échange', caption: 'Suivez le nombre de vos échanges chaque semaine.' },
    properties: { title: 'Ajoutez un bien', caption: 'Suivez votre entonnoir, du prospect à la vente.' },
    leads: {
      title: 'Ajoutez un vendeur particulier',
      caption: 'Mesurez les mandats que la pige vous rapporte.',
    },
    referrers: {
      title: 'Notez qui vous a présenté qui',
      caption: 'Remplissez « Sur recommandation de » pour voir qui vous apporte des affaires.',
    },
  },
  editTarget: 'Ajuster mon objectif',
};
