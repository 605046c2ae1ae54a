import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundSync } from '../backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test('registers the defined task with a 15-minute interval', async () => {
  await registerBackgroundSync(async () => true);

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('reports a sync that resolves to %s as result %i', async (isSuccessful, expectedResult) => {
  await registerBackgroundSync(async () => isSuccessful);

  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(expectedResult);
});
