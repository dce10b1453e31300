import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/commonSchemas.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;
const CURSOR_SEPARATOR = '_';

export const alertSchema = z
  .object({
    id: z.uuid(),
    motorId: z.uuid(),
    motorName: z.string(),
    severity: z.enum(['warning', 'fault']),
    metric: z.enum(['vibRmsMmS', 'sensorOffline', 'batteryPct']).meta({
      description: 'value and threshold are in mm/s, minutes of silence or percent, respectively.',
    }),
    value: z.number(),
    threshold: z.number(),
    createdAt: timestampSchema,
    acknowledgedBy: z.uuid().nullable(),
    acknowledgedByEmail: z.string().nullable(),
    acknowledgedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Alert' });

export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = z
  .object({
    items: z.array(alertSchema),
    nextCursor: z.string().nullable(),
    unacknowledgedCount: z.int(),
  })
  .meta({ id: 'AlertPage' });

export type AlertPage = z.infer<typeof alertPageSchema>;

/** Holds the sort key itself, so that it outlives the deletion of its alert. */
export function encodeAlertCursor({ createdAt, id }: Alert): string {
  return [createdAt.getTime(), id].join(CURSOR_SEPARATOR);
}

const cursorSchema = z
  .string()
  .transform((cursor) => {
    const [createdAtMs, id] = cursor.split(CURSOR_SEPARATOR);
    return { createdAt: new Date(Number(createdAtMs)), id: id ?? '' };
  })
  .pipe(z.object({ createdAt: z.date().min(new Date(0)), id: idSchema }));

export const alertPageQuerySchema = z.object({
  cursor: cursorSchema.optional().meta({ description: 'The nextCursor of the previous page.' }),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type AlertPageQuery = z.infer<typeof alertPageQuerySchema>;
