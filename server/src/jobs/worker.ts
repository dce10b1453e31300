import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Services } from '../services.js';
import { createTasks, CRON_ITEMS } from './tasks.js';

const CONCURRENCY = 2;
const RESTART_DELAY_MS = 2000;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/**
 * Runs queued and scheduled jobs. With several processes, each job runs in one of them. `stop`
 * resolves when the jobs in progress have finished.
 */
export function startWorker(services: Services) {
  const controller = new AbortController();
  const finished = runUntilAborted(services, controller.signal);
  return {
    stop(): Promise<void> {
      controller.abort();
      return finished;
    },
  };
}

/** A runner stops by itself on some database errors, such as failing to record a job's result. */
async function runUntilAborted(services: Services, signal: AbortSignal) {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(services);
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) {
        await runner.stop();
      }
    } catch (error) {
      services.logger.error({ err: error }, 'Job runner failed');
    }
    await Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), aborted]);
  }
}

function startRunner(services: Services): Promise<Runner> {
  const { pool, logger } = services;
  return run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // The metadata of an entry is dropped: it includes the job's payload, which can hold a secret.
    logger: new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message)),
    parsedCronItems: parseCronItems(CRON_ITEMS),
    taskList: createTasks(services),
  });
}
