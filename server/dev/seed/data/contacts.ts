import type { ContactSeed } from '../contacts.ts';

/** The cadence tasks on Today. */
export const DUE_CONTACTS: ContactSeed[] = [
  {
    name: 'Marc Delorme',
    segment: 'partner',
    phoneE164: '+33639984127',
    consentStatus: 'granted',
    notes: 'Mortgage broker in Lyon 6. Prefers mornings. Training for the Annecy marathon in April.',
    touches: [
      { daysAgo: 46, channel: 'meeting', note: 'Two clients thinking of selling in spring.' },
      { daysAgo: 89, channel: 'whatsapp', note: 'Thanked him for introducing Nadia.' },
      { daysAgo: 133, channel: 'call', note: 'Back from holiday, wants to meet.' },
      { daysAgo: 177, channel: 'email' },
      { daysAgo: 218, channel: 'meeting', note: 'Lunch. Rates are coming down.' },
      { daysAgo: 260, channel: 'call' },
      { daysAgo: 301, channel: 'whatsapp', note: 'Sent him two first-time buyers.' },
      { daysAgo: 338, channel: 'call' },
      { daysAgo: 364, channel: 'meeting', note: 'Agreed to send each other clients.' },
    ],
  },
  {
    name: 'Antoine Berger',
    segment: 'prospect',
    notes: 'Moving to Nantes for work. Wants to sell before the summer.',
    referrerName: 'Marc Delorme',
    createdDaysAgo: 58,
    touches: [
      { daysAgo: 26, channel: 'call', note: 'Two viewings, no offer yet.' },
      { daysAgo: 35, channel: 'meeting', note: 'Signed the mandate.' },
      { daysAgo: 58, channel: 'call', note: 'First call, through Marc.' },
    ],
  },
  {
    name: 'Inès Roux',
    segment: 'close',
    phoneE164: null,
    notes: 'Back from Montréal, with a new number to ask for.',
    touches: [
      { daysAgo: 30, channel: 'meeting', note: 'Coffee at Les Halles.' },
      { daysAgo: 64, channel: 'email', note: 'Coming back to Lyon for good.' },
    ],
  },
];

export const NETWORK_CONTACTS: ContactSeed[] = [
  {
    name: 'Paul Girard',
    segment: 'client',
    notes: 'Sold his flat on Rue Vendôme with me. Recommends me often.',
    consentStatus: 'granted',
    touches: [
      { daysAgo: 62, channel: 'call', note: 'A colleague, Olivier, wants to sell.' },
      { daysAgo: 150, channel: 'whatsapp' },
    ],
  },
  {
    name: 'Julien Morel',
    segment: 'team',
    notes: 'Covers Lyon 7 and Lyon 8.',
    touches: [
      { daysAgo: 27, channel: 'meeting', note: 'Went through current mandates.' },
      { daysAgo: 59, channel: 'call' },
    ],
  },
  {
    name: 'Sarah Cohen',
    segment: 'recruitment',
    notes: 'Independent in Villeurbanne, open to joining the team.',
    touches: [{ daysAgo: 15, channel: 'call', note: 'Wants to meet the team.' }],
  },
  {
    name: 'Thomas Nguyen',
    segment: 'wider',
    notes: 'Pharmacist on Avenue Foch.',
    touches: [{ daysAgo: 159, channel: 'meeting' }],
  },
  {
    name: 'Marie-Charlotte de La Rochefoucauld-Montmorency Saint-Exupéry',
    segment: 'client',
    greetingName: 'Marie-Charlotte',
    email: 'marie-charlotte@example.org',
    cadenceDays: 60,
    touches: [{ daysAgo: 50, channel: 'email', note: 'Asked what the Ainay flat is worth now.' }],
  },
  {
    name: 'Henri Marchand',
    segment: 'wider',
    notes: 'Sailing until the autumn.',
    remindersPaused: true,
    touches: [{ daysAgo: 200, channel: 'call' }],
  },
  {
    name: 'Sophie Garnier',
    segment: 'partner',
    notes: 'Notary in Lyon 6.',
    touches: [
      { daysAgo: 0, channel: 'call', note: 'An estate sale is coming up.', taskKind: 'cadence' },
      { daysAgo: 45, channel: 'meeting' },
    ],
  },
  {
    name: 'David Perrin',
    segment: 'client',
    touches: [
      { daysAgo: 0, channel: 'whatsapp', note: 'Loves the new terrace.', taskKind: 'cadence' },
      { daysAgo: 91, channel: 'call' },
    ],
  },
  {
    name: 'Anne Mercier',
    segment: 'close',
    touches: [
      { daysAgo: 0, channel: 'whatsapp', note: 'Lunch next week.', taskKind: 'cadence' },
      { daysAgo: 30, channel: 'meeting' },
    ],
  },
];

/** The seed sets this contact's birthday to the current date. */
export const BIRTHDAY_CONTACT: ContactSeed = {
  name: 'Léa Fontaine',
  segment: 'close',
  notes: 'Flatmate from student days. Teaches in Lyon 4.',
  touches: [
    { daysAgo: 21, channel: 'meeting', note: 'Dinner at hers.' },
    { daysAgo: 52, channel: 'whatsapp' },
  ],
};

function createSeller(
  name: string,
  lastTouchDaysAgo: number,
  note: string,
  referrerName?: string,
): ContactSeed {
  return {
    name,
    segment: 'prospect',
    consentStatus: 'granted',
    referrerName,
    touches: [{ daysAgo: lastTouchDaysAgo, channel: 'call', note, taskKind: 'pipeline' }],
  };
}

export const SELLERS: ContactSeed[] = [
  {
    name: 'Olivier Blanc',
    segment: 'prospect',
    notes: 'Third floor with a lift. Viewings after 5 pm.',
    consentStatus: 'granted',
    referrerName: 'Paul Girard',
    createdDaysAgo: 38,
    touches: [
      { daysAgo: 16, channel: 'meeting', note: 'Signed an exclusive mandate.' },
      { daysAgo: 30, channel: 'meeting', note: 'Valued the flat.' },
      { daysAgo: 38, channel: 'call', note: 'First call, through Paul.' },
    ],
  },
  {
    name: 'Claire Vasseur',
    segment: 'client',
    notes: 'Bought through me six years ago. Downsizing now that the children have left.',
    consentStatus: 'granted',
    touches: [
      { daysAgo: 89, channel: 'meeting', note: 'Walked round the house and the garden.' },
      { daysAgo: 182, channel: 'call' },
    ],
  },
  createSeller('Michel Arnaud', 18, 'The survey of the plot is back.'),
  createSeller('Nathalie Roche', 2, 'Will decide once the tenant has left.'),
  createSeller('Patrick Lemaître', 4, 'Inherited with his sister.', 'Sophie Garnier'),
  createSeller('Isabelle Charrier', 20, 'Would like a valuation soon.'),
  createSeller('Éric Dumont', 9, 'Booked the valuation.', 'David Perrin'),
  createSeller('Véronique Blanchard', 11, 'Comparing two agents.'),
  createSeller('Philippe Renaud', 1, 'Thinking over the offer.'),
  createSeller('Catherine Leroy', 8, 'Second viewing went well.', 'Paul Girard'),
  createSeller('Jacques Bertin', 10, 'The buyers’ loan is approved.'),
  createSeller('Martine Gérard', 7, 'Keys handed over.', 'Marc Delorme'),
  createSeller('Alain Roussel', 55, 'Signing date confirmed.', 'Sophie Garnier'),
  createSeller('Brigitte Aubry', 123, 'Signing date confirmed.'),
  createSeller('Didier Lacombe', 178, 'Removal booked.', 'Marc Delorme'),
];
