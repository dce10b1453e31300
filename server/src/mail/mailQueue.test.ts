import { addHours, addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember } from '../../test/support/members.js';
import { spawnServerProcess } from '../../test/support/serverProcess.js';
import { startUnresponsiveSmtpServer } from '../../test/support/smtpSink.js';
import { useTestServer } from '../../test/support/testServer.js';
import {
  MAIL_LOCK_TIMEOUT_MIN,
  MAX_RETRY_DELAY_MIN,
  rescheduleDelayedMail,
  SEND_MAIL_TASK,
} from './mailQueue.js';

const server = await useTestServer();

/** Returns the recipient. The queue is emptied when the test ends. */
async function enqueueTestMail(): Promise<string> {
  const { email } = await createMember(server);
  await server.api.post('/auth/forgot', { email });
  onTestFinished(async () => {
    await rescheduleDelayedMail(server.db, addHours(new Date(), 1));
    await server.runJobs();
  });
  return email;
}

/** Starts a process that takes the queued mail, and resolves while it waits for SMTP. */
async function spawnSendingProcess() {
  const smtpServer = await startUnresponsiveSmtpServer();
  const child = await spawnServerProcess({ ...server.environment, SMTP_URL: smtpServer.url });
  await smtpServer.connected;
  return child;
}

async function listMailJobs() {
  const { rows } = await sql<{ runAt: Date; isLocked: boolean }>`
    select run_at, locked_at is not null as is_locked from graphile_worker.jobs
    where task_identifier = ${SEND_MAIL_TASK}
  `.execute(server.db);
  return rows;
}

describe('rescheduleDelayedMail', () => {
  it('releases the mail of a killed process after the lock timeout', async () => {
    const email = await enqueueTestMail();
    await (await spawnSendingProcess()).sendSignal('SIGKILL');

    await rescheduleDelayedMail(server.db, addMinutes(new Date(), MAIL_LOCK_TIMEOUT_MIN));

    await server.runJobs();
    expect(server.smtpSink.getMessagesTo(email)).toHaveLength(1);
  });

  it('keeps the lock of a mail that is being sent', async () => {
    await enqueueTestMail();
    await spawnSendingProcess();

    await rescheduleDelayedMail(server.db, new Date());

    expect(await listMailJobs()).toMatchObject([{ isLocked: true }]);
  });

  it.each([
    { delayMin: 360, expectedDelayMin: MAX_RETRY_DELAY_MIN },
    { delayMin: 1, expectedDelayMin: 1 },
  ])(
    'turns a retry delay of $delayMin minutes into $expectedDelayMin',
    async ({ delayMin, expectedDelayMin }) => {
      const now = new Date();
      await enqueueTestMail();
      await sql`
        select from graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs), ${addMinutes(now, delayMin)})
      `.execute(server.db);

      await rescheduleDelayedMail(server.db, now);

      expect(await listMailJobs()).toMatchObject([{ runAt: addMinutes(now, expectedDelayMin) }]);
    },
  );
});
