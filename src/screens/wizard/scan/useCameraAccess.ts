import { useCallback, useEffect, useState } from 'react';
import type { PermissionStatus } from '../../../services/interfaces/permissions';
import { useServices } from '../../../services/ServicesContext';
import { selectIsForeground } from '../../../stores/connectivity/connectivitySlice';
import { useAppSelector } from '../../../stores/hooks';

export type CameraAccess = 'checking' | 'granted' | 'notAsked' | 'refused' | 'unavailable';

function getCameraAccess(status: PermissionStatus | null, wasRequested: boolean): CameraAccess {
  switch (status) {
    case null:
      return 'checking';
    case 'denied':
      // Android reports a refusal as `denied` too.
      return wasRequested ? 'refused' : 'notAsked';
    case 'blocked':
      return 'refused';
    default:
      return status;
  }
}

/** Follows the camera permission, which the user may change in Settings meanwhile. */
export function useCameraAccess() {
  const { permissions } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    if (isForeground) {
      permissions.checkPermission('camera').then(setStatus);
    }
  }, [isForeground, permissions]);

  return {
    access: getCameraAccess(status, wasRequested),
    isForeground,
    async requestAccess() {
      setStatus(await permissions.requestPermission('camera'));
      setWasRequested(true);
    },
    markUnavailable: useCallback(() => setStatus('unavailable'), []),
  };
}
