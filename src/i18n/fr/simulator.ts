import type { simulator as english } from '../en/simulator';

export const simulator: typeof english = {
  title: 'Simulateur',
  subtitle: 'Ce que demande votre objectif',
  yearlyIntro: 'Pour gagner {{amount}} par an, il vous faut',
  invalidIntro: 'Corrigez la valeur signalée plus bas',
  unit: {
    contacts_one: 'contact',
    contacts_other: 'contacts',
    mandates_one: 'mandat',
    mandates_other: 'mandats',
    sales_one: 'vente',
    sales_other: 'ventes',
  },
  yearlySummary: 'Chaque année : {{counts}}',
  monthlyTitle: 'Chaque mois',
  monthlySummary: 'Chaque mois : {{counts}}',
  actualSummary: 'Depuis le début du mois : {{counts}}',
  actual: 'Réel : {{value}}',
  actualExplanation:
    '« Réel » porte sur ce mois-ci : les différents prospects contactés, les mandats et les ventes signés.',
  fields: {
    yearlyTarget: 'Objectif annuel',
    avgCommission: 'Honoraires moyens',
    contactToMandateRate: 'Contacts devenus mandats',
    mandateToSaleRate: 'Mandats vendus',
  },
  sliderLabel: 'Régler : {{label}}',
  save: 'Enregistrer mon objectif',
  savedToast: 'Objectif enregistré.',
};
