export const contacts = {
  pickerSearch: 'Search your network',
  pickerPlaceholder: 'Choose a contact',
  pickerEmptyTitle: 'Nobody to choose yet',
  pickerEmptyMessage: 'Add this person to your network first, and you will find them here.',
  pickerCreate: 'New contact',
  pickerMore_one: '{{count}} more person. Search to find them.',
  pickerMore_other: '{{count}} more people. Search to find them.',
  pickerConfirm: 'Use this contact',
  pickerNewHint: 'Will be added to your network.',
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
};
