import { act, screen } from '@testing-library/react-native';
import { writeLocalDraft } from '@/features/campaigns/localDrafts';
import { createTestContact, createTestProperty, createTestRecords, TEST_TIME } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { advanceTime, fillField, pressControl, renderApp } from '../../support/renderApp';

const FREE_PLAN = { proUntil: null };
const contact = createTestContact();
const property = createTestProperty({ sellerId: contact.id });
const lists = { contacts: [contact], properties: [property] };

const FOLLOW_UP = {
  type: 'property.completeFollowUp',
  input: {
    id: property.id,
    contactId: contact.id,
    touchId: 'touch',
    channel: 'call',
    note: 'Second viewing',
  },
};

function createPriceUpdate(price) {
  return { type: 'property.update', input: { id: property.id, changes: { price } } };
}

function getSessionStatus({ runtime }) {
  return runtime.sessionManager.store.getState().status;
}

async function renderPendingChanges(requests, path = '/unsynced-changes') {
  const app = await renderApp({ path, records: createTestRecords(lists) });
  await app.setOnline(false);
  const { engine } = app.runtime.sessionManager.store.getState().session;
  for (const request of requests) await act(() => engine.submitMutations([request]));
  await advanceTime();
  return app;
}

/** The plan ends while the changes wait on the phone. */
async function renderRejectedChanges(requests, path) {
  const app = await renderPendingChanges(requests, path);
  app.api.records = createTestRecords(lists, FREE_PLAN);
  await app.setOnline(true);
  return app;
}

describe('Unsynced changes', () => {
  it('shows the note and the reason of a rejected change', async () => {
    await renderRejectedChanges([FOLLOW_UP]);

    expect(screen.getByText('Second viewing')).toBeOnTheScreen();
    expect(screen.getByText('This needs a Pro plan.')).toBeOnTheScreen();
  });

  it('names a contact whose deletion is waiting', async () => {
    await renderPendingChanges([{ type: 'contact.delete', input: { id: contact.id } }]);

    expect(screen.getByText('Marc Delorme')).toBeOnTheScreen();
  });

  it('leads from a plan refusal to the Paywall', async () => {
    const { getPath } = await renderRejectedChanges([FOLLOW_UP]);

    await pressControl('See plans');

    expect(getPath()).toBe('/paywall?reason=general');
  });

  it('retries all changes in their original order', async () => {
    const { api } = await renderRejectedChanges([createPriceUpdate(280_000), createPriceUpdate(270_000)]);
    api.records = createTestRecords(lists);

    await pressControl('Retry all');

    expect(api.records.properties.get(property.id).price).toBe(270_000);
  });

  it('says so when a retry is rejected again', async () => {
    await renderRejectedChanges([FOLLOW_UP]);

    await pressControl('Retry');

    expect(screen.getByText('1 change still could not be saved.')).toBeOnTheScreen();
  });

  it('discards a change after a confirmation', async () => {
    await renderRejectedChanges([FOLLOW_UP]);

    await pressControl('Discard');
    await pressControl('Discard');

    expect(screen.getByText('All changes saved')).toBeOnTheScreen();
  });

  it('discards all rejected changes after one confirmation', async () => {
    await renderRejectedChanges([FOLLOW_UP, createPriceUpdate(280_000)]);

    await pressControl('Discard all');
    await pressControl('Discard');

    expect(screen.getByText('All changes saved')).toBeOnTheScreen();
  });

  it('sends the waiting changes on Sync now', async () => {
    const { api } = await renderPendingChanges([FOLLOW_UP]);
    api.isReachable = true;

    await pressControl('Sync now');

    expect(api.records.touches.size).toBe(1);
  });
});

describe('More', () => {
  it('marks the three Pro tools on the free plan', async () => {
    await renderApp({ path: '/more', records: createTestRecords({}, FREE_PLAN) });

    expect(screen.getAllByRole('button', { name: /, Pro$/ })).toHaveLength(3);
  });

  it('opens Unsynced changes from the sync status', async () => {
    const { getPath } = await renderPendingChanges([FOLLOW_UP], '/more');

    await pressControl('Camille Aubert, Offline · 1 change waiting');

    expect(getPath()).toBe('/unsynced-changes');
  });
});

describe('Profile', () => {
  it('keeps a field that another device changed while the form was open', async () => {
    const { api, setAppState } = await renderApp({ path: '/profile' });
    api.records = createTestRecords({}, { yearlyTarget: 90_000 });
    await setAppState('active');

    await fillField('Your name', 'Camille Roux');
    await pressControl('Save');

    expect(api.records.profile).toMatchObject({ displayName: 'Camille Roux', yearlyTarget: 90_000 });
  });

  it('shows an error for an average commission of zero', async () => {
    await renderApp({ path: '/profile' });

    await fillField('Average commission', '0');
    await pressControl('Save');

    expect(screen.getByText('Enter €1 or more.')).toBeOnTheScreen();
  });
});

it('saves the country chosen in Settings', async () => {
  const { api } = await renderApp({ path: '/settings' });

  await pressControl(/^Country/);
  await fillField('Search countries', 'belg');
  await pressControl('Belgium', 'radio');

  expect(api.records.profile.countryCode).toBe('BE');
});

describe('Export', () => {
  async function exportData(handleRequest) {
    const app = await renderApp({ path: '/more', handlers: { 'GET /export': handleRequest } });
    await pressControl('Export my data');
    await pressControl('Save or share the file');
    return app;
  }

  it('shares the JSON as a dated file', async () => {
    const { services } = await exportData(() => '{ "contacts": [] }');

    expect(services.sharing.sharedFiles).toEqual([
      { fileName: 'keyfolk-2027-01-08.json', json: '{ "contacts": [] }' },
    ]);
  });

  it('shows why it failed', async () => {
    await exportData(() => Promise.reject(createApiError(429, 'rate_limited')));

    expect(screen.getByText('Too many requests. Wait a minute and try again.')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await renderPendingChanges([], '/more');

    await pressControl('Export my data');

    expect(screen.getByRole('button', { name: 'Save or share the file' })).toBeDisabled();
  });

  it('says that a rejected change is not included', async () => {
    await renderRejectedChanges([FOLLOW_UP], '/more');

    await pressControl('Export my data');

    expect(screen.getByText('1 change that could not be saved is not included.')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  async function renderLocalDraft() {
    const app = await renderApp({ path: '/more' });
    const { storage } = app.runtime.sessionManager.store.getState().session;
    const content = { segment: 'client', subject: 'Spring news', body: '', excludedContactIds: [] };
    await writeLocalDraft(storage, 'draft', { id: 'draft', updatedAt: TEST_TIME, content });
    return app;
  }

  it('sends the waiting changes first', async () => {
    const { api } = await renderPendingChanges([FOLLOW_UP], '/more');
    api.isReachable = true;

    await pressControl('Sign out');

    expect(api.records.touches.size).toBe(1);
  });

  it.each([
    ['waiting', renderPendingChanges],
    ['rejected', renderRejectedChanges],
  ])('warns about a %s change', async (_state, renderChanges) => {
    await renderChanges([FOLLOW_UP], '/more');

    await pressControl('Sign out');

    expect(screen.getByText('1 unsynced change')).toBeOnTheScreen();
  });

  it('warns about a campaign draft that is only on the phone', async () => {
    await renderLocalDraft();

    await pressControl('Sign out');

    expect(screen.getByText('1 campaign draft')).toBeOnTheScreen();
  });

  it('warns about a receipt that the server has not received', async () => {
    const { runtime } = await renderApp({ path: '/more' });
    await runtime.sessionManager.store
      .getState()
      .session.storage.writeItem('receipts/1', 'dev:pro_monthly:1');

    await pressControl('Sign out');

    expect(screen.getByText('Your purchase is not active yet')).toBeOnTheScreen();
  });

  it('leads from the warning to the campaign drafts', async () => {
    const { getPath } = await renderLocalDraft();
    await pressControl('Sign out');

    await pressControl('1 campaign draft, Open Campaigns');

    expect(getPath()).toBe('/campaigns');
  });

  it('works offline after the warning', async () => {
    const app = await renderPendingChanges([FOLLOW_UP], '/more');

    await pressControl('Sign out');
    await pressControl('Sign out anyway');

    expect(getSessionStatus(app)).toBe('signedOut');
  });
});

describe('Delete account', () => {
  async function confirmDeletion() {
    await pressControl('I understand that this cannot be undone', 'checkbox');
    await pressControl('Delete my account');
  }

  it('is disabled until the agent acknowledges it', async () => {
    await renderApp({ path: '/delete-account' });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('keeps the session when the request fails', async () => {
    const handlers = { 'DELETE /account': () => Promise.reject(createApiError(500, 'internal_error')) };
    const app = await renderApp({ path: '/delete-account', handlers });

    await confirmDeletion();

    expect(getSessionStatus(app)).toBe('signedIn');
  });

  it('wipes the phone even when a concurrent sync gets its 401 first', async () => {
    const { api, runtime, services } = await renderApp({
      path: '/delete-account',
      records: createTestRecords(lists),
    });
    api.handlers['DELETE /account'] = () => {
      api.handlers['GET /sync'] = () => Promise.reject(createApiError(401, 'unauthorized'));
      return runtime.sessionManager.store.getState().session.engine.runSync();
    };

    await confirmDeletion();

    expect((await services.storage.getAllKeys()).filter((key) => key.startsWith('user/'))).toEqual([]);
  });
});
