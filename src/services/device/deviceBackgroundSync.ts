import type { BackgroundSync } from '../interfaces/backgroundSync';

export const deviceBackgroundSync: BackgroundSync = { defineTask: () => undefined };
