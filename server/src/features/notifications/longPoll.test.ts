import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLearningMotor, registerPhone } from '../../../test/support/monitoredMotor.js';
import { spawnServerProcess } from '../../../test/support/serverProcess.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { createPushListener, PUSH_CHANNEL } from './pushListener.js';

const WAIT_OPTIONS = { timeout: 20_000 };

const server = await useTestServer();

async function listListenerProcessIds(): Promise<number[]> {
  const { rows } = await sql<{ pid: number }>`
    select pid from pg_stat_activity
    where datname = current_database() and state = 'idle' and query = ${`listen ${PUSH_CHANNEL}`}
  `.execute(server.db);
  return rows.map((row) => row.pid);
}

/** Opens a poll on another server process, and resolves once that process listens. */
async function openPollOnOtherProcess() {
  server.clock.set(new Date());
  const motor = await createLearningMotor(server);
  const phone = await registerPhone(motor.member.api);
  const otherProcess = await spawnServerProcess(server.environment);
  const messages = phone.receiveMessages({ waitSeconds: 25 }, otherProcess.api);
  await vi.waitUntil(async () => (await listListenerProcessIds()).length === 1, WAIT_OPTIONS);
  return { motor, otherProcess, messages };
}

it('delivers a message that another server process caused', async () => {
  const { motor, messages } = await openPollOnOtherProcess();

  await motor.setRepairMode(true);

  expect(await messages).toMatchObject([{ kind: 'repair', motorId: motor.id }]);
});

it('delivers a message that was caused while the LISTEN connection was down', async () => {
  const { motor, messages } = await openPollOnOtherProcess();
  const [processId] = await listListenerProcessIds();
  await sql`select pg_terminate_backend(${processId}, ${WAIT_OPTIONS.timeout})`.execute(server.db);

  await motor.setRepairMode(true);

  expect(await messages).toMatchObject([{ kind: 'repair' }]);
});

it('answers an open poll when the server shuts down', async () => {
  const { otherProcess, messages } = await openPollOnOtherProcess();

  const exitCode = await otherProcess.sendSignal('SIGTERM');

  expect({ exitCode, messages: await messages }).toEqual({ exitCode: 0, messages: [] });
});

it('keeps reconnecting while the database refuses connections', async () => {
  const lateDatabaseUrl = `${server.environment.DATABASE_URL}_late`;
  const lateDatabase = sql.id(new URL(lateDatabaseUrl).pathname.slice(1));
  const listener = createPushListener(lateDatabaseUrl, server.services.logger);
  onTestFinished(async () => {
    await listener.close();
    await sql`drop database if exists ${lateDatabase} with (force)`.execute(server.db);
  });
  const wakeUp = listener.waitForMessages('organisation', new AbortController().signal);
  await vi.waitUntil(
    () => server.logLines.join().includes('LISTEN connection failed'),
    WAIT_OPTIONS,
  );

  await sql`create database ${lateDatabase} template template0`.execute(server.db);

  expect(await wakeUp).toBe(true);
});
