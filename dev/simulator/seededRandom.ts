import { createHash } from 'node:crypto';

// Park–Miller generator: every product fits in a double exactly.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a uniformly distributed number in [minimum, maximum). */
export type RandomGenerator = (minimum: number, maximum: number) => number;

/** Equal seeds give equal sequences, so that fixtures and screenshots are repeatable. */
export function createRandomGenerator(seed: string): RandomGenerator {
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  return (minimum, maximum) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  };
}
