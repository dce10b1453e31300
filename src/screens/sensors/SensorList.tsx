import { FlatList } from 'react-native';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RowGroupItem } from '../../components/RowGroupItem';
import { useContentPadding } from '../../components/useContentPadding';
import type { SensorListItem } from '../../models/sensorList';
import { useFilteredListRef } from '../common/useFilteredListRef';
import { SensorRow } from './SensorRow';

/** In list heights: the visible one, and three on each side of it. */
const RENDER_WINDOW_SIZE = 7;

interface SensorListProps {
  items: SensorListItem[];
  /** The search that produced `items`. A new one scrolls to the top. */
  query: string;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function SensorList({ items, query, isRefreshing, onRefresh }: SensorListProps) {
  const listRef = useFilteredListRef<SensorListItem>(query);
  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={({ sensor }) => sensor.id}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding()}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />}
      renderItem={({ item: { sensor, motorName, hierarchyPath }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <SensorRow sensor={sensor} motorName={motorName} hierarchyPath={hierarchyPath} />
        </RowGroupItem>
      )}
    />
  );
}
