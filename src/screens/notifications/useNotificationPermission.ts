import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import type { PermissionStatus } from '../../services/interfaces/permissions';
import { useServices } from '../../services/ServicesContext';

/** Tracks the OS permission. `permission` is undefined until the first check has finished. */
export function useNotificationPermission() {
  const { permissions } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();

  const refreshPermission = useCallback(async () => {
    const status = await permissions.checkPermission('notifications');
    setPermission(status);
    return status;
  }, [permissions]);

  useEffect(() => {
    void refreshPermission();
    // The user may have changed the permission in the OS settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  /** Shows the system prompt, or opens the OS settings if the prompt can no longer appear. */
  const requestPermission = useCallback(async () => {
    const previousStatus = await refreshPermission();
    if (previousStatus === 'granted') return;

    const status = await permissions.requestPermission('notifications');
    setPermission(status);
    // On iOS, a change to `blocked` is a refusal of this prompt, which is respected. Android
    // reports `blocked` from a request only, so there it can mean that no prompt appeared.
    const wasBlockedBefore = previousStatus === 'blocked' || Platform.OS === 'android';
    if (status === 'blocked' && wasBlockedBefore) await permissions.openSettings('notifications');
  }, [permissions, refreshPermission]);

  return { permission, refreshPermission, requestPermission };
}
