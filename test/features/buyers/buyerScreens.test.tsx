import { screen } from '@testing-library/react-native';
import {
  createTestBuyer,
  createTestContact,
  createTestProperty,
  createTestRecords,
} from '../../support/factories';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const FREE_PLAN = { proUntil: null };
const MATCHES_PATH = '/buyers/buyer?tab=matches';

function renderWithBuyer(path, { contact, property, profile } = {}) {
  const lists = {
    contacts: [createTestContact({ id: 'contact', name: 'Nadia Benali', ...contact })],
    buyers: [createTestBuyer({ id: 'buyer', contactId: 'contact' })],
    properties: [createTestProperty({ id: 'property', ...property })],
  };
  return renderApp({ path, records: createTestRecords(lists, profile) });
}

describe('list', () => {
  it('invites an account without buyers to add one', async () => {
    const app = await renderApp({ path: '/buyers' });

    await pressControl('Add your first buyer');

    expect(app.getPath()).toBe('/buyers/new');
  });

  it('is locked on the free plan without buyers', async () => {
    await renderApp({ path: '/buyers', records: createTestRecords({}, FREE_PLAN) });

    expect(screen.getByText('Included in Pro')).toBeOnTheScreen();
  });

  it('stays readable after a downgrade', async () => {
    await renderWithBuyer('/buyers', { profile: FREE_PLAN });

    expect(screen.getByText('Nadia Benali')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('updates the score as it is filled in', async () => {
    await renderApp({ path: '/buyers/new' });

    await fillField('Maximum budget', '300k');
    await pressControl('Cash', 'radio');

    expect(screen.getByLabelText('Score 50 out of 100')).toBeOnTheScreen();
  });

  it('requires a contact', async () => {
    await renderApp({ path: '/buyers/new' });

    await pressControl('Save buyer');

    expect(screen.getByText('Choose who is buying, or add a new contact.')).toBeOnTheScreen();
  });

  describe('with a minimum budget above the maximum', () => {
    beforeEach(async () => {
      await renderApp({ path: '/buyers/new' });
      await fillField('Minimum budget', '300 001');
      await fillField('Maximum budget', '300k');
      await pressControl('Save buyer');
    });

    it('shows a field error', () => {
      expect(screen.getByText('The minimum is above the maximum.')).toBeOnTheScreen();
    });

    it('clears the error when the maximum is raised', async () => {
      await fillField('Maximum budget', '350k');

      expect(screen.queryByText('The minimum is above the maximum.')).toBeNull();
    });
  });

  it('fills in a suggested city', async () => {
    await renderWithBuyer('/buyers/new');

    await pressControl('Lyon');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Lyon');
  });

  it('says when the contact already has a search', async () => {
    await renderWithBuyer('/buyers/new?contactId=contact');

    expect(screen.getByText(/already has a search/)).toBeOnTheScreen();
  });

  it('saves a cleared criterion as null', async () => {
    const app = await renderWithBuyer('/buyers/buyer/edit');

    await fillField('City', '');
    await pressControl('Save buyer');

    expect(app.getRecords('buyers')).toMatchObject([{ city: null, budgetMax: 300_000 }]);
  });
});

describe('detail', () => {
  it.each([
    ['the property has no mandate', { property: { stage: 'valuation' } }, /once you have the mandate/],
    ['the buyer has no phone', { contact: { phoneE164: null } }, 'Add a phone number'],
    ['the buyer refused contact', { contact: { consentStatus: 'refused' } }, 'Asked not to be contacted'],
  ])('disables Send with the reason when %s', async (_case, fields, expectedReason) => {
    await renderWithBuyer(MATCHES_PATH, fields);

    expect(screen.getByRole('button', { name: 'Send to Nadia: Rue Duguesclin' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it.each(['Edit', 'Dismiss: Rue Duguesclin', 'Send to Nadia: Rue Duguesclin'])(
    'opens the Paywall from "%s" after a downgrade',
    async (controlName) => {
      const app = await renderWithBuyer(MATCHES_PATH, { profile: FREE_PLAN });

      await pressControl(controlName);

      expect(app.getPath()).toMatch(/^\/paywall\?.*reason=buyers/);
    },
  );

  it('describes an archived buyer as no longer looking', async () => {
    await renderWithBuyer('/buyers/buyer');

    await pressControl('More actions');
    await pressControl(/^Archive/);

    expect(screen.getByText('No longer looking')).toBeOnTheScreen();
  });

  it('restores a deleted buyer on Undo', async () => {
    const app = await renderWithBuyer('/buyers/buyer');
    await pressControl('More actions');
    await pressControl('Delete buyer');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(app.getRecords('buyers')).toMatchObject([{ id: 'buyer' }]);
  });

  it('says when the buyer no longer exists', async () => {
    await renderApp({ path: '/buyers/deleted' });

    expect(screen.getByText('This buyer no longer exists')).toBeOnTheScreen();
  });
});

it('links a property to its matching buyers', async () => {
  const app = await renderWithBuyer('/properties/property');

  await pressControl(/^Nadia Benali, match score 100/);

  expect(app.getPath()).toBe(MATCHES_PATH);
});

it('links a contact to their search', async () => {
  const app = await renderWithBuyer('/contacts/contact');

  await pressControl(/^Flat · 3\+ rooms · Lyon, .* 1 match$/);

  expect(app.getPath()).toBe('/buyers/buyer');
});
