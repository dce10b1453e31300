import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import { createDatabase } from './database.js';
import * as accounts from './migrations/001_accounts.js';
import * as assets from './migrations/002_assets.js';
import * as monitoring from './migrations/003_monitoring.js';

const MIGRATIONS = {
  '001_accounts': accounts,
  '002_assets': assets,
  '003_monitoring': monitoring,
};

/** Applies the pending migrations and returns their names. Concurrent calls are serialised. */
export async function migrateDatabase(pool: pg.Pool): Promise<string[]> {
  await runWorkerMigrations({ pgPool: pool });
  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error !== undefined) {
    throw new Error('Database migration failed', { cause: error });
  }
  return results.map((result) => result.migrationName);
}

export async function assertDatabaseMigrated(pool: pg.Pool): Promise<void> {
  const migrations = await createMigrator(pool).getMigrations();
  const pendingNames = migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`);
  }
}

function createMigrator(pool: pg.Pool): Migrator {
  return new Migrator({
    db: createDatabase(pool).withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}
