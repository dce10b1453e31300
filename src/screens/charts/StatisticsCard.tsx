import { View } from 'react-native';
import { Card } from '../../components/Card';
import { QuantityText } from '../../components/QuantityText';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';

interface Statistic {
  label: string;
  value: string;
  unit?: string;
}

export function StatisticsCard({ statistics }: { statistics: Statistic[] }) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.card} testID="chart-statistics">
      {statistics.map(({ label, value, unit }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.divider]}>
          <Text variant="secondary" color="textSecondary" align="center">
            {label}
          </Text>
          <QuantityText value={value} unit={unit} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // With large text a column moves to the next line, instead of breaking its number.
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.md },
  column: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: sizes.border, borderColor: colors.border },
}));
