import { randomUUID } from 'node:crypto';
import { waitForUnsubscribeUrl } from '../campaigns/mail';
import { FREE_PLAN } from '../support/agents';
import { API_URL } from '../support/environment';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Marie-Bénédicte de La Rochefoucauld-Montbel';
const LONG_CONTENT = {
  segment: 'recruitment',
  subject: 'An open evening at the agency for everyone who is thinking about a new career, {firstName}',
  body: 'Hello {firstName},\n\nCome and meet the team on Thursday.',
};

/** Sends one campaign to six long names and saves a draft. */
async function createLongCampaigns(agent) {
  const contactIds = await agent.createContacts(
    Array.from({ length: 6 }, (_, index) => ({
      name: LONG_NAME,
      segment: 'recruitment',
      email: `marie-benedicte.de-la-rochefoucauld${index}@example.org`,
    })),
  );
  const campaign = await agent.requestApi('POST', '/campaigns', {
    id: randomUUID(),
    ...LONG_CONTENT,
    consentConfirmed: true,
  });
  const draft = await agent.requestApi('PUT', `/campaigns/${randomUUID()}`, LONG_CONTENT);
  return { contactIds, campaign, draft };
}

test('campaign list and results', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/campaigns');
  await captureScreen('campaigns', device.getText('What homes sold for'));
  await device.tapControl(/: How is life at home/);
  await captureScreen('campaigns-delete', device.getText(t('campaigns.list.deleteTitle')));
  await device.tapControl(t('common.cancel'));
  await device.tapControl(/^Breakfast is on me/);
  await captureScreen('campaign-results', device.getText(t('campaigns.report.finished')));
  await device.getText(t('campaigns.report.viewMessage')).tap();
  await captureScreen('campaign-sent-message', device.getText('around one table'));
});

test('writing a campaign', async ({ device, establishedAgent, captureScreen, t }) => {
  await device.launchApp(establishedAgent, '/campaigns');
  await device.tapControl(t('campaigns.list.create'));
  await device.page.getByRole('checkbox').nth(2).tap();
  await captureScreen('campaign-recipients', device.getControl(t('campaigns.audience.checkAll')));
  await device.tapControl(t('common.continue'));
  await device.tapControl(t('campaigns.preview.title'));
  await captureScreen('campaign-message-errors', device.getText(t('validation.required')));
  await device.getField(t('campaigns.message.subject')).fill('Happy new year, {firstName}');
  await device
    .getField(t('campaigns.message.body'))
    .fill(
      'Hello {firstName},\n\nI wish you and yours a very good year. If you are curious about what your home is worth, just reply and I will take a look.',
    );
  await captureScreen('campaign-message', device.getText(t('campaigns.message.hint')));
  await device.getText(t('campaigns.draft.title')).tap();
  await captureScreen('campaign-draft', device.getControl(t('campaigns.draft.submit')));
  await device.getControl(t('common.dismiss')).tap({ position: { x: 20, y: 20 } });
  await device.tapControl(t('campaigns.preview.title'));
  await captureScreen('campaign-preview', device.getText(t('campaigns.preview.consent')));
  await device.setOffline(true);
  await captureScreen('campaign-preview-offline', device.getText(t('sync.offlineTitle')));
  await device.tapControl(t('common.back'));
  await device.tapControl(t('common.back'));
  await device.tapControl(t('common.close'));
  await captureScreen('campaign-leave', device.getText(t('campaigns.composer.leaveTitle')));
  await device.tapControl(t('campaigns.composer.saveAndClose'));
  await captureScreen('campaigns-offline', device.getText(t('campaigns.list.localDraft')));
});

test('campaign progress and failure with long names', async ({ device, agent, captureScreen, t }) => {
  const { campaign, contactIds } = await createLongCampaigns(agent);
  function stubCampaign(fields, lastResult) {
    const results = [
      { status: 'sent' },
      { status: 'skipped', reason: 'contact_deleted', contactId: null },
      { status: 'sent' },
      { status: 'sent' },
      lastResult,
      lastResult,
    ];
    const recipients = results.map((result, position) => ({
      position,
      contactId: contactIds[position],
      reason: null,
      ...result,
    }));
    const json = { ...campaign, sent: 3, skipped: 1, recipients, ...fields };
    return device.page.route(`${API_URL}/campaigns/*`, (route) => route.fulfill({ json }));
  }
  await stubCampaign({ status: 'sending' }, { status: 'queued' });
  await device.launchApp(agent, `/campaigns/${campaign.id}`);
  await captureScreen('campaign-sending', device.getText(t('campaigns.report.sending')));
  await stubCampaign({ status: 'failed', failed: 2 }, { status: 'failed', reason: 'smtp_unavailable' });
  await captureScreen('campaign-failed', device.getText(t('campaigns.report.failedTitle')));
});

test('campaigns at the limits of each plan', async ({ device, agent, captureScreen, t }) => {
  const { draft } = await createLongCampaigns(agent);
  await agent.overrideProfile({ emailsMonth: 497, aiUsesMonth: 100 });
  await device.launchApp(agent, `/campaigns/${draft.id}`);
  await captureScreen('campaign-recipients-long', device.getText(LONG_NAME));
  await device.tapControl(t('common.continue'));
  await device.getText(t('campaigns.draft.title')).tap();
  await captureScreen('campaign-draft-cap', device.getText(t('errors.ai_cap_reached')));
  await device.getControl(t('common.dismiss')).tap({ position: { x: 20, y: 20 } });
  await device.tapControl(t('campaigns.preview.title'));
  await captureScreen('campaign-preview-cap', device.getText(t('campaigns.preview.consent')));

  await agent.overrideProfile({ emailsMonth: 500 });
  await device.page.goto('/campaigns');
  await captureScreen('campaigns-cap', device.getControl(t('plans.seePlans')));
  await agent.overrideProfile({ unlimitedUntil: '2100-01-01T00:00:00.000Z' });
  await device.page.reload();
  await captureScreen('campaigns-unlimited', device.getText(t('campaigns.allowance.uncapped')));
  await agent.overrideProfile({ ...FREE_PLAN, unlimitedUntil: null });
  await device.page.reload();
  await captureScreen('campaigns-read-only', device.getText(t('plans.readOnly.title')));
  await device.getText(t('campaigns.status.draft')).tap();
  await captureScreen('campaign-read-only', device.getText('Come and meet the team'));
});

test('campaigns without data', async ({ device, agent, captureScreen, t }) => {
  await agent.createContacts([
    {},
    { name: 'Anne Vidal', email: 'anne@example.org', consentStatus: 'refused' },
  ]);
  const pendingRoute = new Promise((resolve) =>
    device.page.route(`${API_URL}/campaigns`, resolve, { times: 1 }),
  );
  await device.launchApp(agent, '/campaigns');
  await captureScreen('campaigns-loading', device.getControl(t('campaigns.title'), 'heading'));
  await (await pendingRoute).abort();
  await captureScreen('campaigns-error', device.getText(t('common.errorTitle')));
  await device.setOffline(true);
  await captureScreen('campaigns-offline-empty', device.getText(t('campaigns.offlineTitle')));
  await device.setOffline(false);
  await captureScreen('campaigns-empty', device.getText(t('campaigns.list.emptyTitle')));
  await device.tapControl(t('campaigns.list.create'));
  await captureScreen('campaign-recipients-blocked', device.getText('Anne Vidal'));
  await device.tapControl(`${t('terms.segmentGroup.client')}, 0`, 'radio');
  await captureScreen('campaign-recipients-empty', device.getText(t('campaigns.audience.emptyTitle')));
  await device.page.goto(`/campaigns/${randomUUID()}`);
  await captureScreen('campaign-missing', device.getText(t('campaigns.missingTitle')));
  await agent.overrideProfile(FREE_PLAN);
  await device.page.goto('/campaigns');
  await captureScreen('campaigns-locked', device.getControl(t('plans.seePlans')));
});

test('the unsubscribe page', async ({ page, agent, captureScreen }) => {
  await createLongCampaigns(agent);
  await page.goto(await waitForUnsubscribeUrl(agent));
  await captureScreen('unsubscribe', page.getByRole('button'));
  await page.getByRole('button').tap();
  await captureScreen('unsubscribe-done', page.getByRole('heading'));
  await page.goto(`${API_URL}/unsubscribe/${randomUUID()}`);
  await captureScreen('unsubscribe-unknown', page.getByRole('heading'));
});
