import { z } from 'zod';
import { languageSchema, userSchema } from '../account/accountSchemas.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.html5Email, 'Invalid email address');

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const credentialsSchema = z
  .object({
    email: emailSchema,
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    language: languageSchema
      .optional()
      .meta({ description: "The phone's language. It is saved if the user has none yet." }),
  })
  .meta({ id: 'Credentials' });

export const refreshTokenBodySchema = z
  .object({ refreshToken: z.string().max(MAX_TOKEN_LENGTH) })
  .meta({ id: 'RefreshTokenBody' });

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequest' });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export const loginResultSchema = z
  .object({ ...tokenPairSchema.shape, user: userSchema })
  .meta({ id: 'LoginResult' });

export type Credentials = z.infer<typeof credentialsSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type LoginResult = z.infer<typeof loginResultSchema>;
