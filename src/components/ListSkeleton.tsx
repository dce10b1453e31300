import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

/** The loading state of a list of two-line rows. The caller provides the screen margins. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={16} />
              <Skeleton width="78%" height={12} />
            </View>
            <Skeleton width={64} height={24} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
