import { getDateFromToday, signInAgent } from '../support/agents';
import { test } from '../support/screenshotFixtures';

test('Today and its sheets', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent);
  await captureScreen('today', device.getText(t('today.groups.cadence')));
  await device.tapControl(t('tasks.whatsAppLabel', { name: 'Marc Delorme' }));
  await captureScreen('today-prompt', device.getText(t('tasks.prompt.title')));
  await device.tapControl(t('tasks.prompt.decline'));
  await device.scrollToElement(device.getText('Inès Roux'));
  await captureScreen('today-groups', device.getText(t('today.groups.prospecting')));
  await device.page.reload();
  await device.tapControl(t('tasks.snoozeLabel', { name: 'Marc Delorme' }));
  await captureScreen('today-snooze', device.getControl(t('tasks.pickDate')));
  await device.tapControl(t('tasks.pickDate'));
  await captureScreen('today-calendar', device.getControl(t('common.nextMonth')));
});

test('Today without contacts', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent);
  await captureScreen('today-empty', device.getText(t('today.emptyTitle')));
});

test('Today finished offline', async ({ device, agent, captureScreen, t }) => {
  await agent.createContacts(
    [0, 1, 3, 3, 3, 4, 4, 5, 5, 5, 6, 7, 7].map((dayCount) => ({ nextDueAt: getDateFromToday(dayCount) })),
  );
  await device.launchApp(agent);
  await device.getText('Marc Delorme').first().waitFor();
  await device.setOffline(true);
  await device.tapControl(t('tasks.doneLabel', { name: 'Marc Delorme' }));
  await captureScreen('today-finished-offline', device.getText(t('today.finishedTitle')));
});

test('Today with a backlog of long names', async ({ device, agent, captureScreen, t }) => {
  await agent.createContacts(
    Array.from({ length: 32 }, (_, index) => ({
      name: 'Marie-Bénédicte de La Rochefoucauld-Montbel',
      segment: 'recruitment',
      nextDueAt: getDateFromToday(-index),
    })),
  );
  await device.launchApp(agent);
  await captureScreen('today-backlog', device.getControl(t('today.backlogAction')));
});

test('Today after a downgrade', async ({ device, captureScreen, t }) => {
  await device.launchApp(await signInAgent('downgraded'));
  await captureScreen('today-locked', device.getText(t('today.lockedCaption')));
});

test('first load', async ({ device, agent, captureScreen, t }) => {
  const pendingRoute = new Promise((resolve) => device.page.route('**/sync', resolve));
  await device.launchApp(agent);
  await captureScreen('today-loading', device.getControl(t('common.loading'), 'progressbar'));
  await (await pendingRoute).abort();
  await captureScreen('today-error', device.getText(t('common.errorTitle')));
});
