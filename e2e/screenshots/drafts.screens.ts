import { getDateFromToday } from '../support/agents';
import { test } from '../support/screenshotFixtures';

async function openDraftSheet({ device, agent, t }, contactFields) {
  const contactId = await agent.createContact(contactFields);
  await agent.createTouch(contactId, getDateFromToday(-46));
  await device.launchApp(agent, `/contacts/${contactId}`);
  await device.tapControl(t('network.detail.draft'));
  return contactId;
}

test('draft sheet', async ({ device, agent, captureScreen, t }) => {
  await openDraftSheet({ device, agent, t });
  await captureScreen('draft-formal', device.getText(t('drafts.remaining', { count: 99 })));
  await device.tapControl(t('drafts.tones.friendly'), 'tab');
  await captureScreen('draft-friendly', device.getText(t('drafts.remaining', { count: 98 })));
  await device.getField(t('drafts.message')).fill(t('tasks.greeting.friendly', { name: 'Marc' }));
  await device.tapControl(t('drafts.anotherVersion'));
  await captureScreen('draft-replace', device.getText(t('drafts.replaceTitle')));
});

test('draft sheet before it has loaded', async ({ device, agent, captureScreen, t }) => {
  const pendingRoute = new Promise((resolve) => device.page.route('**/ai/draft', resolve));
  await openDraftSheet({ device, agent, t });
  await captureScreen('draft-loading', device.getControl(t('drafts.loading'), 'progressbar'));
  await (await pendingRoute).abort();
  await captureScreen('draft-error', device.getControl(t('common.retry')));
  await device.setOffline(true);
  await captureScreen('draft-offline', device.getText(t('drafts.offline')));
});

test('last draft of the month, for a long name without a phone', async ({
  device,
  agent,
  captureScreen,
  t,
}) => {
  await agent.overrideProfile({ aiUsesMonth: 99 });
  await openDraftSheet(
    { device, agent, t },
    { name: 'Cabinet de La Rochefoucauld-Montbel', phoneE164: null },
  );
  await captureScreen('draft-cap-no-phone', device.getControl(t('drafts.seePlans')));
});

test('draft after a refusal on another device', async ({ device, agent, captureScreen, t }) => {
  const pendingRoute = new Promise((resolve) => device.page.route('**/ai/draft', resolve));
  const id = await openDraftSheet({ device, agent, t });
  const route = await pendingRoute;
  await agent.pushMutations([
    { type: 'contact.update', input: { id, changes: { consentStatus: 'refused' } } },
  ]);
  await route.continue();
  await captureScreen('draft-refused', device.getControl(t('common.close')));
});
