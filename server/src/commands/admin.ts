import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { Command, Option } from 'commander';
import { systemClock } from '../clock.js';
import { createDatabase, type Database } from '../database/database.js';
import {
  languageSchema,
  unitsSchema,
  type UserUpdate,
} from '../features/account/accountSchemas.js';
import {
  createOrganisation,
  createUser,
  deactivateUser,
  reactivateUser,
} from '../features/account/administration.js';
import { runCommand, withPool } from './runCommand.js';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) {
    return promptPassword({ message: 'Password', mask: true });
  }
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

/** Prints the line that `action` returns. */
function runAction(action: (db: Database) => Promise<string>): Promise<void> {
  return withPool(async (pool) => console.log(await action(createDatabase(pool))));
}

const program = new Command('admin').description('Manage organisations and users');

program
  .command('create-organisation')
  .description('create an organisation and print its id')
  .requiredOption('--name <name>')
  .action(({ name }: { name: string }) => runAction((db) => createOrganisation(db, name)));

program
  .command('create-user')
  .description('create a user and print its id; the password is prompted for, or read from stdin')
  .requiredOption('--org-id <id>')
  .requiredOption('--email <email>')
  .addOption(new Option('--language <language>').choices(languageSchema.options))
  .addOption(new Option('--units <units>').choices(unitsSchema.options))
  .action((options: UserUpdate & { orgId: string; email: string }) =>
    runAction(async (db) => createUser(db, { ...options, password: await readPassword() })),
  );

program
  .command('deactivate-user')
  .description("end a user's access on every phone")
  .requiredOption('--email <email>')
  .action(({ email }: { email: string }) =>
    runAction(async (db) => {
      await deactivateUser(db, email, systemClock.now());
      return `Deactivated ${email}`;
    }),
  );

program
  .command('reactivate-user')
  .description('let a deactivated user sign in again')
  .requiredOption('--email <email>')
  .action(({ email }: { email: string }) =>
    runAction(async (db) => {
      await reactivateUser(db, email);
      return `Reactivated ${email}`;
    }),
  );

await runCommand(() => program.parseAsync());
