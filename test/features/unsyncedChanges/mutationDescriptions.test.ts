import { describeMutation } from '@/features/unsyncedChanges/mutationDescriptions';
import { createRecordNameFinder } from '@/features/unsyncedChanges/recordNames';
import {
  createContactMutation,
  createTestContact,
  createTestMutation,
  createTestRecords,
} from '../../support/factories';

const contact = createTestContact();

function describeLastMutation(...mutations) {
  const findRecordName = createRecordNameFinder([createTestRecords({ contacts: [contact] })], mutations);
  return describeMutation(mutations.at(-1), findRecordName);
}

it('describes a touch with its contact and its note', () => {
  const input = { id: 'touch', contactId: contact.id, channel: 'call', note: 'Selling in spring' };

  expect(describeLastMutation(createTestMutation('touch.create', input))).toEqual({
    action: 'Touch logged',
    subject: 'Marc Delorme',
    fields: [
      { label: 'Channel', value: 'Call' },
      { label: 'Note', value: 'Selling in spring' },
    ],
  });
});

it('leaves out the name and the blank fields of a new contact', () => {
  const { fields } = describeLastMutation(
    createContactMutation({ email: null, notes: '', remindersPaused: false, consentStatus: 'unknown' }),
  );

  expect(fields.map(({ label }) => label)).toEqual(['Segment', 'Next due']);
});

it.each([
  [{ email: null }, { label: 'Email', value: 'Removed' }],
  [{ remindersPaused: false }, { label: 'Reminders paused', value: 'No' }],
  [{ birthday: '02-29' }, { label: 'Birthday', value: '29 February' }],
  [{ phoneE164: '+33612345678' }, { label: 'Phone', value: '+33 6 12 34 56 78' }],
  [{ referrerContactId: 'missing' }, { label: 'Introduced by', value: 'No longer exists' }],
])('describes the update %j', (changes, expectedField) => {
  const mutation = createTestMutation('contact.update', { id: contact.id, changes });

  expect(describeLastMutation(mutation).fields).toEqual([expectedField]);
});

it('words the urgency of a buyer as the buyer form does', () => {
  const mutation = createTestMutation('buyer.update', { id: 'buyer', changes: { urgency: 'low' } });

  expect(describeLastMutation(mutation).fields).toEqual([{ label: 'Urgency', value: 'No rush' }]);
});

it('names the subject of a task whose lead and contact exist only in rejected mutations', () => {
  const { subject } = describeLastMutation(
    createContactMutation({ id: 'contact', name: 'Bernard Faure' }),
    createTestMutation('lead.create', { id: 'lead', contactId: 'contact', taskIds: ['task'] }),
    createTestMutation('task.skip', { id: 'task' }),
  );

  expect(subject).toBe('Bernard Faure');
});

it('has no subject when the record was deleted on another device', () => {
  const mutation = createTestMutation('contact.update', { id: 'missing', changes: { notes: 'Moved' } });

  expect(describeLastMutation(mutation).subject).toBeNull();
});
