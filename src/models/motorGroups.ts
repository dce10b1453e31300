import type { HierarchyNode, Motor } from '../stores/api/generatedApi';
import { findNode, indexHierarchyNodes } from './hierarchy';
import { compareConditions, getMotorCondition, type MotorCondition } from './motorCondition';
import { normalizeForSearch } from './textSearch';

interface SearchableMotor {
  motor: Motor;
  searchText: string;
}

export interface RankedMotor extends SearchableMotor {
  condition: MotorCondition;
}

/** The motors that share one plant and one process. A null name is an unassigned level. */
export interface ProcessGroup<Item = SearchableMotor> {
  key: string;
  plantName: string | null;
  processName: string | null;
  motors: Item[];
}

export interface LocationGroup<Item = SearchableMotor> {
  key: string;
  locationName: string | null;
  processGroups: ProcessGroup<Item>[];
}

const DIGIT_RUNS = /\d+/g;
const PADDED_NUMBER_LENGTH = 10;
/** Sorts after every name. */
const UNASSIGNED_SORT_KEY = '\uffff';

/** Pads numbers so that "pump 2" sorts before "pump 10", without the cost of Intl.Collator. */
function padNumbers(text: string): string {
  return text.replace(DIGIT_RUNS, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

function getNodeSortKey(name: string | null): string {
  return name === null ? UNASSIGNED_SORT_KEY : padNumbers(normalizeForSearch(name));
}

function sortByKey<Item>(items: Item[], getSortKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

function sortProcessGroups(groups: ProcessGroup[]): ProcessGroup[] {
  const sortedGroups = sortByKey(
    groups,
    (group) => `${getNodeSortKey(group.plantName)}\n${getNodeSortKey(group.processName)}`,
  );
  return sortedGroups.map((group) => ({
    ...group,
    // The id keeps motors of the same name in the same order on every refresh.
    motors: sortByKey(group.motors, (item) => `${padNumbers(item.searchText)}\n${item.motor.id}`),
  }));
}

/**
 * Groups `motors` by location, then by plant and process, each level in name order. This is the
 * costly part of the tree, and it depends on neither the filter nor the time.
 */
export function groupMotors(
  motors: readonly Motor[],
  nodes: readonly HierarchyNode[],
): LocationGroup[] {
  const nodesById = indexHierarchyNodes(nodes);
  const locationGroups = new Map<string, LocationGroup>();
  const processGroups = new Map<string, ProcessGroup>();

  for (const motor of motors) {
    const location = findNode(motor.locationId, nodesById);
    const plant = findNode(motor.plantId, nodesById);
    const process = findNode(motor.processId, nodesById);
    const locationKey = location?.id ?? 'unassigned';
    const processKey = `${locationKey}/${plant?.id ?? ''}/${process?.id ?? ''}`;

    let locationGroup = locationGroups.get(locationKey);
    if (!locationGroup) {
      locationGroup = { key: locationKey, locationName: location?.name ?? null, processGroups: [] };
      locationGroups.set(locationKey, locationGroup);
    }
    let processGroup = processGroups.get(processKey);
    if (!processGroup) {
      processGroup = {
        key: processKey,
        plantName: plant?.name ?? null,
        processName: process?.name ?? null,
        motors: [],
      };
      processGroups.set(processKey, processGroup);
      locationGroup.processGroups.push(processGroup);
    }
    processGroup.motors.push({ motor, searchText: normalizeForSearch(motor.name) });
  }

  return sortByKey([...locationGroups.values()], (group) => getNodeSortKey(group.locationName)).map(
    (group) => ({ ...group, processGroups: sortProcessGroups(group.processGroups) }),
  );
}

function rankMotors(items: SearchableMotor[], nowMs: number): RankedMotor[] {
  return items
    .map(({ motor, searchText }) => ({
      motor,
      searchText,
      condition: getMotorCondition(motor, nowMs),
    }))
    .sort((first, second) => compareConditions(first.condition, second.condition));
}

/**
 * Adds each motor's condition at `nowMs`, and sorts every group worst first. The sort is stable,
 * so motors in the same condition stay in name order.
 */
export function rankGroups(
  groups: readonly LocationGroup[],
  nowMs: number,
): LocationGroup<RankedMotor>[] {
  return groups.map((location) => ({
    ...location,
    processGroups: location.processGroups.map((group) => ({
      ...group,
      motors: rankMotors(group.motors, nowMs),
    })),
  }));
}
