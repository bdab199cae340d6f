import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Remplissez ce champ.',
  tooLong: 'Ne dépassez pas {{limit}} caractères.',
  tooSmall: 'Saisissez au moins {{limit}}.',
  tooLarge: 'Saisissez au plus {{limit}}.',
  amount: 'Saisissez un montant en euros. Exemple : 310 000',
  wholeNumber: 'Saisissez un nombre entier. Exemple : 3',
  rate: 'Saisissez un pourcentage. Exemple : 10 %',
  email: 'Saisissez une seule adresse e-mail. Exemple : marie@example.org',
  phone: {
    tooShort: 'Ce numéro est trop court. Exemple : +33 6 39 98 12 34',
    tooLong: 'Ce numéro est trop long. Exemple : +33 6 39 98 12 34',
    invalid: 'Vérifiez ce numéro ou ajoutez son indicatif. Exemple : +33 6 39 98 12 34',
  },
};
