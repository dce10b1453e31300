import { z } from 'zod';
import { measurementSchema, recordedCaptureSchema } from '../simulator/protocol';

const motorStateSchema = z.enum([
  // Fully Predictive.
  'normal',
  'warning',
  'fault',
  'stopped',
  'silent',
  'mode_change',
  'two_speed',
  'low_battery',
  'repair',
  // Learning.
  'no_reading',
  'quick_learning',
  'predictive_learning',
  'relearning',
  // Quick Learning past its estimate, and the reason why it has not ended.
  'finishing_soon',
  'finishing_soon_stopped',
  'finishing_soon_silent',
  // Commissioning is incomplete.
  'not_mounted',
  'no_sensor',
]);

const hierarchyPathSchema = z.strictObject({
  location: z.string().optional(),
  plant: z.string().optional(),
  process: z.string().optional(),
});

const pastPeriodSchema = z.strictObject({
  startDaysAgo: z.number().positive(),
  durationDays: z.number().positive(),
});

const motorFixtureSchema = hierarchyPathSchema.extend({
  name: z.string(),
  state: motorStateSchema.default('normal'),
  ratedPowerKw: z.number().optional(),
  ratedRpm: z.number().optional(),
  voltage: z.number().optional(),
  bearingMaker: z.string().optional(),
  bearingModel: z.string().optional(),
  /** Generated when absent. A serial is unique across organisations. */
  serial: z.string().optional(),
  /** Days since the mount of a motor that has finished learning, which takes 15 days. */
  historyDays: z.number().min(20).default(20),
  /** Vibration while healthy, 2.2 when absent. The learned baseline is within 2% of it. */
  baselineMmS: z.number().positive().optional(),
  batteryPct: z.number().optional(),
  /** The motor stands still from 22:00 to 05:00 UTC. */
  stopsAtNight: z.boolean().default(false),
  /** The technician has acknowledged the motor's alerts that are older than this. */
  acknowledgedHoursAgo: z.number().nonnegative().optional(),
  /** A bearing warning and its repair. It must start at least 17 days after the mount. */
  pastRepair: pastPeriodSchema.optional(),
  /** A period with no readings. */
  gap: pastPeriodSchema.optional(),
  /** Exact values of the latest reading. The server evaluates it like any other. */
  latestReading: measurementSchema.partial().optional(),
  /** The latest capture: generated when absent, none when null. */
  capture: recordedCaptureSchema.nullable().optional(),
});

const userFixtureSchema = z.strictObject({
  /** Generated when absent. An address is unique across organisations. */
  email: z.string().optional(),
  language: z.enum(['en', 'es', 'fr']).optional(),
  units: z.enum(['metric', 'imperial']).optional(),
  notificationPrefs: z
    .strictObject({
      quickLearning: z.boolean(),
      predictiveLearning: z.boolean(),
      fullyPredictive: z.boolean(),
      alerts: z.boolean(),
      repairRelearn: z.boolean(),
    })
    .partial()
    .optional(),
});

export const organisationFixtureSchema = z.strictObject({
  name: z.string().default('Riverside Manufacturing'),
  /** The user under test, who has never confirmed a mount. */
  user: userFixtureSchema.default({}),
  /** The colleague who enters the fixture's data. */
  technician: userFixtureSchema.default({}),
  extraUsers: z.array(userFixtureSchema).default([]),
  /** Nodes in addition to those that the motors name. */
  hierarchy: z.array(hierarchyPathSchema).default([]),
  motors: z.array(motorFixtureSchema).default([]),
  /** Sensors that stopped at this step. A `not_mounted` motor has one at the Mount step. */
  unpairedSensors: z
    .array(z.strictObject({ serial: z.string().optional(), step: z.enum(['wifi', 'motor']) }))
    .default([]),
  /** Number of generated motors with no sensor, spread over a hierarchy, for scale tests. */
  bulkMotorCount: z.number().int().nonnegative().default(0),
});

export const reportOverridesSchema = z.strictObject({
  batteryPct: z.number().optional(),
  /** One reading when absent. Missing values come from the simulated motor, at the present time. */
  readings: z.array(measurementSchema.extend({ takenAt: z.string() }).partial()).default([{}]),
  capture: recordedCaptureSchema.optional(),
});

export type ReportOverrides = z.input<typeof reportOverridesSchema>;
export type OrganisationFixture = z.input<typeof organisationFixtureSchema>;
export type MotorFixture = z.input<typeof motorFixtureSchema>;
export type MotorState = z.output<typeof motorStateSchema>;
export type HierarchyPath = z.output<typeof hierarchyPathSchema>;
export type UserFixture = z.output<typeof userFixtureSchema>;
export type ParsedOrganisationFixture = z.output<typeof organisationFixtureSchema>;
export type ParsedMotorFixture = z.output<typeof motorFixtureSchema>;
