import type { SpectrumQuantity } from '../../../models/chart/spectrumAnalysis';

export interface SpectrumOptions {
  quantity: SpectrumQuantity;
  scale: 'linear' | 'decibel';
}

export const DEFAULT_SPECTRUM_OPTIONS: SpectrumOptions = {
  quantity: 'acceleration',
  scale: 'linear',
};
