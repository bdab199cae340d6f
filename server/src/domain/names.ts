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
const SURNAME_PARTICLES = new Set([
  'da',
  'de',
  'del',
  'der',
  'des',
  'di',
  'du',
  'el',
  'la',
  'le',
  'van',
  'von',
]);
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

/** Matches `J.`, `J-P` and capitals without a vowel, such as `JP`. */
const INITIALS_PATTERN = /^(\p{L}(-\p{L})?\.?|[BCDFGHJ-NP-TV-XZ]{2,3})$/u;

/** Returns the words of a name, without emoji, digits, and remarks in brackets or after a dash. */
function splitNameWords(name: string): string[] {
  return (
    name
      .normalize('NFC')
      .replace(/[([].*?[)\]]/g, ' ')
      .replace(/\s[-–—|]\s.*/, '')
      .match(/\p{L}[\p{L}\p{M}'’-]*\.?|&/gu) ?? []
  );
}

/** True for each word of `M. et Mme`. */
function isTitleWord(word: string): boolean {
  const normalizedWord = normalizeText(word);
  return word === '&' || HONORIFICS.has(normalizedWord) || CONJUNCTIONS.has(normalizedWord);
}

function removeTitle(words: string[]): string[] {
  const nameIndex = words.findIndex((word) => !isTitleWord(word));
  return nameIndex === -1 ? [] : words.slice(nameIndex);
}

function removeParticles(words: string[]): string[] {
  return words.filter((word) => !SURNAME_PARTICLES.has(word.toLowerCase()));
}

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase();
}

function isMixedCase(word: string): boolean {
  return !isUpperCase(word) && word !== word.toLowerCase();
}

function capitalizeName(word: string): string {
  if (isMixedCase(word)) return word;
  return word.toLowerCase().replace(/(^|-)\p{L}/gu, (letter) => letter.toUpperCase());
}

/** Returns the words on the side of the comma that holds the first name: `Le Goff, Yann` or `Marie, notaire`. */
function selectCommaSide(name: string): string[] {
  const [wordsBefore = [], wordsAfter = []] = name.split(/,(?![^(]*\))/).map(splitNameWords);
  const isRemark = wordsBefore.some(isMixedCase) && !wordsAfter.some(isMixedCase);
  const isSurnameFirst = removeParticles(wordsBefore).length <= 1 && wordsAfter.length > 0 && !isRemark;
  return isSurnameFirst ? wordsAfter : wordsBefore;
}

function findFirstNameWord(words: string[]): string | undefined {
  const mainWords = removeParticles(words);
  const [firstWord] = mainWords;
  // Capitals beside a mixed-case word mark the surname.
  if (firstWord && isUpperCase(firstWord) && !INITIALS_PATTERN.test(firstWord) && mainWords.some(isMixedCase))
    return mainWords.find(isMixedCase);
  // A name that starts with a particle starts with the surname.
  return firstWord === words[0] ? firstWord : undefined;
}

/**
 * Returns the name to greet someone by: Marie for `Mme Marie Dupont`, `DUPONT Marie` and `Dupont, Marie`.
 * `Mme Dupont` stays whole. An organization, initials or a bare number give null.
 */
export function getFirstName(name: string): string | null {
  const isOrganization = splitNameWords(name).some((word) => ORGANIZATION_WORDS.has(normalizeText(word)));
  if (isOrganization || name.includes('@')) return null;
  const words = selectCommaSide(name);
  const untitledWords = removeTitle(words);
  const hasTitle = untitledWords.length < words.length;
  if (hasTitle && removeParticles(untitledWords).length === 1) return words.join(' ');
  const firstName = findFirstNameWord(untitledWords);
  return firstName && !INITIALS_PATTERN.test(firstName) ? capitalizeName(firstName.replace('.', '')) : null;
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
  const letters = removeTitle(splitNameWords(name))
    .filter((word) => word !== '&')
    .map((word) => [...word][0]);
  return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
