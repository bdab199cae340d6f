import type { PropertyType } from '../../../../domain/records.ts';
import type { Phrases } from '../types.ts';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const PROPERTY_NOUNS: Record<PropertyType, string> = {
  flat: 'flat',
  house: 'house',
  land: 'plot',
  other: 'property',
};

export const phrases: Phrases = {
  formatGreeting: (name, tone) => {
    const salutation = tone === 'friendly' ? 'Hi' : 'Hello';
    return name === null ? `${salutation},` : `${salutation} ${name},`;
  },
  closings: { friendly: 'Speak soon,', formal: 'Kind regards,' },
  formatSelfIntroduction: (agentName) =>
    agentName === ''
      ? 'I am an independent estate agent'
      : `my name is ${agentName} and I am an independent estate agent`,
  formatDuration: ({ unit, count }) => `${NUMBER_WORDS[count]} ${unit}s`,
  overOneYear: 'over a year',
  formatOwnProperty: (type) => `your ${PROPERTY_NOUNS[type]}`,
  formatListing: ({ type, rooms, city }) => {
    const size = type === 'land' || rooms === 0 ? '' : ` with ${rooms} ${rooms === 1 ? 'room' : 'rooms'}`;
    const location = city === '' ? '' : ` in ${city}`;
    return `a ${PROPERTY_NOUNS[type]}${size}${location}`;
  },
  formatPrice: (amount) => `€${amount.toLocaleString('en-GB')}`,
};
