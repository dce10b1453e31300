import { type Database, runInTransaction } from '../../database/database.js';
import { enqueueMail } from '../../mail/mailQueue.js';
import { createUnacknowledgedFaultMail } from '../../mail/unacknowledgedFaultMail.js';
import { selectRecipients } from '../notifications/recipients.js';
import { ESCALATION_DELAY_MIN, selectAlerts } from './alertQueries.js';

/** Returns false if no alert is due. Another process skips the alert that this one has locked. */
async function escalateNextFault(db: Database, now: Date): Promise<boolean> {
  const alert = await selectAlerts(db)
    .select('alerts.orgId')
    .where('alerts.escalationDueAt', '<=', now)
    .limit(1)
    .forNoKeyUpdate('alerts')
    .skipLocked()
    .executeTakeFirst();
  if (!alert) {
    return false;
  }
  await db
    .updateTable('alerts')
    .set({ escalationDueAt: null })
    .where('id', '=', alert.id)
    .execute();
  for (const recipient of await selectRecipients(db, alert.orgId, 'alerts').execute()) {
    const content = createUnacknowledgedFaultMail(recipient, alert, ESCALATION_DELAY_MIN);
    await enqueueMail(db, recipient.email, content);
  }
  return true;
}

/** E-mails, once, each Fault alert that is unacknowledged after ESCALATION_DELAY_MIN. */
export async function escalateUnacknowledgedFaults(db: Database, now: Date): Promise<void> {
  let hasEscalated: boolean;
  do {
    hasEscalated = await runInTransaction(db, (transaction) => escalateNextFault(transaction, now));
  } while (hasEscalated);
}
