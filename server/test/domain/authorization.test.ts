import { expect, it } from 'vitest';
import { getEntitlements } from '../../src/domain/entitlements.ts';
import { applyAuthorizedMutation } from '../../src/domain/mutations/authorization.ts';
import {
  createContactMutation,
  createTestContact,
  createTestMutation,
  createTestRecords,
  TEST_TIME,
} from '../support/factories.ts';
import {
  createLeadMutation,
  createPropertyMutation,
  createTaskCompletionMutation,
  createTouchMutation,
} from '../support/mutationFactories.ts';

const records = createTestRecords({ contacts: [createTestContact({ id: 'marc' })] });
const freePlan = getEntitlements({ ...records.profile, proUntil: null }, TEST_TIME);
const proPlan = getEntitlements(records.profile, TEST_TIME);

it('accepts the 75th contact on the free plan', () => {
  expect(applyAuthorizedMutation(records, createContactMutation(), freePlan, 74).ok).toBe(true);
});

it('rejects the 76th contact on the free plan', () => {
  expect(applyAuthorizedMutation(records, createContactMutation(), freePlan, 75).code).toBe(
    'contact_limit_reached',
  );
});

it('reports an existing contact as already applied at the limit', () => {
  expect(applyAuthorizedMutation(records, createContactMutation({ id: 'marc' }), freePlan, 75).code).toBe(
    'already_applied',
  );
});

it('accepts contact 20,000 on Pro', () => {
  expect(applyAuthorizedMutation(records, createContactMutation(), proPlan, 19_999).ok).toBe(true);
});

it('rejects contact 20,001 on Pro', () => {
  expect(applyAuthorizedMutation(records, createContactMutation(), proPlan, 20_000).code).toBe(
    'account_limit_reached',
  );
});

it.each([
  createTestMutation('profile.update', { changes: { locale: 'fr' } }),
  createTestMutation('contact.update', { id: 'marc', changes: { notes: 'Broker' } }),
  createTestMutation('contact.snooze', { id: 'marc', dueAt: '2027-01-11' }),
  createTestMutation('contact.delete', { id: 'marc' }),
  createTouchMutation({ contactId: 'marc' }),
])('accepts $type on a free account over the limit', (mutation) => {
  expect(applyAuthorizedMutation(records, mutation, freePlan, 110).ok).toBe(true);
});

it.each([
  createPropertyMutation(),
  createLeadMutation({ contactId: 'marc' }),
  createTaskCompletionMutation({ id: 'task', contactId: 'marc' }),
  createTestMutation('buyer.create', { id: 'buyer', contactId: 'marc' }),
  createTestMutation('match.setDismissed', {
    id: 'match',
    buyerId: 'buyer',
    propertyId: 'flat',
    dismissed: true,
  }),
])('rejects $type on the free plan', (mutation) => {
  expect(applyAuthorizedMutation(records, mutation, freePlan, 1).code).toBe('plan_required');
});
