import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|ENOENT|EAI_AGAIN)$/;
/** pg reports these conditions without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /Connection terminated|is not queryable|timeout exceeded when trying to connect/;

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
