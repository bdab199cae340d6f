import { describe, expect, it } from 'vitest';
import { calculateRemainingCount, getEntitlements } from '../../src/domain/entitlements.ts';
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

const FUTURE_TIME = '2027-01-08T09:00:00.001Z';

function getEntitlementsFor(planDates) {
  return getEntitlements(
    { trialEndsAt: null, proUntil: null, unlimitedUntil: null, ...planDates },
    TEST_TIME,
  );
}

describe('getEntitlements', () => {
  it('limits the free plan to 75 contacts, without AI or email', () => {
    expect(getEntitlementsFor({})).toEqual({
      plan: 'free',
      isTrial: false,
      hasProAccess: false,
      contactLimit: 75,
      aiUseLimit: 0,
      emailLimit: 0,
    });
  });

  it('grants Pro access on a trial while the plan stays free', () => {
    expect(getEntitlementsFor({ trialEndsAt: FUTURE_TIME })).toEqual({
      plan: 'free',
      isTrial: true,
      hasProAccess: true,
      contactLimit: null,
      aiUseLimit: 100,
      emailLimit: 500,
    });
  });

  it('caps Pro at 100 AI uses and 500 emails', () => {
    expect(getEntitlementsFor({ proUntil: FUTURE_TIME })).toEqual({
      plan: 'pro',
      isTrial: false,
      hasProAccess: true,
      contactLimit: null,
      aiUseLimit: 100,
      emailLimit: 500,
    });
  });

  it('sets no cap on Unlimited', () => {
    expect(getEntitlementsFor({ proUntil: FUTURE_TIME, unlimitedUntil: FUTURE_TIME })).toEqual({
      plan: 'unlimited',
      isTrial: false,
      hasProAccess: true,
      contactLimit: null,
      aiUseLimit: null,
      emailLimit: null,
    });
  });

  it.each(['trialEndsAt', 'proUntil', 'unlimitedUntil'])('ends access exactly at %s', (field) => {
    expect(getEntitlementsFor({ [field]: TEST_TIME }).hasProAccess).toBe(false);
  });

  it('reports no trial after a purchase', () => {
    expect(getEntitlementsFor({ trialEndsAt: FUTURE_TIME, proUntil: FUTURE_TIME }).isTrial).toBe(false);
  });

  it('returns to Pro when only Unlimited has expired', () => {
    expect(getEntitlementsFor({ proUntil: FUTURE_TIME, unlimitedUntil: TEST_TIME }).plan).toBe('pro');
  });
});

describe('calculateRemainingCount', () => {
  it.each([
    [100, 12, 88],
    [75, 110, 0],
    [null, 12, null],
  ])('with limit %s and %i used is %s', (limit, usedCount, expectedCount) => {
    expect(calculateRemainingCount(limit, usedCount)).toBe(expectedCount);
  });
});

describe('applyAuthorizedMutation', () => {
  const records = createTestRecords({ contacts: [createTestContact({ id: 'marc' })] });
  const freePlan = getEntitlementsFor({});
  const proPlan = getEntitlementsFor({ proUntil: FUTURE_TIME });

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
});
