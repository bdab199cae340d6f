import { randomUUID } from 'node:crypto';
import { createAgent, FREE_PLAN, getDateFromToday } from '../support/agents';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Marie-Bénédicte de La Rochefoucauld-Montbel';

function matchPrefix(text) {
  return new RegExp(`^${text}`);
}

/** Stores one outbox entry for each list of requests, as if they were made offline before the launch. */
function storeOutbox(device, agent, requestLists) {
  const metadata = { occurredAt: new Date().toISOString(), localDate: getDateFromToday(0) };
  const items = requestLists.map((requests, index) => {
    const mutations = requests.map((request) => ({ id: randomUUID(), ...metadata, ...request }));
    return [
      `user/${agent.profile.id}/outbox/${index + 1}`,
      JSON.stringify({ formatVersion: 1, mutations, rejectionCode: null }),
    ];
  });
  return device.page.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    items,
  );
}

function storeCampaignDraft(device, agent) {
  const content = { segment: 'client', subject: 'Spring news', body: '', excludedContactIds: [] };
  const draft = { id: randomUUID(), updatedAt: new Date().toISOString(), content };
  return device.page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [`user/${agent.profile.id}/campaignDraft/${draft.id}`, JSON.stringify(draft)],
  );
}

function createContactRequest(fields) {
  const input = {
    id: randomUUID(),
    segment: 'client',
    source: 'manual',
    nextDueAt: getDateFromToday(3),
    ...fields,
  };
  return { type: 'contact.create', input };
}

test('More and the account', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.page.route('**/export', (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await device.launchApp(establishedAgent, '/more');
  await captureScreen('more', device.getText(t('more.stats')));
  await device.tapControl(t('more.editProfile'));
  await captureScreen('profile', device.getField(t('account.profile.name')));
  await device.tapControl(t('common.close'));
  await device.tapControl(t('account.signOut.action'));
  await captureScreen('sign-out', device.getText(t('account.signOut.message')));
  await device.tapControl(t('common.cancel'));
  await device.tapControl(t('account.deletion.title'));
  await captureScreen('delete-account', device.getText(t('account.deletion.heading')));
  await device.tapControl(t('account.deletion.exportFirst'));
  await captureScreen('export', device.getText(t('account.export.message')));
  await device.tapControl(t('account.export.action'));
  await captureScreen('export-error', device.getText(t('errors.service_unavailable')));
});

test('More offline on the free plan', async ({ device, captureScreen, t }) => {
  await device.launchApp(await createAgent({ ...FREE_PLAN, displayName: LONG_NAME }), '/more');
  await captureScreen('more-free', device.getText(t('more.stats')));
  await device.setOffline(true);
  await captureScreen('more-offline', device.getText(t('sync.offlineTitle')));
  await device.tapControl(t('account.deletion.title'));
  await captureScreen('delete-account-offline', device.getText(t('account.deletion.offline')));
  await device.tapControl(t('account.deletion.exportFirst'));
  await captureScreen('export-offline', device.getText(t('account.export.offline')));
});

test('Profile with errors', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/profile');
  await device.getField(t('account.profile.name')).fill('');
  await device.getField(t('account.profile.avgCommission')).fill('0');
  await device.tapControl(t('common.save'));
  await captureScreen('profile-errors', device.getText(t('validation.required')));
});

test('Settings', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/settings');
  await captureScreen('settings', device.getText(t('settings.crashReportsCaption')));
  await device.tapControl(matchPrefix(t('settings.language')));
  await captureScreen('settings-language', device.getText(t('settings.followsPhone')));
  await device.tapControl(matchPrefix(t('settings.languages.system')), 'radio');
  await device.tapControl(matchPrefix(t('settings.theme')));
  await captureScreen('settings-theme', device.getText(t('settings.themes.dark')));
  await device.tapControl(matchPrefix(t('settings.themes.system')), 'radio');
  await device.tapControl(matchPrefix(t('settings.country')));
  await captureScreen('settings-country', device.getText(t('settings.countryExplanation')));
  await device.tapControl('France', 'radio');
  await device.tapControl(matchPrefix(t('unsyncedChanges.title')));
  await captureScreen('unsynced-empty', device.getText(t('unsyncedChanges.explanations.saved')));
});

test('Daily reminder', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/reminder');
  await captureScreen('reminder-off', device.getText(t('reminders.explanation')));
  await device.tapControl(matchPrefix(t('reminders.time')));
  await captureScreen('reminder-time', device.getText(t('reminders.minutes')));
  await device.page.evaluate(() => (keyfolkServices.reminders.permissionOutcome = 'denied'));
  await device.tapControl(t('common.save'));
  await captureScreen('reminder-denied', device.getText(t('reminders.deniedTitle')));
});

test('Reminder offer', async ({ device, agent, captureScreen, t }) => {
  await agent.createContact({ name: LONG_NAME, nextDueAt: getDateFromToday(2) });
  await device.launchApp(agent);
  await device.scrollToElement(device.getText(t('reminders.offerTitle')));
  await captureScreen('reminder-offer', device.getText(t('reminders.offerTitle')));
  await device.tapControl(t('reminders.offerAccept'));
  await device.tapControl(t('reminders.change'));
  await captureScreen('reminder-on', device.getText(t('reminders.explanation')));
});

test('Unsynced changes', async ({ device, captureScreen, t }) => {
  const agent = await createAgent(FREE_PLAN);
  const contactId = await agent.createContact();
  const note = 'The buyers want a second viewing on Saturday. Ready to come down to €290,000.';
  const property = {
    id: randomUUID(),
    title: 'Rue Duguesclin',
    city: 'Lyon',
    type: 'flat',
    rooms: 3,
    price: 295_000,
  };
  await storeOutbox(device, agent, [
    [{ type: 'property.create', input: { ...property, sellerId: contactId, stage: 'mandate' } }],
    [
      {
        type: 'property.completeFollowUp',
        input: { id: property.id, contactId, touchId: randomUUID(), channel: 'call', note },
      },
    ],
    [LONG_NAME, 'Inès Roux', 'Paul Girard'].map((name) => createContactRequest({ name, email: 'contact@' })),
  ]);
  await storeCampaignDraft(device, agent);
  await device.launchApp(agent);
  await device.getControl(t('sync.review')).waitFor();
  await device.setOffline(true);
  await device.tapControl(t('tasks.doneLabel', { name: 'Marc Delorme' }));
  await device.tapControl(t('common.tabs.more'), 'tab');
  await device.tapControl(t('account.signOut.action'));
  await captureScreen('sign-out-unsynced', device.getText(t('account.signOut.reviewDrafts')));
  await device.tapControl(new RegExp(t('account.signOut.reviewChanges')));
  await captureScreen('unsynced-rejected', device.getText(note));
  await device.scrollToElement(device.getText(note));
  await captureScreen('unsynced-several', device.getText(LONG_NAME));
  await device.scrollToElement(device.getText(t('unsyncedChanges.actions.touch.create')));
  await captureScreen('unsynced-waiting', device.getText(t('unsyncedChanges.actions.touch.create')));
  await device.getControl(t('unsyncedChanges.discard')).last().tap();
  await captureScreen('unsynced-discard', device.getText(t('unsyncedChanges.discardMessage', { count: 1 })));
});
