import { randomUUID } from 'node:crypto';
import type { AlertPage } from '../../src/features/alerts/alertSchemas.js';
import type { MotorDetail } from '../../src/features/motors/motorSchemas.js';
import type { PushMessage } from '../../src/features/notifications/notificationSchemas.js';
import type { Reading } from '../../src/features/readings/readingSchemas.js';
import type { SensorReportResult } from '../../src/features/reports/reportSchemas.js';
import { type ApiClient, getSuccessBody } from './apiClient.js';
import { createMountedMotor, getMotor } from './assets.js';
import { createMember, type Member } from './members.js';
import {
  buildHourlyReadings,
  LEARNING_READING_COUNT,
  NORMAL,
  type ReadingFields,
  repeatValue,
} from './monitoringBuilders.js';
import type { TestServer } from './testServer.js';

interface MotorOptions {
  member?: Member;
  name?: string;
}

export type TestMotor = Awaited<ReturnType<typeof createLearningMotor>>;

/** Creates a motor in Quick Learning, with the requests of its sensor and of a member. */
export async function createLearningMotor(server: TestServer, options: MotorOptions = {}) {
  const member = options.member ?? (await createMember(server));
  const { motorId, serial, sensorKey } = await createMountedMotor(member, {
    name: options.name ?? 'Tower fan 1',
  });
  const path = `/motors/${motorId}`;

  function sendReport(fields: object = {}) {
    const report = { wifiSsid: 'Plant-IoT', rssiDbm: -58, batteryPct: 97, readings: [], ...fields };
    return server.api.withToken(sensorKey).post<SensorReportResult>('/sensor-reports', report);
  }

  /** Advances the clock by one hour for each reading, then sends them in one report. */
  function sendHourlyReadings(fieldsList: ReadingFields[]) {
    const readings = buildHourlyReadings(server.clock.now(), fieldsList);
    server.clock.advance({ hours: readings.length });
    return getSuccessBody(sendReport({ readings }));
  }

  return {
    id: motorId,
    serial,
    sensorKey,
    member,
    sendReport,
    sendHourlyReadings,
    getDetail: () => getMotor(member, motorId),
    listAlerts: async () => (await getSuccessBody(member.api.get<AlertPage>('/alerts'))).items,
    listReadings: (days = 1) =>
      getSuccessBody(member.api.get<Reading[]>(`${path}/readings?days=${days}`)),
    setRepairMode: (enabled: boolean) =>
      member.api.post<MotorDetail>(`${path}/repair`, { enabled }),
    startRelearning: () => member.api.post<MotorDetail>(`${path}/relearn`),
  };
}

/** Creates a Fully Predictive motor that has learned `buildMode()`, and advances the clock. */
export async function createPredictiveMotor(server: TestServer, options: MotorOptions = {}) {
  const motor = await createLearningMotor(server, options);
  await motor.sendHourlyReadings(repeatValue(LEARNING_READING_COUNT, NORMAL));
  return motor;
}

/** Registers a push token for the session of `api`. */
export async function registerPhone(api: ApiClient, pushToken: string = randomUUID()) {
  await getSuccessBody(api.patch('/me/notification-prefs', { pushToken }));

  function poll(body: { acknowledgedIds?: string[]; waitSeconds?: number } = {}, serverApi = api) {
    return serverApi
      .withToken(pushToken)
      .post<{ messages: PushMessage[] }>('/push-messages/receive', {
        acknowledgedIds: [],
        waitSeconds: 0,
        ...body,
      });
  }

  const receiveMessages = async (...args: Parameters<typeof poll>) =>
    (await getSuccessBody(poll(...args))).messages;
  return { pushToken, poll, receiveMessages };
}
