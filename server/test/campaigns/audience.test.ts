import { expect, it } from 'vitest';
import { buildAudience, selectRecipients } from '../../src/domain/campaignAudience.ts';
import { createTestContact } from '../support/factories.ts';

const anne = createTestContact({ name: 'Anne Vidal', email: 'Vidal@example.org' });
const marc = createTestContact({ name: 'Marc Vidal', email: 'vidal@EXAMPLE.org' });

function getBlockReasons(contacts, unsubscribedEmails = []) {
  return buildAudience(contacts, 'partner', new Set(unsubscribedEmails)).map(
    ({ blockReason }) => blockReason,
  );
}

it('lists the contacts of the segment in name order', () => {
  const contacts = [{ name: 'Zoé' }, { name: 'Élise' }, { name: 'Bruno', segment: 'team' }].map(
    createTestContact,
  );

  const audience = buildAudience(contacts, 'partner', new Set());

  expect(audience.map(({ contact }) => contact.name)).toEqual(['Élise', 'Zoé']);
});

it('blocks a contact without an email', () => {
  expect(getBlockReasons([{ ...anne, email: null }])).toEqual(['no_email']);
});

it('keeps one contact per address, ignoring case', () => {
  expect(getBlockReasons([marc, anne])).toEqual([null, 'duplicate']);
});

it('blocks an unsubscribed address, ignoring case', () => {
  expect(getBlockReasons([anne], ['vidal@example.org'])).toEqual(['unsubscribed']);
});

it('blocks a contact who refused', () => {
  expect(getBlockReasons([{ ...anne, consentStatus: 'refused' }])).toEqual(['refused']);
});

it('blocks the address of a contact who refused in another segment', () => {
  expect(getBlockReasons([anne, { ...marc, segment: 'team', consentStatus: 'refused' }])).toEqual([
    'refused',
  ]);
});

it('does not mail an unticked address through another contact', () => {
  const audience = buildAudience([anne, marc], 'partner', new Set());

  expect(selectRecipients(audience, [anne.id])).toEqual([]);
});
