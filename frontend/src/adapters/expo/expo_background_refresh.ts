import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundRefresh } from '../background_refresh';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

async function isAvailable(): Promise<boolean> {
  return (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;
}

export const expoBackgroundRefresh: BackgroundRefresh = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  async register() {
    if (await isAvailable()) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
    }
  },

  async unregister() {
    if (await isAvailable()) {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  },
};
