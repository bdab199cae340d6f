import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { deviceBackgroundSync } from '@/services/device/deviceBackgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

it.each([
  [true, 'success'],
  [false, 'failed'],
])('reports the sync result %s to the system as %s', async (hasSucceeded, expectedResult) => {
  deviceBackgroundSync.defineTask(async () => hasSucceeded);
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(expectedResult);
});

it('registers the defined task with an interval of 15 minutes', async () => {
  deviceBackgroundSync.defineTask(async () => true);
  const [taskName] = defineTask.mock.lastCall;

  await deviceBackgroundSync.registerTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
