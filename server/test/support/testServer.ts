import { Logger, runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { createPool } from '../../src/database/database.js';
import { createApp } from '../../src/http/app.js';
import { listen } from '../../src/http/listen.js';
import { createTasks } from '../../src/jobs/tasks.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import { createServices } from '../../src/services.js';
import { createApiClient } from './apiClient.js';
import { createFakeClock, START_TIME } from './fakeClock.js';
import { startSmtpSink } from './smtpSink.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';
import { createTestEnvironment } from './testEnvironment.js';

const JOB_RELEASE_TIMEOUT_MS = 30_000;

export type TestServer = Awaited<ReturnType<typeof useTestServer>>;

/**
 * Call at the top of a test file. Starts the real app on loopback, with its own database, an SMTP
 * sink and a clock that each test finds at `START_TIME`. Queued jobs wait for `runJobs`.
 */
export async function useTestServer(environmentOverrides: Record<string, string> = {}) {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const smtpSink = await startSmtpSink();
  const environment = {
    ...createTestEnvironment(database.url, smtpSink.url),
    ...environmentOverrides,
  };
  const config = parseConfig(environment);
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  const clock = createFakeClock();
  const mailer = createSmtpMailer(config);
  const services = createServices({ config, pool, clock, mailer, logger });
  const httpServer = await listen(createApp(services), config.host, config.port);
  const url = `http://${config.host}:${httpServer.port}`;

  beforeEach(() => clock.set(START_TIME));
  afterAll(async () => {
    await Promise.all([httpServer.close(), services.pushListener.close(), smtpSink.close()]);
    await pool.end();
    await database.drop();
  });

  /** Runs every queued job once, including those that wait for a retry. */
  async function runJobs(): Promise<void> {
    await pool.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
    );
    await runOnce({
      pgPool: pool,
      taskList: createTasks(services),
      noHandleSignals: true,
      logger: new Logger(() => () => {}),
    });
    // runOnce resolves before it has recorded each job's result.
    await vi.waitUntil(async () => (await countLockedJobs()) === 0, JOB_RELEASE_TIMEOUT_MS);
  }

  async function countLockedJobs() {
    const query = 'select from graphile_worker.jobs where locked_at is not null';
    return (await pool.query(query)).rowCount;
  }

  const { db } = services;
  const api = createApiClient(url);
  return { url, api, db, clock, services, environment, smtpSink, logLines, runJobs };
}
