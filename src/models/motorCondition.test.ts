import { buildMotor, buildMotorSensor, getTimestamp, NOW_MS } from '../../test/builders/motors';
import { getMotorCondition, isSensorOverdue } from './motorCondition';

const OFFLINE_SENSOR = buildMotorSensor({ online: false });

describe('getMotorCondition', () => {
  it.each(['normal', 'warning', 'fault', 'learning', 'repair'] as const)(
    'returns the status %s while the sensor is online',
    (status) => {
      expect(getMotorCondition(buildMotor({ status }), NOW_MS)).toBe(status);
    },
  );

  it('returns noSensor for a motor without a sensor', () => {
    const motor = buildMotor({ status: 'learning', learningStage: 'none', sensor: null });

    expect(getMotorCondition(motor, NOW_MS)).toBe('noSensor');
  });

  it('returns notMounted for a linked sensor that is not mounted', () => {
    const motor = buildMotor({ status: 'learning', learningStage: 'none' });

    expect(getMotorCondition(motor, NOW_MS)).toBe('notMounted');
  });

  it.each(['normal', 'learning'] as const)(
    'replaces the status %s with noRecentData when the sensor is offline',
    (status) => {
      const motor = buildMotor({ status, sensor: OFFLINE_SENSOR });

      expect(getMotorCondition(motor, NOW_MS)).toBe('noRecentData');
    },
  );

  it.each(['warning', 'fault', 'repair'] as const)(
    'keeps the status %s when the sensor is offline',
    (status) => {
      expect(getMotorCondition(buildMotor({ status, sensor: OFFLINE_SENSOR }), NOW_MS)).toBe(
        status,
      );
    },
  );
});

describe('isSensorOverdue', () => {
  const cachedMotor = buildMotor({ sensor: buildMotorSensor({ onlineUntil: getTimestamp(0) }) });

  it('is false up to onlineUntil', () => {
    expect(isSensorOverdue(cachedMotor, NOW_MS)).toBe(false);
  });

  it('is true after onlineUntil although the cache says online', () => {
    expect(isSensorOverdue(cachedMotor, NOW_MS + 1)).toBe(true);
  });

  it('is false for an offline sensor that is not mounted', () => {
    const motor = buildMotor({ learningStage: 'none', sensor: OFFLINE_SENSOR });

    expect(isSensorOverdue(motor, NOW_MS)).toBe(false);
  });
});
