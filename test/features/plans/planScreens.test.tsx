import { act, screen } from '@testing-library/react-native';
import { unavailableBilling } from '@/services/device/unavailableBilling';
import { applyPurchase } from '@domain/subscriptions';
import { createTestRecords, TEST_TIME } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

/** Renders a free account, unless `profile` has plan dates, on an API that applies every receipt. */
async function renderAccount({ path = '/paywall', profile, services } = {}) {
  const app = await renderApp({
    path,
    services,
    records: createTestRecords({}, { proUntil: null, ...profile }),
  });
  const receiptHandler = jest.fn(async ({ receipt }) => {
    const updatedProfile = applyPurchase(app.api.records.profile, receipt.split(':')[1], TEST_TIME);
    app.api.records = { ...app.api.records, profile: updatedProfile };
    return { profile: updatedProfile };
  });
  app.api.handlers['POST /billing/receipt'] = receiptHandler;
  return { ...app, receiptHandler, billing: app.services.billing };
}

describe('the Paywall', () => {
  it('uses the general headline for an unknown reason', async () => {
    await renderAccount({ path: '/paywall?reason=unknown' });

    expect(screen.getByText('Turn your network into mandates')).toBeOnTheScreen();
  });

  it('preselects Unlimited for a cap reason', async () => {
    await renderAccount({
      path: '/paywall?reason=aiCap',
      profile: { trialEndsAt: '2027-01-20T09:00:00.000Z' },
    });

    expect(screen.getByRole('radio', { name: /^Unlimited,/ })).toBeChecked();
  });

  it('shows the monthly cap for a cap reason', async () => {
    const profile = { proUntil: '2027-02-07T09:00:00.000Z', emailsMonth: 480 };

    await renderAccount({ path: '/paywall?reason=emailCap', profile });

    expect(screen.getByText('480 / 500')).toBeOnTheScreen();
  });

  it('tells a subscriber which plan they have', async () => {
    await renderAccount({ profile: { proUntil: '2027-02-07T09:00:00.000Z' } });

    expect(screen.getByText('You have Pro until 7 February.')).toBeOnTheScreen();
  });

  it('confirms the purchase of the selected plan and period', async () => {
    await renderAccount();
    await pressControl('Monthly', 'tab');
    await pressControl(/^Unlimited,/, 'radio');

    await pressControl('Continue with Unlimited');

    expect(screen.getByText('Your Unlimited plan is active until 7 February 2027.')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['fail', /could not complete the purchase/],
  ])('explains the purchase outcome %s', async (purchaseOutcome, expectedText) => {
    const { billing } = await renderAccount();
    billing.purchaseOutcome = purchaseOutcome;

    await pressControl('Continue with Pro');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables purchases offline', async () => {
    const app = await renderAccount();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Continue with Pro' })).toBeDisabled();
  });

  it('says that purchases are unavailable with the production adapter', async () => {
    await renderAccount({ services: { ...createTestServices(), billing: unavailableBilling } });

    expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Pro' })).toBeDisabled();
  });
});

describe('Restore purchases', () => {
  it('activates a purchase of the store account', async () => {
    const { billing } = await renderAccount();
    billing.recordPurchase('pro_yearly');

    await pressControl('Restore purchases');

    expect(screen.getByText('Your Pro plan is active until 8 January 2028.')).toBeOnTheScreen();
  });

  it('says when the store has no purchase', async () => {
    await renderAccount();

    await pressControl('Restore purchases');

    expect(screen.getByText('The store has no active purchase to restore.')).toBeOnTheScreen();
  });

  it('says when the purchase belongs to another account', async () => {
    const { billing, receiptHandler } = await renderAccount();
    billing.recordPurchase('pro_yearly');
    receiptHandler.mockRejectedValue(createApiError(409, 'receipt_already_used'));

    await pressControl('Restore purchases');

    expect(screen.getByText('This purchase belongs to another Keyfolk account.')).toBeOnTheScreen();
  });
});

describe('a receipt that could not be posted', () => {
  let app;

  beforeEach(async () => {
    app = await renderAccount();
    app.receiptHandler.mockRejectedValueOnce(createApiError(500, 'internal_error'));
    await pressControl('Continue with Pro');
  });

  it('prevents a second purchase', () => {
    expect(screen.getByRole('button', { name: 'Continue with Pro' })).toBeDisabled();
  });

  it('is retried after 30 seconds', async () => {
    await advanceTime(30_000);

    expect(screen.getByText('You have Pro until 8 January 2028.')).toBeOnTheScreen();
  });

  it('is retried on reconnect', async () => {
    await app.setOnline(false);
    await app.setOnline(true);

    expect(screen.getByText('Your purchase is confirmed.')).toBeOnTheScreen();
  });
});

it('shows a renewal from the store on the Plan screen', async () => {
  const { billing } = await renderAccount({
    path: '/plan',
    profile: { proUntil: '2027-01-09T09:00:00.000Z' },
  });

  await act(async () => billing.emitRenewal('pro_monthly'));
  await advanceTime();

  expect(screen.getByText('Active until 8 February')).toBeOnTheScreen();
});

describe('the trial notice', () => {
  it.each([
    ['2027-01-06T09:00:00.000Z', 'Your Pro trial has ended.'],
    ['2027-01-08T20:00:00.000Z', 'Your Pro trial ends today.'],
    ['2027-01-11T09:00:00.000Z', 'Your Pro trial ends in 3 days.'],
  ])('announces a trial that ends at %s', async (trialEndsAt, expectedText) => {
    await renderAccount({ path: '/', profile: { trialEndsAt } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is absent four days before the end', async () => {
    await renderAccount({ path: '/', profile: { trialEndsAt: '2027-01-12T09:00:00.000Z' } });

    expect(screen.queryByText(/Your Pro trial ends/)).toBeNull();
  });
});
