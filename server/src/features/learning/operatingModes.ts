import { removeRoundingError } from './decimalRounding.js';

export const MIN_RUNNING_RPM = 50;
const MODE_SPEED_TOLERANCE_RATIO = 0.05;
const MODE_LOAD_TOLERANCE_PCT = 15;
const MIN_MODE_SAMPLE_COUNT = 6;

/** Samples closer than these steps share one candidate centre, which bounds the clustering time. */
const CANDIDATE_SPEED_STEP_RATIO = 0.01;
const CANDIDATE_LOAD_STEP_PCT = 3;

export interface OperatingPoint {
  rpm: number;
  loadPct: number;
}

export interface LearningSample extends OperatingPoint {
  vibRmsMmS: number;
}

export interface OperatingMode extends OperatingPoint {
  baselineMmS: number;
  /** 1 for the first learning period, and one more for each relearning that added modes. */
  generation: number;
}

export function isRunning({ rpm }: { rpm: number }): boolean {
  return rpm >= MIN_RUNNING_RPM;
}

function isWithinTolerance(point: OperatingPoint, centre: OperatingPoint): boolean {
  return (
    removeRoundingError(Math.abs(point.rpm / centre.rpm - 1)) <= MODE_SPEED_TOLERANCE_RATIO &&
    removeRoundingError(Math.abs(point.loadPct - centre.loadPct)) <= MODE_LOAD_TOLERANCE_PCT
  );
}

/** Distance in units of the matching tolerances, so that speed and load are comparable. */
function getDistance(point: OperatingPoint, centre: OperatingPoint): number {
  return Math.hypot(
    (point.rpm - centre.rpm) / (centre.rpm * MODE_SPEED_TOLERANCE_RATIO),
    (point.loadPct - centre.loadPct) / MODE_LOAD_TOLERANCE_PCT,
  );
}

/**
 * Where modes overlap, the oldest generation wins: a relearned neighbour must not take over the
 * readings of a known mode and judge them against a higher baseline.
 */
export function findMatchingMode(
  modes: OperatingMode[],
  point: OperatingPoint,
): OperatingMode | undefined {
  return modes
    .filter((mode) => isWithinTolerance(point, mode))
    .sort((a, b) => a.generation - b.generation || getDistance(point, a) - getDistance(point, b))
    .at(0);
}

/** Returns the mode whose baseline applies to `point`: the matching mode, or else the nearest. */
export function findReferenceMode(
  modes: OperatingMode[],
  point: OperatingPoint,
): OperatingMode | undefined {
  return (
    findMatchingMode(modes, point) ??
    modes.toSorted((a, b) => getDistance(point, a) - getDistance(point, b)).at(0)
  );
}

function getMedian(values: number[]): number {
  const sortedValues = values.toSorted((a, b) => a - b);
  const lowerMiddle = sortedValues[Math.ceil(values.length / 2) - 1] ?? NaN;
  const upperMiddle = sortedValues[Math.floor(values.length / 2)] ?? NaN;
  return (lowerMiddle + upperMiddle) / 2;
}

function selectNeighbours(samples: LearningSample[], centre: OperatingPoint): LearningSample[] {
  return samples.filter((sample) => isWithinTolerance(sample, centre));
}

function getGridKey({ rpm, loadPct }: OperatingPoint): string {
  const speedIndex = Math.round(Math.log(rpm) / CANDIDATE_SPEED_STEP_RATIO);
  const loadIndex = Math.round(loadPct / CANDIDATE_LOAD_STEP_PCT);
  return [speedIndex, loadIndex].join();
}

/** Returns the candidate centres, the one with the most neighbours first. */
function listCandidateCentres(samples: LearningSample[]): OperatingPoint[] {
  const samplesByGridKey = new Map(samples.map((sample) => [getGridKey(sample), sample]));
  return [...samplesByGridKey.values()]
    .map((centre) => ({ centre, neighbourCount: selectNeighbours(samples, centre).length }))
    .sort((a, b) => b.neighbourCount - a.neighbourCount)
    .map(({ centre }) => centre);
}

/** Returns `knownModes` unchanged, followed by the modes found among the samples that match none. */
export function learnModes(
  knownModes: OperatingMode[],
  samples: LearningSample[],
): OperatingMode[] {
  const modes = [...knownModes];
  const generation = (knownModes.at(-1)?.generation ?? 0) + 1;
  let unassignedSamples = samples.filter((sample) => !findMatchingMode(knownModes, sample));

  for (const candidate of listCandidateCentres(unassignedSamples)) {
    const neighbours = selectNeighbours(unassignedSamples, candidate);
    const centre = {
      rpm: getMedian(neighbours.map((sample) => sample.rpm)),
      loadPct: getMedian(neighbours.map((sample) => sample.loadPct)),
    };
    const members = selectNeighbours(unassignedSamples, centre);
    if (members.length >= MIN_MODE_SAMPLE_COUNT) {
      const baselineMmS = getMedian(members.map((sample) => sample.vibRmsMmS));
      modes.push({ ...centre, baselineMmS, generation });
      unassignedSamples = unassignedSamples.filter((sample) => !isWithinTolerance(sample, centre));
    }
  }
  return modes;
}
