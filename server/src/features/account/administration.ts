import { z } from 'zod';
import { runInTransaction, type Database } from '../../database/database.js';
import { idSchema, nameSchema } from '../../http/commonSchemas.js';
import { parseInput } from '../../http/parseInput.js';
import { emailSchema, newPasswordSchema } from '../auth/authSchemas.js';
import { hashPassword } from '../auth/passwords.js';
import { deletePasswordResetTokens } from '../auth/passwordReset.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { userUpdateSchema } from './accountSchemas.js';

const newOrganisationSchema = z.object({ name: nameSchema });

const newUserSchema = userUpdateSchema.extend({
  orgId: idSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

/** Returns the new organisation's id. */
export async function createOrganisation(db: Database, name: string): Promise<string> {
  const organisation = await db
    .insertInto('organisations')
    .values(parseInput(newOrganisationSchema, { name }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return organisation.id;
}

/** Returns the new user's id. */
export async function createUser(
  db: Database,
  input: z.input<typeof newUserSchema>,
): Promise<string> {
  const { password, ...fields } = parseInput(newUserSchema, input);
  await db
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', fields.orgId)
    .executeTakeFirstOrThrow(() => new Error(`Organisation ${fields.orgId} does not exist`));
  const user = await db
    .insertInto('users')
    .values({
      ...fields,
      hasChosenLanguage: fields.language !== undefined,
      passwordHash: await hashPassword(password),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`A user with email ${fields.email} already exists`));
  return user.id;
}

/** Ends the user's access at once. The row stays, because alerts name who acknowledged them. */
export function deactivateUser(db: Database, email: string, now: Date): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    const userId = await setDeactivatedAt(transaction, email, now);
    await revokeUserSessions(transaction, userId);
    await deletePasswordResetTokens(transaction, userId);
  });
}

export async function reactivateUser(db: Database, email: string): Promise<void> {
  await setDeactivatedAt(db, email, null);
}

async function setDeactivatedAt(db: Database, email: string, deactivatedAt: Date | null) {
  const user = await db
    .updateTable('users')
    .set({ deactivatedAt })
    .where('email', '=', parseInput(z.object({ email: emailSchema }), { email }).email)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No user has email ${email}`));
  return user.id;
}
