import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import { type MailContent, renderMail } from './mailLayout.js';
import { type Mailer, mailMessageSchema } from './mailer.js';

export const SEND_MAIL_TASK = 'sendMail';

/**
 * The mail is sent only if `db` commits. While SMTP is down, graphile-worker retries with
 * exponential backoff for about three days.
 */
export async function enqueueMail(db: Database, to: string, content: MailContent): Promise<void> {
  const payload = JSON.stringify({ to, ...renderMail(content) });
  await sql`select from graphile_worker.add_job(${SEND_MAIL_TASK}, ${payload}::json)`.execute(db);
}

export function sendQueuedMail(mailer: Mailer, payload: unknown): Promise<void> {
  return mailer.sendMail(mailMessageSchema.parse(payload));
}
