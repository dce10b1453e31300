import { createFakeKeychain } from '../../dev/fakes/fakeKeychain';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { FAKE_API_URL, installFakeHttpAdapter } from '../support/fakeHttpAdapter';
import { createServerPushGateway } from '../../src/services/push/serverPushGateway';

const MESSAGE = { id: 'message', kind: 'fault' };
const FIRST_RETRY_DELAY_MS = 1_000;

async function createRegisteredGateway() {
  const requests = installFakeHttpAdapter();
  const keychain = createFakeKeychain(createMemoryStorage());
  const gateway = createServerPushGateway({ apiUrl: FAKE_API_URL, keychain });
  const pushToken = await gateway.register();

  /** Answers the request at `index`, and lets the gateway handle the answer. */
  async function respond(index: number, body: object | string) {
    await jest.advanceTimersByTimeAsync(0);
    requests[index]?.respond(body);
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    gateway,
    keychain,
    pushToken,
    requests,
    respond,
    handler: jest.fn().mockResolvedValue(undefined),
    getLatestAcknowledgedIds: () => JSON.parse(requests.at(-1)?.config.data).acknowledgedIds,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('push token', () => {
  it('stays the same until it is unregistered', async () => {
    const { gateway, pushToken } = await createRegisteredGateway();

    expect(await gateway.register()).toBe(pushToken);
    await gateway.unregister();
    expect(await gateway.register()).not.toBe(pushToken);
  });

  it('is null while the keychain is locked', async () => {
    const { gateway, keychain } = await createRegisteredGateway();
    keychain.setLocked(true);

    expect(await gateway.register()).toBeNull();
  });
});

describe('onMessage', () => {
  it('acknowledges a handled message in the next request', async () => {
    const { gateway, handler, respond, getLatestAcknowledgedIds } = await createRegisteredGateway();
    gateway.onMessage(handler);

    await respond(0, { messages: [MESSAGE] });

    expect(getLatestAcknowledgedIds()).toEqual([MESSAGE.id]);
  });

  it('does not acknowledge a message whose handler failed', async () => {
    const { gateway, handler, respond, getLatestAcknowledgedIds } = await createRegisteredGateway();
    gateway.onMessage(handler.mockRejectedValue(new Error('Display failed')));

    await respond(0, { messages: [MESSAGE] });
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(getLatestAcknowledgedIds()).toEqual([]);
  });

  it('repeats an acknowledgement that a captive portal answered', async () => {
    const { gateway, handler, respond, getLatestAcknowledgedIds } = await createRegisteredGateway();
    gateway.onMessage(handler);
    await respond(0, { messages: [MESSAGE] });

    await respond(1, '<html>Accept the terms</html>');
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(getLatestAcknowledgedIds()).toEqual([MESSAGE.id]);
  });

  it('drops the messages of a request that outlived its push token', async () => {
    const { gateway, handler, respond } = await createRegisteredGateway();
    gateway.onMessage(handler);
    await jest.advanceTimersByTimeAsync(0);
    await gateway.unregister();

    await respond(0, { messages: [MESSAGE] });

    expect(handler).not.toHaveBeenCalled();
  });

  it('makes no request after it is unsubscribed', async () => {
    const { gateway, handler, requests } = await createRegisteredGateway();
    const unsubscribe = gateway.onMessage(handler);
    await jest.advanceTimersByTimeAsync(0);

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(requests).toHaveLength(1);
  });
});

describe('fetchMessages', () => {
  it('makes no request without a push token', async () => {
    const { gateway, handler, requests } = await createRegisteredGateway();
    await gateway.unregister();

    await gateway.fetchMessages(handler);

    expect(requests).toEqual([]);
  });

  it('does not repeat a message that the subscription is still handling', async () => {
    const { gateway, handler, respond } = await createRegisteredGateway();
    gateway.onMessage(handler.mockReturnValue(new Promise(() => undefined)));
    await respond(0, { messages: [MESSAGE] });

    void gateway.fetchMessages(handler);
    await respond(1, { messages: [MESSAGE] });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
