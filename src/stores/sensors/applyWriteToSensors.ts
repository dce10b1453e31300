import type { Sensor } from '../api/generatedApi';
import { removeRecord, updateRecord, updateRecords } from '../records';
import type { QueuedWrite } from '../writeQueue/write';

const SAMPLE_INTERVAL_MIN = 60;
const REPAIR_SAMPLE_INTERVAL_MIN = 1440;

function unpairSensors(sensors: Sensor[], isMatch: (sensor: Sensor) => boolean): Sensor[] {
  return updateRecords(
    sensors,
    (sensor) => sensor.paired && isMatch(sensor),
    (sensor) => ({
      ...sensor,
      motorId: null,
      paired: false,
      commissionStep: 'motor',
      mountedAt: null,
      sampleIntervalMin: SAMPLE_INTERVAL_MIN,
    }),
  );
}

function linkSensor(sensors: Sensor[], { args }: QueuedWrite<'linkSensor'>): Sensor[] {
  const { motorId } = args.sensorLink;
  if (sensors.some((sensor) => sensor.id === args.id && sensor.motorId === motorId)) return sensors;
  return updateRecord(
    unpairSensors(sensors, (sensor) => sensor.motorId === motorId),
    args.id,
    (sensor) => ({ ...sensor, motorId, paired: true, commissionStep: 'mount', mountedAt: null }),
  );
}

/** Predicts the effect of `write`. Applying a write that the list already reflects changes nothing. */
export function applyWriteToSensors(sensors: Sensor[], write: QueuedWrite): Sensor[] {
  switch (write.operation) {
    case 'linkSensor':
      return linkSensor(sensors, write);
    case 'unlinkSensor':
      return unpairSensors(sensors, (sensor) => sensor.id === write.args.id);
    case 'deleteMotor':
      return unpairSensors(sensors, (sensor) => sensor.motorId === write.args.id);
    case 'mountSensor':
      return updateRecords(
        sensors,
        (sensor) => sensor.id === write.args.id && sensor.commissionStep === 'mount',
        (sensor) => ({ ...sensor, commissionStep: 'done', mountedAt: write.createdAt }),
      );
    case 'setRepairMode': {
      const { enabled } = write.args.repairModeUpdate;
      const sampleIntervalMin = enabled ? REPAIR_SAMPLE_INTERVAL_MIN : SAMPLE_INTERVAL_MIN;
      return updateRecords(
        sensors,
        (sensor) => sensor.motorId === write.args.id,
        (sensor) => ({ ...sensor, sampleIntervalMin }),
      );
    }
    case 'removeSensor':
      return removeRecord(sensors, write.args.id);
    default:
      return sensors;
  }
}
