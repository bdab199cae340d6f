export const unsyncedChanges = {};
