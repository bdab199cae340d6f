import { describe, expect, it } from 'vitest';
import { applyPurchase, applyReferralReward } from '../../src/domain/subscriptions.ts';
import { createTestProfile } from '../support/factories.ts';

const NOW = '2027-01-08T09:00:00.000Z';

function createFreeProfile(fields = {}) {
  return createTestProfile({ plan: 'free', proUntil: null, ...fields });
}

describe('applyPurchase', () => {
  it.each([
    ['pro_monthly', 'pro', '2027-02-07T09:00:00.000Z', null],
    ['pro_yearly', 'pro', '2028-01-08T09:00:00.000Z', null],
    ['unlimited_monthly', 'unlimited', '2027-02-07T09:00:00.000Z', '2027-02-07T09:00:00.000Z'],
    ['unlimited_yearly', 'unlimited', '2028-01-08T09:00:00.000Z', '2028-01-08T09:00:00.000Z'],
  ])('starts %s now on a free account', (planId, plan, proUntil, unlimitedUntil) => {
    expect(applyPurchase(createFreeProfile(), planId, NOW)).toMatchObject({ plan, proUntil, unlimitedUntil });
  });

  it('counts 365 days for a year that contains 29 February', () => {
    const profile = applyPurchase(createFreeProfile(), 'pro_yearly', '2027-03-01T09:00:00.000Z');

    expect(profile.proUntil).toBe('2028-02-29T09:00:00.000Z');
  });

  it('extends from the end of a running trial', () => {
    const profile = createFreeProfile({ trialEndsAt: '2027-01-22T09:00:00.000Z' });

    expect(applyPurchase(profile, 'pro_monthly', NOW).proUntil).toBe('2027-02-21T09:00:00.000Z');
  });

  it('extends from proUntil when it is after the end of the trial', () => {
    const profile = createTestProfile({
      trialEndsAt: '2027-01-22T09:00:00.000Z',
      proUntil: '2027-03-01T09:00:00.000Z',
    });

    expect(applyPurchase(profile, 'pro_monthly', NOW).proUntil).toBe('2027-03-31T09:00:00.000Z');
  });

  it('extends from now when proUntil is past', () => {
    const profile = createFreeProfile({ proUntil: '2026-06-01T09:00:00.000Z' });

    expect(applyPurchase(profile, 'pro_monthly', NOW).proUntil).toBe('2027-02-07T09:00:00.000Z');
  });

  it('starts Unlimited now and moves the remaining Pro days after it', () => {
    const profile = createTestProfile({ proUntil: '2027-03-01T09:00:00.000Z' });

    expect(applyPurchase(profile, 'unlimited_monthly', NOW)).toMatchObject({
      unlimitedUntil: '2027-02-07T09:00:00.000Z',
      proUntil: '2027-03-31T09:00:00.000Z',
    });
  });

  it('extends a running Unlimited plan from unlimitedUntil', () => {
    const profile = createTestProfile({ unlimitedUntil: '2027-03-01T09:00:00.000Z' });

    expect(applyPurchase(profile, 'unlimited_monthly', NOW).unlimitedUntil).toBe('2027-03-31T09:00:00.000Z');
  });
});

describe('applyReferralReward', () => {
  it('gives a free account 30 days of Pro', () => {
    expect(applyReferralReward(createFreeProfile(), NOW)).toMatchObject({
      plan: 'pro',
      proUntil: '2027-02-07T09:00:00.000Z',
    });
  });

  it('does not extend unlimitedUntil', () => {
    const profile = createTestProfile({ unlimitedUntil: '2027-03-01T09:00:00.000Z' });

    expect(applyReferralReward(profile, NOW).unlimitedUntil).toBe('2027-03-01T09:00:00.000Z');
  });
});
