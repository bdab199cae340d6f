import type { BuyerSeed } from '../buyers.ts';

export const BUYERS: BuyerSeed[] = [
  {
    contact: { name: 'Hugo Lambert', notes: 'Sold his business. Wants a balcony.' },
    search: { budgetMin: 280_000, budgetMax: 450_000, city: 'Lyon', type: 'flat', roomsMin: 4 },
    qualification: { financing: 'cash', urgency: 'high' },
    daysAgo: { created: 29, lastTouch: 3 },
  },
  {
    contact: {
      name: 'Nadia Benali',
      notes: 'Nurse at Édouard-Herriot. Needs to be near the metro.',
      referrerName: 'Marc Delorme',
    },
    search: { budgetMin: 200_000, budgetMax: 300_000, city: 'Lyon', type: 'flat', roomsMin: 3 },
    qualification: { financing: 'preapproved', urgency: 'high' },
    daysAgo: { created: 92, lastTouch: 9 },
    dismissedPropertyTitle: 'Rue d’Austerlitz',
  },
  {
    contact: { name: 'Élise Moreau', notes: 'Three children, wants to stay near the school.' },
    search: { budgetMin: 550_000, budgetMax: 700_000, city: 'Écully', type: 'house', roomsMin: 5 },
    qualification: { financing: 'preapproved', urgency: 'mid' },
    daysAgo: { created: 64, lastTouch: 11 },
  },
  {
    contact: { name: 'Karim Saïdi', notes: 'First purchase. Seeing his bank next month.' },
    search: { budgetMax: 180_000, city: 'Bron', type: 'flat', roomsMin: 2 },
    qualification: { financing: 'none', urgency: 'mid' },
    daysAgo: { created: 43, lastTouch: 22 },
  },
  {
    contact: { name: 'Lucie Petit', notes: 'Would like to build one day.' },
    search: { city: 'Dardilly', type: 'land' },
    qualification: { financing: 'none', urgency: 'low' },
    daysAgo: { created: 110, lastTouch: 36 },
  },
  {
    contact: { name: 'Mathilde Ferrand', notes: 'Investor, looking for a studio to let.' },
    search: { budgetMin: 100_000, budgetMax: 160_000, city: 'Lyon', type: 'flat', roomsMin: 1 },
    qualification: { financing: 'cash', urgency: 'mid' },
    daysAgo: { created: 51, lastTouch: 8 },
  },
  {
    contact: { name: 'Jonathan Weiss', notes: 'Moving from Strasbourg in the spring.' },
    search: {
      budgetMin: 420_000,
      budgetMax: 540_000,
      city: 'Tassin-la-Demi-Lune',
      type: 'house',
      roomsMin: 4,
    },
    qualification: { financing: 'preapproved', urgency: 'mid' },
    daysAgo: { created: 37, lastTouch: 10 },
  },
  {
    contact: { name: 'Colette Imbert', notes: 'Needs a lift. In no hurry.' },
    search: { budgetMin: 320_000, budgetMax: 400_000, city: 'Villeurbanne', type: 'flat', roomsMin: 3 },
    qualification: { financing: 'cash', urgency: 'low' },
    daysAgo: { created: 78, lastTouch: 25 },
  },
  {
    contact: { name: 'Bastien Royon', notes: 'Wants a garage or a workshop.' },
    search: { budgetMin: 400_000, budgetMax: 500_000, city: 'Craponne', type: 'house', roomsMin: 4 },
    qualification: { financing: 'preapproved', urgency: 'low' },
    daysAgo: { created: 57, lastTouch: 17 },
  },
  {
    contact: { name: 'Aïcha Mokrani', notes: 'Her lease ends in three months.' },
    search: { budgetMin: 170_000, budgetMax: 220_000, city: 'Villeurbanne', type: 'flat', roomsMin: 2 },
    qualification: { financing: 'none', urgency: 'high' },
    daysAgo: { created: 23, lastTouch: 7 },
  },
  {
    contact: { name: 'Tristan Oudin', notes: 'Only starting to look.' },
    search: { city: 'Lyon' },
    qualification: { urgency: 'low' },
    daysAgo: { created: 72, lastTouch: 31 },
  },
  {
    contact: { name: 'Estelle Granger', notes: 'Bought through another agent.' },
    search: { budgetMin: 250_000, budgetMax: 330_000, city: 'Lyon', type: 'flat', roomsMin: 3 },
    qualification: { financing: 'preapproved', urgency: 'high' },
    daysAgo: { created: 160, lastTouch: 101, archived: 95 },
  },
];
