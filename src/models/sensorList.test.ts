import { buildMotor, buildNode, NOW_MS } from '../../test/builders/motors';
import { buildSensor } from '../../test/builders/sensors';
import { buildSensorListItems, getWifiState, searchSensorTabs } from './sensorList';
import { MS_PER_DAY } from './time';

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

describe('getWifiState', () => {
  it('is online while the next report is not overdue', () => {
    expect(getWifiState(pairedSensor, NOW_MS)).toBe('online');
  });

  it('is offline once a cached online state has expired', () => {
    expect(getWifiState(pairedSensor, NOW_MS + MS_PER_DAY)).toBe('offline');
  });

  it('is not set up before the first report', () => {
    const sensor = buildSensor({ online: false, onlineUntil: null });

    expect(getWifiState(sensor, NOW_MS)).toBe('notSetUp');
  });
});

describe('buildSensorListItems', () => {
  it('lists an unfinished sensor first', () => {
    expect(items.map(({ sensor }) => sensor.id)).toEqual(['RV-200', 'RV-100']);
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

  it.each(['rv-100', 'PUMP', 'etage'])('finds only the paired sensor by "%s"', (query) => {
    expect(searchSensorTabs(items, query)).toMatchObject({
      paired: [{ sensor: pairedSensor }],
      unpaired: [],
    });
  });
});
