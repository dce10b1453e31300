import { buildMotor, buildNode } from '../../test/builders/motors';
import { buildSensor } from '../../test/builders/sensors';
import { buildSensorListItems, searchSensorTabs } from './sensorList';

const location = buildNode('location', 'Étage 1');
const motor = buildMotor({ name: 'Cooling pump 1', locationId: location.id });
const pairedSensor = buildSensor({ id: 'RV-100', motorId: motor.id });
const unpairedSensor = buildSensor({
  id: 'RV-200',
  motorId: null,
  paired: false,
  commissionStep: 'motor',
});
const items = buildSensorListItems([pairedSensor, unpairedSensor], [motor], [location]);

describe('buildSensorListItems', () => {
  it('lists an unfinished sensor first', () => {
    expect(items.map(({ sensor }) => sensor.id)).toEqual(['RV-200', 'RV-100']);
  });

  it('lists offline and low-battery sensors before healthy ones', () => {
    const sensors = [
      buildSensor({ id: 'RV-1' }),
      buildSensor({ id: 'RV-2', batteryLow: true }),
      buildSensor({ id: 'RV-3', online: false }),
    ];

    const serials = buildSensorListItems(sensors, [], []).map(({ sensor }) => sensor.id);

    expect(serials).toEqual(['RV-3', 'RV-2', 'RV-1']);
  });

  it('labels a paired sensor with its motor and path', () => {
    expect(items[1]).toMatchObject({ motorName: 'Cooling pump 1', hierarchyPath: 'Étage 1' });
  });
});

describe('searchSensorTabs', () => {
  it('splits the sensors by pairing', () => {
    expect(searchSensorTabs(items, '')).toMatchObject({
      paired: [{ sensor: pairedSensor }],
      unpaired: [{ sensor: unpairedSensor }],
    });
  });

  it.each(['rv-100', 'rv100', 'PUMP', 'etage'])('finds only the paired sensor by "%s"', (query) => {
    expect(searchSensorTabs(items, query)).toMatchObject({
      paired: [{ sensor: pairedSensor }],
      unpaired: [],
    });
  });
});
