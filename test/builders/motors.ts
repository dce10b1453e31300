import { MS_PER_MINUTE } from '../../src/models/time';
import type {
  HierarchyNode,
  LatestReading,
  Motor,
  MotorSensor,
} from '../../src/stores/api/generatedApi';

/** The time at which a motor from `buildMotor` is Normal, with a reading 10 minutes old. */
export const NOW_MS = Date.parse('2027-01-11T09:00:00Z');

export const ORGANISATION_ID = '00000000-0000-4000-8000-000000000000';

/** Returns the ISO timestamp `offsetMs` after `NOW_MS`. */
export function getTimestamp(offsetMs: number): string {
  return new Date(NOW_MS + offsetMs).toISOString();
}

export function buildLatestReading(overrides: Partial<LatestReading> = {}): LatestReading {
  return {
    takenAt: getTimestamp(-10 * MS_PER_MINUTE),
    vibRmsMmS: 2.2,
    tempC: 48,
    rpm: 1478,
    loadPct: 82,
    runHoursH: 12406,
    running: true,
    ...overrides,
  };
}

export function buildMotorSensor(overrides: Partial<MotorSensor> = {}): MotorSensor {
  return {
    batteryPct: 90,
    batteryLow: false,
    online: true,
    onlineUntil: getTimestamp(115 * MS_PER_MINUTE),
    lastReportAt: getTimestamp(-10 * MS_PER_MINUTE),
    mountedAt: '2026-10-30T09:00:00.000Z',
    ...overrides,
  };
}

export function buildMotor(overrides: Partial<Motor> = {}): Motor {
  return {
    id: `id of ${overrides.name ?? 'Cooling pump 1'}`,
    orgId: ORGANISATION_ID,
    name: 'Cooling pump 1',
    locationId: null,
    plantId: null,
    processId: null,
    ratedPowerKw: 55,
    ratedRpm: 1480,
    voltage: 400,
    bearingMaker: 'SKF',
    bearingModel: '6314-C3',
    status: 'normal',
    learningStage: 'full',
    stageStartedAt: '2026-11-14T09:00:00.000Z',
    stageEtaAt: null,
    sensorId: 'RV-24A-00417',
    updatedAt: getTimestamp(-10 * MS_PER_MINUTE),
    statusAfterRepair: null,
    relearning: false,
    repairStartedAt: null,
    hasOpenModeChange: false,
    latestReading: buildLatestReading(),
    sensor: buildMotorSensor(),
    ...overrides,
  };
}

export function buildNode(
  kind: HierarchyNode['kind'],
  name: string,
  parentId: string | null = null,
): HierarchyNode {
  return { id: `id of ${name}`, orgId: ORGANISATION_ID, kind, name, parentId };
}
