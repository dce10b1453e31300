import type { PushMessage } from '../../stores/api/generatedApi';

/** One Android channel exists for each message kind. */
export type NotificationChannelNames = Record<PushMessage['kind'], string>;

export type NotificationPress = Pick<PushMessage, 'id' | 'motorId' | 'alertId'>;

export interface NotificationService {
  /** Creates the Android channels, or renames them after a language change. */
  configureChannels(channelNames: NotificationChannelNames): Promise<void>;
  /** Displaying the same `message.id` again replaces the notification. */
  displayMessage(message: PushMessage): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once for each tap, including a tap that launched the app before the
   * subscription existed. Returns the unsubscribe function.
   */
  onPress(listener: (press: NotificationPress) => void): () => void;
}
