import { sum } from 'd3-array';
import { roundTo } from './motorModel';
import type { Capture, Reading } from './protocol';
import { createRandomGenerator, type RandomGenerator } from './seededRandom';
import { isInVelocityBand, STANDARD_GRAVITY_MM_S2 } from './velocityRms';

const SAMPLE_RATE_HZ = 12_000;
const SAMPLE_COUNT = 16_384;
const SECONDS_PER_MINUTE = 60;

/** Imbalance, misalignment, looseness, and two rotor-bar harmonics. */
const SHAFT_HARMONICS = [
  { order: 1, relativeVelocity: 1 },
  { order: 2, relativeVelocity: 0.24 },
  { order: 3, relativeVelocity: 0.086 },
  { order: 24, relativeVelocity: 0.017 },
  { order: 48, relativeVelocity: 0.0043 },
];

/** Outer-race defect frequency of a 6205 bearing, as a multiple of the shaft speed. */
const BEARING_DEFECT_ORDER = 3.5848;
const RESONANCE_HZ = 3350;
const RESONANCE_DECAY_S = 0.0011;
const HEALTHY_IMPACT_G = 0.06;
const IMPACT_G_PER_WEAR = 1.15;
const IMPACT_VARIATION = 0.25;
const NOISE_G_PER_MM_S = 0.018;

/** A signal in g, as a function of time in seconds. */
type Signal = (timeS: number) => number;

/** Scales the harmonics so that their velocity RMS is `vibRmsMmS`. */
function createShaftSignal(shaftHz: number, vibRmsMmS: number, getRandom: RandomGenerator): Signal {
  const inBandHarmonics = SHAFT_HARMONICS.filter(({ order }) => isInVelocityBand(order * shaftHz));
  const relativeRms = Math.hypot(...inBandHarmonics.map((harmonic) => harmonic.relativeVelocity));
  const tones = inBandHarmonics.map(({ order, relativeVelocity }) => {
    const angularFrequency = 2 * Math.PI * order * shaftHz;
    const peakVelocityMmS = (Math.SQRT2 * vibRmsMmS * relativeVelocity) / relativeRms;
    const amplitudeG = (peakVelocityMmS * angularFrequency) / STANDARD_GRAVITY_MM_S2;
    return { angularFrequency, amplitudeG, phase: getRandom(0, 2 * Math.PI) };
  });
  return (timeS) =>
    sum(tones, (tone) => tone.amplitudeG * Math.sin(tone.angularFrequency * timeS + tone.phase));
}

/** Each ball that passes the defect excites the housing's resonance, which then decays. */
function createBearingSignal(
  shaftHz: number,
  wearFactor: number,
  getRandom: RandomGenerator,
): Signal {
  const periodS = 1 / (BEARING_DEFECT_ORDER * shaftHz);
  const meanImpactG = HEALTHY_IMPACT_G + IMPACT_G_PER_WEAR * Math.max(0, wearFactor - 1);
  const impactsG = Array.from(
    { length: Math.ceil(SAMPLE_COUNT / SAMPLE_RATE_HZ / periodS) },
    () => meanImpactG * getRandom(1 - IMPACT_VARIATION, 1 + IMPACT_VARIATION),
  );
  return (timeS) => {
    const impactG = impactsG[Math.floor(timeS / periodS)] ?? 0;
    const elapsedS = timeS % periodS;
    const envelopeG = impactG * Math.exp(-elapsedS / RESONANCE_DECAY_S);
    return envelopeG * Math.sin(2 * Math.PI * RESONANCE_HZ * elapsedS);
  };
}

/** Synthesises the acceleration waveform behind a running reading. */
export function createCapture(reading: Reading, wearFactor: number, seed: string): Capture {
  const getRandom = createRandomGenerator(seed);
  const shaftHz = reading.rpm / SECONDS_PER_MINUTE;
  const getShaftG = createShaftSignal(shaftHz, reading.vibRmsMmS, getRandom);
  const getBearingG = createBearingSignal(shaftHz, wearFactor, getRandom);
  const noiseG = NOISE_G_PER_MM_S * reading.vibRmsMmS;

  const waveform = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const sampleG =
      getShaftG(timeS) + getBearingG(timeS) + getRandom(0, noiseG) - getRandom(0, noiseG);
    return roundTo(sampleG, 4);
  });
  return { takenAt: reading.takenAt, sampleRateHz: SAMPLE_RATE_HZ, rpm: reading.rpm, waveform };
}
