import { syncRequested } from '../../src/stores/connectivity/connectivitySlice';
import { signedIn } from '../../src/stores/session/sessionSlice';
import { submitMotorCreation } from '../builders/writes';
import { FAKE_API_URL, installFakeHttpAdapter } from '../support/fakeHttpAdapter';
import { createPhone } from '../support/phone';
import { startSyncingStore } from '../support/syncingStore';

const USER = {
  id: 'id of engineer',
  email: 'engineer@riverside.example',
  orgId: 'id of Riverside',
};

/** Queues one write, whose first attempt is in flight at time 0 of the fake clock. */
async function startSendingWrite() {
  const requests = installFakeHttpAdapter();
  const phone = { ...createPhone(), apiUrl: FAKE_API_URL };
  const tokens = { userId: USER.id, accessToken: 'access', refreshToken: 'refresh' };
  await phone.keychain.setSecret('tokens', JSON.stringify(tokens));
  const app = await startSyncingStore(phone);
  app.dispatch(signedIn(USER));
  await app.dispatch(submitMotorCreation('Pump'));
  await jest.advanceTimersByTimeAsync(0);

  /** Returns the fake time in ms that passes until the next attempt. */
  async function waitForNextAttempt() {
    const [startMs, requestCount] = [Date.now(), requests.length];
    await jest.advanceTimersByTimeAsync(0);
    while (requests.length === requestCount) await jest.advanceTimersToNextTimerAsync();
    return Date.now() - startMs;
  }

  return { app, requests, waitForNextAttempt };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a queued write', () => {
  it('is retried 1 s after a timeout of 15 s', async () => {
    const { waitForNextAttempt } = await startSendingWrite();

    expect(await waitForNextAttempt()).toBe(16_000);
  });

  it('is retried after a delay that doubles up to 30 s', async () => {
    const { requests, waitForNextAttempt } = await startSendingWrite();
    const delaysMs = [];

    for (let attempt = 0; attempt < 7; attempt += 1) {
      requests[attempt].fail();
      delaysMs.push(await waitForNextAttempt());
    }

    expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  });

  it('is retried at once on reconnection', async () => {
    const { app, requests, waitForNextAttempt } = await startSendingWrite();
    requests[0].fail();
    await jest.advanceTimersByTimeAsync(0);

    app.dispatch(syncRequested());

    expect(await waitForNextAttempt()).toBe(0);
  });
});
