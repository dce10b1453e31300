import type { BackgroundFetchService } from '../../src/services/interfaces/backgroundFetch';

export interface FakeBackgroundFetch extends BackgroundFetchService {
  /** Runs the scheduled task once, as the OS does when it wakes the app. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundFetch(): FakeBackgroundFetch {
  let scheduledTask: (() => Promise<void>) | undefined;
  return {
    async scheduleTask(task) {
      scheduledTask = task;
    },
    async runTask() {
      if (scheduledTask === undefined) {
        throw new Error('runTask was called before the app called scheduleTask');
      }
      await scheduledTask();
    },
  };
}
