import type { CronItem, TaskList } from 'graphile-worker';
import { escalateUnacknowledgedFaults } from '../features/alerts/faultEscalation.js';
import { deleteExpiredCaptures } from '../features/captures/captureQueries.js';
import { raiseOfflineAlerts } from '../features/health/offlineCheck.js';
import { deleteExpiredPushMessages } from '../features/notifications/pushQueue.js';
import { SEND_MAIL_TASK, sendQueuedMail } from '../mail/mailQueue.js';
import type { Services } from '../services.js';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';

/** The next run repeats the work of a failed one, so none is retried. */
const CRON_OPTIONS = { maxAttempts: 1, backfillPeriod: 0 };

export const MONITORING_CRON_ITEMS: CronItem[] = [
  { task: 'raiseOfflineAlerts', match: EVERY_MINUTE, options: CRON_OPTIONS },
  { task: 'escalateUnacknowledgedFaults', match: EVERY_MINUTE, options: CRON_OPTIONS },
  { task: 'deleteExpiredCaptures', match: EVERY_HOUR, options: CRON_OPTIONS },
  { task: 'deleteExpiredPushMessages', match: EVERY_HOUR, options: CRON_OPTIONS },
];

export function createMonitoringTasks({ db, clock, config, mailer }: Services): TaskList {
  return {
    [SEND_MAIL_TASK]: (payload) => sendQueuedMail(mailer, payload),
    raiseOfflineAlerts: () => raiseOfflineAlerts(db, clock.now()),
    escalateUnacknowledgedFaults: () => escalateUnacknowledgedFaults(db, clock.now()),
    deleteExpiredCaptures: () =>
      deleteExpiredCaptures(db, config.captureRetentionDays, clock.now()),
    deleteExpiredPushMessages: () => deleteExpiredPushMessages(db, clock.now()),
  };
}
