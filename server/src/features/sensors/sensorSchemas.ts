import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/commonSchemas.js';
import { motorSensorSchema } from '../motors/motorSchemas.js';

const serialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9-]{6,32}$/, 'Expected 6 to 32 characters of A-Z, 0-9 and -');

export const serialParamsSchema = z.object({ id: serialSchema });

export const sensorSchema = z
  .object({
    id: serialSchema,
    orgId: idSchema,
    motorId: idSchema.nullable(),
    paired: z.boolean(),
    commissionStep: z
      .enum(['scan', 'wifi', 'motor', 'mount', 'done'])
      .meta({ id: 'CommissionStep' }),
    provisioningPending: z.boolean(),
    wifiSsid: z.string().nullable(),
    rssiDbm: z.int().nullable(),
    sampleIntervalMin: z.int(),
    nextReportAt: timestampSchema.nullable(),
    ...motorSensorSchema.shape,
  })
  .meta({ id: 'Sensor' });

export const sensorRegistrationSchema = z
  .object({ serial: serialSchema })
  .meta({ id: 'SensorRegistration' });

export const sensorLinkSchema = z
  .object({ motorId: idSchema, replace: z.boolean().optional() })
  .meta({ id: 'SensorLink' });

export const sensorProvisioningSchema = z
  .object({ sensorKey: z.string(), setupSsid: z.string(), setupPassword: z.string() })
  .meta({ id: 'SensorProvisioning' });

export type Sensor = z.infer<typeof sensorSchema>;
export type SensorLink = z.infer<typeof sensorLinkSchema>;
export type SensorProvisioning = z.infer<typeof sensorProvisioningSchema>;

/** The primary key: several organisations can register one serial provisionally. */
export type SensorReference = Pick<Sensor, 'orgId' | 'id'>;
