const ROUNDING_FACTOR = 1e9;

/**
 * Removes the binary error of arithmetic on decimal measurements: 1.2 * 1.5 is 1.7999999999999998,
 * which would put a reading of 1.8 above a limit that it equals.
 */
export function removeRoundingError(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
