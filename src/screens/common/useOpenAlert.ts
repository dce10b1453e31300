import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectAlertFeed } from '../../stores/alerts/selectors';
import type { RootState } from '../../stores/types';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';

interface AlertTarget {
  motorId: string;
  /** Null for a notification that has no alert, such as a learning stage. */
  alertId: string | null;
}

/** Returns the function that opens an alert's motor and acknowledges the alert. */
export function useOpenAlert(): (target: AlertTarget) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const submitWrite = useSubmitWrite();

  return useCallback(
    ({ motorId, alertId }) => {
      navigation.navigate('MotorDetail', { motorId });
      if (alertId === null) return;

      // A notification can be tapped before its alert is in the cache.
      const cachedAlert = selectAlertFeed(store.getState())?.items.find(({ id }) => id === alertId);
      if (cachedAlert?.acknowledgedBy) return;
      void submitWrite({
        operation: 'acknowledgeAlert',
        args: { id: alertId },
        subject: cachedAlert?.motorName,
      });
    },
    [navigation, store, submitWrite],
  );
}
