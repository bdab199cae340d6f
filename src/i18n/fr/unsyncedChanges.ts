import type { unsyncedChanges as english } from '../en/unsyncedChanges';

export const unsyncedChanges: typeof english = {};
