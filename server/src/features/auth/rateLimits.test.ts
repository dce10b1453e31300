import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/support/testServer.js';
import { RATE_LIMITS } from './rateLimits.js';

const server = await useTestServer();

beforeEach(() => server.db.deleteFrom('rateLimits').execute());

interface Attempt {
  email: string;
  ipAddress: string;
}

const FIRST_ATTEMPT: Attempt = { email: 'engineer@riverside.example', ipAddress: '127.0.0.2' };
const OTHER_ACCOUNT: Attempt = { ...FIRST_ATTEMPT, email: 'technician@riverside.example' };
const OTHER_ADDRESS: Attempt = { ...FIRST_ATTEMPT, ipAddress: '127.0.0.3' };

const LOGIN = { path: '/auth/login', allowedStatus: 400 };
const RESET = { path: '/auth/forgot', allowedStatus: 204 };

describe.each([
  { limit: 'loginByAccountAndAddress', ...LOGIN, counted: FIRST_ATTEMPT, exempt: OTHER_ADDRESS },
  { limit: 'loginByAccount', ...LOGIN, counted: OTHER_ADDRESS, exempt: OTHER_ACCOUNT },
  { limit: 'loginByAddress', ...LOGIN, counted: OTHER_ACCOUNT, exempt: OTHER_ADDRESS },
  { limit: 'resetByAccount', ...RESET, counted: OTHER_ADDRESS, exempt: OTHER_ACCOUNT },
  { limit: 'resetByAddress', ...RESET, counted: OTHER_ACCOUNT, exempt: OTHER_ADDRESS },
] as const)('$limit', ({ limit, path, allowedStatus, counted, exempt }) => {
  async function sendAttempt({ email, ipAddress }: Attempt): Promise<number> {
    const api = server.api.withHeaders({ 'X-Forwarded-For': ipAddress });
    return (await api.post(path, { email, password: randomUUID() })).status;
  }

  function updateCounter(fields: { points: number } | { expire: string }) {
    return server.db
      .updateTable('rateLimits')
      .set(fields)
      .where('key', 'like', `${limit}:%`)
      .execute();
  }

  /** Sets the counter that FIRST_ATTEMPT creates, which is faster than up to 1,000 requests. */
  async function setRemainingAttemptCount(remainingCount: number) {
    await sendAttempt(FIRST_ATTEMPT);
    await updateCounter({ points: RATE_LIMITS[limit].points - remainingCount });
  }

  it('allows the last attempt', async () => {
    await setRemainingAttemptCount(1);

    expect(await sendAttempt(counted)).toBe(allowedStatus);
  });

  it('refuses the attempt after the last', async () => {
    await setRemainingAttemptCount(0);

    expect(await sendAttempt(counted)).toBe(429);
  });

  it('allows an attempt with another key', async () => {
    await setRemainingAttemptCount(0);

    expect(await sendAttempt(exempt)).toBe(allowedStatus);
  });

  it('allows an attempt after the counter has expired', async () => {
    await setRemainingAttemptCount(0);
    await updateCounter({ expire: '1' });

    expect(await sendAttempt(counted)).toBe(allowedStatus);
  });
});
