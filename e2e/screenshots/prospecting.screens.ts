import { getDateFromToday } from '../support/agents';
import { test } from '../support/screenshotFixtures';
import { createLead } from '../support/sellers';

const PROSPECTING_PATH = '/pipeline?section=prospecting';

test('Prospecting, a lead and its sheets', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, PROSPECTING_PATH);
  await captureScreen('prospecting', device.getText('Bernard Faure'));
  await device.tapControl(/^Bernard Faure/);
  await captureScreen('lead', device.getText(t('prospecting.sequenceTitle')));
  await device.tapControl(t('prospecting.showAdvice'));
  await device.scrollToElement(device.getText(t('prospecting.sequenceTitle')));
  await captureScreen('lead-messages', device.getText(t('prospecting.introduction.advice')));
  await device.tapControl(t('prospecting.closure.action'));
  await captureScreen('lead-close', device.getText(t('prospecting.closure.reasons.other_agent')));
});

test('converted and closed leads', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, PROSPECTING_PATH);
  await device.tapControl(new RegExp(`^${t('prospecting.status.closed')},`), 'radio');
  await captureScreen('prospecting-closed', device.getText('René Magnin'));
  await device.tapControl(/^René Magnin/);
  await captureScreen('lead-closed', device.getText(t('prospecting.sequenceTitle')));
  await device.tapControl(t('prospecting.conversion.action'));
  await captureScreen('lead-convert', device.getControl(t('pipeline.form.save')));
  await device.page.goto(PROSPECTING_PATH);
  await device.tapControl(new RegExp(`^${t('prospecting.status.converted')},`), 'radio');
  await device.tapControl(/^Monique Tissot/);
  await captureScreen('lead-converted', device.getText(t('prospecting.openProperty')));
  await device.tapControl(t('common.moreActions'));
  await captureScreen('lead-menu', device.getText(t('prospecting.openContact')));
  await device.tapControl(t('prospecting.openContact'));
  await captureScreen('contact-selling', device.getText(t('pipeline.contactSectionTitle')));
});

test('empty Prospecting and the lead form', async ({ device, agent, captureScreen, t }) => {
  await agent.createContact();
  await device.launchApp(agent, PROSPECTING_PATH);
  await captureScreen('prospecting-empty', device.getText(t('prospecting.emptyTitle')));
  await device.tapControl(t('prospecting.add'));
  await captureScreen('lead-form', device.getText(t('prospecting.form.newTitle')));
  await device.getField(t('contacts.name')).fill('Marc Delorme');
  await device.getField(t('contacts.phone')).fill('+33 6 39 98 41 27');
  await device.tapControl(t('prospecting.consent.status.granted'), 'radio');
  await device.tapControl(t('prospecting.form.save'));
  await captureScreen('lead-form-errors', device.getText(t('validation.required')));
});

test('a lead with long names and missed steps', async ({ device, agent, captureScreen, t }) => {
  await createLead(
    agent,
    {
      listingText: '128 bis boulevard du Maréchal-de-Lattre-de-Tassigny, Saint-Germain-au-Mont-d’Or',
      listedPrice: 2_450_000,
      startAt: getDateFromToday(-13),
    },
    { name: 'Marie-Bénédicte de La Rochefoucauld-Montbel', phoneE164: null },
  );
  await device.launchApp(agent, PROSPECTING_PATH);
  await captureScreen('prospecting-long', device.getText('Marie-Bénédicte'));
  await device.tapControl(/^Marie-Bénédicte/);
  await captureScreen('lead-long', device.getText(t('prospecting.sequenceTitle')));
  await device.tapControl(t('prospecting.consent.recordShort'));
  await captureScreen('lead-consent', device.getText(t('prospecting.consent.label')));
});
