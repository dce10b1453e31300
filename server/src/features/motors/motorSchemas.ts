import { z } from 'zod';
import { idSchema, nameSchema, textSchema, timestampSchema } from '../../http/commonSchemas.js';
import { motorConditionSchema } from '../health/conditionSchemas.js';
import { measurementsSchema } from '../readings/readingSchemas.js';

const RATED_POWER_KW = { min: 0.1, max: 5000 };
const RATED_RPM = { min: 100, max: 10_000 };
const VOLTAGE = { min: 1, max: 50_000 };
const MAX_BEARING_MODEL_LENGTH = 60;

const bearingMakerSchema = z
  .enum(['SKF', 'FAG', 'INA', 'NSK', 'NTN', 'Timken', 'Koyo', 'Nachi', 'Other'])
  .meta({ id: 'BearingMaker' });

const motorStatusSchema = z
  .enum(['learning', 'normal', 'warning', 'fault', 'repair'])
  .meta({ id: 'MotorStatus' });

const learningStageSchema = z
  .enum(['none', 'quick', 'predictive', 'full'])
  .meta({ id: 'LearningStage' });

const editableFieldsSchema = z.object({
  name: nameSchema,
  locationId: idSchema.nullable(),
  plantId: idSchema.nullable(),
  processId: idSchema.nullable(),
  ratedPowerKw: z.number().min(RATED_POWER_KW.min).max(RATED_POWER_KW.max).nullable(),
  ratedRpm: z.int().min(RATED_RPM.min).max(RATED_RPM.max).nullable(),
  voltage: z.int().min(VOLTAGE.min).max(VOLTAGE.max).nullable(),
  bearingMaker: bearingMakerSchema.nullable(),
  bearingModel: textSchema.trim().max(MAX_BEARING_MODEL_LENGTH).nullable(),
});

export const motorCreateSchema = editableFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), name: nameSchema })
  .meta({ id: 'MotorCreate' });

export const motorUpdateSchema = editableFieldsSchema.partial().meta({ id: 'MotorUpdate' });

const latestReadingSchema = measurementsSchema.meta({ id: 'LatestReading' });

export const motorSensorSchema = z
  .object({
    batteryPct: z.int().nullable(),
    batteryLow: z.boolean(),
    online: z.boolean(),
    onlineUntil: timestampSchema.nullable(),
    lastReportAt: timestampSchema.nullable(),
    mountedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'MotorSensor' });

export const motorSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    ...editableFieldsSchema.shape,
    status: motorStatusSchema,
    statusAfterRepair: motorStatusSchema.nullable(),
    learningStage: learningStageSchema,
    stageStartedAt: timestampSchema.nullable(),
    stageEtaAt: timestampSchema.nullable(),
    relearning: z.boolean(),
    repairStartedAt: timestampSchema.nullable(),
    hasOpenModeChange: z.boolean(),
    updatedAt: timestampSchema,
    sensorId: z.string().nullable(),
    sensor: motorSensorSchema.nullable(),
    latestReading: latestReadingSchema.nullable(),
  })
  .meta({ id: 'Motor' });

export const motorDetailSchema = motorSchema
  .extend(motorConditionSchema.shape)
  .meta({ id: 'MotorDetail' });

export type Motor = z.infer<typeof motorSchema>;
export type MotorSensor = z.infer<typeof motorSensorSchema>;
export type MotorDetail = z.infer<typeof motorDetailSchema>;
export type MotorCreate = z.infer<typeof motorCreateSchema>;
export type MotorUpdate = z.infer<typeof motorUpdateSchema>;
