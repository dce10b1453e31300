import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './testServer.js';

const BLOCKED_QUERY_TIMEOUT_MS = 30_000;

/** Blocks every query on `table`, so that a test can act while a request is in progress. */
export async function holdTableLock({ services: { pool } }: TestServer, table: string) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${table}`);

  async function assertQueryIsBlocked() {
    const { rowCount } = await client.query(
      `select from pg_locks where relation = $1::regclass and not granted
       and database = (select oid from pg_database where datname = current_database())`,
      [table],
    );
    if (rowCount === 0) {
      throw new Error(`No query waits for table ${table}`);
    }
  }

  return {
    waitForBlockedQuery: () => vi.waitFor(assertQueryIsBlocked, BLOCKED_QUERY_TIMEOUT_MS),
    release: () => client.query('rollback'),
  };
}
