import { createHash } from 'node:crypto';
import { CamelCasePlugin, type CompiledQuery } from 'kysely';
import type pg from 'pg';
import type { Database } from './database.js';

/** `db` builds a query, and `pool` runs it prepared. */
export interface DatabaseAccess {
  db: Database;
  pool: pg.Pool;
}

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/**
 * Runs `query` outside any transaction, as a statement that PostgreSQL plans once a connection.
 * Each distinct SQL text stays prepared, so use it only for frequent queries with few variants.
 */
export async function executePreparedQuery<Row>(
  pool: pg.Pool,
  { sql, parameters, queryId }: CompiledQuery<Row>,
): Promise<Row[]> {
  const name = createHash('sha1').update(sql).digest('hex');
  const result = await pool.query({ name, text: sql, values: [...parameters] });
  const { rows } = await camelCasePlugin.transformResult({ queryId, result });
  return rows as Row[];
}
