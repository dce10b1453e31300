import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetchService } from '../interfaces/backgroundFetch';

/** The shortest interval that either OS allows. */
const FETCH_INTERVAL_MINUTES = 15;

/** The OS wakes an app less often, or kills it, if a task is left unfinished. */
async function runTask(taskId: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch {
    // The phone is offline or the keychain is locked. The next wake-up runs the task again.
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const nativeBackgroundFetch: BackgroundFetchService = {
  async scheduleTask(task) {
    try {
      // Each call replaces the callbacks of the previous one.
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        (taskId) => runTask(taskId, task),
        (taskId) => BackgroundFetch.finish(taskId),
      );
    } catch {
      // Background App Refresh is off on iOS. Messages then arrive when the app next opens.
    }
  },
};

/** Android runs `task` instead of the scheduled one once the app has been closed. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
    if (hasTimedOut) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}
