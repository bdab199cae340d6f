import type { DraftTone } from '../../../../domain/drafts.ts';
import type { PropertyType } from '../../../../domain/records.ts';
import type { Phrases } from '../types.ts';

const NUMBER_WORDS = 'zéro un deux trois quatre cinq six sept huit neuf dix onze douze'.split(' ');
const PROPERTY_NOUNS: Record<PropertyType, Record<DraftTone | 'indefinite', string>> = {
  flat: { indefinite: 'un appartement', friendly: 'ton appartement', formal: 'votre appartement' },
  house: { indefinite: 'une maison', friendly: 'ta maison', formal: 'votre maison' },
  land: { indefinite: 'un terrain', friendly: 'ton terrain', formal: 'votre terrain' },
  other: { indefinite: 'un bien', friendly: 'ton bien', formal: 'votre bien' },
};

/** The preposition contracts with the article of a city: `au Havre`, `aux Lilas`. */
function formatLocation(city: string): string {
  return `à ${city}`.replace(/^à le /i, 'au ').replace(/^à les /i, 'aux ');
}

export const phrases: Phrases = {
  formatGreeting: (name, tone) => {
    const salutation = tone === 'friendly' ? 'Salut' : 'Bonjour';
    return name === null ? 'Bonjour,' : `${salutation} ${name},`;
  },
  closings: { friendly: 'À très vite,', formal: 'Bien à vous,' },
  formatSelfIntroduction: (agentName) =>
    agentName === ''
      ? 'je travaille à mon compte dans l’immobilier'
      : `je m’appelle ${agentName} et je travaille à mon compte dans l’immobilier`,
  formatDuration: ({ unit, count }) => `${NUMBER_WORDS[count]} ${unit === 'week' ? 'semaines' : 'mois'}`,
  overOneYear: 'plus d’un an',
  formatOwnProperty: (type, tone) => PROPERTY_NOUNS[type][tone],
  formatListing: ({ type, rooms, city }) => {
    const size =
      type === 'land' || rooms === 0 ? '' : ` de ${rooms}\u00a0${rooms === 1 ? 'pièce' : 'pièces'}`;
    const location = city === '' ? '' : ` ${formatLocation(city)}`;
    return `${PROPERTY_NOUNS[type].indefinite}${size}${location}`;
  },
  // Some fonts give U+202F, the default group separator, almost no width.
  formatPrice: (amount) => `${amount.toLocaleString('fr-FR').replaceAll('\u202f', '\u00a0')}\u00a0€`,
};
