import type { PropertySeed } from '../properties.ts';

export const PROPERTIES: PropertySeed[] = [
  {
    details: { title: 'Rue Duguesclin', city: 'Lyon', type: 'flat', rooms: 3, price: 295_000 },
    sellerName: 'Olivier Blanc',
    daysAgoByStage: { prospect: 38, valuation: 30, mandate: 16 },
  },
  {
    details: { title: 'Chemin des Vignes', city: 'Écully', type: 'house', rooms: 6, price: 640_000 },
    sellerName: 'Claire Vasseur',
    daysAgoByStage: { prospect: 104, valuation: 89, mandate: 70 },
    followUpInDays: 0,
  },
  {
    details: { title: 'Quai Saint-Vincent', city: 'Lyon', type: 'flat', rooms: 3, price: 310_000 },
    sellerName: 'Antoine Berger',
    daysAgoByStage: { prospect: 58, valuation: 49, mandate: 35 },
    followUpInDays: 7,
  },
  {
    details: { title: 'Les Grandes Terres', city: 'Limonest', type: 'land', rooms: 0, price: 185_000 },
    sellerName: 'Michel Arnaud',
    daysAgoByStage: { prospect: 130, valuation: 118, mandate: 102 },
    followUpInDays: 10,
  },
  {
    details: { title: 'Rue de Marseille', city: 'Lyon', type: 'flat', rooms: 1, price: 139_000 },
    sellerName: 'Nathalie Roche',
    daysAgoByStage: { prospect: 2 },
  },
  {
    details: { title: 'Rue Pasteur', city: 'Caluire-et-Cuire', type: 'house', rooms: 5, price: 560_000 },
    sellerName: 'Patrick Lemaître',
    daysAgoByStage: { prospect: 4 },
  },
  {
    details: { title: 'Cours Émile-Zola', city: 'Villeurbanne', type: 'flat', rooms: 2, price: 198_000 },
    sellerName: 'Isabelle Charrier',
    daysAgoByStage: { prospect: 20 },
    followUpInDays: 4,
  },
  {
    details: {
      title: 'Avenue de la République',
      city: 'Tassin-la-Demi-Lune',
      type: 'house',
      rooms: 4,
      price: 475_000,
    },
    sellerName: 'Éric Dumont',
    daysAgoByStage: { prospect: 12, valuation: 3 },
  },
  {
    details: { title: 'Grande Rue', city: 'Oullins', type: 'other', rooms: 2, price: 165_000 },
    sellerName: 'Véronique Blanchard',
    daysAgoByStage: { prospect: 24, valuation: 11 },
    followUpInDays: 3,
  },
  {
    details: { title: 'Rue d’Austerlitz', city: 'Lyon', type: 'flat', rooms: 2, price: 265_000 },
    sellerName: 'Philippe Renaud',
    daysAgoByStage: { prospect: 75, valuation: 66, mandate: 52, offer: 1 },
    followUpInDays: 3,
  },
  {
    details: { title: 'Rue des Tilleuls', city: 'Francheville', type: 'house', rooms: 5, price: 520_000 },
    sellerName: 'Catherine Leroy',
    daysAgoByStage: { prospect: 120, valuation: 108, mandate: 94, offer: 2 },
    followUpInDays: 3,
  },
  {
    details: { title: 'Place Wilson', city: 'Villeurbanne', type: 'flat', rooms: 4, price: 365_000 },
    sellerName: 'Jacques Bertin',
    daysAgoByStage: { prospect: 150, valuation: 141, mandate: 126, offer: 72, agreement: 58 },
    followUpInDays: 3,
  },
  {
    details: { title: 'Rue Tête-d’Or', city: 'Lyon', type: 'flat', rooms: 3, price: 340_000 },
    sellerName: 'Martine Gérard',
    daysAgoByStage: { prospect: 170, valuation: 161, mandate: 148, offer: 101, agreement: 88 },
    sale: { daysAgo: 7, commissionAmount: 6_200 },
  },
  {
    details: { title: 'Avenue Lacassagne', city: 'Lyon', type: 'flat', rooms: 3, price: 262_000 },
    sellerName: 'Alain Roussel',
    daysAgoByStage: { prospect: 214, valuation: 205, mandate: 190, offer: 143, agreement: 131 },
    sale: { daysAgo: 50, commissionAmount: 5_200 },
  },
  {
    details: {
      title: 'Montée des Lilas',
      city: 'Sainte-Foy-lès-Lyon',
      type: 'house',
      rooms: 5,
      price: 585_000,
    },
    sellerName: 'Brigitte Aubry',
    daysAgoByStage: { prospect: 290, valuation: 281, mandate: 266, offer: 212, agreement: 199 },
    sale: { daysAgo: 119, commissionAmount: 11_700 },
  },
  {
    details: { title: 'Rue Paul-Bert', city: 'Lyon', type: 'flat', rooms: 2, price: 214_000 },
    sellerName: 'Didier Lacombe',
    daysAgoByStage: { prospect: 330, valuation: 322, mandate: 310, offer: 268, agreement: 255 },
    sale: { daysAgo: 175, commissionAmount: 4_600 },
  },
  {
    details: { title: 'Rue Vendôme', city: 'Lyon', type: 'flat', rooms: 4, price: 455_000 },
    sellerName: 'Paul Girard',
    daysAgoByStage: { prospect: 385, valuation: 377, mandate: 365, offer: 330, agreement: 318 },
    sale: { daysAgo: 238, commissionAmount: 9_100 },
  },
  {
    details: { title: 'Rue du Dauphiné', city: 'Lyon', type: 'house', rooms: 4, price: 430_000 },
    sellerName: 'David Perrin',
    daysAgoByStage: { prospect: 399, mandate: 396, offer: 389, agreement: 382 },
    sale: { daysAgo: 322, commissionAmount: 8_600 },
  },
  {
    details: { title: 'Rue Sébastien-Gryphe', city: 'Lyon', type: 'flat', rooms: 2, price: 232_000 },
    sellerName: 'Thomas Nguyen',
    daysAgoByStage: { prospect: 190, valuation: 180, lost: 159 },
  },
];
