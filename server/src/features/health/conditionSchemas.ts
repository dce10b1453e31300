import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas.js';
import { alertSchema } from '../alerts/alertSchemas.js';

export const modeChangeEventSchema = z
  .object({
    id: z.uuid(),
    motorId: z.uuid(),
    detectedAt: timestampSchema,
    state: z.enum(['open', 'relearn', 'ignored']),
    rpm: z.number(),
    loadPct: z.number(),
    nearestModeRpm: z.number(),
    nearestModeLoadPct: z.number(),
  })
  .meta({ id: 'ModeChangeEvent' });

export type ModeChangeEvent = z.infer<typeof modeChangeEventSchema>;

const operatingModeSchema = z
  .object({ rpm: z.number(), loadPct: z.number(), baselineMmS: z.number() })
  .meta({ id: 'OperatingMode' });

/** What `MotorDetail` adds to `Motor`. The limits are those of the latest running reading. */
export const motorConditionSchema = z.object({
  baselineMmS: z.number().nullable(),
  thresholds: z.object({ warningMmS: z.number(), faultMmS: z.number() }).nullable(),
  modes: z.array(operatingModeSchema),
  openModeChangeEvent: modeChangeEventSchema.nullable(),
  learningWaitReason: z
    .enum(['motor_stopped', 'sensor_silent', 'more_readings'])
    .nullable()
    .meta({ description: 'Why the stage has not ended although stageEtaAt has passed.' }),
  recentAlerts: z.array(alertSchema),
});

export type MotorCondition = z.infer<typeof motorConditionSchema>;
