import type { Database } from '../../database/database.js';
import type { NotificationToggles } from './notificationSchemas.js';

/** Selects the active members of an organisation who have not turned `toggle` off. */
export function selectRecipients(db: Database, orgId: string, toggle: keyof NotificationToggles) {
  return db
    .selectFrom('users')
    .leftJoin('notificationPrefs', 'notificationPrefs.userId', 'users.id')
    .select(['users.email', 'users.language', 'users.units'])
    .where('users.orgId', '=', orgId)
    .where('users.deactivatedAt', 'is', null)
    .where(`notificationPrefs.${toggle}`, 'is not', false);
}
