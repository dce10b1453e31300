import type pg from 'pg';
import { parseDatabaseUrl } from '../config.js';
import { createPool } from '../database/database.js';
import { createLogger } from '../logger.js';

const COMMAND_POOL_SIZE = 2;

/** Reports a failure as a message and exit code 1, without a stack trace. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

export async function withPool(callback: (pool: pg.Pool) => Promise<void>): Promise<void> {
  const pool = createPool(parseDatabaseUrl(process.env), COMMAND_POOL_SIZE, createLogger('error'));
  try {
    await callback(pool);
  } finally {
    await pool.end();
  }
}

function describeError(error: unknown): string {
  // A host name with several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
