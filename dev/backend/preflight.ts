import { existsSync } from 'node:fs';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { listenOnLoopback } from './loopback';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** A problem on the developer's machine. Its message says what to do, so it needs no stack. */
export class SetupError extends Error {}

export function assertServerPackagesInstalled(): void {
  if (!existsSync('server/node_modules/.package-lock.json')) {
    throw new SetupError("The server's packages are missing. Run: npm ci --prefix server");
  }
}

export async function assertPortIsFree(port: number, purpose: string): Promise<void> {
  const probe = await listenOnLoopback(port).catch(() => {
    throw new SetupError(
      `Port ${port} (${purpose}) is in use. Stop the program that uses it,\n` +
        'or shift every port: npm run dev -- --port-offset 10',
    );
  });
  await probe.close();
}

async function runQuery(databaseUrl: URL, query: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(query).finally(() => client.end());
}

async function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    const name = escapeIdentifier(decodeURIComponent(databaseUrl.pathname.slice(1)));
    const maintenanceUrl = new URL(databaseUrl);
    maintenanceUrl.pathname = 'postgres';
    await runQuery(maintenanceUrl, `CREATE DATABASE ${name}`);
  }
}

export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  const advice = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/rotorvia_dev';
  if (!URL.canParse(databaseUrl)) throw new SetupError(`DATABASE_URL is not a URL: ${advice}`);
  const url = new URL(databaseUrl);
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new SetupError(
      `Cannot use PostgreSQL at ${url.host} (${cause}).\nStart PostgreSQL 15 or later, or ${advice}`,
    );
  }
}
