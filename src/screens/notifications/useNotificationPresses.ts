import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useOpenAlert } from '../common/useOpenAlert';

/** Opens the motor of a tapped notification and acknowledges its alert, after a cold start too. */
export function useNotificationPresses(): void {
  const { notifications } = useServices();
  const openAlert = useOpenAlert();
  useEffect(() => notifications.onPress(openAlert), [notifications, openAlert]);
}
