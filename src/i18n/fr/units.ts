import type { units as english } from '../en/units';

export const units: typeof english = {
  euros: '{{value}} €',
  thousandEuros: '{{value}} k€',
  millionEuros: '{{value}} M€',
  percent: '{{value}} %',
  days_one: '{{count}} jour',
  days_other: '{{count}} jours',
  weeks_one: '{{count}} semaine',
  weeks_other: '{{count}} semaines',
  months_one: '{{count}} mois',
  months_other: '{{count}} mois',
  years_one: '{{count}} an',
  years_other: '{{count}} ans',
  rooms_one: '{{count}} pièce',
  rooms_other: '{{count}} pièces',
};
