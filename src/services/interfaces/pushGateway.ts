import type { PushMessage } from '../../stores/api/generatedApi';

/** A message counts as delivered once its handler has resolved. */
export type PushMessageHandler = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Returns this phone's push token, creating it if needed, or null if none can be stored. */
  register(): Promise<string | null>;
  /** Discards the push token, so that the next sign-in gets a new one. */
  unregister(): Promise<void>;
  /** Delivers missed and new messages until the returned function is called. */
  onMessage(handler: PushMessageHandler): () => void;
  /** Delivers the messages that are waiting now, then resolves. Used by background fetch. */
  fetchMessages(handler: PushMessageHandler): Promise<void>;
}
