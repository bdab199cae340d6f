import type { AddressBookEntry } from '@/services/interfaces/addressBook';
import { normalizeText } from '@domain/text';

type EntryFields = Partial<Omit<AddressBookEntry, 'id'>>;

const GENERATED_PERSON_COUNT = 745;
/** One generated person in this many is listed twice, as after syncing two accounts. */
const REPEAT_INTERVAL = 30;

// The two lengths are coprime, so that every generated name is different.
const FIRST_NAMES =
  `Adèle Adrien Agathe Agnès Alain Albane Alexandre Amandine Amine Anaïs Antoine Apolline Armand Arthur
  Audrey Aurélien Axel Baptiste Benjamin Benoît Bérénice Bernadette Bilal Blandine Brigitte Bruno Camille
  Capucine Carole Catherine Cédric Céline Charles Christelle Clara Clément Colette Coralie Cyril Damien
  Daniel Daphné David Delphine Denis Diane Didier Dominique Dounia Édouard Éléonore Élodie Elsa Émile Emma
  Enzo Éric Estelle Étienne Eva Fabien Fanny Farid Fatou Félix Flavie Florence Franck François Gabriel
  Gaëlle Gaspard Geneviève Gérard Gilles Grégoire Guillaume Hakim Héloïse Henri Hugo Ibrahim Inès Irène
  Isabelle Jacques Jade Jean-Luc Jeanne Jérôme Joël Joséphine Jules Juliette Karim Karine Kenza Kévin
  Laetitia Laure Laurent Léa Léon Lina Lionel Loïc Louise Luc Lucie Maëlys Malik Manon Margaux
  Marie-Claire Martine Mathieu Maxime Mehdi Mélanie Michel Mireille Myriam Nadège Naïma Nathalie Nicolas
  Nina Noé Noémie Océane Odile Olivier Omar Oscar Pascal Patricia Pauline Philippe Pierre Quentin Rachid
  Raphaël Régine Rémi Romain Rose Sabine Sacha Salomé Samir Sandrine Sébastien Serge Simon Sofia Solène
  Stéphane Suzanne Sylvie Tanguy Théo Thérèse Thibault Tristan Ulysse Valentin Valérie Véronique Victor
  Vincent Violette William Xavier Yann Yasmine Youssef Yves Zoé`.split(/\s+/);
const LAST_NAMES =
  `André Barbier Benali Blanchard Bonnet Chevalier Clerc D’Angelo Diallo Dubois Dumas Fabre Fernandez
  Fontaine Gauthier Guérin Haddad Jacquet Kowalski Lacroix Lambert Lefèvre Lemaître Marchand Ménard Mercier Müller
  N’Diaye Nguyen Pereira Picard Poirier Renaud Rivière Rossi Rousseau Schmitt Tessier Traoré Vallée Weber`.split(
    /\s+/,
  );

const IRREGULAR_ENTRIES: EntryFields[] = [
  { name: 'Alice Perrin', phoneNumbers: ['+33 6 39 98 10 42'], birthday: { month: 3, day: 14 } },
  { name: 'Bastien Leroy', phoneNumbers: ['04 65 71 55 18', '+33 6 39 98 55 18'] },
  { name: 'Béatrice Faure', phoneNumbers: ['0033639982064'], emails: ['Beatrice.Faure@example.org'] },
  { name: 'Carlos Mendes', phoneNumbers: ['06 39 98 12'] },
  { name: 'Chloé Martin', emails: ['chloe.martin@example.org'] },
  { name: 'Cabinet Dentaire', phoneNumbers: ['04.65.71.08.90'] },
  { name: 'ALICE PERRIN', phoneNumbers: ['+33639981042'], emails: ['alice.perrin@example.org'] },
  { name: 'Beatrice Faure', emails: ['beatrice.faure@example.org'] },
  { name: 'Anne Vidal', phoneNumbers: ['04 65 71 77 03'] },
  { name: 'Marc Vidal', phoneNumbers: ['04 65 71 77 03'] },
  { name: 'Jean Martin', phoneNumbers: ['+33 6 39 98 00 11'] },
  { name: 'Jean Martin', phoneNumbers: ['+33 6 39 98 00 12'] },
  { name: 'Marc Delorme', phoneNumbers: ['+33 (0)6 39 98 41 27'] },
  { name: 'Hélène Lecœur', phoneNumbers: ['06\u202f12\u202f34\u202f56\u202f78'] },
  { name: 'Mme Marie Dupont', phoneNumbers: ['\u202a+33 6 39 98 00 13\u202c'] },
  { name: 'Maman ❤️', phoneNumbers: ['+33 6 39 98 00 14'], birthday: { month: 2, day: 29 } },
  { name: '🍕', phoneNumbers: ['04 65 71 00 15'] },
  { name: '❤️' },
  { name: '🏠🔑' },
  { phoneNumbers: ['+33639980016'] },
  { phoneNumbers: ['+33 6 39 98 00 16'] },
  { emails: ['syndic.bellecour@example.org'] },
  {},
  { name: '  Plombier\n(urgences) ', phoneNumbers: ['04 65 71 00 17 poste 12'] },
  { name: 'Répondeur', phoneNumbers: ['888'] },
  { name: 'Suivi conso', phoneNumbers: ['#123#'] },
  { name: 'Voisin 3e étage', emails: ['voisin@', 'pas de mail'], birthday: { month: 2, day: 31 } },
  { name: 'Laurence Payet', phoneNumbers: ['0692 12 34 56'] },
  { name: 'Oliver Whitfield', phoneNumbers: ['+44 7700 900123'], emails: ['Oliver <oliver@example.org>'] },
  { name: 'Megan O’Connor', phoneNumbers: ['+1 (202) 555-0147'] },
  { name: 'Giulia Bianchi', phoneNumbers: ['+39 02 1234 5678'] },
  { name: '王伟', phoneNumbers: ['+33 6 39 98 00 18'] },
  { name: 'ليلى منصور', phoneNumbers: ['+33 6 39 98 00 19'] },
  { name: 'Søren Østergaard\u0000', emails: ['soren@example.org; lise@example.org'] },
  {
    name: `Visite T3 Croix-Rousse ${'couple avec deux enfants, rappeler après 18 h, '.repeat(5)}`,
    phoneNumbers: ['+33 6 39 98 00 20'],
  },
];

function generateName(index: number): string {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  if (index % 9 === 0) return `${lastName?.toUpperCase()} ${firstName}`;
  if (index % 43 === 0) return `${firstName} ${lastName} 🎾`;
  if (index % 47 === 0) return `${firstName} ${lastName} (école)`;
  return `${firstName} ${lastName}`;
}

/** Uses the ranges that France reserves for fiction. */
function generatePhoneNumbers(index: number): string[] {
  const digits = String(1_000 + index * 12);
  const [firstPair, secondPair] = [digits.slice(0, 2), digits.slice(2)];
  const mobileNumber = `+33 6 39 98 ${firstPair} ${secondPair}`;
  if (index % 29 === 8) return [];
  if (index % 53 === 21) return [`06 39 98 ${firstPair}`];
  if (index % 11 === 1) return [`04.65.71.${firstPair}.${secondPair}`];
  if (index % 5 === 1) return [`046571${digits}`, mobileNumber];
  return [index % 3 === 1 ? `003363998${digits}` : mobileNumber];
}

function generatePerson(index: number): EntryFields {
  const name = generateName(index);
  return {
    name,
    phoneNumbers: generatePhoneNumbers(index),
    emails: index % 3 === 0 ? [`${normalizeText(name).replaceAll(' ', '.')}@example.org`] : [],
    birthday: index % 7 === 0 ? { month: (index % 12) + 1, day: (index % 27) + 1 } : null,
  };
}

/** Returns the same entries on every call. */
export function createAddressBookEntries(): AddressBookEntry[] {
  const people = Array.from({ length: GENERATED_PERSON_COUNT }, (_, index) => generatePerson(index));
  const repeatedPeople = people.filter((_, index) => index % REPEAT_INTERVAL === 0);
  return [...IRREGULAR_ENTRIES, ...people, ...repeatedPeople].map((fields, index) => ({
    id: String(index),
    name: '',
    phoneNumbers: [],
    emails: [],
    birthday: null,
    ...fields,
  }));
}
