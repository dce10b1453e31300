import { View } from 'react-native';
import { Card } from '../../components/Card';
import { QuantityText } from '../../components/QuantityText';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useChartLayout } from './useChartLayout';

export interface Statistic {
  label: string;
  value: string;
  unit?: string;
}

/** Figures side by side, or one under the other in the landscape side panel. */
export function StatisticsCard({ statistics }: { statistics: Statistic[] }) {
  const styles = useStyles();
  const { isLandscape } = useChartLayout();

  return (
    <Card padded={false} style={!isLandscape && styles.columns} testID="chart-statistics">
      {statistics.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[
            isLandscape ? styles.row : styles.column,
            index > 0 && (isLandscape ? styles.rowDivider : styles.columnDivider),
          ]}
        >
          <Text
            variant="secondary"
            color="textSecondary"
            align={isLandscape ? 'left' : 'center'}
            style={styles.label}
          >
            {label}
          </Text>
          <QuantityText value={value} unit={unit} variant={isLandscape ? 'rowTitle' : 'heading'} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', paddingVertical: spacing.md },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  columnDivider: { borderLeftWidth: sizes.border, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  rowDivider: { borderTopWidth: sizes.border, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
