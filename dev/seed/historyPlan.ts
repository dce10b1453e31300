import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/models/time';
import type { MotorState, ParsedMotorFixture } from '../control/fixtureSchema';
import {
  createHealthyProfile,
  type MotorProfile,
  type OperatingMode,
} from '../simulator/motorModel';
import { createRandomGenerator } from '../simulator/seededRandom';
import { createWearPoints } from './wearCurves';

export type HistoryEvent =
  | { atMs: number; kind: 'repair'; enabled: boolean }
  | { atMs: number; kind: 'relearn' }
  | { atMs: number; kind: 'gap'; endMs: number };

/** What must have happened to a motor for the server to arrive at the fixture's state. */
export interface HistoryPlan {
  profile: MotorProfile;
  mountedAtMs: number;
  /** Null for a sensor that has taken no reading yet. */
  lastReadingAtMs: number | null;
  /** In ascending time. */
  events: HistoryEvent[];
  batteryPct: number;
  runHoursH: number;
  isSilent: boolean;
}

/** Durations are counted back from the last reading. */
interface StateRecipe {
  /** Replaces the fixture's `historyDays`. */
  mountedForMs?: number;
  silentForMs?: number;
  mode?: { name: OperatingMode; forMs: number };
  wear?: 'warning' | 'fault';
  inRepairForMs?: number;
  relearningForMs?: number;
  batteryPct?: number;
}

const STATE_RECIPES: Partial<Record<MotorState, StateRecipe>> = {
  warning: { wear: 'warning' },
  fault: { wear: 'fault' },
  stopped: { mode: { name: 'stopped', forMs: 6 * MS_PER_HOUR } },
  silent: { silentForMs: 9 * MS_PER_HOUR },
  mode_change: { mode: { name: 'trimmed', forMs: 5 * MS_PER_HOUR } },
  low_battery: { batteryPct: 12 },
  repair: { inRepairForMs: 2 * MS_PER_DAY },
  no_reading: { mountedForMs: 0 },
  quick_learning: { mountedForMs: 7 * MS_PER_HOUR },
  predictive_learning: { mountedForMs: 6 * MS_PER_DAY },
  relearning: { mode: { name: 'trimmed', forMs: 4 * MS_PER_DAY }, relearningForMs: 3 * MS_PER_DAY },
  finishing_soon: { mountedForMs: MS_PER_DAY - MS_PER_MINUTE },
  finishing_soon_stopped: {
    mountedForMs: 27 * MS_PER_HOUR,
    mode: { name: 'stopped', forMs: 24 * MS_PER_HOUR },
  },
  finishing_soon_silent: { mountedForMs: 20 * MS_PER_HOUR, silentForMs: 9 * MS_PER_HOUR },
};

const LEARNING_DURATION_MS = 15 * MS_PER_DAY;
/** The next hourly report is then at least 20 minutes away, so it never disturbs a test. */
const LAST_READING_AGE_RANGE_MIN = [3, 40] as const;
const BATTERY_RANGE_PCT = [55, 96] as const;
const RUN_HOURS_RANGE_H = [1500, 14_000] as const;

function getNightMode({ state, stopsAtNight }: ParsedMotorFixture): OperatingMode {
  if (state === 'two_speed') return 'low_speed';
  return stopsAtNight ? 'stopped' : 'usual';
}

function resolvePeriod(period: { startDaysAgo: number; durationDays: number }, endMs: number) {
  const startMs = endMs - period.startDaysAgo * MS_PER_DAY;
  return { startMs, endMs: startMs + period.durationDays * MS_PER_DAY };
}

export function planHistory(fixture: ParsedMotorFixture, nowMs: number): HistoryPlan {
  const recipe = STATE_RECIPES[fixture.state] ?? {};
  const getRandom = createRandomGenerator(`history:${fixture.name}`);
  const hasReadings = fixture.state !== 'no_reading';
  const ageMin = hasReadings ? Math.round(getRandom(...LAST_READING_AGE_RANGE_MIN)) : 0;
  const endMs = nowMs - ageMin * MS_PER_MINUTE - (recipe.silentForMs ?? 0);
  const mountedAtMs = endMs - (recipe.mountedForMs ?? fixture.historyDays * MS_PER_DAY);
  const isNewSensor = recipe.mountedForMs !== undefined;

  const profile = createHealthyProfile(fixture.name, fixture.ratedRpm, fixture.baselineMmS);
  profile.nightMode = getNightMode(fixture);
  const events: HistoryEvent[] = [];
  let healthySinceMs = mountedAtMs + LEARNING_DURATION_MS;

  if (fixture.pastRepair) {
    const repair = resolvePeriod(fixture.pastRepair, endMs);
    profile.wearPoints.push(...createWearPoints('warning', repair.startMs, healthySinceMs), {
      atMs: repair.startMs + MS_PER_HOUR,
      factor: 1,
    });
    profile.modeOverrides.push(
      { atMs: repair.startMs + 1, mode: 'stopped' },
      { atMs: repair.endMs + 1, mode: null },
    );
    events.push(
      { atMs: repair.startMs, kind: 'repair', enabled: true },
      { atMs: repair.endMs, kind: 'repair', enabled: false },
    );
    healthySinceMs = repair.endMs;
  }
  if (fixture.gap) {
    const gap = resolvePeriod(fixture.gap, endMs);
    events.push({ atMs: gap.startMs, kind: 'gap', endMs: gap.endMs });
  }
  if (recipe.wear) profile.wearPoints.push(...createWearPoints(recipe.wear, endMs, healthySinceMs));
  if (recipe.mode) {
    profile.modeOverrides.push({ atMs: endMs - recipe.mode.forMs, mode: recipe.mode.name });
  }
  if (recipe.inRepairForMs) {
    events.push({ atMs: endMs - recipe.inRepairForMs, kind: 'repair', enabled: true });
  }
  if (recipe.relearningForMs)
    events.push({ atMs: endMs - recipe.relearningForMs, kind: 'relearn' });

  const usualBatteryPct = isNewSensor ? 100 : Math.round(getRandom(...BATTERY_RANGE_PCT));
  return {
    profile,
    mountedAtMs,
    lastReadingAtMs: hasReadings ? endMs : null,
    events: events.sort((first, second) => first.atMs - second.atMs),
    batteryPct: fixture.batteryPct ?? recipe.batteryPct ?? usualBatteryPct,
    runHoursH: isNewSensor ? 0 : Math.round(getRandom(...RUN_HOURS_RANGE_H)),
    isSilent: recipe.silentForMs !== undefined,
  };
}
