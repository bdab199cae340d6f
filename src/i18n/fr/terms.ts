import type { terms as english } from '../en/terms';

export const terms: typeof english = {
  segment: {
    close: 'Cercle proche',
    client: 'Client',
    partner: 'Partenaire',
    prospect: 'Prospect',
    wider: 'Cercle élargi',
    team: 'Équipe',
    recruitment: 'Recrutement',
  },
  segmentGroup: {
    close: 'Cercle proche',
    client: 'Clients',
    partner: 'Partenaires',
    prospect: 'Prospects',
    wider: 'Cercle élargi',
    team: 'Équipe',
    recruitment: 'Recrutement',
  },
  channel: {
    whatsapp: 'WhatsApp',
    call: 'Appel',
    email: 'E-mail',
    meeting: 'Rendez-vous',
    other: 'Autre',
  },
  stage: {
    prospect: 'Prospect',
    valuation: 'Estimation',
    mandate: 'Mandat',
    offer: 'Offre',
    agreement: 'Compromis',
    sold: 'Vendu',
    lost: 'Perdu',
  },
  propertyType: {
    flat: 'Appartement',
    house: 'Maison',
    land: 'Terrain',
    other: 'Autre',
  },
};
