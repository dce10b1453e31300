import { z } from 'zod';
import { idSchema } from '../../http/commonSchemas.js';

export const unitsSchema = z.enum(['metric', 'imperial']).meta({ id: 'Units' });
export const languageSchema = z.enum(['en', 'es', 'fr']).meta({ id: 'Language' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    orgId: idSchema,
    organisationName: z.string(),
    units: unitsSchema,
    language: languageSchema,
    firstCommissionEmailSent: z.boolean(),
    webAppUrl: z.string().nullable(),
  })
  .meta({ id: 'User' });

export const userUpdateSchema = userSchema
  .pick({ units: true, language: true })
  .partial()
  .meta({ id: 'UserUpdate' });

export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
