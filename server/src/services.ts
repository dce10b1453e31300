import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import { createDatabase, type Database } from './database/database.js';
import { createPushListener, type PushListener } from './features/notifications/pushListener.js';
import type { Mailer } from './mail/mailer.js';

/** What an entry point hands in. It keeps ownership of `pool`, and ends it. */
interface ServerDependencies {
  config: Config;
  pool: pg.Pool;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

/** What routes and jobs depend on. */
export interface Services extends ServerDependencies {
  db: Database;
  pushListener: PushListener;
}

export function createServices(dependencies: ServerDependencies): Services {
  const { config, pool, logger } = dependencies;
  return {
    ...dependencies,
    db: createDatabase(pool),
    pushListener: createPushListener(config.databaseUrl, logger),
  };
}
