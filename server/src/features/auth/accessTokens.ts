import { addSeconds } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Config } from '../../config.js';

const ALGORITHM = 'HS256';

export function signAccessToken(sessionId: string, now: Date, config: Config): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, config.accessTokenTtlSeconds))
    .sign(Buffer.from(config.jwtSecret));
}

/** Returns the token's session id, or undefined if `token` is invalid or expired. */
export async function verifyAccessToken(
  token: string,
  now: Date,
  config: Config,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, Buffer.from(config.jwtSecret), {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
