import { createAgent, FREE_PLAN, signInAgent } from '../support/agents';
import { test } from '../support/screenshotFixtures';

test('Simulator', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/simulator');
  await captureScreen('simulator', device.getText(t('simulator.monthlyTitle')));
  await device.getField(t('simulator.fields.contactToMandateRate')).fill('2.5');
  await device.getField(t('simulator.fields.yearlyTarget')).fill('185k');
  await device.getField(t('simulator.fields.yearlyTarget')).blur();
  await captureScreen('simulator-high-target', device.getText(t('simulator.monthlyTitle')));
  await device.getField(t('simulator.fields.avgCommission')).fill('0');
  await captureScreen('simulator-error', device.getText(t('simulator.invalidIntro')));
});

test('Stats', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/stats');
  await captureScreen('stats', device.getText(t('stats.weekly.title')));
  await device.tapControl(t('stats.period.fourWeeks'), 'tab');
  await captureScreen('stats-four-weeks', device.getText(t('stats.weekly.title')));
  await device.tapControl(t('stats.period.year'), 'tab');
  await captureScreen('stats-year', device.getText(t('stats.commission.title')));
  await device.tapControl(t('stats.period.twelveWeeks'), 'tab');
  await device.scrollToElement(device.getText(t('terms.segmentGroup.prospect')));
  await captureScreen('stats-funnel', device.getText(t('stats.funnel.title')));
  await device.scrollToElement(device.getControl(t('stats.editTarget')));
  await captureScreen('stats-referrers', device.getText(t('stats.referrers.title')));
});

test('Stats of a new account', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/stats');
  await captureScreen('stats-empty', device.getText(t('stats.nextSteps.title')));
});

test('Stats and Simulator on the free plan', async ({ device, captureScreen, t }) => {
  await device.launchApp(await createAgent(FREE_PLAN), '/stats');
  await captureScreen('stats-locked', device.getControl(t('stats.title'), 'heading'));
  await device.page.goto('/simulator');
  await captureScreen('simulator-locked', device.getControl(t('simulator.title'), 'heading'));
});

test('Stats and Simulator after a downgrade', async ({ device, captureScreen, t }) => {
  await device.launchApp(await signInAgent('downgraded'), '/stats');
  await captureScreen('stats-read-only', device.getText(t('stats.commission.title')));
  await device.tapControl(t('stats.editTarget'));
  await captureScreen('simulator-read-only', device.getText(t('simulator.monthlyTitle')));
});
