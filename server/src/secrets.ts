import { createHash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** A fast hash is sufficient for random secrets. Passwords use Argon2. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
