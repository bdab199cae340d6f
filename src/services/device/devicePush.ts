import * as Notifications from 'expo-notifications';
import type { Push } from '../interfaces/push';

function isPushTrigger(trigger: Notifications.NotificationTrigger): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

export const devicePush: Push = {
  // The request fails in a build without the Google services file or the push entitlement.
  register: () =>
    Notifications.getDevicePushTokenAsync().then(
      (token) => String(token.data),
      () => null,
    ),
  onReceive: (listener) => {
    const subscription = Notifications.addNotificationReceivedListener(
      ({ request: { trigger, content } }) => {
        if (isPushTrigger(trigger)) listener({ title: content.title ?? '', body: content.body ?? '' });
      },
    );
    return () => subscription.remove();
  },
};
