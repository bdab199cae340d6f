export interface PushNotification {
  title: string;
  body: string;
}

export interface Push {
  /**
   * Returns the device token, or null when the phone cannot get one. Call it once notifications are allowed.
   * It can stay pending for as long as the phone is offline.
   */
  register: () => Promise<string | null>;
  /** Calls `listener` for each push received in the foreground. Returns the unsubscribe function. */
  onReceive: (listener: (notification: PushNotification) => void) => () => void;
}
