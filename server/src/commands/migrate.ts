import { migrateDatabase } from '../database/migrate.js';
import { runCommand, withPool } from './runCommand.js';

await runCommand(() =>
  withPool(async (pool) => {
    const names = await migrateDatabase(pool);
    console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
  }),
);
