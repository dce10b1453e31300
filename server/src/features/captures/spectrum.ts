import FFT from 'fft.js';

interface Spectrum {
  fftHz: number[];
  fftAmp: number[];
}

/**
 * Computes the single-sided peak amplitude spectrum, 2·|X| / Σw, in the unit of `waveform`.
 * The mean is removed, a periodic Hann window is applied, and the result is zero-padded to a power
 * of two. The last bin is `sampleRateHz / 2`.
 */
export function computeSpectrum(waveform: number[], sampleRateHz: number): Spectrum {
  const sampleCount = waveform.length;
  const transformSize = 2 ** Math.ceil(Math.log2(sampleCount));
  const mean = waveform.reduce((sum, sample) => sum + sample, 0) / sampleCount;

  const input = new Float64Array(transformSize);
  waveform.forEach((sample, index) => {
    const weight = 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / sampleCount);
    input[index] = (sample - mean) * weight;
  });
  // The weights of a periodic Hann window sum to half its length.
  const weightSum = sampleCount / 2;

  // Real and imaginary parts are interleaved.
  const output = new Float64Array(2 * transformSize);
  new FFT(transformSize).realTransform(output, input);

  const spectrum: Spectrum = { fftHz: [], fftAmp: [] };
  for (let bin = 0; bin <= transformSize / 2; bin++) {
    const magnitude = Math.hypot(output[2 * bin] ?? 0, output[2 * bin + 1] ?? 0);
    spectrum.fftHz.push((bin * sampleRateHz) / transformSize);
    spectrum.fftAmp.push((2 * magnitude) / weightSum);
  }
  return spectrum;
}
