import { MS_PER_MINUTE } from '../../src/models/time';
import type { Sensor } from '../../src/stores/api/generatedApi';
import { buildMotorSensor, getTimestamp, ORGANISATION_ID } from './motors';

/** A commissioned sensor that is online at `NOW_MS`. */
export function buildSensor(overrides: Partial<Sensor> = {}): Sensor {
  return {
    ...buildMotorSensor(),
    id: 'RV-24A-00417',
    orgId: ORGANISATION_ID,
    motorId: 'id of Cooling pump 1',
    paired: true,
    commissionStep: 'done',
    provisioningPending: false,
    wifiSsid: 'Plant-IoT',
    rssiDbm: -58,
    sampleIntervalMin: 60,
    nextReportAt: getTimestamp(50 * MS_PER_MINUTE),
    ...overrides,
  };
}
