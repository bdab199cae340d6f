import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { SerialQueue } from '@/sync/SerialQueue';
import type { NotificationPermission, Reminder, Reminders } from '../interfaces/reminders';

const CHANNEL_ID = 'reminders';
/** iOS rejects a date that has passed by the time it reaches the native module. */
const MIN_LEAD_TIME_MS = 1_000;
/** A route of the app, and not a URL, which the router would hand to another app. */
const APP_PATH_PATTERN = /^\/(?!\/)/;

// Replacing takes several native calls, which must not interleave with those of a later replacement.
const queue = new SerialQueue();

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Also renames an existing channel after a change of language. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// On Android the `granted` field ignores the app's notification switch, so only `status` is read.
async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  // Android shows the prompt only to an app that has a channel.
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

function scheduleReminder({ deliverAt, title, body, path }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: deliverAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  const earliestTime = Date.now() + MIN_LEAD_TIME_MS;
  await Promise.all(
    reminders.filter(({ deliverAt }) => deliverAt.getTime() > earliestTime).map(scheduleReminder),
  );
}

async function clearReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    listener(typeof path === 'string' && APP_PATH_PATTERN.test(path) ? path : '/');
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const deviceReminders: Reminders = {
  getPermission,
  requestPermission,
  scheduleReminders: (reminders) => queue.runOperation(() => replaceReminders(reminders)),
  clearReminders: () => queue.runOperation(clearReminders),
  onOpen: subscribeToTaps,
};
