import { describe, expect, it } from 'vitest';
import { getFirstName, getGreetingName, getInitials, getShortName } from '../../src/domain/names.ts';

describe('getFirstName', () => {
  it.each([
    'Marie',
    'Marie Dupont',
    'Mme Marie Dupont',
    'DUPONT Marie',
    'Marie DUPONT',
    'MARIE DUPONT',
    'marie dupont',
    'marie.dupont',
    'Marie de La Tour',
    'de LA TOUR Marie',
    'Dupont, Marie',
    'DUPONT, MARIE',
    'Le Goff, Marie',
    'Marie, notaire',
    'Marie Dupont, Notaire',
    'MARIE voisine',
    'Marie (voisine, Lyon)',
    'Marie Dupont - Agence du Parc',
    '❤️ Marie 2',
    '  Marie\u00a0Dupont ',
  ])('finds Marie in "%s"', (name) => {
    expect(getFirstName(name)).toBe('Marie');
  });

  it('capitalizes both parts of a compound first name', () => {
    expect(getFirstName('jean-pierre martin')).toBe('Jean-Pierre');
  });

  it('composes decomposed accents', () => {
    expect(getFirstName('He\u0301le\u0300ne Lecœur')).toBe('Hélène');
  });

  it.each([
    'Mme Dupont',
    'M. Dupont',
    'Dr Martin',
    'Mme Le Goff',
    'M. de Villiers',
    'M. et Mme Vidal',
    'Mr & Mrs Smith',
  ])('keeps the title and surname of "%s"', (name) => {
    expect(getFirstName(name)).toBe(name);
  });

  it.each([
    'Cabinet Dentaire',
    'SCI Les Tilleuls',
    'Le Goff',
    'J. Dupont',
    'J.-P. Martin',
    'JP Martin',
    'Mme',
    '+33612345678',
    'marie@example.org',
    '🏠',
  ])('finds no first name in "%s"', (name) => {
    expect(getFirstName(name)).toBeNull();
  });
});

describe('getGreetingName', () => {
  it('prefers greetingName to the first name', () => {
    expect(getGreetingName({ name: 'Marie Dupont', greetingName: 'Maître' })).toBe('Maître');
  });

  it('falls back to the first name', () => {
    expect(getGreetingName({ name: 'Marie Dupont', greetingName: null })).toBe('Marie');
  });
});

describe('getShortName', () => {
  it('keeps the whole name of an organization', () => {
    expect(getShortName('Cabinet Dentaire')).toBe('Cabinet Dentaire');
  });
});

describe('getInitials', () => {
  it.each([
    ['Marc Delorme', 'MD'],
    ['étienne', 'É'],
    ['Mme Marie Dupont', 'MD'],
    ['M. et Mme Vidal', 'V'],
    ['Marie M.', 'MM'],
    ['Marie-Charlotte de La Tour', 'MT'],
    ['Paul Girard - Agence du Parc', 'PG'],
    ['❤️ Maman', 'M'],
    ['+33612345678', ''],
  ])('abbreviates "%s" as "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
