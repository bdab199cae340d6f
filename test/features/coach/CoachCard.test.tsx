import { screen } from '@testing-library/react-native';
import { createTestContact, createTestRecords, createTestTask } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';

const THANKS_ROW_NAME = 'Thank Paul Girard, Their introduction became a mandate';
const contact = createTestContact({ name: 'Paul Girard', segment: 'client', nextDueAt: '2027-02-01' });

function createThanksRecords(taskFields, profileFields) {
  const task = createTestTask({
    kind: 'coach',
    title: 'coach.thanks',
    titleParams: { outcome: 'mandate' },
    contactId: contact.id,
    ...taskFields,
  });
  return createTestRecords({ contacts: [contact], tasks: [task] }, profileFields);
}

function serveThanksTask(api) {
  api.handlers['POST /ai/coach'] = ({ localDate }) => {
    api.records = createThanksRecords({ scheduledAt: localDate, dueAt: localDate });
    return { tasks: [...api.records.tasks.values()] };
  };
}

function renderFailedCoach() {
  return renderApp({
    handlers: { 'POST /ai/coach': () => Promise.reject(createApiError(500, 'internal_error')) },
  });
}

function getRequestedDates(api) {
  return api.requests.filter(({ route }) => route === 'POST /ai/coach').map(({ body }) => body.localDate);
}

it('shows a skeleton while the request is pending', async () => {
  await renderApp({ handlers: { 'POST /ai/coach': () => new Promise(() => undefined) } });

  expect(screen.getByRole('progressbar', { name: 'Looking for today’s ideas' })).toBeOnTheScreen();
});

it('makes no request when the tasks of the day are stored', async () => {
  const { api } = await renderApp({ records: createThanksRecords() });

  expect(getRequestedDates(api)).toEqual([]);
});

it('requests the next day after midnight', async () => {
  const { api } = await renderApp({ records: createThanksRecords() });

  jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 30));
  await advanceTime(61_000);
  await advanceTime();

  expect(getRequestedDates(api)).toEqual(['2027-01-09']);
});

it('loads on Retry after an error', async () => {
  const { api } = await renderFailedCoach();
  serveThanksTask(api);

  await pressControl('Retry today’s ideas');

  expect(screen.getByRole('button', { name: THANKS_ROW_NAME })).toBeOnTheScreen();
});

it('waits for a connection while offline', async () => {
  const { setOnline } = await renderFailedCoach();

  await setOnline(false);

  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

it('loads by itself after reconnecting', async () => {
  const { api, setOnline } = await renderFailedCoach();
  await setOnline(false);
  serveThanksTask(api);

  await setOnline(true);

  expect(screen.getByRole('button', { name: THANKS_ROW_NAME })).toBeOnTheScreen();
});

it('shows the empty state when there is no suggestion', async () => {
  await renderApp();

  expect(await screen.findByText('Nothing to add today')).toBeOnTheScreen();
});

it('shows the finished state after the last suggestion', async () => {
  await renderApp({ records: createThanksRecords() });

  await pressControl(THANKS_ROW_NAME);
  await pressControl('Done');

  expect(screen.getByText('That is all for now')).toBeOnTheScreen();
});

it('restores a dismissed suggestion on Undo', async () => {
  await renderApp({ records: createThanksRecords() });
  await pressControl(THANKS_ROW_NAME);
  await pressControl('Dismiss');

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: THANKS_ROW_NAME })).toBeOnTheScreen();
});

it('opens the screen of a set-up step', async () => {
  const { getPath } = await renderApp({
    records: createThanksRecords({ title: 'coach.setupProperty', contactId: null }),
  });

  await pressControl(/^Track a property/);

  expect(getPath()).toBe('/properties/new');
});

it('hides stored suggestions on the free plan', async () => {
  await renderApp({ records: createThanksRecords({}, { proUntil: null }) });

  expect(screen.queryByRole('button', { name: THANKS_ROW_NAME })).toBeNull();
});

it('leads to the Paywall on the free plan', async () => {
  const { getPath } = await renderApp({ records: createThanksRecords({}, { proUntil: null }) });

  await pressControl(/^Three ideas every morning/);

  expect(getPath()).toBe('/paywall?reason=coach');
});
