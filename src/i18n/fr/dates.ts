import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: 'aujourd’hui',
  tomorrow: 'demain',
  yesterday: 'hier',
  future: 'dans {{duration}}',
  past: 'il y a {{duration}}',
  dueToday: 'Aujourd’hui',
  overdue_one: '{{count}} j de retard',
  overdue_other: '{{count}} j de retard',
};
