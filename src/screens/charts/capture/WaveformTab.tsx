import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { analyseWaveform } from '../../../models/chart/waveform';
import type { CachedCapture } from '../../../stores/charts/serialization';
import { useFormatters } from '../../common/useFormatters';
import { ChartPage, type Refreshable } from '../ChartPage';
import { StatisticsCard } from '../StatisticsCard';
import { CaptureCaption } from './CaptureCaption';
import {
  formatAcceleration,
  formatRoundFrequency,
  formatSignificant,
  SYMBOLS,
} from './signalFormatters';
import { createWaveformModel, formatCaptureDuration, formatCrestFactor } from './waveformModel';

interface WaveformTabProps {
  capture: CachedCapture;
  source: Refreshable;
}

/** A smaller offset is ordinary sensor bias, and is removed without a note. */
const MIN_NOTED_OFFSET_G = 0.1;

export function WaveformTab({ capture, source }: WaveformTabProps) {
  const { t } = useTranslation('charts');
  const format = useFormatters();
  const analysis = useMemo(
    () => analyseWaveform(capture.waveform, capture.sampleRateHz),
    [capture],
  );
  const model = useMemo(() => createWaveformModel(analysis, format, t), [analysis, format, t]);
  const { durationMs, offsetG, rmsG, peakG, crestFactor } = analysis;
  const unit = SYMBOLS.acceleration;

  return (
    <ChartPage
      model={model}
      source={source}
      controls={
        <CaptureCaption
          takenAt={capture.takenAt}
          facts={[
            formatRoundFrequency(format, capture.sampleRateHz),
            formatCaptureDuration(format, durationMs),
          ]}
          isFlat={peakG === 0}
        />
      }
    >
      <StatisticsCard
        statistics={[
          { label: t('waveform.rms'), value: formatSignificant(format, rmsG), unit },
          { label: t('waveform.peak'), value: formatSignificant(format, peakG), unit },
          { label: t('waveform.crestFactor'), value: formatCrestFactor(format, crestFactor) },
        ]}
      />
      {Math.abs(offsetG) >= MIN_NOTED_OFFSET_G && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('waveform.offsetRemoved', { offset: formatAcceleration(format, offsetG) })}
        </Text>
      )}
    </ChartPage>
  );
}
