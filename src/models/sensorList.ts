import type { HierarchyNode, Motor, Sensor } from '../stores/api/generatedApi';
import { getHierarchyPath, indexHierarchyNodes } from './hierarchy';
import { normalizeForSearch } from './textSearch';

export type SensorTab = 'paired' | 'unpaired';

export type WifiState = 'online' | 'offline' | 'notSetUp';

export type ResumeStep = 'wifi' | 'motor' | 'mount';

export interface SensorListItem {
  sensor: Sensor;
  motorName: string | null;
  hierarchyPath: string;
  searchText: string;
}

/** `sensor.online` is only as fresh as the cache, so `sensor.onlineUntil` is checked too. */
export function getWifiState({ online, onlineUntil }: Sensor, nowMs: number): WifiState {
  if (onlineUntil === null) {
    return 'notSetUp';
  }
  return online && Date.parse(onlineUntil) >= nowMs ? 'online' : 'offline';
}

/** Returns the wizard step at which commissioning continues, or null if it is finished. */
export function getResumeStep({ commissionStep }: Sensor): ResumeStep | null {
  if (commissionStep === 'done') {
    return null;
  }
  return commissionStep === 'scan' ? 'wifi' : commissionStep;
}

function compareSensors(first: Sensor, second: Sensor): number {
  const finishedOrder =
    Number(first.commissionStep === 'done') - Number(second.commissionStep === 'done');
  return finishedOrder || (first.id < second.id ? -1 : 1);
}

/** Lists unfinished sensors first, and then by serial. */
export function buildSensorListItems(
  sensors: readonly Sensor[],
  motors: readonly Motor[],
  nodes: readonly HierarchyNode[],
): SensorListItem[] {
  const motorsById = new Map<string | null, Motor>(motors.map((motor) => [motor.id, motor]));
  const nodesById = indexHierarchyNodes(nodes);

  return [...sensors].sort(compareSensors).map((sensor) => {
    const motor = motorsById.get(sensor.motorId);
    const motorName = motor?.name ?? null;
    const hierarchyPath = motor ? getHierarchyPath(motor, nodesById) : '';
    const searchText = normalizeForSearch([sensor.id, motorName, hierarchyPath].join(' '));
    return { sensor, motorName, hierarchyPath, searchText };
  });
}

/** Returns the items of each tab whose serial, motor name or path contains `query`. */
export function searchSensorTabs(
  items: readonly SensorListItem[],
  query: string,
): Record<SensorTab, SensorListItem[]> {
  const normalizedQuery = normalizeForSearch(query);
  const matches = items.filter(({ searchText }) => searchText.includes(normalizedQuery));
  return {
    paired: matches.filter(({ sensor }) => sensor.paired),
    unpaired: matches.filter(({ sensor }) => !sensor.paired),
  };
}
