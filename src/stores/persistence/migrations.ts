import type { MigrationManifest } from 'redux-persist';

/** Raise this when the shape of a persisted slice changes, and add its migration below. */
export const PERSISTED_STATE_VERSION = 1;

/** Migrations by slice name, then by the version that they produce. */
export const MIGRATIONS: Record<string, MigrationManifest | undefined> = {};
