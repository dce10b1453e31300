import { mean, sum } from 'd3-array';

export const STANDARD_GRAVITY_MM_S2 = 9806.65;
const MINIMUM_FREQUENCY_HZ = 10;
const MAXIMUM_FREQUENCY_HZ = 1000;

/** Overall vibration velocity covers 10 to 1,000 Hz. */
export function isInVelocityBand(frequencyHz: number): boolean {
  return frequencyHz >= MINIMUM_FREQUENCY_HZ && frequencyHz <= MAXIMUM_FREQUENCY_HZ;
}

/** Returns |X[binIndex]|² by Goertzel's recurrence, which works for any sample count. */
function computeBinPower(samples: number[], binIndex: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * binIndex) / samples.length);
  let latest = 0;
  let previous = 0;
  for (const sample of samples) {
    const next = sample + coefficient * latest - previous;
    previous = latest;
    latest = next;
  }
  return latest ** 2 + previous ** 2 - coefficient * latest * previous;
}

/** Integrates an acceleration waveform in g, through its Hann-windowed spectrum. */
export function computeVelocityRmsMmS(waveform: number[], sampleRateHz: number): number {
  const sampleCount = waveform.length;
  const offset = mean(waveform) ?? 0;
  const getWeight = (index: number) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / sampleCount);
  const windowedSamples = waveform.map((sample, index) => (sample - offset) * getWeight(index));
  const windowPower = sampleCount * sum(waveform, (_, index) => getWeight(index) ** 2);

  let meanSquare = 0;
  for (let binIndex = 1; binIndex < sampleCount / 2; binIndex++) {
    const frequencyHz = (binIndex * sampleRateHz) / sampleCount;
    if (!isInVelocityBand(frequencyHz)) continue;
    const accelerationPower = (2 * computeBinPower(windowedSamples, binIndex)) / windowPower;
    meanSquare += accelerationPower * (STANDARD_GRAVITY_MM_S2 / (2 * Math.PI * frequencyHz)) ** 2;
  }
  return Math.sqrt(meanSquare);
}
