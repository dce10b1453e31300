import { MS_PER_HOUR } from '../../src/models/time';
import type { WearPoint } from '../simulator/motorModel';

// Each curve crosses a threshold (1.5 or 2.5) within 3 hours, faster than noise could take the
// status back, so that it raises exactly one alert for each.

/** Pairs of hours before the end, and wear factor. */
type Curve = [hoursBeforeEnd: number, factor: number][];

const WARNING_CURVE: Curve = [
  [280, 1],
  [190, 1.07],
  [100, 1.22],
  [29, 1.42],
  [26, 1.58],
  [0, 1.73],
];

const FAULT_CURVE: Curve = [
  [400, 1],
  [260, 1.08],
  [170, 1.22],
  [103, 1.42],
  [100, 1.58],
  [50, 1.92],
  [11, 2.41],
  [8, 2.59],
  [0, 2.85],
];

/** Wear never starts before `earliestMs`, so that it stays out of the learned baseline. */
export function createWearPoints(
  severity: 'warning' | 'fault',
  endMs: number,
  earliestMs: number,
): WearPoint[] {
  const curve = severity === 'warning' ? WARNING_CURVE : FAULT_CURVE;
  const points = curve.map(([hoursBeforeEnd, factor]) => ({
    atMs: endMs - hoursBeforeEnd * MS_PER_HOUR,
    factor,
  }));
  return [{ atMs: earliestMs, factor: 1 }, ...points.filter(({ atMs }) => atMs > earliestMs)];
}
