/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  deliverAt: Date;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}

export interface Reminders {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Replaces every scheduled reminder. iOS keeps at most 64. */
  scheduleReminders: (reminders: Reminder[]) => Promise<void>;
  /** Cancels the scheduled reminders, and removes the delivered ones from the screen. */
  clearReminders: () => Promise<void>;
  /**
   * Calls `listener` with the route of each tapped notification, local or push, including one that launched
   * the app. Returns the unsubscribe function.
   */
  onOpen: (listener: (path: string) => void) => () => void;
}
