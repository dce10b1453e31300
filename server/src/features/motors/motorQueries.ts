import type { InferResult } from 'kysely';
import type { Database } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import { getMotorCondition } from '../health/motorCondition.js';
import { isRunning } from '../learning/operatingModes.js';
import { getSensorState } from '../sensors/sensorQueries.js';
import type { Motor, MotorDetail } from './motorSchemas.js';

type MotorRow = InferResult<ReturnType<typeof selectMotors>>[number];

export async function listMotors(db: Database, orgId: string, now: Date): Promise<Motor[]> {
  // A stable order keeps the ETag stable.
  const rows = await selectMotors(db, orgId).orderBy('motors.name').orderBy('motors.id').execute();
  return rows.map((row) => toMotor(row, now));
}

export async function getMotorDetail(
  db: Database,
  orgId: string,
  id: string,
  now: Date,
): Promise<MotorDetail> {
  const row = await selectMotors(db, orgId)
    .where('motors.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('motor', id));
  const motor = toMotor(row, now);
  return { ...motor, ...(await getMotorCondition(db, motor, now)) };
}

function selectMotors(db: Database, orgId: string) {
  return (
    db
      .selectFrom('motors')
      .leftJoin('sensors', 'sensors.motorId', 'motors.id')
      // One index lookup for each motor, however many readings it has.
      .leftJoinLateral(
        (builder) =>
          builder
            .selectFrom('readings')
            .select(['takenAt', 'vibRmsMmS', 'tempC', 'rpm', 'loadPct', 'runHoursH'])
            .whereRef('readings.motorId', '=', 'motors.id')
            .orderBy('takenAt', 'desc')
            .limit(1)
            .as('latest'),
        (join) => join.onTrue(),
      )
      .select(['motors.id', 'motors.orgId', 'name', 'locationId', 'plantId', 'processId'])
      .select(['ratedPowerKw', 'ratedRpm', 'voltage', 'bearingMaker', 'bearingModel'])
      .select(['status', 'statusAfterRepair', 'learningStage', 'stageStartedAt', 'stageEtaAt'])
      .select(['relearning', 'repairStartedAt', 'hasOpenModeChange', 'updatedAt'])
      .select(['sensors.id as sensorId', 'batteryPct', 'lastReportAt', 'reportedIntervalMin'])
      .select(['mountedAt', 'takenAt', 'vibRmsMmS', 'tempC', 'rpm', 'loadPct', 'runHoursH'])
      .where('motors.orgId', '=', orgId)
  );
}

function toMotor(row: MotorRow, now: Date): Motor {
  return {
    id: row.id,
    orgId: row.orgId,
    name: row.name,
    locationId: row.locationId,
    plantId: row.plantId,
    processId: row.processId,
    ratedPowerKw: row.ratedPowerKw,
    ratedRpm: row.ratedRpm,
    voltage: row.voltage,
    bearingMaker: row.bearingMaker,
    bearingModel: row.bearingModel,
    status: row.status,
    statusAfterRepair: row.statusAfterRepair,
    learningStage: row.learningStage,
    stageStartedAt: row.stageStartedAt,
    stageEtaAt: row.stageEtaAt,
    relearning: row.relearning,
    repairStartedAt: row.repairStartedAt,
    hasOpenModeChange: row.hasOpenModeChange,
    updatedAt: row.updatedAt,
    sensorId: row.sensorId,
    sensor: toMotorSensor(row, now),
    latestReading: toLatestReading(row),
  };
}

function toMotorSensor(row: MotorRow, now: Date): Motor['sensor'] {
  const { batteryPct, lastReportAt, reportedIntervalMin, mountedAt } = row;
  return reportedIntervalMin === null
    ? null
    : getSensorState({ batteryPct, lastReportAt, reportedIntervalMin, mountedAt }, now);
}

function toLatestReading(row: MotorRow): Motor['latestReading'] {
  const { takenAt, vibRmsMmS, tempC, rpm, loadPct, runHoursH } = row;
  // The outer join makes these columns null together.
  if (
    takenAt === null ||
    vibRmsMmS === null ||
    tempC === null ||
    rpm === null ||
    loadPct === null ||
    runHoursH === null
  ) {
    return null;
  }
  return { takenAt, vibRmsMmS, tempC, rpm, loadPct, runHoursH, running: isRunning({ rpm }) };
}
