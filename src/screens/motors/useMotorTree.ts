import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import {
  countConditions,
  EMPTY_MOTOR_FILTER,
  isFilterActive,
  type MotorFilter,
} from '../../models/motorFilter';
import { groupMotors, rankGroups } from '../../models/motorGroups';
import { buildMotorTree } from '../../models/motorTree';
import { flattenMotorTree, getOverviewKeys } from '../../models/motorTreeRows';
import type { HierarchyNode, Motor } from '../../stores/api/generatedApi';
import { useNow } from '../common/useNow';

const NO_KEYS: ReadonlySet<string> = new Set();

function toggleKey(keys: ReadonlySet<string>, key: string): ReadonlySet<string> {
  const nextKeys = new Set(keys);
  if (!nextKeys.delete(key)) nextKeys.add(key);
  return nextKeys;
}

/** Holds the filter and the collapsed groups, and derives the rows and the counts from them. */
export function useMotorTree(motors: readonly Motor[], nodes: readonly HierarchyNode[]) {
  const nowMs = useNow();
  const [filter, setFilter] = useState(EMPTY_MOTOR_FILTER);
  // The search field shows a keystroke at once, and the rows follow.
  const appliedFilter = useDeferredValue(filter);

  // Filtered rows have their own collapsed groups, so that a group closed earlier hides no match.
  const [unfilteredKeys, setUnfilteredKeys] = useState(NO_KEYS);
  const [filteredKeys, setFilteredKeys] = useState(NO_KEYS);
  const isFiltered = isFilterActive(appliedFilter);
  const collapsedKeys = isFiltered ? filteredKeys : unfilteredKeys;
  const setCollapsedKeys = isFiltered ? setFilteredKeys : setUnfilteredKeys;

  const groups = useMemo(() => groupMotors(motors, nodes), [motors, nodes]);
  const counts = useMemo(() => countConditions(motors, nowMs), [motors, nowMs]);
  const rankedGroups = useMemo(() => rankGroups(groups, nowMs), [groups, nowMs]);
  const tree = useMemo(
    () => buildMotorTree(rankedGroups, appliedFilter),
    [rankedGroups, appliedFilter],
  );
  const rows = useMemo(() => flattenMotorTree(tree, collapsedKeys), [tree, collapsedKeys]);
  const isAllCollapsed = rows.length > 0 && rows.every((row) => row.type !== 'motor');

  const updateFilter = useCallback((change: Partial<MotorFilter>) => {
    setFilter((currentFilter) => ({ ...currentFilter, ...change }));
    setFilteredKeys(NO_KEYS);
  }, []);

  const toggleGroup = useCallback(
    (key: string) => setCollapsedKeys((keys) => toggleKey(keys, key)),
    [setCollapsedKeys],
  );

  function toggleAllGroups(): void {
    setCollapsedKeys(isAllCollapsed ? NO_KEYS : getOverviewKeys(tree));
  }

  return {
    filter,
    appliedFilter,
    counts,
    rows,
    isAllCollapsed,
    updateFilter,
    toggleGroup,
    toggleAllGroups,
  };
}
