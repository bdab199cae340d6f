import { createAgent, FREE_PLAN, getDateFromToday } from '../support/agents';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Marie-Bénédicte de La Rochefoucauld-Montbel';

test('coach suggestions', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent);
  const matchRow = device.getControl(/\d\s?%.*(match|,)|rapprochement/);
  await captureScreen('coach', matchRow);
  await matchRow.tap();
  await captureScreen('coach-suggestion', device.getText(t('coach.suggestedMessage')));
});

test('coach with long names', async ({ device, agent, captureScreen, t }) => {
  const nextDueAt = getDateFromToday(9);
  const referrerContactId = await agent.createContact({ name: LONG_NAME, phoneE164: null, nextDueAt });
  await agent.createContact({ name: LONG_NAME, referrerContactId, birthday: getDateFromToday(0).slice(5) });
  await device.launchApp(agent);
  const thanksTitle = device.getText(t('coach.thanks.title', { fullName: LONG_NAME }));
  await captureScreen('coach-long-names', thanksTitle);
  await thanksTitle.tap();
  await captureScreen('coach-suggestion-no-phone', device.getText(t('coach.suggestedMessage')));
});

test('coach set-up steps', async ({ device, agent, captureScreen, t }) => {
  const openOptions = (step) =>
    device.tapControl(t('coach.actions.optionsLabel', { title: t(`coach.${step}.title`) }));
  await device.launchApp(agent);
  await device.scrollToElement(device.getText(t('coach.setupBuyer.title')));
  await captureScreen('coach-setup', device.getText(t('coach.setupBuyer.title')));
  await openOptions('setupContacts');
  await captureScreen('coach-setup-sheet', device.getText(t('coach.setupContacts.advice')));
  await device.tapControl(t('coach.actions.dismiss'));
  for (const step of ['setupProperty', 'setupBuyer']) {
    await openOptions(step);
    await device.tapControl(t('coach.actions.dismiss'));
  }
  await device.getControl(t('common.undo')).waitFor();
  await device.page.reload();
  await device.scrollToElement(device.getText(t('coach.states.finished.title')));
  await captureScreen('coach-finished', device.getText(t('coach.states.finished.title')));
});

test('coach before it has loaded', async ({ device, agent, captureScreen, t }) => {
  await agent.createContact();
  const pendingRoute = new Promise((resolve) => device.page.route('**/ai/coach', resolve));
  await device.launchApp(agent);
  await captureScreen('coach-loading', device.getControl(t('coach.loading'), 'progressbar'));
  await (await pendingRoute).abort();
  await captureScreen('coach-error', device.getText(t('coach.states.error.title')));
  await device.setOffline(true);
  await captureScreen('coach-offline', device.getText(t('coach.states.offline.title')));
  await device.page.route('**/ai/coach', (route) => route.fulfill({ json: { tasks: [] } }));
  await device.setOffline(false);
  await captureScreen('coach-empty', device.getText(t('coach.states.empty.title')));
});

test('coach on the free plan', async ({ device, captureScreen, t }) => {
  const agent = await createAgent(FREE_PLAN);
  await agent.createContact();
  await device.launchApp(agent);
  await captureScreen('coach-locked', device.getText(t('coach.states.locked.title')));
});
