import { composeCheckInMessage, composeGreeting } from '@/features/tasks/messages';
import { i18n } from '@/i18n';
import { SEGMENTS } from '@domain/records';
import { createTestContact } from '../../support/factories';

afterEach(() => i18n.changeLanguage('en'));

describe('composeGreeting', () => {
  it.each(['Mme Marie Dupont', 'DUPONT Marie'])('greets %s by first name', (name) => {
    expect(composeGreeting(createTestContact({ name }))).toBe('Hello Marie,');
  });

  it('prefers greetingName', () => {
    expect(composeGreeting(createTestContact({ greetingName: 'Mr Delorme' }))).toBe('Hello Mr Delorme,');
  });

  it('greets an organization without a name', () => {
    expect(composeGreeting(createTestContact({ name: 'Cabinet Dentaire' }))).toBe('Hello,');
  });

  it('is informal with the close circle', () => {
    expect(composeGreeting(createTestContact({ segment: 'close' }))).toBe('Hi Marc,');
  });
});

describe('composeCheckInMessage', () => {
  it.each(['en', 'fr'])('has a different text for each of the seven segments in %s', async (language) => {
    await i18n.changeLanguage(language);

    const messages = SEGMENTS.map((segment) => composeCheckInMessage(createTestContact({ segment })));

    expect(new Set(messages).size).toBe(7);
  });

  it('does not quote private notes', () => {
    expect(composeCheckInMessage(createTestContact({ notes: 'Divorcing' }))).not.toContain('Divorcing');
  });

  it.each(['close', 'team'])('says tu to the %s segment in French', async (segment) => {
    await i18n.changeLanguage('fr');

    expect(composeCheckInMessage(createTestContact({ segment }))).toMatch(/^Salut Marc, .*\b(tu|te)\b/);
  });

  it.each(['client', 'partner', 'prospect', 'wider', 'recruitment'])(
    'says vous to the %s segment in French',
    async (segment) => {
      await i18n.changeLanguage('fr');

      expect(composeCheckInMessage(createTestContact({ segment }))).toMatch(
        /^Bonjour Marc, .*\b(vous|votre)\b/,
      );
    },
  );
});
