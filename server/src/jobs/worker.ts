import { Logger, parseCronItems, run, type CronItem, type Runner } from 'graphile-worker';
import type { Services } from '../services.js';
import { deleteExpiredRecords } from './expiredRecords.js';
import { createMonitoringTasks, MONITORING_CRON_ITEMS } from './monitoringJobs.js';

const CONCURRENCY = 2;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export const CRON_ITEMS: CronItem[] = [
  ...MONITORING_CRON_ITEMS,
  {
    task: 'deleteExpiredRecords',
    match: '47 * * * *',
    options: { maxAttempts: 1, backfillPeriod: 0 },
  },
];

/** Runs queued and scheduled jobs. With several processes, each job runs in one of them. */
export function startWorker(services: Services, cronItems = CRON_ITEMS): Promise<Runner> {
  const { pool, db, clock, logger } = services;
  return run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // The metadata of an entry is dropped: it includes the job's payload, which can hold a secret.
    logger: new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message)),
    parsedCronItems: parseCronItems(cronItems),
    taskList: {
      ...createMonitoringTasks(services),
      deleteExpiredRecords: () => deleteExpiredRecords(db, clock.now()),
    },
  });
}
