import { execFileSync } from 'node:child_process';
import { createMigratedDatabase } from '../test/support/temporaryDatabase.js';

const OUTPUT_PATH = 'src/database/generatedSchema.ts';

const database = await createMigratedDatabase();
try {
  execFileSync(
    'kysely-codegen',
    ['--camel-case', '--include-pattern=public.*', `--out-file=${OUTPUT_PATH}`],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL: database.url } },
  );
} finally {
  await database.drop();
}
