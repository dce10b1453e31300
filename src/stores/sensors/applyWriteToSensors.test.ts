import { getTimestamp } from '../../../test/builders/motors';
import { buildSensor } from '../../../test/builders/sensors';
import { buildWrite } from '../../../test/builders/writes';
import type { Sensor } from '../api/generatedApi';
import type { WriteRequest } from '../writeQueue/write';
import { applyWriteToSensors } from './applyWriteToSensors';

const MOUNTED = buildSensor({ id: 'MOUNTED', motorId: 'pump' });
const SPARE = buildSensor({ id: 'SPARE', motorId: null, paired: false, commissionStep: 'motor' });
const UNPAIRED_FIELDS = {
  motorId: null,
  paired: false,
  commissionStep: 'motor',
  mountedAt: null,
  sampleIntervalMin: 60,
};
const LINK_SPARE: WriteRequest = {
  operation: 'linkSensor',
  args: { id: 'SPARE', sensorLink: { motorId: 'pump' } },
};

function applyWrites(sensors: Sensor[], ...requests: WriteRequest[]) {
  return requests.map(buildWrite).reduce(applyWriteToSensors, sensors);
}

describe('applyWriteToSensors', () => {
  it('unpairs the sensor that a link replaces', () => {
    expect(applyWrites([MOUNTED, SPARE], LINK_SPARE)).toMatchObject([
      UNPAIRED_FIELDS,
      { motorId: 'pump', paired: true, commissionStep: 'mount' },
    ]);
  });

  it('keeps the mount when its link is applied again', () => {
    const mount: WriteRequest = { operation: 'mountSensor', args: { id: 'SPARE' } };

    expect(applyWrites([SPARE], LINK_SPARE, mount, LINK_SPARE)).toMatchObject([
      { commissionStep: 'done', mountedAt: getTimestamp(0) },
    ]);
  });

  it.each<WriteRequest>([
    { operation: 'unlinkSensor', args: { id: 'MOUNTED' } },
    { operation: 'deleteMotor', args: { id: 'pump' } },
  ])('unpairs a sensor and restores its interval on $operation', (request) => {
    const sensorInRepair = { ...MOUNTED, sampleIntervalMin: 1440 };

    expect(applyWrites([sensorInRepair], request)).toMatchObject([UNPAIRED_FIELDS]);
  });

  it.each([
    [true, 1440],
    [false, 60],
  ])('sets the interval for repair mode %s to %i minutes', (enabled, sampleIntervalMin) => {
    const args = { id: 'pump', repairModeUpdate: { enabled } };

    expect(applyWrites([MOUNTED], { operation: 'setRepairMode', args })).toMatchObject([
      { sampleIntervalMin },
    ]);
  });

  it('removes a removed sensor', () => {
    expect(applyWrites([SPARE], { operation: 'removeSensor', args: { id: 'SPARE' } })).toEqual([]);
  });
});
