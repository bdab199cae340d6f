import { expect, it } from 'vitest';
import {
  fillFirstName,
  findUnknownPlaceholder,
  renderCampaignMessage,
} from '../../src/domain/campaignMessage.ts';
import { createTestContact, createTestProfile } from '../support/factories.ts';

it.each([
  [{ name: 'DUPONT Marie' }, 'Hello Marie,'],
  [{ name: 'Zoé' }, 'Hello Zoé,'],
  [{ name: 'Cabinet Martin', greetingName: 'Maître Martin' }, 'Hello Maître Martin,'],
  [{ greetingName: '$& {firstName}' }, 'Hello $& {firstName},'],
])('greets %o with %s', (fields, expectedText) => {
  expect(fillFirstName('Hello {firstName},', createTestContact(fields))).toBe(expectedText);
});

it.each([
  ['Hello {firstName},', 'Hello,'],
  ['Bonjour {firstName} !', 'Bonjour !'],
  ['Happy new year, {firstName}', 'Happy new year'],
  ['Un café, {firstName}\u00a0?', 'Un café\u00a0?'],
  ['{firstName}, a quick question', 'A quick question'],
  ['Dear {firstName},', 'Dear Cabinet Martin,'],
  ['News for {firstName}', 'News for Cabinet Martin'],
])('renders %s for a company as %s', (template, expectedText) => {
  expect(fillFirstName(template, createTestContact({ name: 'Cabinet Martin' }))).toBe(expectedText);
});

it.each([
  ['Hello {firstName}', undefined],
  ['{firstName} or {prénom}', '{prénom}'],
  ['Hello {{firstName}}', '{{firstName}}'],
])('finds the unknown placeholder of %s', (template, expectedPlaceholder) => {
  expect(findUnknownPlaceholder(template)).toBe(expectedPlaceholder);
});

it('renders the subject on one line', () => {
  const message = renderCampaignMessage(
    { subject: 'One\r\nTwo', body: '' },
    createTestContact(),
    createTestProfile(),
  );

  expect(message.subject).toBe('One Two');
});

it('writes the footer in the language of the sender', () => {
  const sender = createTestProfile({ locale: 'fr' });

  expect(renderCampaignMessage({ subject: '', body: '' }, createTestContact(), sender)).toMatchObject({
    footer: 'Vous recevez ce message car vous êtes en contact avec Camille Aubert.',
    unsubscribeLabel: 'Se désinscrire',
  });
});
