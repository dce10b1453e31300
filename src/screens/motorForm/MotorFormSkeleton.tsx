import { StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { HIERARCHY_KINDS } from '../../models/hierarchy';
import { sizes, spacing } from '../../theme/metrics';

function FieldSkeleton() {
  return (
    <View style={styles.field}>
      <Skeleton width="30%" height={14} />
      <Skeleton height={sizes.control} />
    </View>
  );
}

export function MotorFormSkeleton() {
  return (
    <ScrollContent scrollEnabled={false} contentContainerStyle={styles.content}>
      <FieldSkeleton />
      <ListSkeleton rowCount={HIERARCHY_KINDS.length} />
      <FieldSkeleton />
      <FieldSkeleton />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg }, field: { gap: spacing.sm } });
