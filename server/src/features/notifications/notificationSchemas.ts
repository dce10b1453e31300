import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/commonSchemas.js';

const MAX_WAIT_SECONDS = 25;
const MAX_ACKNOWLEDGED_ID_COUNT = 1000;

const togglesSchema = z.object({
  quickLearning: z.boolean(),
  predictiveLearning: z.boolean(),
  fullyPredictive: z.boolean(),
  alerts: z.boolean(),
  repairRelearn: z.boolean(),
});

export type NotificationToggles = z.infer<typeof togglesSchema>;

const pushTokenSchema = z
  .string()
  .regex(/^[!-~]{16,256}$/, 'Expected 16 to 256 printable ASCII characters, without spaces')
  .meta({ description: 'A random secret made by the phone. It belongs to the calling session.' });

export const notificationPrefsSchema = togglesSchema
  .extend({ userId: z.uuid(), pushToken: pushTokenSchema.nullable() })
  .meta({ id: 'NotificationPrefs' });

export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const notificationPrefsUpdateSchema = togglesSchema
  .extend({ pushToken: pushTokenSchema.nullable() })
  .partial()
  .meta({ id: 'NotificationPrefsUpdate' });

export type NotificationPrefsUpdate = z.infer<typeof notificationPrefsUpdateSchema>;

const pushMessageSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['learning', 'warning', 'fault', 'repair', 'relearning']),
    motorId: z.uuid(),
    alertId: z.uuid().nullable(),
    title: z.string(),
    body: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PushMessage' });

export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushReceiveRequestSchema = z
  .object({
    acknowledgedIds: z.array(idSchema).max(MAX_ACKNOWLEDGED_ID_COUNT),
    waitSeconds: z.int().min(0).max(MAX_WAIT_SECONDS),
  })
  .meta({ id: 'PushReceiveRequest' });

export const pushMessageBatchSchema = z
  .object({ messages: z.array(pushMessageSchema) })
  .meta({ id: 'PushMessageBatch' });
