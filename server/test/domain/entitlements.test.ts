import { describe, expect, it } from 'vitest';
import { calculateRemainingCount, getEntitlements } from '../../src/domain/entitlements.ts';
import { TEST_TIME } from '../support/factories.ts';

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
