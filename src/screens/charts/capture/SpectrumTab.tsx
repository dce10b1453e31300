import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getOverallVelocityBand } from '../../../models/chart/spectrum';
import { analyseSpectrum } from '../../../models/chart/spectrumAnalysis';
import { centerViewport } from '../../../models/chart/viewport';
import type { CachedCapture } from '../../../stores/charts/serialization';
import { useFormatters } from '../../common/useFormatters';
import { ChartPage, type ChartPageHandle, type Refreshable } from '../ChartPage';
import { CaptureCaption } from './CaptureCaption';
import { OverallVelocityCard } from './OverallVelocityCard';
import { SpectrumControls } from './SpectrumControls';
import { SpectrumLineList } from './SpectrumLineList';
import { createSpectrumModel } from './spectrumModel';
import type { SpectrumOptions } from './spectrumOptions';

interface SpectrumTabProps {
  capture: CachedCapture;
  source: Refreshable;
  options: SpectrumOptions;
  onChangeOptions: (options: SpectrumOptions) => void;
}

/** Around a peak, five orders show two sidebands on each side, or the first three harmonics. */
const PEAK_VIEW_ORDER_COUNT = 5;
const PEAK_VIEW_MIN_BIN_COUNT = 50;

export function SpectrumTab({ capture, source, options, onChangeOptions }: SpectrumTabProps) {
  const { t } = useTranslation('charts');
  const format = useFormatters();
  const pageRef = useRef<ChartPageHandle>(null);
  const velocityBand = getOverallVelocityBand(capture);
  const quantity = velocityBand ? options.quantity : 'acceleration';
  const analysis = useMemo(() => analyseSpectrum(capture, quantity), [capture, quantity]);
  const model = useMemo(
    () => createSpectrumModel(analysis, { quantity, scale: options.scale }, format, t),
    [analysis, quantity, options.scale, format, t],
  );
  const { shaftFrequencyHz, binWidthHz, peakIndices, harmonicIndices } = analysis;
  const isFlat = analysis.spectrum.ys.every((amplitude) => amplitude === 0);
  const speed =
    shaftFrequencyHz === null ? t('capture.stopped') : format.formatQuantity('speed', capture.rpm);

  function showLine(frequencyHz: number) {
    const spanHz = Math.max(
      PEAK_VIEW_ORDER_COUNT * (shaftFrequencyHz ?? 0),
      PEAK_VIEW_MIN_BIN_COUNT * binWidthHz,
    );
    pageRef.current?.show(centerViewport(frequencyHz, spanHz), frequencyHz);
  }

  return (
    <ChartPage
      ref={pageRef}
      model={model}
      source={source}
      controls={
        <>
          <CaptureCaption takenAt={capture.takenAt} facts={[speed]} isFlat={isFlat} />
          <SpectrumControls
            options={options}
            onChange={onChangeOptions}
            hasVelocity={velocityBand !== null}
          />
        </>
      }
    >
      <SpectrumLineList
        title={t('spectrum.highestPeaks')}
        lines={peakIndices.map(model.getLine)}
        onSelect={showLine}
        testID="highest-peaks"
      />
      <SpectrumLineList
        title={t('spectrum.harmonics')}
        lines={isFlat ? [] : harmonicIndices.map(model.getLine)}
        onSelect={showLine}
        testID="harmonics"
      />
      {velocityBand && !isFlat && <OverallVelocityCard capture={capture} band={velocityBand} />}
    </ChartPage>
  );
}
