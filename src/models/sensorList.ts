import type { HierarchyNode, Motor, Sensor } from '../stores/api/generatedApi';
import { getHierarchyPath, indexHierarchyNodes } from './hierarchy';
import { normalizeForSearch } from './textSearch';

export type SensorTab = 'paired' | 'unpaired';

export type ResumeStep = 'wifi' | 'motor' | 'mount';

export interface SensorListItem {
  sensor: Sensor;
  motorName: string | null;
  hierarchyPath: string;
  searchText: string;
}

/** Returns the wizard step at which commissioning continues, or null if it is finished. */
export function getResumeStep({ commissionStep }: Sensor): ResumeStep | null {
  if (commissionStep === 'done') {
    return null;
  }
  return commissionStep === 'scan' ? 'wifi' : commissionStep;
}

/** The lower the rank, the sooner the sensor needs a technician. */
function getAttentionRank({ commissionStep, online, batteryLow }: Sensor): number {
  if (commissionStep !== 'done') return 0;
  if (!online) return 1;
  return batteryLow ? 2 : 3;
}

function compareSensors(first: Sensor, second: Sensor): number {
  return getAttentionRank(first) - getAttentionRank(second) || (first.id < second.id ? -1 : 1);
}

/** Lists unfinished, offline and low-battery sensors first, each kind by serial. */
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
    // The line breaks keep a query from matching across two fields.
    const searchText = [sensor.id, motorName ?? '', hierarchyPath]
      .map(normalizeForSearch)
      .join('\n');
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
