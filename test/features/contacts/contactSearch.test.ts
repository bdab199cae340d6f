import { indexContacts, searchContacts, sortContactsByName } from '@/features/contacts/contactSearch';
import { createTestContact } from '../../support/factories';

const contacts = [
  createTestContact({ name: 'Hélène Lecœur', phoneE164: '+33612345678', email: 'h.lecoeur@example.org' }),
  createTestContact({ name: 'Jean-Pierre N’Diaye', phoneE164: '+32470987650', notes: 'Courtier à Annecy' }),
  createTestContact({ name: 'Maman ❤️', phoneE164: null, notes: 'Fixe : 3949' }),
];

function searchNames(query) {
  return searchContacts(contacts, query).map(({ name }) => name);
}

describe('searchContacts', () => {
  it.each([
    ['another word order without accents or ligatures', 'lecoeur helene'],
    ['capitals', 'HÉLÈNE'],
    ['decomposed accents', 'He\u0301le\u0300ne'],
    ['the start of each word', 'hel lec'],
    ['surrounding spaces', '  helene '],
    ['the start of a national number', '06 12 34'],
    ['a dotted national number', '06.12.34.56.78'],
    ['a number with en dashes', '06–12–34'],
    ['the 00 prefix', '0033 6 12'],
    ['a bracketed trunk prefix', '+33 (0)6 12 34'],
    ['a number pasted with bidirectional marks', '\u202a+33 6 12 34 56 78\u202c'],
    ['the last digits', '56 78'],
    ['an email address', 'H.Lecoeur@example.org'],
  ])('finds a contact by %s', (_description, query) => {
    expect(searchNames(query)).toEqual(['Hélène Lecœur']);
  });

  it.each([
    ['a space for a hyphen', 'jean pierre'],
    ['a straight apostrophe', "n'diaye"],
    ['an omitted apostrophe', 'ndiaye'],
    ['a word of the notes', 'annecy'],
    ['words from the name and the notes', 'courtier jean'],
  ])('finds a contact by %s', (_description, query) => {
    expect(searchNames(query)).toEqual(['Jean-Pierre N’Diaye']);
  });

  it('finds a number that is kept in the notes', () => {
    expect(searchNames('3949')).toEqual(['Maman ❤️']);
  });

  it('finds an emoji in a name', () => {
    expect(searchNames('❤️')).toEqual(['Maman ❤️']);
  });

  it('lists every contact with a number while only the trunk prefix is typed', () => {
    const contactsWithoutZero = [
      createTestContact({ phoneE164: '+33612345678' }),
      createTestContact({ phoneE164: null }),
    ];

    expect(searchContacts(contactsWithoutZero, '0')).toMatchObject([{ phoneE164: '+33612345678' }]);
  });

  it('requires every word to match the same contact', () => {
    expect(searchNames('helene annecy')).toEqual([]);
  });

  it('treats pattern characters as text', () => {
    expect(searchNames('.*')).toEqual([]);
  });

  it('returns every contact for a blank query', () => {
    expect(searchNames('  ')).toEqual(['Hélène Lecœur', 'Jean-Pierre N’Diaye', 'Maman ❤️']);
  });

  it('finds the new name of a contact that was edited after indexing', () => {
    indexContacts(contacts);
    const editedContact = { ...contacts[0], name: 'Hélène Vidal' };

    expect(searchContacts([editedContact], 'vidal')).toEqual([editedContact]);
  });
});

describe('sortContactsByName', () => {
  it('ignores case, accents and a leading emoji', () => {
    const unsortedContacts = ['Zoé', '🏠 Fabien', 'Émile', 'adèle'].map((name) =>
      createTestContact({ name }),
    );

    expect(sortContactsByName(unsortedContacts).map(({ name }) => name)).toEqual([
      'adèle',
      'Émile',
      '🏠 Fabien',
      'Zoé',
    ]);
  });
});
