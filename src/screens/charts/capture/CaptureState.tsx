import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import type { RemoteData } from '../../../stores/api/useRemoteData';
import type { CachedCapture } from '../../../stores/charts/serialization';
import { typography } from '../../../theme/typography';
import { ChartLoadState, ChartPlaceholder } from '../ChartPlaceholder';

/** What the waveform and FFT tabs show while there is no capture to draw. */
export function CaptureState({ capture }: { capture: RemoteData<CachedCapture | null> }) {
  const { t } = useTranslation('charts');

  if (capture.data === null) {
    return (
      <EmptyState
        icon="waveform"
        title={t('capture.empty.title')}
        message={t('capture.empty.message')}
      />
    );
  }
  return (
    <ChartPlaceholder
      controls={!capture.error && <Skeleton width="70%" height={typography.secondary.lineHeight} />}
    >
      <ChartLoadState error={capture.error} onRetry={capture.refresh} />
    </ChartPlaceholder>
  );
}
