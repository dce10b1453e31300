import { StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { useContentPadding } from '../../components/useContentPadding';
import { spacing } from '../../theme/metrics';

export function MotorListSkeleton() {
  return (
    <View style={[useContentPadding(), styles.content]}>
      <Skeleton width={140} height={20} />
      <ListSkeleton rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: spacing.lg, overflow: 'hidden' } });
