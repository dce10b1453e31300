import { FlatList } from 'react-native';
import { PullToRefresh } from '../../components/PullToRefresh';
import { RowGroupItem } from '../../components/RowGroupItem';
import { useContentPadding } from '../../components/useContentPadding';
import type { SensorListItem } from '../../models/sensorList';
import { SensorRow } from './SensorRow';

/** Screens of rows that stay mounted, the visible one included. */
const WINDOW_SIZE = 7;

interface SensorListProps {
  items: SensorListItem[];
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function SensorList({ items, isRefreshing, onRefresh }: SensorListProps) {
  return (
    <FlatList
      data={items}
      keyExtractor={({ sensor }) => sensor.id}
      windowSize={WINDOW_SIZE}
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
