import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: Argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they encode accented letters.
  return hash(password.normalize('NFKC'));
}

/** Does the same work without `passwordHash`, so that timing does not reveal unknown accounts. */
export async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
