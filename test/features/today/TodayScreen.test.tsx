import { screen } from '@testing-library/react-native';
import { createTestContact, createTestProperty, createTestRecords, TEST_DATE } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { advanceTime, fillField, pressControl, renderApp } from '../../support/renderApp';

function renderToday(contactFields) {
  return renderApp({ records: createTestRecords({ contacts: [createTestContact(contactFields)] }) });
}

it('invites an account without contacts to add one', async () => {
  await renderApp();

  expect(screen.getByText('No actions due — add your first contact.')).toBeOnTheScreen();
});

it('disables WhatsApp on the row of a contact without a phone', async () => {
  await renderToday({ phoneE164: null });

  expect(screen.getByRole('button', { name: 'WhatsApp: Marc Delorme' })).toBeDisabled();
});

it('shows five rows of a longer group', async () => {
  const contacts = Array.from({ length: 7 }, () => createTestContact());

  await renderApp({ records: createTestRecords({ contacts }) });

  expect(screen.getAllByText('Marc Delorme')).toHaveLength(5);
});

it('folds due Pro tasks into one locked row on the free plan', async () => {
  const lists = {
    contacts: [createTestContact()],
    properties: [createTestProperty({ nextFollowUpAt: TEST_DATE })],
  };

  await renderApp({ records: createTestRecords(lists, { proUntil: null }) });

  expect(screen.getByText('1 seller follow-up is due')).toBeOnTheScreen();
});

it('shows the tasks of the next day after midnight', async () => {
  await renderToday({ nextDueAt: '2027-01-09' });

  jest.setSystemTime(new Date('2027-01-08T23:59:30+01:00'));
  await advanceTime(60_000);

  expect(screen.getByText('Marc Delorme')).toBeOnTheScreen();
});

it('logs the note typed after the return from WhatsApp', async () => {
  const app = await renderToday();
  await pressControl('WhatsApp: Marc Delorme');
  await app.setAppState('active');

  await fillField('Add a note (optional)', 'Selling in spring');
  await pressControl('Yes, log it');

  expect(app.getRecords('touches')).toMatchObject([
    { channel: 'whatsapp', note: 'Selling in spring', localDate: '2027-01-08' },
  ]);
});

it('does not prompt when WhatsApp could not be opened', async () => {
  const app = await renderToday();
  app.services.links.openUrl.mockResolvedValue(false);

  await pressControl('WhatsApp: Marc Delorme');
  await app.setAppState('active');

  expect(screen.queryByText('Log as contacted?')).toBeNull();
});

it('keeps the task and says why when Done cannot be stored', async () => {
  const app = await renderToday();
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await pressControl('Done: Marc Delorme');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByText('Marc Delorme')).toBeOnTheScreen();
});

it('logs the touch of a seller task when Pro access ends before the return from WhatsApp', async () => {
  const seller = createTestContact({ nextDueAt: '2027-02-22' });
  const property = createTestProperty({ sellerId: seller.id, nextFollowUpAt: TEST_DATE });
  const records = createTestRecords(
    { contacts: [seller], properties: [property] },
    { proUntil: '2027-01-08T10:00:00.000Z' },
  );
  const app = await renderApp({ records });
  await pressControl('WhatsApp: Marc Delorme');
  jest.setSystemTime(new Date('2027-01-08T11:00:00.000Z'));
  await app.setAppState('active');

  await pressControl('Yes, log it');

  expect(app.getRecords('touches')).toMatchObject([{ channel: 'whatsapp' }]);
});

describe('No answer', () => {
  async function callWithoutAnswer(contactFields) {
    const contact = createTestContact(contactFields);
    const app = await renderApp({
      path: `/contacts/${contact.id}`,
      records: createTestRecords({ contacts: [contact] }),
    });
    await pressControl('Call');
    await app.setAppState('active');
    await pressControl('No answer');
    return app;
  }

  it('logs no touch', async () => {
    const app = await callWithoutAnswer();

    expect(app.getRecords('touches')).toEqual([]);
  });

  it('snoozes a due task to tomorrow', async () => {
    const app = await callWithoutAnswer({ nextDueAt: '2027-01-04' });

    expect(app.getRecords('contacts')).toMatchObject([{ nextDueAt: '2027-01-09' }]);
  });

  it('keeps a later due date', async () => {
    const app = await callWithoutAnswer({ nextDueAt: '2027-02-22' });

    expect(app.getRecords('contacts')).toMatchObject([{ nextDueAt: '2027-02-22' }]);
  });

  it('does not snooze a contact whose reminders are paused', async () => {
    const app = await callWithoutAnswer({ nextDueAt: '2027-01-04', remindersPaused: true });

    expect(app.getRecords('contacts')).toMatchObject([{ nextDueAt: '2027-01-04' }]);
  });
});

it('offers to sign out when the first load fails', async () => {
  const app = await renderApp({
    handlers: { 'GET /sync': () => Promise.reject(createApiError(500, 'internal_error')) },
  });
  await pressControl('Sign out');

  await pressControl('Sign out');

  expect(app.getPath()).toBe('/sign-in');
});
