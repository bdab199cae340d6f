import { describe, expect, it } from 'vitest';
import { applyMutation } from '../../src/domain/mutations/applyMutation.ts';
import {
  applyTestMutations,
  createContactMutation,
  createTestContact,
  createTestMutation,
  createTestRecords,
  TEST_TIME,
} from '../support/factories.ts';
import {
  createLeadMutation,
  createPropertyMutation,
  createSaleMutation,
  createTouchMutation,
} from '../support/mutationFactories.ts';

function getUpdatedContact(fields, changes) {
  const contact = createTestContact(fields);
  const update = createTestMutation('contact.update', { id: contact.id, changes });
  return applyTestMutations(createTestRecords({ contacts: [contact] }), [update]).contacts.get(contact.id);
}

describe('contact.create', () => {
  it('sets omitted fields to their defaults', () => {
    const records = applyTestMutations(createTestRecords(), [createContactMutation({ id: 'marc' })]);

    expect(records.contacts.get('marc')).toEqual(createTestContact({ id: 'marc', phoneE164: null }));
  });

  it('records when consent was granted', () => {
    const records = applyTestMutations(createTestRecords(), [
      createContactMutation({ id: 'marc', consentStatus: 'granted' }),
    ]);

    expect(records.contacts.get('marc').consentAt).toBe(TEST_TIME);
  });

  it.each([
    ['a missing referrer', 'missing', 'not_found'],
    ['the contact as their own referrer', 'marc', 'invalid_input'],
  ])('rejects %s', (_description, referrerContactId, code) => {
    const mutation = createContactMutation({ id: 'marc', referrerContactId });

    expect(applyMutation(createTestRecords(), mutation)).toEqual({ ok: false, code });
  });
});

describe('contact.update', () => {
  const snoozedContact = { lastTouchDate: '2027-01-01', nextDueAt: '2027-03-15' };

  it.each([
    [{ segment: 'prospect' }, '2027-01-15'],
    [{ cadenceDays: 10 }, '2027-01-11'],
    [{ segment: 'prospect', nextDueAt: '2027-06-01' }, '2027-06-01'],
    [{ name: 'Marc D.' }, '2027-03-15'],
  ])('with %j leaves a contact touched on 1 January due on %s', (changes, expectedDate) => {
    expect(getUpdatedContact(snoozedContact, changes).nextDueAt).toBe(expectedDate);
  });

  it('returns to the segment default when the custom cadence is removed', () => {
    expect(getUpdatedContact({ ...snoozedContact, cadenceDays: 10 }, { cadenceDays: null }).nextDueAt).toBe(
      '2027-02-15',
    );
  });

  it('keeps the due date of an untouched contact when it lies within the new cadence', () => {
    expect(getUpdatedContact({ nextDueAt: '2027-01-12' }, { segment: 'wider' }).nextDueAt).toBe('2027-01-12');
  });

  it('limits the due date of an untouched contact to one new cadence from today', () => {
    expect(getUpdatedContact({ nextDueAt: '2027-06-01' }, { segment: 'prospect' }).nextDueAt).toBe(
      '2027-01-22',
    );
  });

  it.each([
    ['refused', TEST_TIME],
    ['unknown', null],
    ['granted', '2026-05-01T10:00:00.000Z'],
  ])('from granted to %s consent sets consentAt to %s', (consentStatus, expectedTime) => {
    const fields = { consentStatus: 'granted', consentAt: '2026-05-01T10:00:00.000Z' };

    expect(getUpdatedContact(fields, { consentStatus }).consentAt).toBe(expectedTime);
  });
});

describe('contact.snooze', () => {
  it('changes nothing but nextDueAt', () => {
    const contact = createTestContact();

    const records = applyTestMutations(createTestRecords({ contacts: [contact] }), [
      createTestMutation('contact.snooze', { id: contact.id, dueAt: '2027-01-11' }),
    ]);

    expect(records).toEqual(createTestRecords({ contacts: [{ ...contact, nextDueAt: '2027-01-11' }] }));
  });
});

describe('contact.delete', () => {
  const records = applyTestMutations(createTestRecords(), [
    createContactMutation({ id: 'marc' }),
    createContactMutation({ id: 'nadia', referrerContactId: 'marc' }),
    createTouchMutation({ contactId: 'marc' }),
    createTouchMutation({ id: 'nadia-touch', contactId: 'nadia' }),
    createPropertyMutation({ id: 'flat', sellerId: 'marc' }),
    createSaleMutation({ id: 'flat' }),
    createLeadMutation({ contactId: 'marc' }),
    createTestMutation('buyer.create', { id: 'buyer', contactId: 'marc' }),
    createTestMutation('match.setDismissed', {
      id: 'match',
      buyerId: 'buyer',
      propertyId: 'flat',
      dismissed: true,
    }),
    createTestMutation('contact.delete', { id: 'marc' }),
  ]);

  it.each(['tasks', 'leads', 'buyers', 'matches'])('erases their %s', (collection) => {
    expect(records[collection].size).toBe(0);
  });

  it('erases only their own touches', () => {
    expect([...records.touches.keys()]).toEqual(['nadia-touch']);
  });

  it('stops their sequences', () => {
    expect([...records.sequences.values()]).toMatchObject([
      { kind: 'postsale', status: 'stopped', contactId: null },
      { kind: 'prospecting', status: 'stopped', contactId: null },
    ]);
  });

  it('keeps their property without a seller', () => {
    expect(records.properties.get('flat')).toMatchObject({ stage: 'sold', sellerId: null });
  });

  it('clears the referrer of the people they introduced', () => {
    expect(records.contacts.get('nadia').referrerContactId).toBeNull();
  });
});
