import type { NotificationPermission, Reminder, Reminders } from '@/services/interfaces/reminders';

export class FakeReminders implements Reminders {
  permission: NotificationPermission = 'undetermined';
  /** The answer to the system prompt. */
  permissionOutcome: 'granted' | 'denied' = 'granted';
  scheduledReminders: Reminder[] = [];
  private listener: ((path: string) => void) | null = null;
  private launchPath: string | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') this.permission = this.permissionOutcome;
    return this.permission;
  }

  async scheduleReminders(reminders: Reminder[]): Promise<void> {
    this.scheduledReminders = reminders;
  }

  async clearReminders(): Promise<void> {
    this.scheduledReminders = [];
  }

  onOpen(listener: (path: string) => void): () => void {
    this.listener = listener;
    if (this.launchPath !== null) listener(this.launchPath);
    this.launchPath = null;
    return () => {
      this.listener = null;
    };
  }

  /** A tap before the app listens is kept, like one that launches the app. */
  emitTap(path: string): void {
    if (this.listener) this.listener(path);
    else this.launchPath = path;
  }
}
