export interface BackgroundFetchService {
  /** Runs `task` whenever the OS wakes the backgrounded app, at most every 15 minutes. */
  scheduleTask(task: () => Promise<void>): Promise<void>;
}
