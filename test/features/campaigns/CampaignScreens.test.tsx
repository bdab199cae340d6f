import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestContact, createTestRecords, TEST_OWNER_ID, TEST_TIME } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { advanceTime, fillField, pressControl, renderApp } from '../../support/renderApp';

const CAMPAIGN_ID = '00000000-0000-4000-8000-0000000000c1';
const CAMPAIGN_PATH = `/campaigns/${CAMPAIGN_ID}`;
const CONSENT_LABEL = 'These people agreed to hear from me';

const anne = createTestContact({ segment: 'client', name: 'Anne Vidal', email: 'anne@example.org' });
const bruno = createTestContact({ segment: 'client', name: 'Bruno Petit', email: 'bruno@example.org' });
const claire = createTestContact({ segment: 'client', name: 'Claire Roux', email: 'claire@example.org' });
const denis = createTestContact({ segment: 'client', name: 'Denis Faure' });

const DRAFT = {
  id: CAMPAIGN_ID,
  ownerId: TEST_OWNER_ID,
  segment: 'client',
  subject: 'News for {firstName}',
  body: 'Hello {firstName},',
  status: 'draft',
  recipientCount: 0,
  sent: 0,
  failed: 0,
  skipped: 0,
  queuedAt: null,
  updatedAt: TEST_TIME,
  excludedContactIds: [],
  recipients: [],
};
const SENDING = { ...DRAFT, status: 'sending', recipientCount: 2, sent: 1 };
const PARTLY_FAILED = {
  ...SENDING,
  status: 'sent',
  failed: 1,
  recipients: [
    { position: 1, contactId: anne.id, status: 'sent', reason: null },
    { position: 2, contactId: bruno.id, status: 'failed', reason: 'rejected' },
  ],
};

function createFailingHandler(status, code) {
  return () => Promise.reject(createApiError(status, code));
}

function renderCampaigns({ path = '/campaigns', campaign = DRAFT, profile, handlers } = {}) {
  return renderApp({
    path,
    records: createTestRecords({ contacts: [anne, bruno, claire, denis] }, profile),
    handlers: {
      'GET /campaigns': () => ({ campaigns: [campaign] }),
      [`GET ${CAMPAIGN_PATH}`]: () => campaign,
      'GET /unsubscribed-emails': () => ({ emails: ['claire@example.org'] }),
      ...handlers,
    },
  });
}

async function renderMessageStep(options) {
  const app = await renderCampaigns({ path: `${CAMPAIGN_PATH}/edit`, ...options });
  await pressControl('Continue');
  return app;
}

async function renderPreviewStep(options) {
  const app = await renderMessageStep(options);
  await pressControl('Preview');
  return app;
}

function getRoutes(app) {
  return app.api.requests.map(({ route }) => route);
}

describe('the list', () => {
  it('loads on Retry after an error', async () => {
    const app = await renderCampaigns({
      handlers: { 'GET /campaigns': createFailingHandler(500, 'internal_error') },
    });
    app.api.handlers['GET /campaigns'] = () => ({ campaigns: [PARTLY_FAILED] });

    await pressControl('Retry');

    expect(screen.getByText('1 of 2 sent')).toBeOnTheScreen();
  });

  it('opens the Paywall for a new campaign on the free plan', async () => {
    const app = await renderCampaigns({ profile: { proUntil: null } });

    await pressControl('New campaign');

    expect(app.getPath()).toBe('/paywall?reason=campaigns');
  });
});

describe('the composer', () => {
  it('says why contacts are left out', async () => {
    await renderCampaigns({ path: `${CAMPAIGN_PATH}/edit` });

    await pressControl(/^Anne Vidal/, 'checkbox');

    expect(screen.getByText('1 without email · 1 unsubscribed · 1 unticked')).toBeOnTheScreen();
  });

  it('says what to do when nobody in the segment can be emailed', async () => {
    const emails = [anne.email, bruno.email, claire.email];

    await renderCampaigns({
      path: '/campaigns/new',
      handlers: { 'GET /unsubscribed-emails': () => ({ emails }) },
    });

    expect(await screen.findByText(/^Nobody here can be emailed/)).toBeOnTheScreen();
  });

  it('refuses a placeholder that would not be filled in', async () => {
    await renderMessageStep();
    await fillField('Message', 'Hello {name},');

    await pressControl('Preview');

    expect(screen.getByText('{name} cannot be filled in. Use {firstName}, or remove it.')).toBeOnTheScreen();
  });

  it('restores the typed text when an AI draft is undone', async () => {
    await renderMessageStep({
      handlers: { 'POST /ai/draft': () => ({ subject: 'Drafted', body: 'Drafted' }) },
    });
    await pressControl(/^Draft it for me/);
    await pressControl('Write the email');
    await advanceTime();

    await pressControl('Undo');

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('News for {firstName}');
  });

  it('returns to the previous step on the system Back action', async () => {
    await renderCampaigns();
    await pressControl(/, Draft$/);
    await pressControl('Continue');

    act(() => router.back());

    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('keeps no autosaved text after the changes are discarded', async () => {
    await renderCampaigns();
    await pressControl(/, Draft$/);
    await pressControl('Continue');
    await fillField('Subject', 'Changed');
    await advanceTime(1_000);
    await pressControl('Back');
    await pressControl('Close');

    await pressControl('Discard changes');
    await advanceTime();

    expect(screen.getByRole('button', { name: /^News for .*, Draft$/ })).toBeOnTheScreen();
  });
});

describe('a draft that the server does not take', () => {
  async function saveChangedDraft(status, code) {
    await renderMessageStep({ handlers: { [`PUT ${CAMPAIGN_PATH}`]: createFailingHandler(status, code) } });
    await fillField('Subject', 'Changed');
    await pressControl('Save draft');
  }

  it.each([
    [403, 'plan_required'],
    [500, 'internal_error'],
  ])('is saved on the phone after %i %s', async (status, code) => {
    await saveChangedDraft(status, code);

    expect(await screen.findByRole('button', { name: 'Changed, Draft on this phone' })).toBeOnTheScreen();
  });

  it('shows an error when another device has sent the campaign', async () => {
    await saveChangedDraft(409, 'campaign_not_editable');

    expect(screen.getByText('This campaign has been sent and can no longer be changed.')).toBeOnTheScreen();
  });
});

describe('a plan that ends while the composer is open', () => {
  let app;

  async function syncProUntil(proUntil) {
    app.api.records = { ...app.api.records, profile: { ...app.api.records.profile, proUntil } };
    await app.setAppState('active');
  }

  beforeEach(async () => {
    app = await renderMessageStep({ path: '/campaigns/new' });
    await fillField('Subject', 'Spring news');
    await syncProUntil(null);
  });

  it('leaves the typed text readable', () => {
    expect(screen.getByText('Spring news')).toBeOnTheScreen();
  });

  it('keeps the typed text for after a purchase', async () => {
    await syncProUntil('2100-01-01T00:00:00.000Z');

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Spring news');
  });
});

describe('the preview', () => {
  it('stays open on Back while the campaign is being queued', async () => {
    await renderPreviewStep({ handlers: { 'POST /campaigns': () => new Promise(() => undefined) } });
    await pressControl(CONSENT_LABEL, 'checkbox');
    await pressControl('Send to 2 people');

    await pressControl('Back');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  it('shows the message of the next recipient', async () => {
    await renderPreviewStep();

    await pressControl('Preview the next recipient');

    expect(screen.getByText('News for Bruno')).toBeOnTheScreen();
  });

  it('sends nothing without the consent', async () => {
    const app = await renderPreviewStep();

    await pressControl('Send to 2 people');

    expect(screen.getByText('Tick this to confirm before you send.')).toBeOnTheScreen();
    expect(getRoutes(app)).not.toContain('POST /campaigns');
  });

  it('sends nothing when the latest changes cannot be synced', async () => {
    const app = await renderPreviewStep();
    app.api.handlers['GET /sync'] = createFailingHandler(500, 'internal_error');
    await pressControl(CONSENT_LABEL, 'checkbox');

    await pressControl('Send to 2 people');

    expect(screen.getByText(/^Something went wrong on our side/)).toBeOnTheScreen();
    expect(getRoutes(app)).not.toContain('POST /campaigns');
  });

  it('disables sending offline', async () => {
    const app = await renderPreviewStep();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Send to 2 people' })).toBeDisabled();
  });

  it('disables a send that would pass the cap', async () => {
    await renderPreviewStep({ profile: { emailsMonth: 499 } });

    expect(screen.getByRole('button', { name: 'Send to 2 people' })).toBeDisabled();
  });

  it('opens the Paywall when the server reports the cap', async () => {
    const app = await renderPreviewStep({
      handlers: { 'POST /campaigns': createFailingHandler(429, 'email_cap_reached') },
    });
    await pressControl(CONSENT_LABEL, 'checkbox');

    await pressControl('Send to 2 people');

    expect(app.getPath()).toMatch(/^\/paywall\?.*reason=emailCap$/);
  });
});

describe('the results', () => {
  it('follow the progress of a campaign that is sending', async () => {
    const app = await renderCampaigns({ path: CAMPAIGN_PATH, campaign: SENDING });
    app.api.handlers[`GET ${CAMPAIGN_PATH}`] = () => ({ ...SENDING, status: 'sent', sent: 2 });

    await advanceTime(2_000);

    expect(screen.getByText('2 of 2 sent')).toBeOnTheScreen();
  });

  it('give the reason for a failed recipient', async () => {
    await renderCampaigns({ path: CAMPAIGN_PATH, campaign: PARTLY_FAILED });

    expect(
      screen.getByRole('button', { name: 'Bruno Petit, Not delivered. Check the address.' }),
    ).toBeOnTheScreen();
  });

  it('show the campaign as sending after a retry', async () => {
    const handlers = { [`POST ${CAMPAIGN_PATH}/retry`]: () => SENDING };
    await renderCampaigns({ path: CAMPAIGN_PATH, campaign: PARTLY_FAILED, handlers });

    await pressControl('Retry 1 failed email');

    expect(screen.getByText('Sending now')).toBeOnTheScreen();
  });

  it('can be reused in a new campaign', async () => {
    await renderCampaigns({ path: CAMPAIGN_PATH, campaign: PARTLY_FAILED });

    await pressControl('Reuse in a new campaign');
    await pressControl('Continue');

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('News for {firstName}');
  });

  it('say that an unknown campaign no longer exists', async () => {
    await renderCampaigns({ path: '/campaigns/unknown' });

    expect(screen.getByText('This campaign no longer exists')).toBeOnTheScreen();
  });
});
