import { useCallback } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useContentPadding } from '../../components/useContentPadding';
import type { MotorFilter } from '../../models/motorFilter';
import type { MotorTreeRow } from '../../models/motorTreeRows';
import { spacing } from '../../theme/metrics';
import { useFilteredListRef } from '../common/useFilteredListRef';
import { LocationHeader, ProcessHeader } from './GroupHeader';
import { MotorRow } from './MotorRow';

const INITIAL_ROW_COUNT = 14;
/** In list heights: the visible one, and two on each side of it. */
const RENDER_WINDOW_SIZE = 5;

interface MotorListProps {
  rows: MotorTreeRow[];
  /** The filter that produced `rows`. A new one scrolls to the top. */
  filter: MotorFilter;
  isRefreshing: boolean;
  onRefresh: () => void;
  onToggleGroup: (key: string) => void;
  onMotorPress: (motorId: string) => void;
}

function isCardEnd(row: MotorTreeRow): boolean {
  return row.type === 'motor' ? row.isLast : row.type === 'process' && row.isCollapsed;
}

function CardGap({ leadingItem }: { leadingItem: MotorTreeRow }) {
  return isCardEnd(leadingItem) ? <View style={styles.cardGap} /> : null;
}

export function MotorList({
  rows,
  filter,
  isRefreshing,
  onRefresh,
  onToggleGroup,
  onMotorPress,
}: MotorListProps) {
  const contentPadding = useContentPadding();
  const listRef = useFilteredListRef<MotorTreeRow>(filter);

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<MotorTreeRow>) => {
      if (row.type === 'motor') {
        const { motor, isFirst, isLast } = row;
        return <MotorRow motor={motor} isFirst={isFirst} isLast={isLast} onPress={onMotorPress} />;
      }
      const headerProps = { isCollapsed: row.isCollapsed, onToggle: onToggleGroup };
      return row.type === 'location' ? (
        <LocationHeader branch={row.branch} {...headerProps} />
      ) : (
        <ProcessHeader branch={row.branch} {...headerProps} />
      );
    },
    [onMotorPress, onToggleGroup],
  );

  return (
    <FlatList
      ref={listRef}
      testID="motor-list"
      data={rows}
      renderItem={renderRow}
      ItemSeparatorComponent={CardGap}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />}
      contentContainerStyle={[contentPadding, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  cardGap: { height: spacing.sm },
});
