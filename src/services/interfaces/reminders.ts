export type Reminders = object;
