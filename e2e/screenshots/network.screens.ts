import { getDateFromToday, signInAgent } from '../support/agents';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Marie-Bénédicte de La Rochefoucauld-Montbel';

async function findContactPath(agent, name) {
  const contacts = await agent.getRecords('contacts');
  return `/contacts/${contacts.find((contact) => contact.name === name).id}`;
}

function matchPrefix(text) {
  return new RegExp(`^${text}`);
}

test('Network and its selection', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/network');
  await captureScreen('network', device.getText('Marc Delorme'));
  await device.tapControl(t('network.list.options'));
  await captureScreen('network-options', device.getText(t('network.selection.start')));
  await device.tapControl(matchPrefix(t('network.selection.start')));
  await device.tapControl(/^Marc Delorme/, 'checkbox');
  await device.tapControl(/^Antoine Berger/, 'checkbox');
  await captureScreen('network-selection', device.getControl(t('common.delete')));
  await device.tapControl(t('common.delete'));
  await captureScreen('network-delete', device.getControl(t('common.cancel')));
  await device.tapControl(t('common.cancel'));
  await device.tapControl(t('network.selection.changeSegment'));
  await captureScreen('network-change-segment', device.getText(t('terms.segmentGroup.team')));
});

test('Network without rows', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/network');
  await captureScreen('network-empty', device.getText(t('network.list.emptyTitle')));
  await agent.createContact();
  await device.launchApp(agent, '/network?segment=team');
  await captureScreen('network-empty-segment', device.getText(t('network.list.emptySegmentTitle')));
  await device.getControl(t('network.list.search'), 'searchbox').fill('marc');
  await captureScreen('network-no-results', device.getText(t('common.noResultsTitle')));
});

test('Network over the free limit', async ({ device, captureScreen, t }) => {
  await device.launchApp(await signInAgent('downgraded'), '/network');
  await captureScreen('network-over-limit', device.getControl(t('network.limit.action')));
});

test('long names, paused and refused contacts', async ({ device, agent, captureScreen, t }) => {
  const [contactId] = await agent.createContacts([
    {
      name: LONG_NAME,
      segment: 'recruitment',
      phoneE164: null,
      notes: 'Cherche une maison avec jardin. '.repeat(14),
    },
    { name: 'Paul Girard', email: 'paul@example.org', remindersPaused: true },
    { name: 'Anne Vidal', segment: 'prospect', consentStatus: 'refused' },
  ]);
  await agent.createTouch(contactId, getDateFromToday(-400));
  await device.launchApp(agent, '/network');
  await device.tapControl(matchPrefix(LONG_NAME));
  await captureScreen('contact-long-name', device.getText(t('tasks.unavailable.missingPhone')));
  await device.tapControl(t('common.back'));
  await device.tapControl(/^Paul Girard/);
  await captureScreen('contact-paused', device.getText(t('network.reminders.paused')));
  await device.tapControl(t('common.back'));
  await device.tapControl(/^Anne Vidal/);
  await captureScreen('contact-refused', device.getText(t('tasks.unavailable.refused')));
  await device.tapControl(t('common.back'));
  await device.setOffline(true);
  await captureScreen('network-offline', device.getText(t('sync.offlineTitle')));
});

test('contact detail and history', async ({ device, establishedAgent, captureScreen, t }) => {
  const path = await findContactPath(establishedAgent, 'Marc Delorme');
  await device.launchApp(establishedAgent, path);
  await captureScreen('contact', device.getText(t('network.history.title')));
  await device.scrollToElement(device.getText(t('network.detail.introductions')));
  await captureScreen('contact-about', device.getText(t('network.detail.introductions')));
  await device.tapControl(t('common.moreActions'));
  await captureScreen('contact-menu', device.getControl(t('network.detail.delete')));
  await device.tapControl(t('network.detail.delete'));
  await captureScreen('contact-delete', device.getControl(t('common.cancel')));
  await device.tapControl(t('common.cancel'));
  await device.tapControl(new RegExp(t('network.detail.consent')));
  await captureScreen('contact-consent', device.getText(t('network.form.refusedHint')));
  await device.launchApp(establishedAgent, `${path}/history`);
  await captureScreen('contact-history', device.getControl(t('network.touch.log')));
  await device.tapControl(t('network.touch.log'));
  await captureScreen('contact-log-touch', device.getControl(t('network.touch.save')));
  await device.page.reload();
  await device
    .getControl(matchPrefix(t('terms.channel.meeting')))
    .first()
    .tap();
  await captureScreen('contact-edit-touch', device.getControl(t('network.touch.delete')));
});

test('contact form', async ({ device, agent, captureScreen, t }) => {
  await agent.createContact();
  await device.launchApp(agent, '/contacts/new?segment=client');
  await device.getField(t('contacts.name')).fill('Marc Delorme');
  await captureScreen('contact-form-duplicate', device.getControl(t('network.form.view')));
  await device.getField(t('contacts.name')).fill('Maëlle Garnier');
  await device.getField(t('contacts.phone')).fill('06 39 98 12');
  await device.tapControl(t('network.form.save'));
  await captureScreen('contact-form', device.getText(t('validation.phone.tooShort')));
  await device.tapControl(matchPrefix(t('network.cadence.changeLabel')));
  await captureScreen('contact-form-rhythm', device.getControl(t('network.cadence.save')));
  await device.tapControl(t('network.cadence.save'));
  await device.tapControl(matchPrefix(t('network.birthday.title')));
  await captureScreen('contact-form-birthday', device.getText(t('network.birthday.subtitle')));
  await device.tapControl(/^14 /);
  await device.scrollToElement(device.getText(t('network.form.preferencesSection')));
  await captureScreen('contact-form-details', device.getText(t('network.form.preferencesSection')));
});

test('referrer of the first contact', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/contacts/new');
  await device.tapControl(matchPrefix(t('network.referrer')));
  await captureScreen('contact-picker-empty', device.getText(t('contacts.pickerEmptyTitle')));
});

test('missing contact', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/contacts/unknown');
  await captureScreen('contact-missing', device.getText(t('network.detail.missingTitle')));
});
