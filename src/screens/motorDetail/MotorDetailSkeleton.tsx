import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { useContentPadding } from '../../components/useContentPadding';
import { spacing } from '../../theme/metrics';
import { GAUGE_HEIGHT } from './VibrationGauge';

export function MotorDetailSkeleton() {
  return (
    <View style={[useContentPadding(), styles.content]}>
      <Card style={styles.card}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="40%" height={40} />
        <Skeleton height={GAUGE_HEIGHT} />
        <Skeleton width="80%" />
      </Card>
      <ListSkeleton rowCount={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, overflow: 'hidden' },
  card: { gap: spacing.md },
});
