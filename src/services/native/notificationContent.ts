import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushMessage } from '../../stores/api/generatedApi';
import { lightColors } from '../../theme/colors';
import type { NotificationPress } from '../interfaces/notifications';

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function buildNotification(message: PushMessage): Notification {
  const { id, kind, motorId, alertId, title, body, createdAt } = message;
  // Notifee throws on a null value.
  const data: Notification['data'] = alertId === null ? { motorId } : { motorId, alertId };

  if (Platform.OS !== 'android') {
    return { id, data, title, body, ios: { sound: 'default', threadId: motorId } };
  }
  // Notifee parses the text as HTML on Android, and a motor's name may contain any character.
  const bodyHtml = escapeHtml(body);
  return {
    id,
    data,
    title: escapeHtml(title),
    body: bodyHtml,
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: bodyHtml },
      timestamp: Date.parse(createdAt),
      showTimestamp: true,
    },
  };
}

/** Returns null unless `notification` came from `buildNotification`. */
export function parseNotificationPress({ id, data }: Notification): NotificationPress | null {
  if (id === undefined || typeof data?.motorId !== 'string') return null;
  const alertId = typeof data.alertId === 'string' ? data.alertId : null;
  return { id, motorId: data.motorId, alertId };
}
