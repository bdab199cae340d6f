import { randomUUID } from 'node:crypto';
import { createAgent, FREE_PLAN, signInAgent } from '../support/agents';
import { test } from '../support/screenshotFixtures';

test('buyer list, detail and matches', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/buyers');
  await captureScreen('buyers', device.getText('Hugo Lambert'));
  await device.tapControl(/^Nadia Benali/);
  await captureScreen('buyer-profile', device.getText(t('buyers.detail.scoreTitle')));
  await device.tapControl(t('buyers.detail.matchesTab', { count: 3 }), 'tab');
  await captureScreen('buyer-matches', device.getText('Rue Duguesclin'));
  await device.tapControl(t('buyers.matches.showDismissed', { count: 1 }));
  await device.scrollToElement(device.getText(t('buyers.matches.restore')));
  await captureScreen('buyer-matches-dismissed', device.getText(t('buyers.matches.restore')));
  await device.tapControl(t('common.moreActions'));
  await captureScreen('buyer-menu', device.getText(t('buyers.detail.archiveCaption')));
  await device.tapControl(t('buyers.detail.delete'));
  await captureScreen('buyer-delete', device.getText(t('buyers.detail.deleteTitle')));
  await device.tapControl(t('common.cancel'));
  await device.tapControl(t('common.edit'));
  await captureScreen('buyer-edit', device.getControl(t('buyers.form.save')));
});

test('buyer search, and buyers without matches', async ({ device, establishedAgent, captureScreen, t }) => {
  const searchField = device.getControl(t('buyers.list.search'), 'searchbox');
  await device.launchApp(establishedAgent, '/buyers');
  await searchField.fill('zzz');
  await captureScreen('buyers-no-results', device.getText(t('common.noResultsTitle')));
  await searchField.fill('estelle');
  await device.tapControl(/^Estelle Granger/);
  await captureScreen('buyer-archived', device.getControl(t('buyers.detail.reactivate')));
  await device.tapControl(t('buyers.detail.matchesTab', { count: 0 }), 'tab');
  await captureScreen('buyer-matches-archived', device.getText(t('buyers.matches.archivedTitle')));
  await device.tapControl(t('common.back'));
  await searchField.fill('dardilly');
  await device.tapControl(/^Lucie Petit/);
  await device.scrollToElement(device.getText(t('buyers.detail.improvementsTitle')));
  await captureScreen('buyer-improvements', device.getText(t('buyers.detail.improvementsTitle')));
  await device.tapControl(t('buyers.detail.matchesTab', { count: 0 }), 'tab');
  await captureScreen('buyer-matches-empty', device.getText(t('buyers.matches.emptyTitle')));
});

test('buyers on a property and on a contact', async ({ device, establishedAgent, captureScreen, t }) => {
  const properties = await establishedAgent.getRecords('properties');
  const property = properties.find(({ title }) => title === 'Rue Duguesclin');
  await device.launchApp(establishedAgent, `/properties/${property.id}`);
  await device.scrollToElement(device.getText(t('buyers.propertySection.title')));
  await captureScreen('buyers-on-property', device.getText('Nadia Benali'));
  await device.tapControl(/^Nadia Benali/);
  await device.tapControl(t('buyers.detail.profileTab'), 'tab');
  await device.tapControl(`Nadia Benali, ${t('buyers.detail.openContact')}`);
  await captureScreen('buyer-on-contact', device.getText(t('buyers.contactSection.title')));
});

test('first buyer', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/buyers');
  await captureScreen('buyers-empty', device.getText(t('buyers.list.emptyTitle')));
  await device.tapControl(t('buyers.list.emptyAction'));
  await device.getField(t('buyers.form.budgetMin')).fill('400k');
  await device.getField(t('buyers.form.budgetMax')).fill('300k');
  await device.getField(t('buyers.form.roomsMin')).fill('2.5');
  await device.tapControl(t('buyers.form.save'));
  await captureScreen('buyer-form-errors', device.getText(t('buyers.form.budgetRangeError')));
});

test('new buyer', async ({ device, establishedAgent, captureScreen, t }) => {
  const [{ contactId }] = await establishedAgent.getRecords('buyers');
  await device.launchApp(establishedAgent, '/buyers/new');
  await captureScreen('buyer-form', device.getControl('Lyon'));
  await device.page.goto(`/buyers/new?contactId=${contactId}`);
  await captureScreen('buyer-form-second-search', device.getText(t('buyers.form.existingSearch')));
});

test('buyers with long names, offline', async ({ device, agent, captureScreen, t }) => {
  const contactId = await agent.createContact({
    name: 'Marie-Bénédicte de La Rochefoucauld-Montbel',
    phoneE164: null,
  });
  const city = 'Saint-Germain-au-Mont-d’Or';
  const search = {
    budgetMin: 1_150_000,
    budgetMax: 1_450_000,
    city,
    type: 'flat',
    financing: 'preapproved',
    urgency: 'mid',
  };
  const property = {
    sellerId: null,
    title: 'Résidence des Hauts de Chanteclair, 128 boulevard des Belges',
    city,
    type: 'flat',
    rooms: 6,
  };
  await agent.pushMutations([
    { type: 'buyer.create', input: { id: randomUUID(), contactId, ...search } },
    { type: 'buyer.create', input: { id: randomUUID(), contactId, ...search, roomsMin: 5, urgency: 'high' } },
    { type: 'buyer.create', input: { id: randomUUID(), contactId } },
    {
      type: 'property.create',
      input: { id: randomUUID(), ...property, price: 1_490_000, stage: 'valuation' },
    },
    { type: 'property.create', input: { id: randomUUID(), ...property, price: 1_900_000, stage: 'mandate' } },
  ]);
  await device.launchApp(agent, '/buyers');
  await captureScreen('buyers-long-names', device.getText(t('buyers.noCriteria')));
  await device.tapControl(t('buyers.matchCount', { count: 2 }));
  await captureScreen('buyer-matches-long-names', device.getText(t('buyers.matches.overBudgetTitle')));
  await device.setOffline(true);
  await device.tapControl(t('buyers.detail.profileTab'), 'tab');
  await captureScreen('buyer-profile-offline', device.getText(t('sync.offlineTitle')));
});

test('buyers on the free plan', async ({ device, captureScreen, t }) => {
  await device.launchApp(await createAgent(FREE_PLAN), '/buyers');
  await captureScreen('buyers-locked', device.getControl(t('common.tabs.buyers'), 'heading'));
  await device.page.goto(`/buyers/${randomUUID()}`);
  await captureScreen('buyer-missing', device.getText(t('buyers.missingTitle')));
});

test('buyers after a downgrade', async ({ device, captureScreen }) => {
  await device.launchApp(await signInAgent('downgraded'), '/buyers');
  await captureScreen('buyers-read-only', device.getText('Hugo Lambert'));
});
