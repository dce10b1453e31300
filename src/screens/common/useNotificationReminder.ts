import { createContext, useContext } from 'react';
import type { PermissionStatus } from '../../services/interfaces/permissions';

interface NotificationReminderControls {
  /** Undefined until the first check has finished. */
  permission: PermissionStatus | undefined;
  /** True if the permission is missing or every toggle is off. */
  areNotificationsOff: boolean;
  /** Obtains the permission, and turns the toggles on if all are off. */
  enableNotifications(): Promise<void>;
  /** Opens the reminder dialog after the screen transition that the caller starts. */
  remindIfOff(): void;
}

export const NotificationReminderContext = createContext<NotificationReminderControls | null>(null);

export function useNotificationReminder(): NotificationReminderControls {
  const controls = useContext(NotificationReminderContext);
  if (!controls) throw new Error('useNotificationReminder requires a NotificationHost ancestor');
  return controls;
}
