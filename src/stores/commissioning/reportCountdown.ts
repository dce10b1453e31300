import { MS_PER_SECOND } from '../../models/time';
import { sleep } from '../../services/sleep';
import { throwIfAborted } from './throwIfAborted';

export const REPORT_TIMEOUT_SECONDS = 90;
/** A phone normally needs a few seconds to return to its own network. */
const INTERNET_LATE_AFTER_MS = 10_000;
const POLL_INTERVAL_MS = 1_000;

/** `reported`: the sensor has reported with the key of the latest provisioning. */
export type ReportStatus = 'reported' | 'pending' | 'server_unreachable';

export interface CountdownProgress {
  step: 'reconnecting' | 'waiting';
  secondsLeft: number;
  isInternetLate: boolean;
}

/**
 * Polls the server until the sensor has reported (true) or the timeout has elapsed (false).
 * Only the time between two consecutive answered polls counts, so an outage pauses the countdown.
 * A poll is timed at its start: an answer delivered after the app was suspended is out of date.
 */
export async function waitForReport(
  getReportStatus: () => Promise<ReportStatus>,
  onProgress: (progress: CountdownProgress) => void,
  signal: AbortSignal,
): Promise<boolean> {
  let remainingMs = REPORT_TIMEOUT_SECONDS * MS_PER_SECOND;
  let lastAnsweredPollAt = Date.now();
  let wasReachable = false;

  while (true) {
    const pollAt = Date.now();
    const pollInterval = sleep(POLL_INTERVAL_MS, signal);
    const status = await getReportStatus();
    if (status === 'reported') {
      return true;
    }

    const isReachable = status === 'pending';
    if (isReachable) {
      remainingMs -= wasReachable ? pollAt - lastAnsweredPollAt : 0;
      lastAnsweredPollAt = pollAt;
    }
    wasReachable = isReachable;
    if (remainingMs <= 0) {
      return false;
    }

    onProgress({
      step: isReachable ? 'waiting' : 'reconnecting',
      secondsLeft: Math.round(remainingMs / MS_PER_SECOND),
      isInternetLate: !isReachable && Date.now() - lastAnsweredPollAt >= INTERNET_LATE_AFTER_MS,
    });
    await pollInterval;
    throwIfAborted(signal);
  }
}
