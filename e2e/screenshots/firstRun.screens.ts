import { test } from '../support/screenshotFixtures';
import { selectTestLogin } from '../support/testLogins';

test('sign-in and the legal pages', async ({ device, captureScreen, t }) => {
  await device.page.goto('/');
  await captureScreen('sign-in', device.getControl(t('auth.signIn')));
  for (const page of ['privacy', 'terms']) {
    await device.tapControl(t(`legal.${page}.title`));
    await captureScreen(page, device.getText(t(`legal.${page}.summary.title`)));
    await device.tapControl(t('common.back'));
  }
  await device.tapControl(t('auth.signIn'));
  await captureScreen('sign-in-test-logins', device.getControl('New agent'));
  await device.tapControl('Close');
  await captureScreen('sign-in-cancelled', device.getText(t('auth.cancelled')));

  const pendingRoute = new Promise((resolve) => device.page.route('**/auth/session', resolve));
  await device.tapControl(t('auth.signIn'));
  await selectTestLogin(device, 'New agent');
  const route = await pendingRoute;
  await captureScreen('sign-in-busy', device.getControl(t('auth.signIn')));
  await route.abort();
  await captureScreen('sign-in-error', device.getText(t('errors.network_error')));
  await device.setOffline(true);
  await captureScreen('sign-in-offline', device.getText(t('auth.offline')));
});

test('sign-in after the session has ended', async ({ agent, device, captureScreen, t }) => {
  await device.launchApp({ ...agent, token: 'expired-token' });
  await captureScreen('sign-in-expired', device.getText(t('errors.unauthorized')));
  await device.page.route('**/auth/session', (route) =>
    route.fulfill({ status: 403, json: { code: 'account_deleted' } }),
  );
  await device.tapControl(t('auth.signIn'));
  await selectTestLogin(device, 'New agent');
  await captureScreen('sign-in-deleted', device.getText(t('auth.accountDeleted')));
});

test('an invitation and the onboarding', async ({ agent: inviter, device, captureScreen, t }) => {
  await device.page.goto('/invite/K7QM4XPB');
  await captureScreen('sign-in-referral', device.getField(t('auth.referralCode')));
  await device.tapControl(t('auth.signIn'));
  await selectTestLogin(device, 'New agent');
  await captureScreen('sign-in-unknown-code', device.getText(t('errors.unknown_referral_code')));
  await device.getField(t('auth.referralCode')).fill(inviter.profile.referralCode);
  await device.tapControl(t('auth.signIn'));
  await selectTestLogin(device, 'New agent');

  await device.getField(t('onboarding.name.label')).fill('Camille Aubert');
  await captureScreen('onboarding-name', device.getText(t('onboarding.name.title')));
  await device.tapControl(t('common.continue'));
  await captureScreen('onboarding-targets', device.getText(t('onboarding.targets.result')));
  await device.getField(t('onboarding.targets.avgCommission')).fill('0');
  await device.tapControl(t('common.continue'));
  await captureScreen('onboarding-targets-invalid', device.getText(t('onboarding.targets.incomplete')));
  await device.getField(t('onboarding.targets.avgCommission')).fill('900');
  await captureScreen('onboarding-targets-large', device.getText(t('onboarding.targets.result')));
  await device.tapControl(t('common.continue'));
  await captureScreen('onboarding-import', device.getControl(t('onboarding.importOffer.skip')));
});
