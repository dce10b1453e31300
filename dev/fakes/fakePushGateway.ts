import type { PushGateway, PushMessageHandler } from '../../src/services/interfaces/pushGateway';
import type { PushMessage } from '../../src/stores/api/generatedApi';

export interface FakePushGateway extends PushGateway {
  /** Delivers a scripted message now, or at the next subscription or fetch if none is active. */
  emitMessage(message: PushMessage): Promise<void>;
}

/** Adds scripted messages to those that `serverGateway` receives from the real server. */
export function createFakePushGateway(serverGateway: PushGateway): FakePushGateway {
  const waitingMessages: PushMessage[] = [];
  let activeHandler: PushMessageHandler | undefined;

  async function deliverWaitingMessages(handler: PushMessageHandler) {
    for (const message of waitingMessages.splice(0)) {
      await handler(message);
    }
  }

  return {
    register: () => serverGateway.register(),
    unregister: () => serverGateway.unregister(),
    onMessage(handler) {
      const unsubscribeFromServer = serverGateway.onMessage(handler);
      activeHandler = handler;
      void deliverWaitingMessages(handler);
      return () => {
        activeHandler = undefined;
        unsubscribeFromServer();
      };
    },
    async fetchMessages(handler) {
      await deliverWaitingMessages(handler);
      await serverGateway.fetchMessages(handler);
    },
    async emitMessage(message) {
      waitingMessages.push(message);
      if (activeHandler !== undefined) {
        await deliverWaitingMessages(activeHandler);
      }
    },
  };
}
