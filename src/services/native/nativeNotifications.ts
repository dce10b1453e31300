import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { NotificationPress, NotificationService } from '../interfaces/notifications';
import { buildNotification, parseNotificationPress } from './notificationContent';

/** These appear as a heads-up banner. Android fixes a channel's importance at its creation. */
const URGENT_CHANNEL_IDS = ['fault', 'warning'];

async function isDisplayAuthorized(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Registers Notifee's event handlers, so it must be called once, while the bundle loads. */
export function createNativeNotifications(): NotificationService {
  const listeners = new Set<(press: NotificationPress) => void>();
  // One tap can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string>();
  let undeliveredPress: NotificationPress | null = null;

  function receivePress(notification: Notification | undefined): void {
    const press = notification && parseNotificationPress(notification);
    if (!press || pressedIds.has(press.id)) return;
    pressedIds.add(press.id);
    if (listeners.size === 0) undeliveredPress = press;
    listeners.forEach((listener) => listener(press));
  }

  async function receiveEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) receivePress(detail.notification);
  }

  async function receiveInitialPress(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification().catch(() => null);
    receivePress(initialNotification?.notification);
  }

  notifee.onForegroundEvent(receiveEvent);
  notifee.onBackgroundEvent(receiveEvent);

  return {
    configureChannels: (channelNames) =>
      notifee.createChannels(
        Object.entries(channelNames).map(([id, name]) => ({
          id,
          name,
          sound: 'default',
          importance: URGENT_CHANNEL_IDS.includes(id)
            ? AndroidImportance.HIGH
            : AndroidImportance.DEFAULT,
        })),
      ),
    async displayMessage(message) {
      // iOS may reject an unauthorised notification, which the server would then send forever.
      if (!(await isDisplayAuthorized())) return;
      pressedIds.delete(message.id);
      await notifee.displayNotification(buildNotification(message));
    },
    cancelAll() {
      undeliveredPress = null;
      return notifee.cancelAllNotifications();
    },
    onPress(listener) {
      listeners.add(listener);
      if (undeliveredPress !== null) listener(undeliveredPress);
      undeliveredPress = null;
      // Not read at start-up: Android can run the bundle headless, long before a tap opens the app.
      void receiveInitialPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
