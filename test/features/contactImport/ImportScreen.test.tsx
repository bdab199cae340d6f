import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestContact, createTestRecords } from '../../support/factories';
import { advanceTime, fillField, pressControl, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

/** The address book holds Alice Perrin, Bastien Leroy, Béatrice Faure, Carlos Mendes, Chloé Martin and a dentist. */
async function renderImport(addressBookFields = {}, options = {}) {
  const services = createTestServices();
  const entries = services.addressBook.entries.slice(0, 6);
  Object.assign(services.addressBook, { permission: 'granted', entries, ...addressBookFields });
  const app = await renderApp({ path: '/import', services, ...options });
  await advanceTime();
  return app;
}

function renderFreePlanImport(contactCount) {
  const contacts = Array.from({ length: contactCount }, () => createTestContact());
  return renderImport({}, { records: createTestRecords({ contacts }, { proUntil: null }) });
}

describe('permission', () => {
  it('is explained before the system prompt', async () => {
    const app = await renderImport({ permission: 'undetermined' });

    expect(screen.getByText(/Only the people you tick are uploaded/)).toBeOnTheScreen();
    expect(app.services.addressBook.permission).toBe('undetermined');
  });

  it('links to Settings after a refusal', async () => {
    const app = await renderImport({ permission: 'undetermined', permissionOutcome: 'blocked' });
    await pressControl('Continue');

    await pressControl('Open Settings');

    expect(app.services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('can be requested again while the system allows it', async () => {
    await renderImport({ permission: 'denied' });

    await pressControl('Ask me again');

    expect(await screen.findByText('6 on this phone')).toBeOnTheScreen();
  });

  it('is checked again on return to the app', async () => {
    const app = await renderImport({ permission: 'blocked' });

    app.services.addressBook.permission = 'granted';
    await app.setAppState('active');

    expect(await screen.findByText('6 on this phone')).toBeOnTheScreen();
  });

  it('can be extended when it is limited', async () => {
    await renderImport({ permission: 'limited' });
    await screen.findByText('5 shared with Keyfolk');

    await pressControl('Share more');

    expect(await screen.findByText('6 shared with Keyfolk')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('starts empty', async () => {
    await renderImport();

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(6);
  });

  it('keeps the segment that was active for each person', async () => {
    const app = await renderImport();
    await pressControl(/^Alice Perrin/, 'checkbox');
    await pressControl('Clients', 'radio');
    await pressControl(/^Carlos Mendes/, 'checkbox');

    await pressControl('Import 2 contacts');

    expect(app.getRecords('contacts')).toMatchObject([
      { name: 'Carlos Mendes', segment: 'client', source: 'import', notes: '06 39 98 12' },
      { name: 'Alice Perrin', segment: 'wider', source: 'import', birthday: '03-14' },
    ]);
  });

  it('keeps the other segments on Select all', async () => {
    await renderImport();
    await pressControl(/^Alice Perrin/, 'checkbox');
    await pressControl('Clients', 'radio');

    await pressControl('Select all');

    expect(screen.getByRole('radio', { name: 'Clients, 5' })).toBeOnTheScreen();
  });

  it('takes only the search results on Select all', async () => {
    await renderImport();
    await fillField('Search your phone', 'beatrice');

    await pressControl('Select all');

    expect(screen.getByRole('button', { name: 'Import 1 contact' })).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await renderImport();
    await pressControl('Select all');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is kept when saving fails', async () => {
    const app = await renderImport();
    await pressControl('Select all');
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await pressControl('Import 6 contacts');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
  });
});

describe('free plan', () => {
  it('subtracts the selection from the remaining contacts', async () => {
    await renderFreePlanImport(72);

    await pressControl(/^Alice Perrin/, 'checkbox');

    expect(screen.getByText('Room for 2 more on the free plan.')).toBeOnTheScreen();
  });

  it('opens the Paywall for a selection past the limit', async () => {
    const app = await renderFreePlanImport(74);
    await pressControl(/^Alice Perrin/, 'checkbox');

    await pressControl(/^Bastien Leroy/, 'checkbox');

    expect(app.getPath()).toBe('/paywall?reason=contactLimit');
  });
});

it('counts the people without a usable number in the summary', async () => {
  await renderImport();
  await pressControl('Select all');

  await pressControl('Import 6 contacts');

  expect(screen.getByText('2 have no usable number.')).toBeOnTheScreen();
});

it('ends on Today when it was opened from Network', async () => {
  const app = await renderImport({}, { path: '/network' });
  act(() => router.navigate('/import'));
  await pressControl('Select all');
  await pressControl('Import 6 contacts');

  await pressControl('Go to Today');

  expect(app.getPath()).toBe('/');
});

it('explains an empty address book', async () => {
  await renderImport({ entries: [] });

  expect(screen.getByText('No contacts on this phone')).toBeOnTheScreen();
});

it('reads the address book again on Retry', async () => {
  const readEntries = jest.fn().mockRejectedValueOnce(new Error('read failed')).mockResolvedValue([]);
  await renderImport({ readEntries });

  await pressControl('Retry');

  expect(await screen.findByText('No contacts on this phone')).toBeOnTheScreen();
});
