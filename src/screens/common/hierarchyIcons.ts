import type { IconName } from '../../components/Icon';
import type { HierarchyKind } from '../../models/hierarchy';

export const HIERARCHY_ICONS: Record<HierarchyKind, IconName> = {
  location: 'map-marker',
  plant: 'factory',
  process: 'sitemap-outline',
};
