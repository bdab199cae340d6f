import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundSync } from '../interfaces/backgroundSync';

const TASK_NAME = 'keyfolk-sync';
/** The smallest interval that the systems accept. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundSync: BackgroundSync = {
  defineTask: (runSync) =>
    defineTask(TASK_NAME, async () =>
      (await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    ),
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
