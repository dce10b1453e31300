import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ZOOM_BUTTONS_WIDTH } from '../../components/chart/ZoomButtons';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useContentPadding } from '../../components/useContentPadding';
import type { ApiError } from '../../services/http/apiError';
import { radius, sizes, spacing } from '../../theme/metrics';
import { useErrorMessage } from '../common/useErrorMessage';
import { useChartLayout } from './useChartLayout';

interface ChartPlaceholderProps {
  controls?: ReactNode;
  children: ReactNode;
}

/** Stands where the chart will be, under the controls that can bring it back. */
export function ChartPlaceholder({ controls, children }: ChartPlaceholderProps) {
  return (
    <View style={[styles.placeholder, useContentPadding()]}>
      {controls}
      {children}
    </View>
  );
}

interface ChartLoadStateProps {
  error: ApiError | undefined;
  onRetry: () => void;
}

/** The failure if there is one, and otherwise the chart's outline. */
export function ChartLoadState({ error, onRetry }: ChartLoadStateProps) {
  const { t } = useTranslation(['charts', 'common']);
  const getErrorMessage = useErrorMessage();
  const { canvasHeight } = useChartLayout();

  if (error) {
    return (
      <ErrorState title={t('loadFailed')} message={getErrorMessage(error)} onRetry={onRetry} />
    );
  }
  return (
    <Card accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeleton}>
      <View style={styles.toolbar}>
        <View style={styles.readout}>
          <Skeleton width="50%" height={12} />
          <Skeleton width="70%" height={24} />
          <Skeleton width="90%" height={14} />
        </View>
        <Skeleton
          width={ZOOM_BUTTONS_WIDTH}
          height={sizes.touchTarget}
          borderRadius={radius.control}
        />
      </View>
      <Skeleton height={canvasHeight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, gap: spacing.md },
  skeleton: { flexShrink: 1, gap: spacing.xxl, padding: spacing.md },
  toolbar: { flexDirection: 'row', gap: spacing.md },
  readout: { flex: 1, gap: spacing.sm },
});
