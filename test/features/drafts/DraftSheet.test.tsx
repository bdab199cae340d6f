import { screen } from '@testing-library/react-native';
import { createTestContact, createTestRecords } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { advanceTime, fillField, pressControl, renderApp } from '../../support/renderApp';

async function renderDraftSheet({ contact: contactFields, profile } = {}) {
  const contact = createTestContact(contactFields);
  const handleDraft = jest.fn(({ purpose, tone }) => ({
    body: `${purpose} ${tone} ${handleDraft.mock.calls.length}`,
  }));
  const app = await renderApp({
    path: `/contacts/${contact.id}`,
    records: createTestRecords({ contacts: [contact] }, profile),
    handlers: { 'POST /ai/draft': handleDraft },
  });
  await pressControl(/^AI draft/);
  return { ...app, contact, handleDraft };
}

function getMessageField() {
  return screen.getByLabelText('Message');
}

it('opens the Paywall on the free plan', async () => {
  const { getPath } = await renderDraftSheet({ profile: { proUntil: null } });

  expect(getPath()).toMatch(/^\/paywall.*reason=drafts/);
});

it('starts with a friendly check-in for the close circle', async () => {
  await renderDraftSheet({ contact: { segment: 'close' } });

  expect(getMessageField()).toHaveDisplayValue('check_in friendly 1');
});

it('makes no request on returning to a purpose', async () => {
  const { handleDraft } = await renderDraftSheet();

  await pressControl('Say thanks', 'radio');
  await pressControl('Check in', 'radio');

  expect(handleDraft).toHaveBeenCalledTimes(2);
});

it('keeps an edit while another tone is shown', async () => {
  await renderDraftSheet();
  await fillField('Message', 'My own words');

  await pressControl('Friendly', 'tab');
  await pressControl('Formal', 'tab');

  expect(getMessageField()).toHaveDisplayValue('My own words');
});

it('sends the shown draft as previousBody for another version', async () => {
  const { handleDraft } = await renderDraftSheet();

  await pressControl('Another version');

  expect(handleDraft).toHaveBeenLastCalledWith(
    expect.objectContaining({ previousBody: 'check_in formal 1' }),
  );
});

it.each([
  ['Keep editing', 'My own words'],
  ['Replace', 'check_in formal 2'],
])('asks before another version replaces an edit: %s gives "%s"', async (answer, expectedText) => {
  await renderDraftSheet();
  await fillField('Message', 'My own words');

  await pressControl('Another version');
  await pressControl(answer);

  expect(getMessageField()).toHaveDisplayValue(expectedText);
});

it('keeps an edit when its replacement fails', async () => {
  const { handleDraft } = await renderDraftSheet();
  await fillField('Message', 'My own words');
  handleDraft.mockRejectedValueOnce(createApiError(500, 'internal_error'));

  await pressControl('Another version');
  await pressControl('Replace');

  expect(getMessageField()).toHaveDisplayValue('My own words');
});

it('asks before closing with an edit', async () => {
  await renderDraftSheet();
  await fillField('Message', 'My own words');

  await pressControl('Close this sheet');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('loads on Retry after an error', async () => {
  const { handleDraft } = await renderDraftSheet();
  handleDraft.mockRejectedValueOnce(createApiError(500, 'internal_error'));
  await pressControl('Meet up', 'radio');

  await pressControl('Retry');

  expect(getMessageField()).toHaveDisplayValue('meeting formal 3');
});

it('disables another version while offline', async () => {
  const { setOnline } = await renderDraftSheet();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Another version' })).toBeDisabled();
});

it('keeps text typed offline after reconnecting', async () => {
  const { setOnline } = await renderDraftSheet();
  await setOnline(false);
  await pressControl('Meet up', 'radio');
  await fillField('Message', 'Coffee on Monday?');

  await setOnline(true);

  expect(getMessageField()).toHaveDisplayValue('Coffee on Monday?');
});

it('leads to the Paywall at the monthly cap', async () => {
  const { getPath } = await renderDraftSheet({ profile: { aiUsesMonth: 100 } });

  await pressControl('See plans');
  await advanceTime();

  expect(getPath()).toMatch(/^\/paywall.*reason=aiCap/);
});

it('disables WhatsApp for a contact without a phone', async () => {
  await renderDraftSheet({ contact: { phoneE164: null } });

  expect(screen.getByRole('button', { name: 'Open in WhatsApp' })).toBeDisabled();
});

it('removes the draft when a sync brings the refusal of the contact', async () => {
  const { api, contact } = await renderDraftSheet();
  api.records = createTestRecords({ contacts: [{ ...contact, consentStatus: 'refused' }] });

  await pressControl('Another version');

  expect(screen.getByText('This person asked not to be contacted.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
