import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: '{{stepNumber}} sur {{stepCount}}',
  name: {
    title: 'Bienvenue. Quel est votre nom ?',
    subtitle: 'Celui que connaissent vos clients : il signera vos messages.',
    label: 'Votre nom',
    placeholder: 'Prénom et nom',
    referralApplied: 'Code de parrainage appliqué.',
    trial: 'Profitez de Pro jusqu’au {{date}}, sans rien payer.',
    signedInAs: 'Compte : {{email}}',
    switchAccount: 'Utiliser un autre compte',
  },
  targets: {
    title: 'Quel est votre objectif cette année ?',
    subtitle: 'Vous pourrez le modifier à tout moment.',
    yearlyTarget: 'Objectif annuel d’honoraires',
    avgCommission: 'Honoraires moyens par vente',
    result: 'Cela représente',
    incomplete: 'Saisissez les deux montants pour voir le nombre de ventes à réaliser.',
    pace: {
      onePerYear: '1 vente dans l’année',
      monthsPerSale: '{{saleCount}} ventes, une tous les {{value}} mois',
      weeksPerSale: '{{saleCount}} ventes, une toutes les {{value}} semaines',
      onePerMonth: '{{saleCount}} ventes, une par mois',
      salesPerMonth: '{{saleCount}} ventes, {{value}} par mois',
    },
  },
  importOffer: {
    title: 'Qui vous fait déjà confiance ?',
    subtitle:
      'Choisissez proches, anciens clients et partenaires dans votre répertoire. Seules les personnes cochées sont enregistrées dans votre compte.',
    accept: 'Importer mon répertoire',
    skip: 'Plus tard',
  },
  crashReports: {
    title: 'Envoyer les rapports de plantage',
    caption:
      'Ils nous aident à corriger les problèmes, sans aucune donnée de vos contacts. Ils peuvent être traités hors d’Europe.',
  },
};
