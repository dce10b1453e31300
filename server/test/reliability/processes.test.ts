import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import type { AlertPage } from '../../src/features/alerts/alertSchemas.js';
import { generateSecret } from '../../src/secrets.js';
import { getSuccessBody, type ApiClient } from '../support/apiClient.js';
import { sendReadings } from '../support/assets.js';
import { createMember, type Member } from '../support/members.js';
import { spawnServerProcess } from '../support/serverProcess.js';
import { holdTableLock } from '../support/tableLock.js';
import { useTestServer } from '../support/testServer.js';
import { createLearnedMotor, LEARNING_HOURS, listHourlyTimes } from './populatedOrganisation.js';

const server = await useTestServer();

/** With a baseline of 2 mm/s, this raises one warning and then one fault. */
const DEGRADING_RMS_MM_S = [2, 2, 2, 2, 2, 2, 3.5, 3.5, 3.5, 3.5, 6, 6, 6, 6, 6, 6];
const MOTOR_COUNT = 4;

/** The spawned processes use the system clock, so the history must lie in its past. */
async function createLearnedMotors(member: Member) {
  const motors = [];
  for (let index = 0; index < MOTOR_COUNT; index += 1) {
    server.clock.set(subDays(new Date(), LEARNING_HOURS / 24 + 1));
    motors.push(await createLearnedMotor(server, member));
  }
  await server.db.updateTable('sensors').set({ lastReportAt: new Date() }).execute();
  return motors;
}

/** Like a sensor behind a load balancer: resends each unacknowledged report to the other process. */
async function reportDegradation(sensorKey: string, primary: ApiClient, fallback: ApiClient) {
  const times = listHourlyTimes(server.clock.now(), DEGRADING_RMS_MM_S.length);
  let retryCount = 0;
  for (const [index, takenAt] of times.entries()) {
    const send = (api: ApiClient) =>
      getSuccessBody(
        sendReadings({ api }, sensorKey, [{ takenAt, vibRmsMmS: DEGRADING_RMS_MM_S[index] }]),
      );
    await send(primary).catch(() => {
      retryCount += 1;
      return send(fallback);
    });
  }
  return retryCount;
}

async function getMotorOutcome({ api }: Member, motorId: string) {
  const readings = await server.db
    .selectFrom('readings')
    .select('vibRmsMmS')
    .where('motorId', '=', motorId)
    .where('takenAt', '>', server.clock.now())
    .orderBy('takenAt')
    .execute();
  const { items } = await getSuccessBody(api.get<AlertPage>('/alerts'));
  return {
    rmsValues: readings.map(({ vibRmsMmS }) => vibRmsMmS),
    severities: items.filter((alert) => alert.motorId === motorId).map(({ severity }) => severity),
  };
}

async function arrangeTwoProcesses() {
  server.clock.set(new Date());
  const member = await createMember(server);
  const [first, second] = await Promise.all([
    spawnServerProcess(server.environment),
    spawnServerProcess(server.environment),
  ]);
  const motors = await createLearnedMotors(member);
  const getOutcomes = () =>
    Promise.all(motors.map(({ motorId }) => getMotorOutcome(member, motorId)));
  return { first, second, motors, getOutcomes };
}

describe('two processes on one database', () => {
  const expectedOutcomes = Array(MOTOR_COUNT).fill({
    rmsValues: DEGRADING_RMS_MM_S,
    severities: ['fault', 'warning'],
  });

  it('store each reading and raise each alert once when one is killed in a transaction', async () => {
    const { first, second, motors, getOutcomes } = await arrangeTwoProcesses();
    // The first process acknowledges the healthy readings, and is killed as it writes a warning.
    const lock = await holdTableLock(server, 'alerts');
    const retryCounts = Promise.all(
      motors.map(({ sensorKey }) => reportDegradation(sensorKey, first.api, second.api)),
    );
    await lock.waitForBlockedQuery();

    await first.sendSignal('SIGKILL');
    await lock.release();

    expect(await retryCounts).not.toContain(0);
    expect(await getOutcomes()).toEqual(expectedOutcomes);
  });

  it('store each reading and raise each alert once when both receive every report', async () => {
    const { first, second, motors, getOutcomes } = await arrangeTwoProcesses();

    await Promise.all(
      motors.flatMap(({ sensorKey }) =>
        [first, second].map(({ api }) => reportDegradation(sensorKey, api, api)),
      ),
    );

    expect(await getOutcomes()).toEqual(expectedOutcomes);
  });
});

describe('on SIGTERM, the server', () => {
  it('finishes a write that is in progress, and exits with code 0', async () => {
    const { api, sendSignal } = await spawnServerProcess(server.environment);
    const member = await createMember({ db: server.db, api });
    const lock = await holdTableLock(server, 'hierarchy_nodes');
    const write = member.api.post('/hierarchy/plant', { name: 'Plant A' });
    await lock.waitForBlockedQuery();

    const exitCode = sendSignal('SIGTERM');
    await expect.poll(() => api.get('/health').catch(() => 'refused')).toBe('refused');
    await lock.release();

    expect((await write).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('answers an open long poll, and exits with code 0', async () => {
    const { api, sendSignal } = await spawnServerProcess(server.environment);
    const member = await createMember({ db: server.db, api });
    const pushToken = generateSecret();
    await member.api.patch('/me/notification-prefs', { pushToken });
    const poll = api
      .withToken(pushToken)
      .post('/push-messages/receive', { acknowledgedIds: [], waitSeconds: 25 });
    await expect.poll(countPushListeners).toBe(1);

    expect(await sendSignal('SIGTERM')).toBe(0);
    expect(await poll).toMatchObject({ status: 200, body: { messages: [] } });
  });
});

async function countPushListeners() {
  const { rowCount } = await server.services.pool.query(
    "select from pg_stat_activity where datname = current_database() and query = 'listen push_messages'",
  );
  return rowCount;
}
