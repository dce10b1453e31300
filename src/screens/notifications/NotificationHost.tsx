import type { ReactNode } from 'react';
import { usePushDelivery } from '../../stores/notifications/hooks';
import { NotificationReminderProvider } from './NotificationReminderProvider';
import { useNotificationChannels } from './useNotificationChannels';
import { useNotificationPresses } from './useNotificationPresses';

/**
 * Wraps the signed-in navigator. A parent's effects run after its children's, so the navigator is
 * ready when the tap that launched the app is delivered.
 */
export function NotificationHost({ children }: { children: ReactNode }) {
  useNotificationChannels();
  usePushDelivery();
  useNotificationPresses();
  return <NotificationReminderProvider>{children}</NotificationReminderProvider>;
}
