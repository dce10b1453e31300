import { compareConditions, type MotorCondition } from './motorCondition';
import { getConditionFilter, type MotorFilter } from './motorFilter';
import type { LocationGroup, ProcessGroup, RankedMotor } from './motorGroups';
import { normalizeForSearch } from './textSearch';

export interface BranchSummary {
  motorCount: number;
  worstCondition: MotorCondition;
  /** The number of motors in `worstCondition`. */
  worstCount: number;
}

export interface ProcessBranch extends Omit<ProcessGroup, 'motors'> {
  summary: BranchSummary;
  leaves: RankedMotor[];
}

export interface LocationBranch extends Omit<LocationGroup, 'processGroups'> {
  summary: BranchSummary;
  processBranches: ProcessBranch[];
}

function matchesFilter({ searchText, condition }: RankedMotor, filter: MotorFilter): boolean {
  return (
    searchText.includes(filter.query) &&
    (filter.condition === null || filter.condition === getConditionFilter(condition))
  );
}

function mergeSummaries(first: BranchSummary, second: BranchSummary): BranchSummary {
  const order = compareConditions(first.worstCondition, second.worstCondition);
  return {
    motorCount: first.motorCount + second.motorCount,
    worstCondition: order <= 0 ? first.worstCondition : second.worstCondition,
    worstCount: (order <= 0 ? first.worstCount : 0) + (order >= 0 ? second.worstCount : 0),
  };
}

/** The sort is stable, so branches with the same worst condition stay in name order. */
function sortWorstFirst<Branch extends { summary: BranchSummary }>(branches: Branch[]): Branch[] {
  return branches.sort((first, second) =>
    compareConditions(first.summary.worstCondition, second.summary.worstCondition),
  );
}

function buildProcessBranch(
  group: ProcessGroup<RankedMotor>,
  filter: MotorFilter,
): ProcessBranch | null {
  const leaves = group.motors.filter((item) => matchesFilter(item, filter));
  const worstCondition = leaves[0]?.condition;
  if (worstCondition === undefined) {
    return null;
  }
  const worstCount = leaves.filter((leaf) => leaf.condition === worstCondition).length;
  return {
    key: group.key,
    plantName: group.plantName,
    processName: group.processName,
    summary: { motorCount: leaves.length, worstCondition, worstCount },
    leaves,
  };
}

function buildLocationBranch(
  group: LocationGroup<RankedMotor>,
  filter: MotorFilter,
): LocationBranch | null {
  const processBranches = group.processGroups.flatMap(
    (processGroup) => buildProcessBranch(processGroup, filter) ?? [],
  );
  if (processBranches.length === 0) {
    return null;
  }
  return {
    key: group.key,
    locationName: group.locationName,
    summary: processBranches.map((branch) => branch.summary).reduce(mergeSummaries),
    processBranches: sortWorstFirst(processBranches),
  };
}

/** Keeps the motors that match `filter`, with the worst condition first at every level. */
export function buildMotorTree(
  groups: readonly LocationGroup<RankedMotor>[],
  filter: MotorFilter,
): LocationBranch[] {
  const normalizedFilter = { ...filter, query: normalizeForSearch(filter.query) };
  return sortWorstFirst(
    groups.flatMap((group) => buildLocationBranch(group, normalizedFilter) ?? []),
  );
}
