import { useEffect } from 'react';
import { selectCanPoll } from '../api/useRemoteData';
import { selectIsServerReachable } from '../connectivity/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../hooks';
import { receivePushMessagesUntilAborted } from './pushThunks';

/** Receives push messages while the app is in the foreground. */
export function usePushDelivery(): void {
  const dispatch = useAppDispatch();
  // Depending on reachability restarts the subscription on reconnection, without its backoff.
  const canSubscribe = useAppSelector(
    (state) => selectCanPoll(state) && selectIsServerReachable(state),
  );

  useEffect(() => {
    if (!canSubscribe) return;
    const controller = new AbortController();
    void dispatch(receivePushMessagesUntilAborted(controller.signal));
    return () => controller.abort();
  }, [canSubscribe, dispatch]);
}
