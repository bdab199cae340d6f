import type { account as english } from '../en/account';

export const account: typeof english = {
  profile: {
    title: 'Profil',
    name: 'Votre nom',
    emailCaption: 'Votre adresse de connexion. Les réponses à vos campagnes y arrivent.',
    missingEmail: 'Aucune adresse e-mail',
    missingEmailCaption: 'Votre service de connexion n’a pas transmis d’adresse vérifiée.',
    signature: 'Signature des e-mails',
    signaturePlaceholder: 'Conseil en immobilier, Lyon',
    signatureHint: 'Ajoutée à la fin de vos campagnes.',
    targets: 'Objectifs',
    yearlyTarget: 'Objectif annuel d’honoraires',
    avgCommission: 'Honoraires moyens par vente',
    salesHint_one: 'Soit {{value}} vente par an.',
    salesHint_other: 'Soit {{value}} ventes par an.',
    saved: 'Profil enregistré.',
  },
  export: {
    title: 'Exporter mes données',
    message:
      'Un fichier JSON avec tout votre compte : profil, contacts, notes, échanges, biens, pige, acquéreurs et campagnes.',
    privacyNotice: 'Il contient les données personnelles de vos contacts. Gardez-le en lieu sûr.',
    offline: 'L’export demande une connexion.',
    omitted_one: '{{count}} modification non enregistrée n’y figure pas.',
    omitted_other: '{{count}} modifications non enregistrées n’y figurent pas.',
    action: 'Enregistrer ou partager',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Tout est enregistré dans votre compte. Vos données sont retirées de ce téléphone jusqu’à votre prochaine connexion.',
    unsyncedTitle_one: '{{count}} modification n’est pas enregistrée',
    unsyncedTitle_other: '{{count}} modifications ne sont pas enregistrées',
    unsyncedMessage_one:
      'Elle n’existe que sur ce téléphone et sera perdue si vous vous déconnectez maintenant.',
    unsyncedMessage_other:
      'Elles n’existent que sur ce téléphone et seront perdues si vous vous déconnectez maintenant.',
    review: 'Voir les modifications',
    confirmAnyway: 'Se déconnecter quand même',
  },
  deletion: {
    title: 'Supprimer le compte',
    heading: 'Supprimer votre compte définitivement ?',
    recordsTitle: 'Vous perdez tout son contenu',
    recordsCaption: 'Votre profil, vos notes et vos campagnes.',
    recordsCaptionWithCounts: '{{counts}}, avec votre profil, vos notes et vos campagnes.',
    counts: {
      contacts_one: '{{value}} contact',
      contacts_other: '{{value}} contacts',
      touches_one: '{{value}} échange',
      touches_other: '{{value}} échanges',
      properties_one: '{{value}} bien',
      properties_other: '{{value}} biens',
      leads_one: '{{value}} pige',
      leads_other: '{{value}} piges',
      buyers_one: '{{value}} acquéreur',
      buyers_other: '{{value}} acquéreurs',
    },
    accessTitle: 'L’accès cesse aussitôt',
    accessCaption:
      'Tous vos appareils sont déconnectés, les données quittent ce téléphone et les campagnes s’arrêtent.',
    erasureTitle: 'Effacement sous 30 jours',
    erasureCaption: 'De nos serveurs après 7 jours, et des sauvegardes sous 30 jours.',
    subscriptionNotice:
      'Si vous payez un abonnement, résiliez-le d’abord dans la boutique de votre téléphone : supprimer le compte ne l’arrête pas.',
    exportFirst: 'Exporter d’abord mes données',
    offline: 'La suppression demande une connexion.',
    acknowledge: 'Je comprends que c’est irréversible',
    action: 'Supprimer mon compte',
    done: 'Votre compte a été supprimé.',
  },
};
