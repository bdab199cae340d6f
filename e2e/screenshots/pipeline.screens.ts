import { createAgent, FREE_PLAN, getDateFromToday, signInAgent } from '../support/agents';
import { test } from '../support/screenshotFixtures';
import { createProperty, markPropertySold } from '../support/sellers';

function selectStage(device, stageLabel) {
  return device.tapControl(new RegExp(`^${stageLabel},`), 'radio');
}

test('Pipeline, a property and its sheets', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/pipeline');
  await captureScreen('pipeline', device.getText('Rue Duguesclin'));
  await device.tapControl(/^Rue Duguesclin/);
  await captureScreen('property', device.getText(t('pipeline.followUp.title')));
  await device.tapControl(t('pipeline.move.action'));
  await captureScreen('property-move-stage', device.getText(t('pipeline.move.lostCaption')));
  await selectStage(device, t('terms.stage.sold'));
  await captureScreen('property-mark-sold', device.getControl(t('pipeline.sale.confirm')));
});

test('Pipeline search and a sold property', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/pipeline');
  await device.tapControl(t('common.search'));
  await device.page.getByRole('searchbox').fill('zzz');
  await captureScreen('pipeline-no-results', device.getText(t('common.noResultsTitle')));
  await device.page.getByRole('searchbox').fill('rue te');
  await captureScreen('pipeline-search', device.getText('Rue Tête-d’Or'));
  await device.tapControl(/^Rue Tête-d’Or/);
  await captureScreen('property-sold', device.getText(t('pipeline.postsale.title')));
  await device.tapControl(t('common.moreActions'));
  await captureScreen('property-menu', device.getText(t('pipeline.deletion.action')));
  await device.tapControl(t('pipeline.deletion.action'));
  await captureScreen('property-delete', device.getControl(t('common.delete')));
});

test('empty Pipeline and the property form', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, '/pipeline');
  await captureScreen('pipeline-empty', device.getText(t('pipeline.emptyTitle')));
  await device.tapControl(t('pipeline.add'));
  await captureScreen('property-form', device.getText(t('pipeline.form.newTitle')));
  await device.getField(t('pipeline.form.title')).fill('Quai Saint-Vincent');
  await device.getField(t('pipeline.form.rooms')).fill('2.5');
  await device.getField(t('pipeline.askingPrice')).fill('310.0000');
  await device.tapControl(t('pipeline.form.save'));
  await captureScreen('property-form-errors', device.getText(t('validation.required')));
  await device.page.goto('/properties/missing');
  await captureScreen('property-missing', device.getText(t('pipeline.missingTitle')));
});

test('a property with long names, offline', async ({ device, agent, captureScreen, t }) => {
  const sellerId = await agent.createContact({
    name: 'Marie-Bénédicte de La Rochefoucauld-Montbel',
    phoneE164: null,
  });
  const fields = {
    title: '128 bis boulevard du Maréchal-de-Lattre-de-Tassigny',
    city: 'Saint-Germain-au-Mont-d’Or',
    rooms: 12,
    price: 12_450_000,
  };
  await markPropertySold(agent, await createProperty(agent, { ...fields, sellerId }), getDateFromToday(20));
  await device.launchApp(agent, '/pipeline');
  await device.getText(fields.title).waitFor();
  // A sync cycle that succeeds after the disconnection would hide the offline banner.
  await device.page.waitForLoadState('networkidle');
  await device.setOffline(true);
  await captureScreen('pipeline-long-offline', device.getText(t('sync.offlineTitle')));
  await selectStage(device, t('terms.stage.agreement'));
  await captureScreen('pipeline-empty-stage', device.getText(t('pipeline.emptyStageTitle')));
  await selectStage(device, t('terms.stage.sold'));
  await device.tapControl(/^128 bis/);
  await captureScreen('property-long', device.getText(t('pipeline.postsale.title')));
  await device.tapControl(t('pipeline.move.action'));
  await selectStage(device, t('terms.stage.lost'));
  await captureScreen('property-revert-sale', device.getControl(t('pipeline.move.keepSale')));
});

test('a lost property without a seller', async ({ device, agent, captureScreen, t }) => {
  await device.launchApp(agent, `/properties/${await createProperty(agent, { stage: 'lost' })}`);
  await captureScreen('property-lost', device.getText(t('pipeline.addSeller')));
  await device.tapControl(t('pipeline.move.action'));
  await selectStage(device, t('terms.stage.sold'));
  await captureScreen('property-mark-sold-without-seller', device.getControl(t('pipeline.sale.confirm')));
  await device.tapControl(t('pipeline.sale.confirm'));
  await captureScreen('property-mark-sold-errors', device.getText(t('pipeline.sale.sellerRequired')));
});

test('locked Pipeline', async ({ device, captureScreen, t }) => {
  await device.launchApp(await createAgent(FREE_PLAN), '/pipeline');
  await captureScreen('pipeline-locked', device.getControl(t('pipeline.add')));
  await device.tapControl(t('pipeline.sections.prospecting'), 'tab');
  await captureScreen('prospecting-locked', device.getControl(t('prospecting.add')));
});

test('read-only Pipeline', async ({ device, captureScreen, t }) => {
  await device.launchApp(await signInAgent('downgraded'), '/pipeline');
  await captureScreen('pipeline-read-only', device.getText('Rue Duguesclin'));
  await device.tapControl(t('pipeline.sections.prospecting'), 'tab');
  await device.tapControl(/^Bernard Faure/);
  await captureScreen('lead-read-only', device.getText(t('prospecting.sequenceTitle')));
});
