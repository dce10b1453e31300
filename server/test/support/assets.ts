import { randomBytes } from 'node:crypto';
import type {
  HierarchyKind,
  HierarchyNode,
} from '../../src/features/hierarchy/hierarchySchemas.js';
import type { MotorCreate, MotorDetail } from '../../src/features/motors/motorSchemas.js';
import type {
  ReportedReading,
  SensorReportResult,
} from '../../src/features/reports/reportSchemas.js';
import type { Sensor, SensorProvisioning } from '../../src/features/sensors/sensorSchemas.js';
import { getSuccessBody } from './apiClient.js';
import type { Member } from './members.js';

const HEALTHY_READING = { vibRmsMmS: 2, tempC: 48, rpm: 1478, loadPct: 82, runHoursH: 120 };

type ReadingFields = Partial<ReportedReading> & { takenAt: Date };

export function createNode(
  { api }: Member,
  kind: HierarchyKind,
  name: string,
  parentId: string | null = null,
) {
  return getSuccessBody(api.post<HierarchyNode>(`/hierarchy/${kind}`, { name, parentId }));
}

/** Creates a location, a plant in it and a process in that plant. */
export async function createHierarchy(member: Member, locationName = 'Riverside') {
  const location = await createNode(member, 'location', locationName);
  const plant = await createNode(member, 'plant', 'Plant A', location.id);
  const process = await createNode(member, 'process', 'Cooling water', plant.id);
  return { locationId: location.id, plantId: plant.id, processId: process.id };
}

export function createMotor({ api }: Member, fields: Partial<MotorCreate> = {}) {
  return getSuccessBody(api.post<MotorDetail>('/motors', { name: 'Tower fan 1', ...fields }));
}

export function getMotor({ api }: Member, motorId: string) {
  return getSuccessBody(api.get<MotorDetail>(`/motors/${motorId}`));
}

export function getSensor({ api }: Member, serial: string) {
  return getSuccessBody(api.get<Sensor>(`/sensors/${serial}`));
}

export function generateSerial(): string {
  return `RV-${randomBytes(6).toString('hex').toUpperCase()}`;
}

/** Returns the serial. */
export async function registerSensor({ api }: Member, serial = generateSerial()): Promise<string> {
  await getSuccessBody(api.post('/sensors', { serial }));
  return serial;
}

/** Returns the pending sensor key. */
export async function provisionSensor({ api }: Member, serial: string): Promise<string> {
  const request = api.post<SensorProvisioning>(`/sensors/${serial}/provision`);
  return (await getSuccessBody(request)).sensorKey;
}

/** Fields that a reading omits are those of a healthy, running motor. */
export function buildReport(readings: ReadingFields[]) {
  return {
    wifiSsid: 'Plant-IoT',
    rssiDbm: -58,
    batteryPct: 97,
    readings: readings.map((reading) => ({ ...HEALTHY_READING, ...reading })),
  };
}

export function sendReadings(
  { api }: Pick<Member, 'api'>,
  sensorKey: string,
  readings: ReadingFields[],
) {
  return api
    .withToken(sensorKey)
    .post<SensorReportResult>('/sensor-reports', buildReport(readings));
}

/** Creates a sensor that has reported with its key and is at the Motor step. */
export async function createConfirmedSensor(member: Member) {
  const serial = await registerSensor(member);
  const sensorKey = await provisionSensor(member, serial);
  await getSuccessBody(sendReadings(member, sensorKey, []));
  return { serial, sensorKey };
}

export async function createLinkedMotor(member: Member, fields: Partial<MotorCreate> = {}) {
  const { serial, sensorKey } = await createConfirmedSensor(member);
  const { id: motorId } = await createMotor(member, fields);
  await getSuccessBody(member.api.post(`/sensors/${serial}/link`, { motorId }));
  return { motorId, serial, sensorKey };
}

/** Creates a motor in Quick Learning. */
export async function createMountedMotor(member: Member, fields: Partial<MotorCreate> = {}) {
  const motor = await createLinkedMotor(member, fields);
  await getSuccessBody(member.api.post(`/sensors/${motor.serial}/mount`));
  return motor;
}
