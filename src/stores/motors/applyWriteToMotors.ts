import {
  PREDICTIVE_STAGE_DURATION_MS,
  QUICK_STAGE_DURATION_MS,
} from '../../models/learningProgress';
import type { Motor } from '../api/generatedApi';
import { addRecord, removeRecord, updateRecord, updateRecords } from '../records';
import type { QueuedWrite } from '../writeQueue/write';

const WITHOUT_SENSOR = {
  sensorId: null,
  sensor: null,
  status: 'learning',
  statusAfterRepair: null,
  learningStage: 'none',
  stageStartedAt: null,
  stageEtaAt: null,
  relearning: false,
  repairStartedAt: null,
  hasOpenModeChange: false,
} satisfies Partial<Motor>;

function buildNewMotor({ args, author, createdAt }: QueuedWrite<'createMotor'>): Motor {
  return {
    ...WITHOUT_SENSOR,
    orgId: author.orgId,
    locationId: null,
    plantId: null,
    processId: null,
    ratedPowerKw: null,
    ratedRpm: null,
    voltage: null,
    bearingMaker: null,
    bearingModel: null,
    latestReading: null,
    updatedAt: createdAt,
    ...args.motorCreate,
  };
}

function addDuration(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

function startStage(motor: Motor, stage: 'quick' | 'predictive', startedAt: string): Motor {
  const durationMs = stage === 'quick' ? QUICK_STAGE_DURATION_MS : PREDICTIVE_STAGE_DURATION_MS;
  return {
    ...motor,
    status: 'learning',
    learningStage: stage,
    stageStartedAt: startedAt,
    stageEtaAt: addDuration(startedAt, durationMs),
  };
}

function endRepair(motor: Motor, endedAt: string): Motor {
  const durationMs = Math.max(
    0,
    Date.parse(endedAt) - Date.parse(motor.repairStartedAt ?? endedAt),
  );
  return {
    ...motor,
    status: motor.statusAfterRepair ?? motor.status,
    statusAfterRepair: null,
    repairStartedAt: null,
    stageEtaAt: motor.stageEtaAt && addDuration(motor.stageEtaAt, durationMs),
  };
}

function setRepairMode(motor: Motor, { args, createdAt }: QueuedWrite<'setRepairMode'>): Motor {
  const isInRepair = motor.status === 'repair';
  if (args.repairModeUpdate.enabled === isInRepair) return motor;
  return isInRepair
    ? endRepair(motor, createdAt)
    : { ...motor, status: 'repair', statusAfterRepair: motor.status, repairStartedAt: createdAt };
}

function detachSensor(motors: Motor[], sensorId: string): Motor[] {
  return updateRecords(
    motors,
    (motor) => motor.sensorId === sensorId,
    (motor) => ({ ...motor, ...WITHOUT_SENSOR }),
  );
}

function linkSensor(motors: Motor[], { args }: QueuedWrite<'linkSensor'>): Motor[] {
  const { motorId } = args.sensorLink;
  if (motors.some((motor) => motor.id === motorId && motor.sensorId === args.id)) return motors;
  return updateRecord(detachSensor(motors, args.id), motorId, (motor) => ({
    ...motor,
    ...WITHOUT_SENSOR,
    sensorId: args.id,
    // A sensor can be linked only after it has reported, which the WiFi step has just seen.
    sensor: {
      batteryPct: null,
      batteryLow: false,
      online: true,
      onlineUntil: null,
      lastReportAt: null,
      mountedAt: null,
    },
  }));
}

/** Predicts the effect of `write`. Applying a write that the list already reflects changes nothing. */
export function applyWriteToMotors(motors: Motor[], write: QueuedWrite): Motor[] {
  switch (write.operation) {
    case 'createMotor':
      return addRecord(motors, buildNewMotor(write));
    case 'updateMotor':
      return updateRecord(motors, write.args.id, (motor) => ({
        ...motor,
        ...write.args.motorUpdate,
      }));
    case 'deleteMotor':
      return removeRecord(motors, write.args.id);
    case 'setRepairMode':
      return updateRecord(motors, write.args.id, (motor) => setRepairMode(motor, write));
    case 'startRelearning':
      return updateRecords(
        motors,
        (motor) => motor.id === write.args.id && motor.learningStage === 'full',
        (motor) => ({
          ...startStage(motor, 'predictive', write.createdAt),
          relearning: true,
          hasOpenModeChange: false,
        }),
      );
    case 'ignoreModeChange':
      return updateRecord(motors, write.args.motorId, (motor) => ({
        ...motor,
        hasOpenModeChange: false,
      }));
    case 'linkSensor':
      return linkSensor(motors, write);
    case 'unlinkSensor':
    case 'removeSensor':
      return detachSensor(motors, write.args.id);
    case 'mountSensor':
      return updateRecords(
        motors,
        (motor) => motor.sensorId === write.args.id && motor.learningStage === 'none',
        (motor) => ({
          ...startStage(motor, 'quick', write.createdAt),
          sensor: motor.sensor && { ...motor.sensor, mountedAt: write.createdAt },
        }),
      );
    default:
      return motors;
  }
}
