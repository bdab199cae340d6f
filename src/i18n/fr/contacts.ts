import type { contacts as english } from '../en/contacts';

export const contacts: typeof english = {
  pickerSearch: 'Rechercher dans votre réseau',
  pickerPlaceholder: 'Choisir un contact',
  pickerEmptyTitle: 'Personne à choisir pour l’instant',
  pickerEmptyMessage: 'Ajoutez d’abord cette personne à votre réseau pour la retrouver ici.',
  pickerCreate: 'Nouveau contact',
  pickerMore_one: '{{count}} autre personne. Lancez une recherche.',
  pickerMore_other: '{{count}} autres personnes. Lancez une recherche.',
  pickerConfirm: 'Utiliser ce contact',
  pickerNewHint: 'Ce contact sera ajouté à votre réseau.',
  name: 'Nom',
  phone: 'Téléphone',
  email: 'E-mail',
};
