import type { HierarchyNode, Motor } from '../stores/api/generatedApi';
import { groupBy } from './groupBy';
import { findNode, indexHierarchyNodes, type HierarchyIndex } from './hierarchy';
import { compareConditions, getMotorCondition, type MotorCondition } from './motorCondition';
import { foldText, normalizeForSearch } from './textSearch';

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
const UNASSIGNED_KEY = 'unassigned';
/** Sorts after every name. */
const UNASSIGNED_SORT_KEY = '\uffff';

/** Pads numbers so that "pump 2" sorts before "pump 10", without the cost of Intl.Collator. */
function padNumbers(text: string): string {
  return text.replace(DIGIT_RUNS, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

function getSortKey(name: string | null): string {
  return name === null ? UNASSIGNED_SORT_KEY : padNumbers(foldText(name));
}

/** The tie-breaker keeps items of the same name in the same order on every refresh. */
function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getTieBreaker: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: getKey(item) }))
    .sort((first, second) => {
      if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
      return getTieBreaker(first.item) < getTieBreaker(second.item) ? -1 : 1;
    })
    .map(({ item }) => item);
}

function listSearchableMotors(motors: readonly Motor[]): SearchableMotor[] {
  return sortByKey(
    motors,
    ({ name }) => getSortKey(name),
    ({ id }) => id,
  ).map((motor) => ({ motor, searchText: normalizeForSearch(motor.name) }));
}

function groupByProcess(
  motors: readonly Motor[],
  locationKey: string,
  nodesById: HierarchyIndex,
): ProcessGroup[] {
  // A process has one plant, so the lowest node identifies the group.
  const motorsByNode = groupBy(
    motors,
    (motor) => findNode(motor.processId, nodesById) ?? findNode(motor.plantId, nodesById),
  );
  const groups = Array.from(motorsByNode, ([node, groupedMotors]) => ({
    key: `${locationKey}/${node?.id ?? UNASSIGNED_KEY}`,
    plantName: findNode(groupedMotors[0].plantId, nodesById)?.name ?? null,
    processName: node?.kind === 'process' ? node.name : null,
    motors: listSearchableMotors(groupedMotors),
  }));
  return sortByKey(
    groups,
    ({ plantName, processName }) => `${getSortKey(plantName)}\n${getSortKey(processName)}`,
    ({ key }) => key,
  );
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
  const motorsByLocation = groupBy(motors, (motor) => findNode(motor.locationId, nodesById));
  const groups = Array.from(motorsByLocation, ([location, locationMotors]) => {
    const key = location?.id ?? UNASSIGNED_KEY;
    const processGroups = groupByProcess(locationMotors, key, nodesById);
    return { key, locationName: location?.name ?? null, processGroups };
  });
  return sortByKey(
    groups,
    ({ locationName }) => getSortKey(locationName),
    ({ key }) => key,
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
