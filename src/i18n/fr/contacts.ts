import type { contacts as english } from '../en/contacts';

export const contacts: typeof english = {
  pickerSearch: 'Rechercher dans votre réseau',
  pickerPlaceholder: 'Choisir un contact',
  pickerCreate: 'Nouveau contact',
  pickerMore_one: '{{count}} autre personne. Lancez une recherche.',
  pickerMore_other: '{{count}} autres personnes. Lancez une recherche.',
  pickerConfirm: 'Utiliser ce contact',
  pickerNewHint: 'Sera ajouté à votre réseau.',
  name: 'Nom',
  phone: 'Téléphone',
  email: 'E-mail',
};
