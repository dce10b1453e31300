import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { REQUEST_TIMEOUT_MS } from '../../config/network';
import { getRetryDelayMs } from '../../models/retryDelay';
import { MS_PER_SECOND } from '../../models/time';
import type { ReceivePushMessagesApiResponse } from '../../stores/api/generatedApi';
import { createServerAxios } from '../http/httpClient';
import type { KeychainService } from '../interfaces/keychain';
import type { PushGateway, PushMessageHandler } from '../interfaces/pushGateway';
import { sleep } from '../sleep';

const LONG_POLL_SECONDS = 25;

interface ServerPushGatewayOptions {
  apiUrl: string;
  keychain: KeychainService;
}

/**
 * Receives messages from the Rotorvia server by long polling. The push token is the credential,
 * so background fetch needs no access token. The server repeats a message until it is acknowledged.
 */
export function createServerPushGateway({
  apiUrl,
  keychain,
}: ServerPushGatewayOptions): PushGateway {
  const http = createServerAxios(apiUrl);
  // Android runs background fetch in the foreground too, and two requests would get the same message.
  const requestMutex = new Mutex();
  /** Handled messages whose acknowledgement has not reached the server yet. */
  const unacknowledgedIds = new Set<string>();

  /** Makes one request, and resolves to the number of messages that it returned. */
  async function receiveMessages(
    handler: PushMessageHandler,
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<number> {
    const pushToken = await keychain.getSecret('pushToken');
    if (pushToken === null) {
      throw new Error('The keychain holds no pushToken; call register first');
    }
    const acknowledgedIds = [...unacknowledgedIds];
    const { data } = await http.post<ReceivePushMessagesApiResponse>(
      '/push-messages/receive',
      { acknowledgedIds, waitSeconds },
      {
        headers: { Authorization: `Bearer ${pushToken}` },
        timeout: waitSeconds * MS_PER_SECOND + REQUEST_TIMEOUT_MS,
        signal,
      },
    );
    acknowledgedIds.forEach((id) => unacknowledgedIds.delete(id));

    // After a sign-out, the messages of a request that was in flight belong to the last user.
    if ((await keychain.getSecret('pushToken')) !== pushToken) return 0;

    for (const message of data.messages) {
      if (!signal?.aborted && !unacknowledgedIds.has(message.id)) {
        await handler(message);
        unacknowledgedIds.add(message.id);
      }
    }
    return data.messages.length;
  }

  async function pollUntilAborted(handler: PushMessageHandler, signal: AbortSignal) {
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        await requestMutex.runExclusive(() => receiveMessages(handler, LONG_POLL_SECONDS, signal));
        failureCount = 0;
      } catch {
        failureCount += 1;
        await sleep(getRetryDelayMs(failureCount), signal);
      }
    }
  }

  return {
    async register() {
      try {
        const storedToken = await keychain.getSecret('pushToken');
        if (storedToken !== null) return storedToken;
        const newToken = createUuid();
        await keychain.setSecret('pushToken', newToken);
        return newToken;
      } catch {
        return null;
      }
    },
    async unregister() {
      unacknowledgedIds.clear();
      await keychain.removeSecret('pushToken');
    },
    onMessage(handler) {
      const controller = new AbortController();
      void pollUntilAborted(handler, controller.signal);
      return () => controller.abort();
    },
    async fetchMessages(handler) {
      if ((await keychain.getSecret('pushToken')) === null) return;
      // The last request returns nothing and acknowledges the messages before it.
      let messageCount: number;
      do {
        messageCount = await requestMutex.runExclusive(() => receiveMessages(handler, 0));
      } while (messageCount > 0);
    },
  };
}
