import type { Contact } from './records.ts';
import { normalizeText } from './text.ts';

const HONORIFICS = new Set([
  'm',
  'mr',
  'mrs',
  'ms',
  'miss',
  'mme',
  'mlle',
  'monsieur',
  'madame',
  'mademoiselle',
  'dr',
  'docteur',
  'me',
  'maitre',
  'pr',
  'prof',
  'herr',
  'frau',
  'sr',
  'sra',
]);
const CONJUNCTIONS = new Set(['et', 'and', 'und']);
const ORGANIZATION_WORDS = new Set([
  'agence',
  'agency',
  'assurance',
  'assurances',
  'atelier',
  'bank',
  'banque',
  'boulangerie',
  'bv',
  'cabinet',
  'company',
  'credit',
  'entreprise',
  'etude',
  'famille',
  'family',
  'garage',
  'gmbh',
  'group',
  'groupe',
  'immo',
  'immobilier',
  'inc',
  'ltd',
  'mairie',
  'notaires',
  'office',
  'pharmacie',
  'restaurant',
  'sarl',
  'sas',
  'sci',
  'services',
  'societe',
  'studio',
  'syndic',
]);

/** Returns the words of a name, without emoji, digits and remarks in brackets. */
function splitNameWords(name: string): string[] {
  return (
    name
      .normalize('NFC')
      .replace(/[([].*?[)\]]/g, ' ')
      .match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? []
  );
}

function isPersonalWord(word: string): boolean {
  const normalizedWord = normalizeText(word);
  return !HONORIFICS.has(normalizedWord) && !CONJUNCTIONS.has(normalizedWord);
}

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase();
}

function capitalizeName(word: string): string {
  if (!isUpperCase(word) && word !== word.toLowerCase()) return word;
  return word.toLowerCase().replace(/(^|-)\p{L}/gu, (letter) => letter.toUpperCase());
}

/**
 * Returns the name to greet someone by: Marie for `Mme Marie Dupont`, `DUPONT Marie` and `Dupont, Marie`.
 * `Mme Dupont` stays whole. An organization, initials or a bare number give null.
 */
export function getFirstName(name: string): string | null {
  const words = splitNameWords(name.replace(/^\s*\S+,(?=.*\p{L})/u, ''));
  if (name.includes('@') || words.some((word) => ORGANIZATION_WORDS.has(normalizeText(word)))) return null;
  const personalWords = words.filter(isPersonalWord);
  if (personalWords.length === 1 && words[0] !== personalWords[0]) return words.join(' ');
  const firstName = personalWords.find((word) => !isUpperCase(word)) ?? personalWords[0];
  return firstName && firstName.length > 1 ? capitalizeName(firstName) : null;
}

export function getGreetingName(contact: Pick<Contact, 'name' | 'greetingName'>): string | null {
  return contact.greetingName ?? getFirstName(contact.name);
}

/** Returns the first name where there is one, for sentences that mention a contact. */
export function getShortName(name: string): string {
  return getFirstName(name) ?? name;
}

/** Returns up to two capital letters, or an empty string for a name without letters. */
export function getInitials(name: string): string {
  const letters = splitNameWords(name)
    .filter((word, index) => index > 0 || isPersonalWord(word))
    .map((word) => [...word][0]);
  return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
