import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas.js';
import { alertSchema } from '../alerts/alertSchemas.js';

const DEFAULT_RANGE_DAYS = 7;
const MAX_RANGE_DAYS = 366;

export const rangeQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(MAX_RANGE_DAYS).default(DEFAULT_RANGE_DAYS),
});

export const measurementsSchema = z.object({
  takenAt: timestampSchema,
  vibRmsMmS: z.number(),
  tempC: z.number(),
  rpm: z.number(),
  loadPct: z.number(),
  runHoursH: z.number(),
  running: z.boolean(),
});

export const readingSchema = z
  .object({
    id: z.string(),
    motorId: z.uuid(),
    ...measurementsSchema.shape,
    baselineMmS: z.number().nullable(),
    warningMmS: z.number().nullable(),
    faultMmS: z.number().nullable(),
  })
  .meta({
    id: 'Reading',
    description:
      "The limits are those of the reading's operating mode; null when stopped or with no model.",
  });

export type Reading = z.infer<typeof readingSchema>;

export const motorTimelineSchema = z
  .object({
    from: timestampSchema,
    to: timestampSchema,
    alerts: z.array(alertSchema),
    repairPeriods: z.array(
      z
        .object({ startedAt: timestampSchema, endedAt: timestampSchema.nullable() })
        .meta({ id: 'RepairPeriod' }),
    ),
  })
  .meta({ id: 'MotorTimeline' });
