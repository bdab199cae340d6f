import type { pipeline as english } from '../en/pipeline';

export const pipeline: typeof english = {
  sections: { pipeline: 'Biens', prospecting: 'Pige' },
  summary_zero: 'Aucun bien en cours',
  summary_one: '{{count}} en cours · {{value}}',
  summary_other: '{{count}} en cours · {{value}}',
  add: 'Ajouter un bien',
  addFirst: 'Ajouter votre premier bien',
  searchPlaceholder: 'Adresse, ville ou vendeur',
  closeSearch: 'Fermer la recherche',
  resultCount_one: '{{count}} résultat',
  resultCount_other: '{{count}} résultats',
  emptyTitle: 'Suivez chaque vente',
  emptyMessage: 'Ajoutez un bien : Keyfolk vous rappelle quand donner des nouvelles à son vendeur.',
  missingTitle: 'Ce bien n’existe plus',
  stageCount: {
    prospect_one: '{{count}} prospect',
    prospect_other: '{{count}} prospects',
    valuation_one: '{{count}} estimation',
    valuation_other: '{{count}} estimations',
    mandate_one: '{{count}} mandat',
    mandate_other: '{{count}} mandats',
    offer_one: '{{count}} offre',
    offer_other: '{{count}} offres',
    agreement_one: '{{count}} compromis',
    agreement_other: '{{count}} compromis',
    sold_one: '{{count}} vente',
    sold_other: '{{count}} ventes',
    lost_one: '{{count}} perdu',
    lost_other: '{{count}} perdus',
  },
  stageSummary: '{{value}} · relance à {{dayCount}} jours',
  emptyStageTitle: 'Aucun bien à cette étape',
  emptyStage: {
    prospect: 'Les propriétaires qui envisagent de vendre commencent ici.',
    valuation: 'Placez un bien ici dès que son estimation est prévue.',
    mandate: 'Placez un bien ici dès que le mandat est signé.',
    offer: 'Placez un bien ici dès qu’un acquéreur fait une offre.',
    agreement: 'Placez un bien ici dès que le compromis est signé.',
    sold: 'Marquez un bien comme vendu pour lancer son suivi après-vente.',
    lost: 'Les ventes qui n’aboutissent pas restent ici, prêtes à reprendre.',
  },
  flatSize_one: 'Appartement T{{count}}',
  flatSize_other: 'Appartement T{{count}}',
  askingPrice: 'Prix demandé',
  seller: 'Vendeur',
  sellerIntroducedBy: 'Vendeur · via {{name}}',
  noSeller: 'Vendeur à renseigner',
  addSeller: 'Ajouter le vendeur',
  addSellerCaption: 'Pour lui écrire en un geste',
  aiDraft: 'Brouillon IA',
  aiDraftLabel: 'Brouillon IA : {{name}}',
  history: 'Historique',
  stageProgress: 'Étape : {{stage}}',
  sinceToday: 'depuis aujourd’hui',
  stageDuration_one: 'depuis {{count}} jour',
  stageDuration_other: 'depuis {{count}} jours',
  nextStage: 'ensuite : {{stage}}',
  soldOn: 'Vendu le {{date}}',
  saleExpectedOn: 'Signature le {{date}}',
  lostOn: 'Perdu le {{date}}',
  followUp: {
    title: 'Prochaine relance',
    overdue_one: 'Relance : {{count}} j de retard',
    overdue_other: 'Relance : {{count}} j de retard',
    today: 'À relancer aujourd’hui',
    upcoming: 'Relance le {{date}}',
    changedToast: 'Prochaine relance le {{date}}.',
  },
  move: {
    action: 'Changer d’étape',
    actionLabel: 'Changer d’étape : {{title}}',
    openCaption: 'Relance tous les {{dayCount}} jours',
    soldCaption: 'Lance le suivi après-vente',
    lostCaption: 'Plus aucune relance',
    toast: '{{title}} passe à l’étape {{stage}}.',
    revertSaleTitle: 'Annuler cette vente ?',
    revertSaleMessage: 'Sa date et ses honoraires seront effacés, et le suivi après-vente s’arrêtera.',
    revertSale: 'Passer à l’étape {{stage}}',
    keepSale: 'Garder la vente',
  },
  sale: {
    title: 'Marquer comme vendu',
    correctionTitle: 'Corriger la vente',
    date: 'Vendu le',
    commission: 'Vos honoraires',
    futureHint: 'Jusqu’à cette date, les honoraires sont comptés comme prévus, et non acquis.',
    sellerRequired: 'Choisissez le vendeur à qui adresser les relances.',
    preview: 'Nous vous rappellerons de contacter {{name}}',
    previewWithoutName: 'Nous vous rappellerons de contacter le vendeur',
    refusedHint: '{{name}} refuse tout contact : aucune relance n’apparaîtra dans Ma journée.',
    confirm: 'Confirmer la vente',
    saveCorrection: 'Enregistrer la vente',
    toast: 'Félicitations ! Vente enregistrée : {{title}}.',
    correctedToast: 'Vente mise à jour.',
    earnedCommission: '{{amount}} d’honoraires',
    expectedCommission: '{{amount}} d’honoraires prévus',
  },
  form: {
    newTitle: 'Nouveau bien',
    editTitle: 'Modifier le bien',
    title: 'Adresse ou nom',
    titlePlaceholder: '12 rue Duguesclin',
    city: 'Ville',
    type: 'Type',
    rooms: 'Pièces',
    stage: 'Étape',
    save: 'Enregistrer le bien',
    savedToast: 'Bien enregistré.',
  },
  deletion: {
    action: 'Supprimer le bien',
    title: 'Supprimer {{title}} ?',
    message:
      'Son historique, ses relances et ses rapprochements seront supprimés. Le vendeur reste dans votre réseau.',
    soldMessage:
      'Son historique et son suivi après-vente seront supprimés, et ses honoraires sortiront de vos statistiques. Le vendeur reste dans votre réseau.',
    toast: 'Bien supprimé.',
  },
  contactSectionTitle: 'Projets de vente',
  sequence: {
    progress: 'Fait : {{doneCount}} sur {{stepCount}}',
    skip: 'Ignorer',
    skipped: 'Ignorée',
    skippedToast: 'Étape ignorée.',
  },
  postsale: {
    title: 'Après la vente',
    satisfaction: {
      title: 'Prendre des nouvelles',
      advice: 'Écoutez d’abord. Réglez ce qui reste en suspens avant de demander un service.',
      message: {
        formal:
          'maintenant que la vente est signée, je voulais prendre de vos nouvelles. Tout s’est passé comme vous le souhaitiez ? S’il reste un point à régler, je suis là.',
        friendly:
          'maintenant que la vente est signée, je voulais prendre de tes nouvelles. Tout s’est passé comme tu le souhaitais ? S’il reste un point à régler, je suis là.',
      },
    },
    referral: {
      title: 'Demander une recommandation',
      advice: 'La vente est encore récente. Demandez un seul nom : il est plus facile de répondre.',
      message: {
        formal:
          'merci encore de m’avoir confié votre vente. Je travaille surtout par le bouche-à-oreille : quelqu’un autour de vous pense-t-il à vendre ou à acheter ? Je l’accompagnerai avec le même soin.',
        friendly:
          'merci encore de m’avoir confié ta vente. Je travaille surtout par le bouche-à-oreille : quelqu’un autour de toi pense à vendre ou à acheter ? Je l’accompagnerai avec le même soin.',
      },
    },
    anniversary: {
      title: 'Premier anniversaire',
      advice: 'Peu d’agents se souviennent de la date. Prenez des nouvelles, sans rien vendre.',
      message: {
        formal:
          'déjà un an depuis votre vente ({{address}}) ! J’en garde un très bon souvenir. Comment s’est passée cette année pour vous ?',
        friendly:
          'déjà un an depuis ta vente ({{address}}) ! J’en garde un très bon souvenir. Comment s’est passée cette année pour toi ?',
      },
    },
  },
  stageMessages: {
    prospect: {
      formal:
        'avez-vous pu réfléchir à la vente de votre bien ({{address}}) ? Je peux venir l’estimer quand cela vous convient, gratuitement et sans engagement.',
      friendly:
        'as-tu pu réfléchir à la vente de ton bien ({{address}}) ? Je peux passer l’estimer quand tu veux, sans engagement.',
    },
    valuation: {
      formal:
        'je reviens vers vous au sujet de l’estimation de votre bien ({{address}}). Avez-vous des questions ? Nous pourrions parler du prix et de la suite cette semaine.',
      friendly:
        'je reviens vers toi au sujet de l’estimation de ton bien ({{address}}). As-tu des questions ? On pourrait parler du prix et de la suite cette semaine.',
    },
    mandate: {
      formal:
        'j’aimerais faire le point sur la vente de votre bien ({{address}}) : les retours obtenus et les prochaines actions. Quand auriez-vous dix minutes pour un appel ?',
      friendly:
        'j’aimerais faire le point sur la vente de ton bien ({{address}}) : les retours obtenus et les prochaines actions. Quand aurais-tu dix minutes pour un appel ?',
    },
    offer: {
      formal:
        'je reviens vers vous au sujet de l’offre sur votre bien ({{address}}). Voulez-vous que nous l’examinions ensemble, aujourd’hui ou demain ?',
      friendly:
        'je reviens vers toi au sujet de l’offre sur ton bien ({{address}}). On la regarde ensemble, aujourd’hui ou demain ?',
    },
    agreement: {
      formal:
        'je veille sur votre dossier ({{address}}) jusqu’à la signature de l’acte. Le notaire vous a-t-il demandé des pièces, ou y a-t-il un point que je peux relancer pour vous ?',
      friendly:
        'je veille sur ton dossier ({{address}}) jusqu’à la signature de l’acte. Le notaire t’a demandé des pièces, ou y a-t-il un point que je peux relancer pour toi ?',
    },
  },
};
