import { randomUUID } from 'node:crypto';
import { FREE_PLAN, signInAgent } from '../support/agents';
import { API_URL } from '../support/environment';
import { test } from '../support/screenshotFixtures';

async function createInvitee(inviter, profile) {
  const subject = `e2e-${randomUUID()}`;
  await inviter.requestApi('POST', '/auth/session', {
    idToken: `dev:${subject}`,
    referralCode: inviter.profile.referralCode,
    timeZone: 'Europe/Paris',
    locale: 'en',
    countryCode: 'FR',
  });
  await signInAgent(subject, profile);
}

test('referrals with conversions', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/referrals');
  await captureScreen('referrals', device.getText(t('referrals.listTitle')));
});

test('referrals with a long and a missing name', async ({ device, agent, captureScreen, t }) => {
  await createInvitee(agent, { displayName: 'Marie-Bénédicte-Clémentine de La Rochefoucauld' });
  await createInvitee(agent, FREE_PLAN);
  await device.launchApp(agent, '/referrals');
  await captureScreen('referrals-long-names', device.getText(t('referrals.listTitle')));
});

test('referrals without a list', async ({ device, agent, captureScreen, t }) => {
  const pendingRoute = new Promise((resolve) => device.page.route(`${API_URL}/referrals`, resolve));
  await device.launchApp(agent, '/referrals');
  await captureScreen('referrals-loading', device.getControl(t('referrals.shareCode')));
  await (await pendingRoute).abort();
  await captureScreen('referrals-error', device.getControl(t('common.retry')));
  await device.setOffline(true);
  await captureScreen('referrals-offline', device.getText(t('referrals.offlineTitle')));
  await device.page.unroute(`${API_URL}/referrals`);
  await device.setOffline(false);
  await captureScreen('referrals-empty', device.getText(t('referrals.emptyTitle')));
});
