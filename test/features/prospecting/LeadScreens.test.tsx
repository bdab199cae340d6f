import { screen } from '@testing-library/react-native';
import { createTestContact, createTestMutation, createTestRecords } from '../../support/factories';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createLeadRecords, LEAD_ID, overrideProfile, PROPERTY_ID } from '../pipeline/sellerRecords';

const LEAD_PATH = `/leads/${LEAD_ID}`;
const CONSENT_NOTICE = 'Sales calls and messages need prior agreement. A letter does not.';

async function fillLeadForm() {
  await fillField('Name', 'Marc Delorme');
  await fillField('Phone', '+33 6 39 98 41 27');
  await fillField('Listing address', '88 rue Garibaldi, Lyon');
  await fillField('Listed price', '349k');
}

it('creates a prospect with paused reminders and their consent', async () => {
  const app = await renderApp({ path: '/leads/new' });
  await fillLeadForm();
  await pressControl('Agreed', 'radio');

  await pressControl('Save lead');

  expect(app.getRecords('contacts')).toMatchObject([
    { segment: 'prospect', remindersPaused: true, consentStatus: 'granted' },
  ]);
});

it('reuses a duplicate contact unchanged', async () => {
  const contact = createTestContact();
  const app = await renderApp({ path: '/leads/new', records: createTestRecords({ contacts: [contact] }) });
  await fillLeadForm();

  await pressControl('Save lead');

  expect(app.getRecords('leads')).toMatchObject([{ contactId: contact.id }]);
  expect(app.getRecords('contacts')).toEqual([contact]);
});

it('keeps the form and shows an error for a start date more than 90 days ago', async () => {
  await renderApp({ path: '/leads/new' });
  await fillLeadForm();
  await pressControl(/^Started on,/);
  for (let monthCount = 0; monthCount < 3; monthCount += 1) await pressControl('Previous month');
  await pressControl('Thursday 1 October 2026');

  await pressControl('Save lead');

  expect(screen.getByText('Choose a date in the last 90 days.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marc Delorme');
});

it('shows a French profile the consent rule', async () => {
  await renderApp({ path: LEAD_PATH, records: createLeadRecords() });

  expect(screen.getByText(CONSENT_NOTICE)).toBeOnTheScreen();
});

it('does not show the French consent rule in another country', async () => {
  await renderApp({ path: LEAD_PATH, records: overrideProfile(createLeadRecords(), { countryCode: 'BE' }) });

  expect(screen.getByText('No agreement recorded')).toBeOnTheScreen();
  expect(screen.queryByText(CONSENT_NOTICE)).toBeNull();
});

it('records an agreement with its date', async () => {
  await renderApp({ path: LEAD_PATH, records: createLeadRecords() });

  await pressControl('Record');
  await pressControl('Agreed', 'radio');

  expect(screen.getByText('Agreed to be contacted on 8 Jan')).toBeOnTheScreen();
});

it('closes the lead when a refusal is recorded', async () => {
  const app = await renderApp({ path: LEAD_PATH, records: createLeadRecords() });

  await pressControl('Record');
  await pressControl(/^Refused/, 'radio');

  expect(app.getRecords('leads')).toMatchObject([{ closeReason: 'do_not_contact' }]);
});

it('skips every open step when the lead is closed', async () => {
  await renderApp({ path: LEAD_PATH, records: createLeadRecords() });

  await pressControl('Close lead');
  await pressControl('Sold privately');

  expect(screen.getAllByText('Skipped')).toHaveLength(7);
});

it('shows the message of all seven steps on request', async () => {
  await renderApp({ path: LEAD_PATH, records: createLeadRecords() });

  await pressControl('Show every step’s advice and message');

  expect(screen.getAllByText(/^Hello Bernard,/)).toHaveLength(7);
});

it('converts a lead that is listed as closed after day 90', async () => {
  const records = createLeadRecords({ startAt: '2026-09-01', listingText: '12 rue du Mail, Lyon' });
  const app = await renderApp({ path: '/pipeline?section=prospecting', records });
  await pressControl('Closed, 1', 'radio');
  await pressControl(/^Bernard Faure/);

  await pressControl('Convert to mandate');
  await pressControl('Save property');

  expect(app.getRecords('properties')).toMatchObject([
    { title: '12 rue du Mail', city: 'Lyon', price: 228_000, stage: 'mandate' },
  ]);
});

it('opens the existing mandate when another device converts the lead first', async () => {
  const records = createLeadRecords({ listingText: '12 rue du Mail, Lyon' });
  const app = await renderApp({ path: `${LEAD_PATH}/convert`, records });
  const details = { title: 'Rue du Mail', city: 'Lyon', type: 'flat', rooms: 2, price: 220_000 };
  app.api.applyMutation(
    createTestMutation('lead.convert', { id: LEAD_ID, propertyId: PROPERTY_ID, ...details }),
  );
  await app.setAppState('active');

  await pressControl('Save property');

  expect(app.getPath()).toBe(`/properties/${PROPERTY_ID}`);
});

it('keeps the contact of a deleted lead', async () => {
  const app = await renderApp({ path: LEAD_PATH, records: createLeadRecords() });
  await pressControl('More actions');
  await pressControl('Delete lead');

  await pressControl('Delete');

  expect(app.getRecords('leads')).toEqual([]);
  expect(app.getRecords('contacts')).toMatchObject([{ name: 'Bernard Faure' }]);
});

it('opens the Paywall from a step on the free plan', async () => {
  const app = await renderApp({
    path: LEAD_PATH,
    records: overrideProfile(createLeadRecords(), { proUntil: null }),
  });

  await pressControl('Done');

  expect(app.getPath()).toMatch(/^\/paywall\?.*reason=prospecting/);
});

it('says that a missing lead no longer exists', async () => {
  await renderApp({ path: LEAD_PATH });

  expect(screen.getByText('This lead no longer exists')).toBeOnTheScreen();
});
