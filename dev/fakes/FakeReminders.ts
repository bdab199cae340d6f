import type { Reminders } from '@/services/interfaces/reminders';

export class FakeReminders implements Reminders {
  permissionOutcome: 'granted' | 'denied' = 'granted';
}
