import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestContact, createTestRecords, TEST_OWNER_ID } from '../../support/factories';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const DEBOUNCE_DELAY_MS = 2_000;

async function setSwitch(name, value) {
  await act(async () => void fireEvent(screen.getByRole('switch', { name }), 'valueChange', value));
  await advanceTime();
  await advanceTime(DEBOUNCE_DELAY_MS);
}

async function renderEnabledReminder(permissionOutcome = 'granted') {
  const app = await renderApp({
    path: '/reminder',
    records: createTestRecords({ contacts: [createTestContact()] }),
  });
  app.services.reminders.permissionOutcome = permissionOutcome;
  await setSwitch('Remind me each day', true);
  return { ...app, reminders: app.services.reminders };
}

describe('the daily reminder', () => {
  it('is scheduled at the picked time', async () => {
    const { reminders } = await renderEnabledReminder();

    await pressControl('Time, 9:00');
    await pressControl('Hour: 18', 'radio');
    await pressControl('Minutes: 30', 'radio');
    await pressControl('Save');
    await advanceTime(DEBOUNCE_DELAY_MS);

    expect(reminders.scheduledReminders[0].deliverAt).toEqual(new Date('2027-01-08T18:30:00+01:00'));
  });

  it('is cancelled when turned off', async () => {
    const { reminders } = await renderEnabledReminder();

    await setSwitch('Remind me each day', false);

    expect(reminders.scheduledReminders).toEqual([]);
  });

  it.each([
    ['is not rescheduled during a tap on Done', 0, 30],
    ['is rescheduled shortly after Done', DEBOUNCE_DELAY_MS, 0],
  ])('%s', async (_name, delayMs, expectedCount) => {
    const { reminders } = await renderEnabledReminder();
    await pressControl('Back');

    await pressControl('Done: Marc Delorme');
    await advanceTime(delayMs);

    expect(reminders.scheduledReminders).toHaveLength(expectedCount);
  });

  it('is rescheduled at once when the app leaves the foreground', async () => {
    const { reminders, setAppState } = await renderEnabledReminder();
    await pressControl('Back');
    await pressControl('Done: Marc Delorme');

    await setAppState('background');

    expect(reminders.scheduledReminders).toEqual([]);
  });

  it('leads to the system settings when the permission is denied', async () => {
    const { services } = await renderEnabledReminder('denied');

    await pressControl('Open Settings');

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts once the permission is granted in the system settings', async () => {
    const { reminders, setAppState } = await renderEnabledReminder('denied');

    reminders.permission = 'granted';
    await setAppState('active');
    await advanceTime(DEBOUNCE_DELAY_MS);

    expect(reminders.scheduledReminders).toHaveLength(30);
  });

  it.each(['Remind me', 'No thanks'])('is no longer offered on a finished day after "%s"', async (label) => {
    await renderApp({
      records: createTestRecords({ contacts: [createTestContact({ nextDueAt: '2027-01-09' })] }),
    });

    await pressControl(label);

    expect(screen.queryByText('Keep it up tomorrow')).not.toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  it.each(['/more', '/settings'])('opens Today from %s', async (path) => {
    const { services, getPath } = await renderApp({ path });

    act(() => services.reminders.emitTap('/'));
    await advanceTime();

    expect(getPath()).toBe('/');
    expect(router.canDismiss()).toBe(false);
  });

  it.each(['/', '/referrals'])('opens %s when it launched the app', async (path) => {
    const services = createTestServices();
    services.reminders.emitTap(path);

    const { getPath } = await renderApp({ services });

    expect(getPath()).toBe(path);
  });
});

describe('push', () => {
  it('stores the token once notifications are allowed', async () => {
    const { api } = await renderEnabledReminder();

    expect(api.records.profile.pushToken).toBe('dev-push-token');
  });

  it('does not register without the permission', async () => {
    const { services } = await renderEnabledReminder('denied');

    expect(services.push.registerCallCount).toBe(0);
  });

  it('syncs when a notification is received', async () => {
    const { api, services } = await renderApp();
    api.records = createTestRecords({ contacts: [createTestContact()] });

    act(() => services.push.emitNotification({ title: 'Keyfolk', body: 'Your account has changed' }));
    await advanceTime();

    expect(screen.getByText('Marc Delorme')).toBeOnTheScreen();
  });
});

describe('the profile', () => {
  it('takes the language and the time zone of the phone at launch', async () => {
    const { api } = await renderApp({
      records: createTestRecords({}, { locale: 'fr', timeZone: 'Europe/Lisbon' }),
    });

    expect(api.records.profile).toMatchObject({ locale: 'en', timeZone: 'Europe/Paris' });
  });

  it('keeps the time zone that another phone sets later', async () => {
    const { api, setAppState } = await renderApp();
    api.records = createTestRecords({}, { timeZone: 'Europe/Lisbon' });

    await setAppState('active');
    await advanceTime();

    expect(api.records.profile.timeZone).toBe('Europe/Lisbon');
  });

  it('takes the language chosen in Settings', async () => {
    const { api } = await renderApp({ path: '/settings' });

    await pressControl('Language, Automatic');
    await pressControl('Français', 'radio');
    await advanceTime();

    expect(api.records.profile.locale).toBe('fr');
  });
});

describe('crash reports', () => {
  it('are off until the agent agrees', async () => {
    const { services } = await renderApp();

    expect(services.crashReporter.userId).toBeNull();
  });

  it('carry the user id after the agent agrees', async () => {
    const { services } = await renderApp({ path: '/settings' });

    await setSwitch('Crash reports', true);

    expect(services.crashReporter.userId).toBe(TEST_OWNER_ID);
  });

  it('are off again for the next sign-in', async () => {
    const { services, runtime } = await renderApp({ path: '/settings' });
    await setSwitch('Crash reports', true);

    await act(() => runtime.sessionManager.signOut());
    await act(() => runtime.sessionManager.signIn({ idToken: 'id-token' }));
    await advanceTime();

    expect(services.crashReporter.userId).toBeNull();
  });
});
