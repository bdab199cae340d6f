import type { Reminders } from '../interfaces/reminders';

export const deviceReminders: Reminders = {};
