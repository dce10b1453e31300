import type { Config } from '../../config.js';
import type { Database } from '../../database/database.js';
import type { User, UserUpdate } from './accountSchemas.js';

export async function getUser(db: Database, userId: string, config: Config): Promise<User> {
  const user = await db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['users.id', 'email', 'orgId', 'organisations.name as organisationName'])
    .select(['units', 'language', 'firstCommissionEmailSent'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, webAppUrl: config.webAppUrl };
}

export async function updateUser(db: Database, userId: string, update: UserUpdate): Promise<void> {
  if (Object.keys(update).length > 0) {
    await db
      .updateTable('users')
      .set({ ...update, ...(update.language && { hasChosenLanguage: true }) })
      .where('id', '=', userId)
      .execute();
  }
}

export function findActiveUserByEmail(db: Database, email: string) {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'language', 'passwordHash'])
    .where('email', '=', email)
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
}
