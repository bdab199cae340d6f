import { configureAddressBook } from '../support/addressBook';
import { createAgent, FREE_PLAN } from '../support/agents';
import { test } from '../support/screenshotFixtures';

async function restartImport(device, t, addressBookFields) {
  await device.page.reload();
  await configureAddressBook(device, addressBookFields);
  await device.tapControl(t('common.continue'));
}

test('selecting and importing', async ({ agent, device, captureScreen, t }) => {
  await agent.createContact({ name: 'Béatrice Faure', phoneE164: '+33639982064' });
  await device.launchApp(agent, '/import');
  await captureScreen('import-explanation', device.getText(t('contactImport.explanation.title')));
  await device.tapControl(t('common.continue'));
  const rows = device.page.getByRole('checkbox');
  const searchField = device.getControl(t('contactImport.search'), 'searchbox');
  await captureScreen('import-initial', rows);

  await device.tapControl(t('terms.segmentGroup.close'), 'radio');
  await rows.nth(3).tap();
  await device.tapControl(t('terms.segmentGroup.client'), 'radio');
  await rows.nth(0).tap();
  await rows.nth(2).tap();
  await captureScreen('import-selection', rows);
  await searchField.fill('men');
  await captureScreen('import-search', rows);
  await searchField.fill('faure');
  await captureScreen('import-duplicate', device.getText(t('contactImport.duplicate')));
  await searchField.fill('visite');
  await captureScreen('import-long-name', rows);
  await searchField.fill('xyz');
  await captureScreen('import-no-results', device.getText(t('common.noResultsTitle')));

  await searchField.fill('');
  await device.tapControl(t('contactImport.selectAll'));
  // Storage writes wait for `resumeStorage`, which keeps the progress on screen.
  await device.page.evaluate(() => {
    const { storage } = globalThis.keyfolkServices;
    const { multiSet } = storage;
    const resumed = new Promise((resolve) => (globalThis.resumeStorage = resolve));
    let writeCount = 0;
    storage.multiSet = (items) =>
      writeCount++ === 0 ? multiSet(items) : resumed.then(() => multiSet(items));
  });
  await device.tapControl(/\d+ contacts$/);
  await captureScreen('import-progress', device.getText(t('contactImport.progress.title')));
  await device.page.evaluate(() => globalThis.resumeStorage());
  await captureScreen('import-result', device.getControl(t('contactImport.result.openToday')));
});

test('restricted access and the free plan', async ({ device, captureScreen, t }) => {
  await device.launchApp(await createAgent(FREE_PLAN), '/import');
  await restartImport(device, t, { permissionOutcome: 'blocked' });
  await captureScreen('import-denied', device.getText(t('contactImport.denied.title')));
  await restartImport(device, t, { permissionOutcome: 'limited' });
  await captureScreen('import-limited-free', device.getControl(t('contactImport.limited.extend')));
  await restartImport(device, t, { permissionOutcome: 'limited', entries: [] });
  await captureScreen('import-limited-empty', device.getText(t('contactImport.limited.emptyTitle')));
  await restartImport(device, t, { entries: [] });
  await captureScreen('import-empty', device.getText(t('contactImport.empty.title')));
});

test('a slow read that fails', async ({ agent, device, captureScreen, t }) => {
  await device.launchApp(agent, '/import');
  await device.getControl(t('common.continue')).waitFor();
  await device.page.evaluate(() => {
    globalThis.keyfolkServices.addressBook.readEntries = () =>
      new Promise((_resolve, reject) => (globalThis.rejectRead = reject));
  });
  await device.tapControl(t('common.continue'));
  await captureScreen('import-loading', device.getControl(t('common.loading'), 'progressbar'));
  await device.page.evaluate(() => globalThis.rejectRead(new Error('read failed')));
  await captureScreen('import-error', device.getText(t('contactImport.readError')));
});
