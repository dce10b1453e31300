import { addMinutes } from 'date-fns';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import {
  getOnlineUntil,
  getSampleIntervalMin,
  isBatteryLow,
  isSensorOnline,
} from '../health/sensorHealth.js';
import type { MotorSensor } from '../motors/motorSchemas.js';
import type { Sensor, SensorReference } from './sensorSchemas.js';

type SensorRow = InferResult<ReturnType<typeof selectSensors>>[number];

export async function listSensors(db: Database, orgId: string, now: Date): Promise<Sensor[]> {
  const rows = await selectSensors(db, orgId).orderBy('sensors.id').execute();
  return rows.map((row) => toSensor(row, now));
}

export async function getSensor(
  db: Database,
  { orgId, id }: SensorReference,
  now: Date,
): Promise<Sensor> {
  const row = await selectSensors(db, orgId)
    .where('sensors.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('sensor', id));
  return toSensor(row, now);
}

/** The part of a sensor that is also embedded in its motor. */
export function getSensorState(
  row: Pick<SensorRow, 'batteryPct' | 'lastReportAt' | 'reportedIntervalMin' | 'mountedAt'>,
  now: Date,
): MotorSensor {
  return {
    batteryPct: row.batteryPct,
    batteryLow: isBatteryLow(row.batteryPct),
    online: isSensorOnline(row, now),
    onlineUntil: getOnlineUntil(row),
    lastReportAt: row.lastReportAt,
    mountedAt: row.mountedAt,
  };
}

function selectSensors(db: Database, orgId: string) {
  return db
    .selectFrom('sensors')
    .leftJoin('motors', 'motors.id', 'sensors.motorId')
    .selectAll('sensors')
    .select('motors.repairStartedAt')
    .where('sensors.orgId', '=', orgId);
}

function toSensor(row: SensorRow, now: Date): Sensor {
  return {
    id: row.id,
    orgId: row.orgId,
    motorId: row.motorId,
    paired: row.motorId !== null,
    commissionStep: getCommissionStep(row),
    provisioningPending: row.pendingKeyHash !== null,
    wifiSsid: row.wifiSsid,
    rssiDbm: row.rssiDbm,
    sampleIntervalMin: getSampleIntervalMin(row.repairStartedAt),
    nextReportAt: row.lastReportAt && addMinutes(row.lastReportAt, row.reportedIntervalMin),
    ...getSensorState(row, now),
  };
}

function getCommissionStep(row: SensorRow): Sensor['commissionStep'] {
  if (row.mountedAt !== null) {
    return 'done';
  }
  if (row.motorId !== null) {
    return 'mount';
  }
  return row.confirmedAt === null ? 'wifi' : 'motor';
}
