import { addDaysToTimestamp } from '../../server/src/domain/dates';
import { createAgent, FREE_PLAN, signInAgent } from '../support/agents';
import { test } from '../support/screenshotFixtures';

function setPurchaseOutcome(device, purchaseOutcome) {
  return device.page.evaluate((outcome) => {
    globalThis.keyfolkServices.billing.purchaseOutcome = outcome;
  }, purchaseOutcome);
}

test('the Paywall and the outcomes of a purchase', async ({ device, captureScreen, t }) => {
  const purchaseLabel = t('plans.paywall.continueWith', { plan: 'Pro' });
  await device.launchApp(await createAgent(FREE_PLAN), '/paywall?reason=contactLimit');
  await captureScreen('paywall', device.getControl(purchaseLabel));
  await device.tapControl(t('plans.paywall.periods.monthly'), 'tab');
  await setPurchaseOutcome(device, 'cancel');
  await device.tapControl(purchaseLabel);
  await captureScreen('paywall-cancelled', device.getText(t('plans.purchase.cancelled')));
  await setPurchaseOutcome(device, 'fail');
  await device.tapControl(purchaseLabel);
  await captureScreen('paywall-failed', device.getText(t('plans.purchase.failed')));
  await device.setOffline(true);
  await captureScreen('paywall-offline', device.getText(t('sync.offlineTitle')));
  await device.setOffline(false);
  await setPurchaseOutcome(device, 'succeed');
  await device.tapControl(purchaseLabel);
  await captureScreen('paywall-success', device.getText(t('plans.purchase.successTitle', { plan: 'Pro' })));
});

test('the Paywall at the monthly cap', async ({ device, captureScreen, t }) => {
  const purchaseLabel = t('plans.paywall.continueWith', { plan: t('plans.names.unlimited') });
  await device.page.route('**/billing/receipt', (route) => route.abort());
  await device.launchApp(await createAgent({ aiUsesMonth: 100 }), '/paywall?reason=aiCap');
  await captureScreen('paywall-cap', device.getControl(purchaseLabel));
  await device.tapControl(purchaseLabel);
  await captureScreen('paywall-pending', device.getText(t('plans.purchase.pendingTitle')));
});

test('the end of a trial, without a working store', async ({ device, captureScreen, t }) => {
  const agent = await createAgent({ trialEndsAt: addDaysToTimestamp(new Date().toISOString(), 2) });
  await agent.createContact();
  await device.launchApp(agent);
  await captureScreen('trial-notice', device.getControl(t('plans.seePlans')));
  await device.page.evaluate(() => {
    globalThis.keyfolkServices.billing.getPlans = () =>
      new Promise((_resolve, reject) => (globalThis.rejectGetPlans = reject));
  });
  await device.tapControl(t('plans.seePlans'));
  await captureScreen('paywall-loading', device.getControl(t('common.loading'), 'progressbar'));
  await device.page.evaluate(() => globalThis.rejectGetPlans(new Error('store is unreachable')));
  await captureScreen('paywall-error', device.getText(t('plans.paywall.loadError')));
  await device.page.evaluate(() => delete globalThis.keyfolkServices.billing.getPlans);
  await setPurchaseOutcome(device, 'unavailable');
  await device.tapControl(t('common.retry'));
  await captureScreen('paywall-unavailable', device.getText(t('plans.purchase.unavailable')));
  await agent.overrideProfile({ trialEndsAt: addDaysToTimestamp(new Date().toISOString(), -1) });
  await device.page.goto('/');
  await captureScreen('trial-ended', device.getText(t('plans.trialNotice.ended')));
});

for (const [tier, getAgent] of [
  ['trial', () => createAgent()],
  ['free', () => signInAgent('downgraded')],
  ['pro', () => signInAgent('established')],
  ['unlimited', () => signInAgent('unlimited')],
]) {
  test(`the ${tier} plan`, async ({ device, captureScreen, t }) => {
    const planCard = device.getControl(new RegExp(t(`plans.tiers.${tier}`)));
    await device.launchApp(await getAgent(), '/more');
    await captureScreen(`plan-card-${tier}`, planCard);
    await planCard.tap();
    await captureScreen(`plan-${tier}`, device.getText(t('plans.details.createdAt')));
  });
}

test('the Paywall of a subscriber', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/paywall');
  await captureScreen('paywall-subscribed', device.getText(t('plans.paywall.currentPlan')));
});

test('a locked module', async ({ device, captureScreen, t }) => {
  await device.launchApp(await createAgent(FREE_PLAN), '/pipeline');
  await captureScreen('module-locked', device.getText(t('plans.locked.pipeline.title')));
});

test('a read-only module', async ({ device, captureScreen, t }) => {
  await device.launchApp(await signInAgent('downgraded'), '/pipeline');
  await captureScreen('module-read-only', device.getText(t('plans.readOnly.title')));
});
