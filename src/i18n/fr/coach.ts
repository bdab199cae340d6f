import type { coach as english } from '../en/coach';

export const coach: typeof english = {
  title: 'Votre coach',
  ideaCount_one: '{{count}} idée du jour',
  ideaCount_other: '{{count}} idées du jour',
  loading: 'Recherche des idées du jour',
  retryLabel: 'Réessayer de charger les idées du jour',
  states: {
    offline: {
      title: 'En attente de connexion',
      message: 'Les idées du jour arriveront dès votre retour en ligne.',
    },
    error: { title: 'Idées indisponibles', message: 'Réessayez dans un instant.' },
    locked: {
      title: 'Trois idées chaque matin',
      message: 'Avec Pro, sachez à qui écrire aujourd’hui, et pourquoi.',
    },
    finished: {
      title: 'Vous avez fait le tour',
      message: 'Votre coach cherchera de nouvelles idées demain.',
    },
    empty: {
      title: 'Rien à ajouter aujourd’hui',
      message: 'Rapprochements, anniversaires et remerciements s’afficheront ici.',
    },
  },
  actions: {
    whatsApp: 'Envoyer sur WhatsApp',
    draft: 'Brouillon IA',
    dismiss: 'Ignorer',
    openContact: 'Voir le contact',
    openProperty: 'Voir le bien',
    optionsLabel: 'Options : {{title}}',
  },
  suggestedMessage: 'Message suggéré',
  dismissedToast: 'Idée ignorée.',
  paceReason: 'Prospects joints ce mois-ci : {{actualCount}} sur {{targetCount}}',
  birthday: {
    title: '{{name}} fête son anniversaire',
    reason: '{{date}} · échange {{lastTouch}}',
    advice: 'Ne parlez pas affaires. On se souvient de ceux qui y ont pensé.',
    message: {
      friendly: 'joyeux anniversaire ! Je te souhaite une très belle journée avec ceux que tu aimes.',
      formal: 'je vous souhaite un très joyeux anniversaire, et une année pleine de santé et de bonheur.',
    },
    belatedMessage: {
      friendly:
        'avec un peu de retard, mais de tout cœur : joyeux anniversaire ! J’espère que la journée a été belle.',
      formal: 'avec un peu de retard, je vous souhaite un très joyeux anniversaire et une belle année.',
    },
  },
  newMatch: {
    title: 'Proposez {{property}} à {{name}}',
    reason: {
      none: 'Nouveau rapprochement à {{score}}',
      preapproved: 'Score {{score}}, accord de principe',
      cash: 'Score {{score}}, achat comptant',
    },
    advice: 'Un acquéreur reste fidèle à qui le prévient en premier. Proposez une visite sans attendre.',
  },
  thanks: {
    title: 'Remerciez {{fullName}}',
    reason: {
      contact: 'Vous a présenté quelqu’un',
      mandate: 'Vous lui devez un mandat',
      sale: 'Vous lui devez une vente',
    },
    advice: 'Une personne remerciée pour une mise en relation en fait volontiers une autre.',
    message: {
      friendly:
        'merci beaucoup pour la mise en relation. Parler de moi, c’est le plus beau compliment que tu pouvais me faire.',
      formal:
        'je tenais à vous remercier personnellement d’avoir transmis mon nom. Votre confiance me touche beaucoup.',
    },
  },
  stalledMandate: {
    title: 'Faites le bilan avec {{name}}',
    reason: '{{property}} · en vente depuis {{duration}}',
    advice:
      'Prenez les devants. Apportez les retours de visite et les dernières ventes, puis convenez d’un ajustement.',
    message: {
      friendly:
        'on fait le bilan de ta vente ? On verra ce qui fonctionne et ce qu’on peut ajuster. Quel jour t’arrange ?',
      formal:
        'je vous propose un bilan de votre vente : ce qui fonctionne, et ce que nous pourrions ajuster. Quel jour vous conviendrait ?',
    },
  },
  referral: {
    title: 'Demandez à {{name}} de vous recommander',
    reason: 'Clientèle · échange {{lastTouch}}',
    advice:
      'Vos anciens clients savent comment vous travaillez. La plupart vous recommandent volontiers, à condition qu’on le leur demande.',
    message: {
      friendly:
        'j’espère que tout va bien ! Connais-tu quelqu’un qui pense à vendre ou à acheter ? Donne-lui mon numéro, je prendrai soin de son projet.',
      formal:
        'j’espère que vous allez bien. Si une personne de votre entourage pense à vendre ou à acheter, n’hésitez pas à lui transmettre mes coordonnées. Elle sera entre de bonnes mains.',
    },
  },
  coolingSegment: {
    title: 'Renouez avec {{fullName}}',
    reason: '{{segment}} · {{rate}} à jour',
    advice:
      'Cette partie de votre réseau s’éloigne. Un message qui ne demande rien est le meilleur moyen de renouer.',
  },
  behindPace: {
    title: 'Relancez {{fullName}}',
    advice:
      'Le mois est en retard sur le rythme de votre objectif, et cette personne n’a pas eu de vos nouvelles depuis le 1er.',
  },
  findProspect: {
    title: 'Trouvez un nouveau prospect',
    advice:
      'Le mois est en retard sur le rythme de votre objectif. Une annonce de particulier dans votre secteur est le point de départ le plus rapide.',
    action: 'Ajouter une pige',
  },
  setupContacts: {
    title: 'Rassemblez votre réseau',
    reason: 'Proches, clients et partenaires',
    advice:
      'La plupart des ventes viennent de gens qui vous connaissent déjà. Keyfolk vous dit quand écrire à chacun.',
    action: 'Importer des contacts',
  },
  setupProperty: {
    title: 'Suivez un premier bien',
    reason: 'Les relances se planifient seules',
    advice: 'Ajoutez une estimation ou un mandat en cours. Chaque relance arrivera dans Ma journée.',
    action: 'Ajouter un bien',
  },
  setupBuyer: {
    title: 'Qualifiez un acquéreur',
    reason: 'Voyez quels biens lui conviennent',
    advice: 'Un budget, une ville et un type de bien suffisent pour lancer les rapprochements.',
    action: 'Ajouter un acquéreur',
  },
  setupLead: {
    title: 'Lancez votre pige',
    reason: 'Sept étapes vers le mandat',
    advice:
      'Choisissez un vendeur particulier de votre secteur. Vous obtenez un plan sur 90 jours, avec un message prêt pour chaque étape.',
    action: 'Ajouter une pige',
  },
};
