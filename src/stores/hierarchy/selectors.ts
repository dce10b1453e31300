import { createPendingSelector } from '../writeQueue/selectors';
import { applyWriteToNodes } from './hierarchySlice';

export const selectHierarchyNodes = createPendingSelector(
  (state) => state.hierarchy.items,
  applyWriteToNodes,
);
