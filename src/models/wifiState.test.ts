import { NOW_MS } from '../../test/builders/motors';
import { buildSensor } from '../../test/builders/sensors';
import { MS_PER_DAY } from './time';
import { getWifiState } from './wifiState';

describe('getWifiState', () => {
  it('is online while the next report is not overdue', () => {
    expect(getWifiState(buildSensor(), NOW_MS)).toBe('online');
  });

  it('is offline when the server says so', () => {
    expect(getWifiState(buildSensor({ online: false }), NOW_MS)).toBe('offline');
  });

  it('is unknown once a cached online state has expired', () => {
    expect(getWifiState(buildSensor(), NOW_MS + MS_PER_DAY)).toBe('unknown');
  });

  it('is not set up before the first report', () => {
    const sensor = buildSensor({ online: false, onlineUntil: null });

    expect(getWifiState(sensor, NOW_MS)).toBe('notSetUp');
  });
});
