import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { expoBackgroundRefresh } from '@/adapters/expo/expo_background_refresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('registers the defined task with an interval in minutes', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
  expoBackgroundRefresh.defineTask(async () => {});

  await expoBackgroundRefresh.register();

  const taskName = jest.mocked(defineTask).mock.lastCall?.[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 720 });
});

it('does not register where background work is restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await expoBackgroundRefresh.register();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

it('reports a rejected task as failed', async () => {
  expoBackgroundRefresh.defineTask(() => Promise.reject(new Error('Keychain is locked')));
  const runTask = jest.mocked(defineTask).mock.lastCall?.[1];

  expect(await runTask?.({} as TaskManagerTaskBody)).toBe(BackgroundTaskResult.Failed);
});
