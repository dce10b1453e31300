import { useMemo } from 'react';
import { getHierarchyPath, indexHierarchyNodes, type HierarchyIds } from '../../models/hierarchy';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';

/** Returns the function that gives a motor's "Location › Plant › Process" text. */
export function useMotorPath(): (motor: HierarchyIds) => string {
  const { data: nodes } = useHierarchyNodes();
  return useMemo(() => {
    const nodesById = indexHierarchyNodes(nodes ?? []);
    return (motor) => getHierarchyPath(motor, nodesById);
  }, [nodes]);
}
