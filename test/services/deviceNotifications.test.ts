import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '@/services/device/devicePush';
import { deviceReminders } from '@/services/device/deviceReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

const FUTURE_DATE = new Date('2100-01-01T08:00:00.000Z');
let scheduledRequests;

function createReminder(fields) {
  return { deliverAt: FUTURE_DATE, title: '1 action due today', body: 'Marc', path: '/', ...fields };
}

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduledRequests = []));
});

describe('deviceReminders', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true, granted: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await deviceReminders.getPermission()).toBe(expectedPermission);
  });

  it('has a channel before the permission prompt on Android only', async () => {
    let channelCount;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });

    await deviceReminders.requestPermission();

    expect(channelCount).toBe({ android: 1, ios: 0 }[Platform.OS]);
  });

  it('schedules a reminder with a date trigger and its route', async () => {
    await deviceReminders.scheduleReminders([createReminder()]);

    expect(scheduledRequests).toEqual([
      {
        content: { title: '1 action due today', body: 'Marc', sound: true, data: { path: '/' } },
        trigger: { type: 'date', date: FUTURE_DATE, channelId: 'reminders' },
      },
    ]);
  });

  it('skips a reminder whose time has passed', async () => {
    await deviceReminders.scheduleReminders([createReminder({ deliverAt: new Date() })]);

    expect(scheduledRequests).toEqual([]);
  });

  it('keeps only the reminders of the last of two concurrent calls', async () => {
    await Promise.all(
      ['first', 'second'].map((body) => deviceReminders.scheduleReminders([createReminder({ body })])),
    );

    expect(scheduledRequests.map(({ content }) => content.body)).toEqual(['second']);
  });

  it('clears reminders that are still being scheduled', async () => {
    await Promise.all([
      deviceReminders.scheduleReminders([createReminder()]),
      deviceReminders.clearReminders(),
    ]);

    expect(scheduledRequests).toEqual([]);
  });

  it('reports the tap that launched the app to the first subscriber only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ path: '/referrals' }));
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    deviceReminders.onOpen(listener);
    deviceReminders.onOpen(listener);

    expect(listener.mock.calls).toEqual([['/referrals']]);
  });

  it.each([undefined, { path: 'https://example.org' }, { path: '//example.org' }])(
    'opens Today for a tap whose data is %j',
    (data) => {
      const listener = jest.fn();
      deviceReminders.onOpen(listener);

      Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));

      expect(listener.mock.calls).toEqual([['/']]);
    },
  );
});

describe('devicePush', () => {
  it('returns the device token', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });

    expect(await devicePush.register()).toBe('device-token');
  });

  it('returns null when the build has no push configuration', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

    expect(await devicePush.register()).toBeNull();
  });

  it('reports a push, and no local notification', () => {
    const listener = jest.fn();
    devicePush.onReceive(listener);
    const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

    emitNotification({ request: { trigger: { type: 'date' }, content: { title: 'Local', body: 'Digest' } } });
    emitNotification({
      request: { trigger: { type: 'push' }, content: { title: 'Remote', body: 'Reward' } },
    });

    expect(listener.mock.calls).toEqual([[{ title: 'Remote', body: 'Reward' }]]);
  });
});
