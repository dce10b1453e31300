import { buildMotor, buildMotorSensor, getTimestamp } from '../../../test/builders/motors';
import { buildWrite } from '../../../test/builders/writes';
import { MS_PER_DAY, MS_PER_HOUR } from '../../models/time';
import type { Motor } from '../api/generatedApi';
import type { WriteRequest } from '../writeQueue/write';
import { applyWriteToMotors } from './applyWriteToMotors';

const SERIAL = 'RV-24A-00417';
const PUMP = buildMotor({ id: 'pump', sensorId: SERIAL, status: 'warning' });
const FAN = buildMotor({ id: 'fan', sensorId: null, sensor: null, learningStage: 'none' });

const ENTER_REPAIR: WriteRequest = {
  operation: 'setRepairMode',
  args: { id: 'pump', repairModeUpdate: { enabled: true } },
};
const EXIT_REPAIR: WriteRequest = {
  operation: 'setRepairMode',
  args: { id: 'pump', repairModeUpdate: { enabled: false } },
};
const CREATE_MIXER: WriteRequest = {
  operation: 'createMotor',
  args: { motorCreate: { id: 'mixer', name: 'Mixer' } },
};
const LINK_TO_FAN: WriteRequest = {
  operation: 'linkSensor',
  args: { id: SERIAL, sensorLink: { motorId: 'fan' } },
};
const RELEARN: WriteRequest = { operation: 'startRelearning', args: { id: 'pump' } };
const MOUNT: WriteRequest = { operation: 'mountSensor', args: { id: SERIAL } };

function applyWrites(motors: Motor[], ...requests: WriteRequest[]) {
  return requests.map(buildWrite).reduce(applyWriteToMotors, motors);
}

describe('applyWriteToMotors', () => {
  it('adds a new motor without a sensor', () => {
    expect(applyWrites([], CREATE_MIXER)).toMatchObject([
      { name: 'Mixer', sensor: null, learningStage: 'none' },
    ]);
  });

  it('changes only the edited fields', () => {
    const args = { id: 'pump', motorUpdate: { voltage: null } };

    expect(applyWrites([PUMP], { operation: 'updateMotor', args })).toEqual([
      { ...PUMP, voltage: null },
    ]);
  });

  it('removes a deleted motor', () => {
    expect(applyWrites([PUMP, FAN], { operation: 'deleteMotor', args: { id: 'pump' } })).toEqual([
      FAN,
    ]);
  });

  it('restores the status after a repair', () => {
    expect(applyWrites([PUMP], ENTER_REPAIR, EXIT_REPAIR)).toEqual([PUMP]);
  });

  it('moves the end of a learning stage by the duration of the repair', () => {
    const motor = buildMotor({
      id: 'pump',
      status: 'repair',
      repairStartedAt: getTimestamp(-3 * MS_PER_HOUR),
      stageEtaAt: getTimestamp(MS_PER_HOUR),
    });

    expect(applyWrites([motor], EXIT_REPAIR)).toMatchObject([
      { stageEtaAt: getTimestamp(4 * MS_PER_HOUR) },
    ]);
  });

  it('starts 14 days of Predictive Learning on relearning', () => {
    expect(applyWrites([PUMP], RELEARN)).toMatchObject([
      {
        status: 'learning',
        learningStage: 'predictive',
        stageEtaAt: getTimestamp(14 * MS_PER_DAY),
      },
    ]);
  });

  it('closes an ignored mode change', () => {
    const motor = { ...PUMP, hasOpenModeChange: true };
    const args = { id: 'event', motorId: 'pump' };

    expect(applyWrites([motor], { operation: 'ignoreModeChange', args })).toEqual([PUMP]);
  });

  it('moves a linked sensor from its previous motor', () => {
    expect(applyWrites([PUMP, FAN], LINK_TO_FAN)).toMatchObject([
      { sensorId: null, learningStage: 'none' },
      { sensorId: SERIAL, learningStage: 'none' },
    ]);
  });

  it('starts 24 hours of Quick Learning on mounting', () => {
    const motor = buildMotor({
      learningStage: 'none',
      sensor: buildMotorSensor({ mountedAt: null }),
    });

    expect(applyWrites([motor], MOUNT)).toMatchObject([
      { learningStage: 'quick', stageEtaAt: getTimestamp(MS_PER_DAY) },
    ]);
  });

  it.each([CREATE_MIXER, ENTER_REPAIR, RELEARN, LINK_TO_FAN, MOUNT])(
    'changes nothing when the list already reflects $operation',
    (request) => {
      const motors = applyWrites([PUMP, FAN], request);

      expect(applyWrites(motors, request)).toEqual(motors);
    },
  );

  it('returns the same list for a write to other data', () => {
    const motors = [PUMP];

    expect(applyWrites(motors, { operation: 'acknowledgeAlert', args: { id: 'alert' } })).toBe(
      motors,
    );
  });
});
