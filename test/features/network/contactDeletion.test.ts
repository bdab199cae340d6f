import { countDeletionEffects } from '@/features/network/contactDeletion';
import {
  createTestBuyer,
  createTestContact,
  createTestProperty,
  createTestRecords,
  createTestTask,
  createTestTouch,
} from '../../support/factories';

const contact = createTestContact();
const contactId = contact.id;

it('counts only the records that refer to the contact', () => {
  const records = createTestRecords({
    contacts: [contact, createTestContact({ referrerContactId: contactId }), createTestContact()],
    touches: [createTestTouch({ contactId }), createTestTouch({ contactId }), createTestTouch()],
    tasks: [createTestTask({ contactId }), createTestTask()],
    leads: [{ id: 'lead-id', contactId }],
    buyers: [createTestBuyer({ contactId }), createTestBuyer()],
    properties: [createTestProperty({ sellerId: contactId }), createTestProperty()],
  });

  expect(countDeletionEffects(records, new Set([contactId]))).toEqual({
    touches: 2,
    tasks: 1,
    leads: 1,
    buyers: 1,
    properties: 1,
    introductions: 1,
  });
});

it.each([
  ['snoozed', 1],
  ['done', 0],
  ['skipped', 0],
])('counts a %s task as %i planned follow-ups', (status, expected) => {
  const records = createTestRecords({ contacts: [contact], tasks: [createTestTask({ contactId, status })] });

  expect(countDeletionEffects(records, new Set([contactId])).tasks).toBe(expected);
});

it('does not count an introduced contact that is deleted too', () => {
  const introducedContact = createTestContact({ referrerContactId: contactId });
  const records = createTestRecords({ contacts: [contact, introducedContact] });

  expect(countDeletionEffects(records, new Set([contactId, introducedContact.id])).introductions).toBe(0);
});
