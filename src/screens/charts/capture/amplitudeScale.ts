import { extent, max, nice } from 'd3-array';
import type { TFunction } from 'i18next';
import { Y_TICK_COUNT } from '../../../components/chart/chartFrame';
import type { NumericRange, Series } from '../../../models/chart/series';
import {
  ACCELERATION_REFERENCE_G,
  convertToDecibels,
  VELOCITY_REFERENCE_MM_S,
} from '../../../models/chart/spectrum';
import type { Formatters } from '../../../models/formatters';
import { convertFromMetric } from '../../../models/units';
import { formatSignificant, SYMBOLS } from './signalFormatters';
import type { SpectrumOptions } from './spectrumOptions';

/** A spectrum in the unit and scale that the user chose. */
interface AmplitudeScale {
  series: Series;
  unit: string;
  axisTitle: string;
  formatValue(value: number): string;
  getRange(visibleMax: number): NumericRange;
}

const DECIBEL_REFERENCES = {
  acceleration: { amplitude: ACCELERATION_REFERENCE_G, label: '1\u00A0µg' },
  velocity: { amplitude: VELOCITY_REFERENCE_MM_S, label: '1\u00A0nm/s' },
};
const DECIBEL_STEP = 20;
const LINEAR_HEADROOM = 1.05;
/** A zoomed axis magnifies down to this share of the highest peak, and no further into noise. */
const MIN_LINEAR_RANGE_RATIO = 0.001;
const FLAT_SIGNAL_LIMIT = 0.1;

function createDecibelScale(
  spectrum: Series,
  { quantity }: SpectrumOptions,
  format: Formatters,
  t: TFunction<'charts'>,
): AmplitudeScale {
  const reference = DECIBEL_REFERENCES[quantity];
  const ys = spectrum.ys.map((amplitude) => convertToDecibels(amplitude, reference.amplitude));
  const [lowest = 0, highest = 0] = extent(ys);
  const range = {
    min: Math.floor(lowest / DECIBEL_STEP) * DECIBEL_STEP,
    max: (Math.floor(highest / DECIBEL_STEP) + 1) * DECIBEL_STEP,
  };
  return {
    series: { ...spectrum, ys },
    unit: SYMBOLS.decibels,
    axisTitle: t('spectrum.decibelAxis', { reference: reference.label }),
    formatValue: (value) => format.formatNumber(value, 1),
    getRange: () => range,
  };
}

/** Fits the highest peak in view, so that zooming reveals the small ones. */
function createLinearScale(
  spectrum: Series,
  { quantity }: SpectrumOptions,
  format: Formatters,
  t: TFunction<'charts'>,
): AmplitudeScale {
  const isVelocity = quantity === 'velocity';
  const unit = isVelocity ? format.getUnitLabel('vibration') : SYMBOLS.acceleration;
  const ys = isVelocity
    ? spectrum.ys.map((velocityMmS) => convertFromMetric('vibration', velocityMmS, format.units))
    : spectrum.ys;
  const minLimit = (max(ys) ?? 0) * MIN_LINEAR_RANGE_RATIO || FLAT_SIGNAL_LIMIT;
  return {
    series: { ...spectrum, ys },
    unit,
    axisTitle: t('spectrum.linearAxis', { unit }),
    formatValue: (value) => formatSignificant(format, value),
    getRange(visibleMax) {
      const [, limit] = nice(0, Math.max(visibleMax * LINEAR_HEADROOM, minLimit), Y_TICK_COUNT);
      return { min: 0, max: limit };
    },
  };
}

export function createAmplitudeScale(
  spectrum: Series,
  options: SpectrumOptions,
  format: Formatters,
  t: TFunction<'charts'>,
): AmplitudeScale {
  const createScale = options.scale === 'decibel' ? createDecibelScale : createLinearScale;
  return createScale(spectrum, options, format, t);
}
