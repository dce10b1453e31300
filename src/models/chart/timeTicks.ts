import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { MS_PER_DAY, MS_PER_HOUR } from '../time';
import { getSpan, isInRange, type NumericRange } from './series';
import type { TickGenerator } from './ticks';

interface TimeFormatters {
  formatDate(timeMs: number): string;
  formatTime(timeMs: number): string;
}

const HOURS_PER_DAY = 24;
const HOUR_STEPS = [1, 2, 3, 6, 12];
const MAX_DAY_STEP = 56;
const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28, MAX_DAY_STEP];
/** Day steps count from a Monday, so they stay even across months and fixed while panning. */
const ANCHOR_MONDAY = new Date(2024, 0, 1);

function listMidnights({ min, max }: NumericRange, dayStep: number): Date[] {
  const firstStepIndex = Math.floor(differenceInCalendarDays(min, ANCHOR_MONDAY) / dayStep);
  const midnights: Date[] = [];
  let midnight = addDays(ANCHOR_MONDAY, firstStepIndex * dayStep);
  while (midnight.getTime() <= max) {
    midnights.push(midnight);
    midnight = addDays(midnight, dayStep);
  }
  return midnights;
}

function listHours(viewport: NumericRange, hourStep: number): Date[] {
  return listMidnights(viewport, 1).flatMap((midnight) =>
    Array.from({ length: HOURS_PER_DAY / hourStep }, (_, index) =>
      setHours(midnight, index * hourStep),
    ),
  );
}

function listTickDates(viewport: NumericRange, tickCount: number): Date[] {
  const minStepMs = getSpan(viewport) / tickCount;
  const hourStep = HOUR_STEPS.find((step) => step * MS_PER_HOUR >= minStepMs);
  if (hourStep !== undefined) {
    return listHours(viewport, hourStep);
  }
  const dayStep = DAY_STEPS.find((step) => step * MS_PER_DAY >= minStepMs) ?? MAX_DAY_STEP;
  return listMidnights(viewport, dayStep);
}

/** Ticks at round local times. Midnight is labelled with its date. */
export function createTimeTickGenerator(format: TimeFormatters): TickGenerator {
  return (viewport, tickCount) => {
    // The hour that daylight saving skips resolves to the next hour, which must not repeat.
    const timesMs = new Set(listTickDates(viewport, tickCount).map((date) => date.getTime()));
    return [...timesMs]
      .filter((timeMs) => isInRange(timeMs, viewport))
      .map((timeMs) => ({
        value: timeMs,
        label:
          startOfDay(timeMs).getTime() === timeMs
            ? format.formatDate(timeMs)
            : format.formatTime(timeMs),
      }));
  };
}
