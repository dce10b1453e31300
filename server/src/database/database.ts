import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDeadlock } from './databaseErrors.js';
import type { DB } from './generatedSchema.js';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

/** The pool or a transaction. */
export type Database = Kysely<DB>;

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Releases the locks of a process that froze or lost its network in a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An unhandled error event would end the process. The pool replaces the broken client.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection lost'));
  });
  return pool;
}

/** The caller keeps ownership of `pool`, and ends it. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `callback` again if PostgreSQL aborts the transaction to resolve a deadlock. */
export async function runInTransaction<Result>(
  db: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await db.transaction().execute(callback);
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    }
  }
}
