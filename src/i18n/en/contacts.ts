export const contacts = {
  pickerSearch: 'Search your network',
  pickerPlaceholder: 'Choose a contact',
  pickerCreate: 'New contact',
  pickerMore_one: '{{count}} more person. Search to find them.',
  pickerMore_other: '{{count}} more people. Search to find them.',
  pickerConfirm: 'Use this contact',
  pickerNewHint: 'Will be added to your network.',
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
};
