import { expect, it } from 'vitest';
import { applyMutation } from '../../src/domain/mutations/applyMutation.ts';
import {
  applyTestMutations,
  createContactMutation,
  createTestMutation,
  createTestRecords,
} from '../support/factories.ts';
import { createPropertyMutation } from '../support/mutationFactories.ts';

const SEARCH_CRITERIA = { budgetMin: 200_000, budgetMax: 300_000, city: 'Lyon', type: 'flat', roomsMin: 3 };

function applyToBuyer(mutations, criteria = SEARCH_CRITERIA) {
  return applyTestMutations(createTestRecords(), [
    createContactMutation({ id: 'nadia' }),
    createPropertyMutation({ id: 'flat', price: 310_000 }),
    createTestMutation('buyer.create', { id: 'buyer', contactId: 'nadia', ...criteria }),
    ...mutations,
  ]);
}

function createUpdateMutation(changes) {
  return createTestMutation('buyer.update', { id: 'buyer', changes });
}

function createDismissalMutation(id, dismissed) {
  return createTestMutation('match.setDismissed', { id, buyerId: 'buyer', propertyId: 'flat', dismissed });
}

it.each([
  ['cash', 'high', 100],
  ['preapproved', 'mid', 65],
  ['none', 'low', 35],
])('scores a complete buyer with %s financing and %s urgency as %i', (financing, urgency, expectedScore) => {
  const records = applyToBuyer([], { ...SEARCH_CRITERIA, financing, urgency });

  expect(records.buyers.get('buyer').score).toBe(expectedScore);
});

it('scores a buyer without criteria as 0', () => {
  expect(applyToBuyer([], {}).buyers.get('buyer').score).toBe(0);
});

it('recomputes the score on update', () => {
  expect(applyToBuyer([createUpdateMutation({ financing: 'cash' })]).buyers.get('buyer').score).toBe(70);
});

it('rejects a budgetMin above the stored budgetMax', () => {
  const result = applyMutation(applyToBuyer([]), createUpdateMutation({ budgetMin: 300_001 }));

  expect(result).toEqual({ ok: false, code: 'invalid_budget_range' });
});

it('accepts a budgetMin equal to the stored budgetMax', () => {
  expect(applyMutation(applyToBuyer([]), createUpdateMutation({ budgetMin: 300_000 })).ok).toBe(true);
});

it('stores a dismissal with the match score', () => {
  const records = applyToBuyer([createDismissalMutation('match', true)]);

  expect(records.matches.get('match')).toMatchObject({ dismissed: true, score: 80 });
});

it('keeps one match row for a buyer and a property', () => {
  const records = applyToBuyer([
    createDismissalMutation('first', true),
    createDismissalMutation('second', false),
  ]);

  expect([...records.matches.values()]).toMatchObject([{ id: 'first', dismissed: false }]);
});

it('deletes the matches with the buyer', () => {
  const records = applyToBuyer([
    createDismissalMutation('match', true),
    createTestMutation('buyer.delete', { id: 'buyer' }),
  ]);

  expect(records.matches.size).toBe(0);
});

it('keeps the contact of a deleted buyer', () => {
  expect(applyToBuyer([createTestMutation('buyer.delete', { id: 'buyer' })]).contacts.has('nadia')).toBe(
    true,
  );
});
