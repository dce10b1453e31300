import { addHours } from 'date-fns';
import type { AlertPage } from '../../src/features/alerts/alertSchemas.js';
import { generateSecret } from '../../src/secrets.js';
import { getSuccessBody } from '../support/apiClient.js';
import {
  buildReport,
  createHierarchy,
  createMotor,
  createMountedMotor,
  createNode,
  getMotor,
  sendReadings,
} from '../support/assets.js';
import { createMember, type Member } from '../support/members.js';
import type { TestServer } from '../support/testServer.js';

export const LEARNING_HOURS = 16 * 24;

export type PopulatedOrganisation = Awaited<ReturnType<typeof createPopulatedOrganisation>>;

export function listHourlyTimes(startTime: Date, hourCount: number): Date[] {
  return Array.from({ length: hourCount }, (_, index) => addHours(startTime, index + 1));
}

/** Creates a Fully Predictive motor, which advances the clock by `LEARNING_HOURS`. */
export async function createLearnedMotor({ clock }: TestServer, member: Member) {
  const motor = await createMountedMotor(member);
  const readings = listHourlyTimes(clock.now(), LEARNING_HOURS).map((takenAt) => ({ takenAt }));
  clock.advance({ hours: LEARNING_HOURS });
  await getSuccessBody(sendReadings(member, motor.sensorKey, readings));
  return motor;
}

/** Creates an organisation with one record of every kind that a request can name. */
export async function createPopulatedOrganisation(server: TestServer) {
  const member = await createMember(server);
  const motor = await createLearnedMotor(server, member);

  // High vibration at a new speed raises an alert and opens a mode-change event.
  const times = listHourlyTimes(server.clock.now(), 3);
  server.clock.advance({ hours: times.length });
  const report = {
    ...buildReport(times.map((takenAt) => ({ takenAt, vibRmsMmS: 9, rpm: 900 }))),
    capture: { takenAt: times[0], sampleRateHz: 1000, rpm: 900, waveform: Array(64).fill(0.1) },
  };
  await getSuccessBody(server.api.withToken(motor.sensorKey).post('/sensor-reports', report));

  const pushToken = generateSecret();
  await getSuccessBody(member.api.patch('/me/notification-prefs', { pushToken }));
  const alerts = await getSuccessBody(member.api.get<AlertPage>('/alerts'));
  return {
    member,
    ...motor,
    pushToken,
    report,
    hierarchyPath: await createHierarchy(member),
    emptyPlantId: (await createNode(member, 'plant', 'Plant B')).id,
    unlinkedMotorId: (await createMotor(member)).id,
    alertId: alerts.items[0]?.id,
    eventId: (await getMotor(member, motor.motorId)).openModeChangeEvent?.id,
  };
}
