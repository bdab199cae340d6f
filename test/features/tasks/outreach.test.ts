import { buildOutreachUrl, buildWhatsAppUrl, getUnavailableReason } from '@/features/tasks/outreach';
import { createTestContact } from '../../support/factories';

const CHANNELS = ['whatsapp', 'call', 'email'];

describe('buildWhatsAppUrl', () => {
  it('omits the plus and encodes the text', () => {
    expect(buildWhatsAppUrl('+33612345678', 'Zoé & Léo')).toBe(
      'https://wa.me/33612345678?text=Zo%C3%A9%20%26%20L%C3%A9o',
    );
  });

  it('encodes line breaks and URL delimiters', () => {
    expect(buildWhatsAppUrl('+33612345678', '5%+\n#?')).toBe(
      'https://wa.me/33612345678?text=5%25%2B%0A%23%3F',
    );
  });

  it('keeps a whole emoji', () => {
    expect(buildWhatsAppUrl('+33612345678', '🏠')).toBe('https://wa.me/33612345678?text=%F0%9F%8F%A0');
  });

  it('drops the lone surrogate of a truncated emoji', () => {
    expect(buildWhatsAppUrl('+33612345678', 'Hi\ud83c')).toBe('https://wa.me/33612345678?text=Hi');
  });
});

describe('buildOutreachUrl', () => {
  it.each([
    ['whatsapp', 'https://wa.me/33612345678?text=Hello'],
    ['call', 'tel:+33612345678'],
    ['email', 'mailto:marc@example.org'],
  ])('builds the %s link', (channel, expected) => {
    const contact = createTestContact({ phoneE164: '+33612345678', email: 'marc@example.org' });

    expect(buildOutreachUrl(contact, channel, 'Hello')).toBe(expected);
  });

  it('encodes URL delimiters in an email address', () => {
    const contact = createTestContact({ email: 'marc?cc=paul@example.org' });

    expect(buildOutreachUrl(contact, 'email', '')).toBe('mailto:marc%3Fcc%3Dpaul@example.org');
  });

  it.each(CHANNELS)('builds no %s link for a contact without details', (channel) => {
    expect(
      buildOutreachUrl(createTestContact({ phoneE164: null, email: null }), channel, 'Hello'),
    ).toBeNull();
  });
});

describe('getUnavailableReason', () => {
  it.each([
    ['whatsapp', 'missingPhone'],
    ['call', 'missingPhone'],
    ['email', 'missingEmail'],
  ])('disables %s with the reason %s for a contact without details', (channel, expected) => {
    expect(getUnavailableReason(createTestContact({ phoneE164: null, email: null }), channel)).toBe(expected);
  });

  it.each(CHANNELS)('disables %s for a contact who refused', (channel) => {
    expect(getUnavailableReason(createTestContact({ consentStatus: 'refused' }), channel)).toBe('refused');
  });

  it.each(CHANNELS)('allows %s while reminders are paused', (channel) => {
    const contact = createTestContact({ email: 'marc@example.org', remindersPaused: true });

    expect(getUnavailableReason(contact, channel)).toBeNull();
  });
});
