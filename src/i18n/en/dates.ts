export const dates = {
  today: 'today',
  tomorrow: 'tomorrow',
  yesterday: 'yesterday',
  future: 'in {{duration}}',
  past: '{{duration}} ago',
  dueToday: 'Today',
  overdue_one: '{{count}} day late',
  overdue_other: '{{count}} days late',
};
