import type { CronItem } from 'graphile-worker';
import { escalateUnacknowledgedFaults } from '../features/alerts/faultEscalation.js';
import { deleteExpiredCaptures } from '../features/captures/captureQueries.js';
import { raiseOfflineAlerts } from '../features/health/offlineCheck.js';
import { deleteExpiredPushMessages } from '../features/notifications/pushQueue.js';
import { rescheduleDelayedMail, SEND_MAIL_TASK, sendQueuedMail } from '../mail/mailQueue.js';
import type { Services } from '../services.js';
import { deleteExpiredRecords } from './expiredRecords.js';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';

export const CRON_ITEMS = [
  createCronItem('raiseOfflineAlerts', EVERY_MINUTE),
  createCronItem('escalateUnacknowledgedFaults', EVERY_MINUTE),
  createCronItem('rescheduleDelayedMail', EVERY_MINUTE),
  createCronItem('deleteExpiredCaptures', EVERY_HOUR),
  createCronItem('deleteExpiredPushMessages', EVERY_HOUR),
  createCronItem('deleteExpiredRecords', EVERY_HOUR),
];

/** Returns the handler of every queued or scheduled job, by task name. */
export function createTasks({ db, clock, config, mailer }: Services) {
  return {
    [SEND_MAIL_TASK]: (payload: unknown) => sendQueuedMail(mailer, payload),
    // The job queue runs on the system clock, not on domain time.
    rescheduleDelayedMail: () => rescheduleDelayedMail(db, new Date()),
    raiseOfflineAlerts: () => raiseOfflineAlerts(db, clock.now()),
    escalateUnacknowledgedFaults: () => escalateUnacknowledgedFaults(db, clock.now()),
    deleteExpiredCaptures: () =>
      deleteExpiredCaptures(db, config.captureRetentionDays, clock.now()),
    deleteExpiredPushMessages: () => deleteExpiredPushMessages(db, clock.now()),
    deleteExpiredRecords: () => deleteExpiredRecords(db, clock.now()),
  };
}

/** The next run repeats the work of a failed or missed one, so none is retried. */
function createCronItem(task: keyof ReturnType<typeof createTasks>, match: string): CronItem {
  return { task, match, options: { maxAttempts: 1, backfillPeriod: 0 } };
}
