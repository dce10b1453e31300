import type {
  NotificationChannelNames,
  NotificationPress,
  NotificationService,
} from '../../src/services/interfaces/notifications';
import type { PermissionService } from '../../src/services/interfaces/permissions';
import type { PushMessage } from '../../src/stores/api/generatedApi';
import { createBufferedListenerSet, createListenerSet } from './listenerSet';

export interface FakeNotifications extends NotificationService {
  /** Returns the notifications in the tray, oldest first. The array changes identity with them. */
  getDisplayedMessages(): readonly PushMessage[];
  getChannelNames(): NotificationChannelNames | undefined;
  /** Taps a notification. A tap before the app has started acts as a cold start. */
  pressMessage(press: NotificationPress): void;
  dismissMessage(messageId: string): void;
  subscribeToTray(listener: () => void): () => void;
}

/** Like the OS, it displays nothing without the notification permission. */
export function createFakeNotifications(permissions: PermissionService): FakeNotifications {
  const pressListeners = createBufferedListenerSet<NotificationPress>();
  const trayListeners = createListenerSet();
  let displayedMessages: readonly PushMessage[] = [];
  let configuredChannelNames: NotificationChannelNames | undefined;

  function setDisplayedMessages(messages: readonly PushMessage[]) {
    displayedMessages = messages;
    trayListeners.emit();
  }

  function getOtherMessages(messageId: string) {
    return displayedMessages.filter(({ id }) => id !== messageId);
  }

  return {
    async configureChannels(channelNames) {
      configuredChannelNames = channelNames;
    },
    async displayMessage(message) {
      if ((await permissions.checkPermission('notifications')) === 'granted') {
        setDisplayedMessages([...getOtherMessages(message.id), message]);
      }
    },
    cancelAll: async () => setDisplayedMessages([]),
    onPress: pressListeners.subscribe,
    getDisplayedMessages: () => displayedMessages,
    getChannelNames: () => configuredChannelNames,
    pressMessage({ id, motorId, alertId }) {
      setDisplayedMessages(getOtherMessages(id));
      pressListeners.emit({ id, motorId, alertId });
    },
    dismissMessage: (messageId) => setDisplayedMessages(getOtherMessages(messageId)),
    subscribeToTray: trayListeners.subscribe,
  };
}
