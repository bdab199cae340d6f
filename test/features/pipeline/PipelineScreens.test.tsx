import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressControl, renderApp } from '../../support/renderApp';
import {
  CONTACT_ID,
  createPropertyRecords,
  createSaleRecords,
  overrideProfile,
  PROPERTY_ID,
} from './sellerRecords';

const PROPERTY_PATH = `/properties/${PROPERTY_ID}`;

async function moveToStage(stageLabel) {
  await pressControl(/^Move stage/);
  await pressControl(new RegExp(`^${stageLabel},`), 'radio');
}

it('shows a late follow-up on its card', async () => {
  await renderApp({ path: '/pipeline', records: createPropertyRecords({ nextFollowUpAt: '2027-01-06' }) });

  expect(screen.getByText('Follow-up 2 days late')).toBeOnTheScreen();
});

it('shows the value and the follow-up interval of a stage', async () => {
  await renderApp({ path: '/pipeline', records: createPropertyRecords() });

  expect(screen.getByText('€295k · follow up every 14 days')).toBeOnTheScreen();
});

it('reschedules the follow-up when a card is moved', async () => {
  const app = await renderApp({ path: '/pipeline', records: createPropertyRecords() });

  await moveToStage('Offer');

  expect(app.getRecords('properties')).toMatchObject([{ stage: 'offer', nextFollowUpAt: '2027-01-11' }]);
});

it('restores the stage and the follow-up on Undo', async () => {
  const app = await renderApp({ path: '/pipeline', records: createPropertyRecords() });
  await moveToStage('Lost');

  await pressControl('Undo');

  expect(app.getRecords('properties')).toMatchObject([{ stage: 'mandate', nextFollowUpAt: '2027-01-22' }]);
});

it.each([
  ['Asking price', '310.0000', 'Enter an amount in euros. Example: 310,000'],
  ['Rooms', '2.5', 'Enter a whole number. Example: 3'],
  ['Rooms', '100', 'Enter 99 or less.'],
])('keeps the form and shows an error when %s is %p', async (label, text, expectedError) => {
  await renderApp({ path: `${PROPERTY_PATH}/edit`, records: createPropertyRecords() });

  await fillField(label, text);
  await pressControl('Save property');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('saves an edited price', async () => {
  const app = await renderApp({ path: `${PROPERTY_PATH}/edit`, records: createPropertyRecords() });

  await fillField('Asking price', '289k');
  await pressControl('Save property');

  expect(app.getRecords('properties')).toMatchObject([{ price: 289_000, rooms: 3, sellerId: CONTACT_ID }]);
});

it('changes the next follow-up from the calendar', async () => {
  const app = await renderApp({ path: PROPERTY_PATH, records: createPropertyRecords() });

  await pressControl(/^Next follow-up/);
  await pressControl('Tuesday 12 January 2027');

  expect(app.getRecords('properties')).toMatchObject([{ nextFollowUpAt: '2027-01-12' }]);
});

it('requires a seller before a sale', async () => {
  await renderApp({ path: PROPERTY_PATH, records: createPropertyRecords({ sellerId: null }) });
  await moveToStage('Sold');

  await pressControl('Confirm sale');

  expect(screen.getByText(/^Choose the seller/)).toBeOnTheScreen();
});

it('assigns the post-sale steps to the seller chosen with the sale', async () => {
  const app = await renderApp({ path: PROPERTY_PATH, records: createPropertyRecords({ sellerId: null }) });
  await moveToStage('Sold');
  await pressControl(/^Seller,/);
  await pressControl(/^Olivier Blanc/);

  await pressControl('Confirm sale');

  expect(app.getRecords('tasks').map(({ contactId }) => contactId)).toEqual([
    CONTACT_ID,
    CONTACT_ID,
    CONTACT_ID,
  ]);
});

it('moves the three steps when the sale date is corrected', async () => {
  const app = await renderApp({ path: PROPERTY_PATH, records: createSaleRecords('2027-01-08') });
  await pressControl('More actions');
  await pressControl('Correct the sale');
  await pressControl(/^Sold on,/);
  await pressControl('Monday 4 January 2027');

  await pressControl('Save sale');

  expect(
    app
      .getRecords('tasks')
      .map(({ dueAt }) => dueAt)
      .sort(),
  ).toEqual(['2027-01-11', '2027-01-18', '2028-01-04']);
});

it('shows the commission of a future sale as expected', async () => {
  await renderApp({ path: PROPERTY_PATH, records: createSaleRecords('2027-03-01') });

  expect(screen.getByText('€5,000 commission expected')).toBeOnTheScreen();
});

it('lists the skipped steps of an old sale with their full dates', async () => {
  await renderApp({ path: PROPERTY_PATH, records: createSaleRecords('2026-03-01') });

  expect(screen.getAllByText('Skipped')).toHaveLength(2);
  expect(screen.getAllByText(/^(8 Mar 2026|15 Mar 2026|1 Mar 2027)$/)).toHaveLength(3);
});

it('stops the post-sale sequence after a confirmed move back from Sold', async () => {
  const app = await renderApp({ path: PROPERTY_PATH, records: createSaleRecords('2027-01-08') });

  await moveToStage('Agreement');
  await pressControl('Move to Agreement');

  expect(app.getRecords('sequences')).toMatchObject([{ status: 'stopped' }]);
});

it('returns to the empty pipeline after the only property is deleted', async () => {
  await renderApp({ path: '/pipeline', records: createPropertyRecords() });
  await pressControl(/^Rue Duguesclin/);
  await pressControl('More actions');
  await pressControl('Delete property');

  await pressControl('Delete');
  await advanceTime();

  expect(screen.getByText('Follow every sale')).toBeOnTheScreen();
});

it('disables WhatsApp for a seller who refused contact', async () => {
  await renderApp({ path: PROPERTY_PATH, records: createPropertyRecords({}, { consentStatus: 'refused' }) });

  expect(screen.getByRole('button', { name: 'WhatsApp: Olivier Blanc' })).toBeDisabled();
});

it('opens the Paywall from Move stage on the free plan', async () => {
  const app = await renderApp({
    path: PROPERTY_PATH,
    records: overrideProfile(createPropertyRecords(), { proUntil: null }),
  });

  await pressControl('Move stage');

  expect(app.getPath()).toMatch(/^\/paywall\?.*reason=pipeline/);
});

it('closes the sale sheet over the Paywall when the plan ends while it is open', async () => {
  const app = await renderApp({
    path: PROPERTY_PATH,
    records: overrideProfile(createPropertyRecords(), { proUntil: '2027-01-08T09:00:30.000Z' }),
  });
  await moveToStage('Sold');
  await advanceTime(60_000);

  await pressControl('Confirm sale');

  expect(app.getPath()).toMatch(/^\/paywall/);
  expect(screen.queryByText('Confirm sale')).toBeNull();
});

it('offers no post-sale action before a future sale is signed', async () => {
  await renderApp({ path: PROPERTY_PATH, records: createSaleRecords('2027-01-09') });

  expect(screen.getByText('Ask how it went')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'WhatsApp' })).toBeNull();
});

it('offers the day-7 message from the day of the sale', async () => {
  await renderApp({ path: PROPERTY_PATH, records: createSaleRecords('2027-01-08') });

  expect(screen.getByRole('button', { name: 'WhatsApp' })).toBeEnabled();
});

it('says in words that a post-sale step is late', async () => {
  await renderApp({ path: PROPERTY_PATH, records: createSaleRecords('2026-12-30') });

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
});

it('fills in a suggested city', async () => {
  await renderApp({ path: '/properties/new', records: createPropertyRecords() });

  await pressControl('Lyon');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Lyon');
});

it('links a contact to their property', async () => {
  const app = await renderApp({ path: `/contacts/${CONTACT_ID}`, records: createPropertyRecords() });

  await pressControl(/^Rue Duguesclin/);

  expect(app.getPath()).toBe(PROPERTY_PATH);
});

it('says that a missing property no longer exists', async () => {
  await renderApp({ path: PROPERTY_PATH });

  expect(screen.getByText('This property no longer exists')).toBeOnTheScreen();
});
