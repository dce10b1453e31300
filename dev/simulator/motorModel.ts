import { scaleLinear } from 'd3-scale';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/models/time';
import type { Measurement } from './protocol';
import { createRandomGenerator } from './seededRandom';

/** Each mode's values as multiples of the motor's usual ones. */
const MODE_RATIOS = {
  usual: { rpm: 1, load: 1, vibration: 1 },
  low_speed: { rpm: 0.67, load: 0.6, vibration: 0.55 },
  trimmed: { rpm: 0.82, load: 0.78, vibration: 0.85 },
  overspeed: { rpm: 1.12, load: 1.1, vibration: 1.15 },
  stopped: { rpm: 0, load: 0, vibration: 0.02 },
};

export type OperatingMode = keyof typeof MODE_RATIOS;

export interface WearPoint {
  atMs: number;
  /** Vibration as a multiple of the healthy level. */
  factor: number;
}

/** Describes a motor at any time, so that a sensor can produce past and present readings. */
export interface MotorProfile {
  seed: string;
  rpm: number;
  loadPct: number;
  baselineMmS: number;
  /** The mode from 22:00 to 05:00 UTC. */
  nightMode: OperatingMode;
  /** In ascending time. From `atMs`, `mode` replaces the daily schedule; null restores it. */
  modeOverrides: { atMs: number; mode: OperatingMode | null }[];
  /** In ascending time, interpolated linearly. Empty for a motor that is always healthy. */
  wearPoints: WearPoint[];
}

const DEFAULT_RPM = 1480;
const DEFAULT_BASELINE_MM_S = 2.2;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 5;
const DAILY_PEAK_MS = 13 * MS_PER_HOUR;
const DAILY_VIBRATION_SWING = 0.035;
const VIBRATION_NOISE = 0.03;
const DAILY_LOAD_SWING_PCT = 3.5;
const LOAD_NOISE_PCT = 1.5;
const DAILY_SLIP_SWING = 0.0015;
const AMBIENT_TEMPERATURE_C = 21;
const DAILY_TEMPERATURE_SWING_C = 2;
const TEMPERATURE_NOISE_C = 0.4;
const TEMPERATURE_RISE_C_PER_LOAD_PCT = 0.38;
const TEMPERATURE_RISE_C_PER_WEAR = 11;

export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

export function createHealthyProfile(
  seed: string,
  rpm = DEFAULT_RPM,
  baselineMmS = DEFAULT_BASELINE_MM_S,
): MotorProfile {
  const loadPct = Math.round(createRandomGenerator(seed)(66, 84));
  return { seed, rpm, loadPct, baselineMmS, nightMode: 'usual', modeOverrides: [], wearPoints: [] };
}

export function getOperatingMode(profile: MotorProfile, timeMs: number): OperatingMode {
  const override = profile.modeOverrides.filter(({ atMs }) => atMs <= timeMs).at(-1);
  const hour = new Date(timeMs).getUTCHours();
  const isNight = hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
  return override?.mode ?? (isNight ? profile.nightMode : 'usual');
}

export function getWearFactor({ wearPoints }: MotorProfile, timeMs: number): number {
  if (wearPoints.length < 2) return wearPoints[0]?.factor ?? 1;
  const times = wearPoints.map(({ atMs }) => atMs);
  const factors = wearPoints.map(({ factor }) => factor);
  return scaleLinear(times, factors).clamp(true)(timeMs);
}

export function measureMotor(
  profile: MotorProfile,
  timeMs: number,
): Omit<Measurement, 'runHoursH'> {
  const getRandom = createRandomGenerator(`${profile.seed}:${timeMs}`);
  const getNoise = (amplitude: number) => getRandom(-amplitude, amplitude);
  const ratios = MODE_RATIOS[getOperatingMode(profile, timeMs)];
  const wearFactor = getWearFactor(profile, timeMs);
  const dailyCycle = Math.cos((2 * Math.PI * (timeMs - DAILY_PEAK_MS)) / MS_PER_DAY);

  const vibrationFactor =
    wearFactor + DAILY_VIBRATION_SWING * dailyCycle + getNoise(VIBRATION_NOISE);
  const loadPct =
    ratios.load * (profile.loadPct + DAILY_LOAD_SWING_PCT * dailyCycle + getNoise(LOAD_NOISE_PCT));
  const tempC =
    AMBIENT_TEMPERATURE_C +
    DAILY_TEMPERATURE_SWING_C * dailyCycle +
    TEMPERATURE_RISE_C_PER_LOAD_PCT * loadPct +
    TEMPERATURE_RISE_C_PER_WEAR * (wearFactor - 1) * ratios.rpm +
    getNoise(TEMPERATURE_NOISE_C);

  return {
    vibRmsMmS: roundTo(profile.baselineMmS * ratios.vibration * vibrationFactor, 3),
    tempC: roundTo(tempC, 1),
    // An induction motor slips more under load.
    rpm: Math.round(profile.rpm * ratios.rpm * (1 - DAILY_SLIP_SWING * dailyCycle)),
    loadPct: Math.round(loadPct),
  };
}
