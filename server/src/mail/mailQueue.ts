import { addMinutes, subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import { type MailContent, renderMail } from './mailLayout.js';
import { type Mailer, mailMessageSchema } from './mailer.js';

export const SEND_MAIL_TASK = 'sendMail';

/** Far longer than the SMTP timeouts, so a job that is still locked has lost its process. */
export const MAIL_LOCK_TIMEOUT_MIN = 2;
export const MAX_RETRY_DELAY_MIN = 5;
const RETRY_PERIOD_DAYS = 3;
const MAX_ATTEMPT_COUNT = (RETRY_PERIOD_DAYS * minutesInDay) / MAX_RETRY_DELAY_MIN;
/** Scheduled jobs have priority 0 and run first, so an SMTP outage cannot delay their alerts. */
const MAIL_PRIORITY = 1;

/** The mail is sent only if `db` commits. It is retried while SMTP is down. */
export async function enqueueMail(db: Database, to: string, content: MailContent): Promise<void> {
  const payload = JSON.stringify({ to, ...renderMail(content) });
  await sql`
    select from graphile_worker.add_job(
      ${SEND_MAIL_TASK}, ${payload}::json,
      max_attempts => ${MAX_ATTEMPT_COUNT}, priority => ${MAIL_PRIORITY})
  `.execute(db);
}

export function sendQueuedMail(mailer: Mailer, payload: unknown): Promise<void> {
  return mailer.sendMail(mailMessageSchema.parse(payload));
}

/**
 * Shortens two delays of graphile-worker that are not configurable, and too long for a Fault
 * e-mail: a killed process keeps its jobs locked for 4 hours, and the backoff grows to 6 hours.
 */
export async function rescheduleDelayedMail(db: Database, systemTime: Date): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where task_identifier = ${SEND_MAIL_TASK}
        and locked_at < ${subMinutes(systemTime, MAIL_LOCK_TIMEOUT_MIN)}))
  `.execute(db);

  const latestRetryAt = addMinutes(systemTime, MAX_RETRY_DELAY_MIN);
  await sql`
    select from graphile_worker.reschedule_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = ${SEND_MAIL_TASK} and run_at > ${latestRetryAt}), ${latestRetryAt})
  `.execute(db);
}
