import { milliseconds, type Duration } from 'date-fns';
import type { Clock } from '../../src/clock.js';

export const START_TIME = new Date('2027-01-11T09:00:00Z');

interface FakeClock extends Clock {
  set(time: Date): void;
  advance(duration: Duration): void;
}

export function createFakeClock(): FakeClock {
  let timeMs = START_TIME.getTime();
  return {
    now: () => new Date(timeMs),
    set(time) {
      timeMs = time.getTime();
    },
    advance(duration) {
      timeMs += milliseconds(duration);
    },
  };
}
