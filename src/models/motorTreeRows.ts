import type { Motor } from '../stores/api/generatedApi';
import type { LocationBranch, ProcessBranch } from './motorTree';

export type MotorTreeRow =
  | { type: 'location'; key: string; branch: LocationBranch; isCollapsed: boolean }
  | { type: 'process'; key: string; branch: ProcessBranch; isCollapsed: boolean }
  /** `isFirst` and `isLast` mark the edges of the card that holds the row. */
  | { type: 'motor'; key: string; motor: Motor; isFirst: boolean; isLast: boolean };

/** A location's only group needs no header if it has neither a plant nor a process to name. */
function hasHeader(branch: ProcessBranch, location: LocationBranch): boolean {
  return (
    location.processBranches.length > 1 || branch.plantName !== null || branch.processName !== null
  );
}

function getMotorRows({ leaves }: ProcessBranch, isUnderHeader: boolean): MotorTreeRow[] {
  return leaves.map(({ motor }, index) => ({
    type: 'motor',
    key: motor.id,
    motor,
    isFirst: index === 0 && !isUnderHeader,
    isLast: index === leaves.length - 1,
  }));
}

function getProcessRows(location: LocationBranch, collapsedKeys: ReadonlySet<string>) {
  return location.processBranches.flatMap((branch): MotorTreeRow[] => {
    if (!hasHeader(branch, location)) {
      return getMotorRows(branch, false);
    }
    const isCollapsed = collapsedKeys.has(branch.key);
    const header: MotorTreeRow = { type: 'process', key: branch.key, branch, isCollapsed };
    return isCollapsed ? [header] : [header, ...getMotorRows(branch, true)];
  });
}

/** Lists the visible rows in order, for a virtualised list. */
export function flattenMotorTree(
  tree: readonly LocationBranch[],
  collapsedKeys: ReadonlySet<string>,
): MotorTreeRow[] {
  return tree.flatMap((branch): MotorTreeRow[] => {
    const isCollapsed = collapsedKeys.has(branch.key);
    const header: MotorTreeRow = { type: 'location', key: branch.key, branch, isCollapsed };
    return isCollapsed ? [header] : [header, ...getProcessRows(branch, collapsedKeys)];
  });
}

/** The keys to collapse for an overview: one row per process, and no motor rows. */
export function getOverviewKeys(tree: readonly LocationBranch[]): Set<string> {
  return new Set(
    tree.flatMap((location) =>
      location.processBranches.map((branch) =>
        hasHeader(branch, location) ? branch.key : location.key,
      ),
    ),
  );
}
