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

/** Lists the visible rows in order, for a virtualised list. */
export function flattenMotorTree(
  tree: readonly LocationBranch[],
  collapsedKeys: ReadonlySet<string>,
): MotorTreeRow[] {
  // One array for all levels: an array per level would copy each motor's row three times.
  const rows: MotorTreeRow[] = [];

  function appendMotorRows({ leaves }: ProcessBranch, isUnderHeader: boolean): void {
    leaves.forEach(({ motor }, index) => {
      const isFirst = index === 0 && !isUnderHeader;
      const isLast = index === leaves.length - 1;
      rows.push({ type: 'motor', key: motor.id, motor, isFirst, isLast });
    });
  }

  function appendProcessRows(branch: ProcessBranch, isHeaderShown: boolean): void {
    const isCollapsed = isHeaderShown && collapsedKeys.has(branch.key);
    if (isHeaderShown) rows.push({ type: 'process', key: branch.key, branch, isCollapsed });
    if (!isCollapsed) appendMotorRows(branch, isHeaderShown);
  }

  for (const location of tree) {
    const isCollapsed = collapsedKeys.has(location.key);
    rows.push({ type: 'location', key: location.key, branch: location, isCollapsed });
    for (const branch of isCollapsed ? [] : location.processBranches) {
      appendProcessRows(branch, hasHeader(branch, location));
    }
  }
  return rows;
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
