import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createPool } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';

const MAINTENANCE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Creates a uniquely named database on the server at `DATABASE_URL`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `rotorvia_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${name} template ${templateName}`);
  const url = new URL(MAINTENANCE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => runMaintenanceQuery(`drop database if exists ${name} with (force)`),
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, 2, createLogger('silent'));
  try {
    await migrateDatabase(pool);
  } catch (error) {
    await database.drop();
    throw error;
  } finally {
    await pool.end();
  }
  return database;
}

async function runMaintenanceQuery(query: string): Promise<void> {
  const url = new URL(MAINTENANCE_URL);
  url.pathname = 'postgres';
  const client = new pg.Client({ connectionString: url.href });
  await client.connect();
  try {
    await client.query(query);
  } finally {
    await client.end();
  }
}
