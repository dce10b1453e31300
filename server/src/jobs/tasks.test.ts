import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { START_TIME } from '../../test/support/fakeClock.js';
import { createMember } from '../../test/support/members.js';
import { createPredictiveMotor, registerPhone } from '../../test/support/monitoredMotor.js';
import { FAULT, getTimeAtHour, repeatValue } from '../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../test/support/testServer.js';
import { CRON_ITEMS } from './tasks.js';

const server = await useTestServer({ CAPTURE_RETENTION_DAYS: '5' });

async function runScheduledJobs(): Promise<void> {
  for (const { task } of CRON_ITEMS) {
    await sql`select from graphile_worker.add_job(${task})`.execute(server.db);
  }
  await server.runJobs();
}

it('schedules the offline check', async () => {
  const motor = await createPredictiveMotor(server);
  server.clock.advance({ hours: 3 });

  await runScheduledJobs();

  expect(await motor.listAlerts()).toMatchObject([{ metric: 'sensorOffline' }]);
});

it('schedules the e-mail for an unacknowledged Fault', async () => {
  const motor = await createPredictiveMotor(server);
  await motor.sendHourlyReadings([FAULT]);
  server.clock.advance({ minutes: 15 });

  await runScheduledJobs();

  const subjects = server.smtpSink.getMessagesTo(motor.member.email).map((mail) => mail.subject);
  expect(subjects).toContain('Unacknowledged fault: Tower fan 1');
});

it('schedules the deletion of captures after CAPTURE_RETENTION_DAYS', async () => {
  const motor = await createPredictiveMotor(server);
  const capture = { sampleRateHz: 12_000, rpm: 1480, waveform: repeatValue(64, 0) };
  await motor.sendReport({ capture: { ...capture, takenAt: START_TIME } });
  await motor.sendReport({ capture: { ...capture, takenAt: getTimeAtHour(1) } });

  await runScheduledJobs();

  const captures = await server.db.selectFrom('captures').select('takenAt').execute();
  expect(captures).toEqual([{ takenAt: getTimeAtHour(1) }]);
});

it('schedules the deletion of expired push messages', async () => {
  const motor = await createPredictiveMotor(server);
  const phone = await registerPhone(motor.member.api);
  await motor.setRepairMode(true);
  server.clock.advance({ days: 8 });

  await runScheduledJobs();

  expect(await phone.receiveMessages()).toEqual([]);
});

it('schedules the deletion of expired records', async () => {
  await createMember(server);
  server.clock.advance({ years: 1 });

  await runScheduledJobs();

  expect(await server.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});
