export interface PushMessage {
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}

export interface PushSender {
  sendPush: (pushToken: string, message: PushMessage) => Promise<void>;
}
