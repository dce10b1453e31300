import type { AxiosInstance } from 'axios';
import { raiseOfflineAlerts } from '../../server/src/features/health/offlineCheck';
import { MIN_OFFLINE_THRESHOLD_MIN } from '../../server/src/features/health/sensorHealth';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/models/time';
import type { BackendContext } from '../backend/backendContext';
import { atServerTime } from '../backend/simulatedClock';
import type { CreatedMotor } from '../control/controlTypes';
import type { ParsedMotorFixture } from '../control/fixtureSchema';
import { FACILITY_NETWORKS } from '../simulator/facilityNetworks';
import type { SensorDevice } from '../simulator/SensorDevice';
import type { HierarchyIds } from './hierarchyFixtures';
import { planHistory } from './historyPlan';
import { replayHistory } from './replayHistory';

const ACKNOWLEDGEMENT_DELAY_MS = 25 * MS_PER_MINUTE;

/** Registers a new simulated sensor, and takes it as far as `step` of the wizard. */
export async function createSensorAtStep(
  { simulator, apiUrl }: BackendContext,
  api: AxiosInstance,
  { serial, step }: { serial?: string; step: 'wifi' | 'motor' },
): Promise<SensorDevice> {
  const device = await simulator.createDevice(serial);
  await api.post('/sensors', { serial: device.state.serial });
  if (step === 'motor') {
    const provisionPath = `/sensors/${device.state.serial}/provision`;
    const { sensorKey } = (await api.post<{ sensorKey: string }>(provisionPath)).data;
    const { ssid, password } = FACILITY_NETWORKS.plant;
    await device.update(() => device.connect({ ssid, password, sensorKey, serverUrl: apiUrl }));
  }
  return device;
}

async function acknowledgeAlerts(api: AxiosInstance, motorId: string, untilMs: number) {
  const { data } = await api.get<{ recentAlerts: { id: string; createdAt: string }[] }>(
    `/motors/${motorId}`,
  );
  for (const { id, createdAt } of data.recentAlerts) {
    const createdAtMs = Date.parse(createdAt);
    if (createdAtMs > untilMs) continue;
    const acknowledgedAtMs = Math.min(createdAtMs + ACKNOWLEDGEMENT_DELAY_MS, Date.now());
    await api.post(`/alerts/${id}/ack`, undefined, atServerTime(acknowledgedAtMs));
  }
}

export async function createMotor(
  context: BackendContext,
  api: AxiosInstance,
  fixture: ParsedMotorFixture,
  hierarchyIds: HierarchyIds,
): Promise<CreatedMotor> {
  const { name, ratedPowerKw, ratedRpm, voltage, bearingMaker, bearingModel, serial } = fixture;
  const fields = { name, ratedPowerKw, ratedRpm, voltage, bearingMaker, bearingModel };
  const { id } = (await api.post<{ id: string }>('/motors', { ...fields, ...hierarchyIds })).data;
  if (fixture.state === 'no_sensor') return { id, name, serial: null };

  const device = await createSensorAtStep(context, api, { serial, step: 'motor' });
  const motor = { id, name, serial: device.state.serial };
  await api.post(`/sensors/${motor.serial}/link`, { motorId: id });
  if (fixture.state === 'not_mounted') return motor;

  const plan = planHistory(fixture, Date.now());
  await device.update(() => replayHistory(api, device, id, fixture, plan));
  if (plan.isSilent) {
    const detectionDelayMs = (MIN_OFFLINE_THRESHOLD_MIN + 1) * MS_PER_MINUTE;
    const detectedAt = new Date(device.getAttachment().lastReadingAtMs + detectionDelayMs);
    await raiseOfflineAlerts(context.db, detectedAt);
  }
  if (fixture.acknowledgedHoursAgo !== undefined) {
    await acknowledgeAlerts(api, id, Date.now() - fixture.acknowledgedHoursAgo * MS_PER_HOUR);
  }
  return motor;
}
