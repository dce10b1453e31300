import { useEffect } from 'react';
import { selectCanPoll } from '../api/useRemoteData';
import { selectIsServerReachable } from '../connectivity/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../hooks';
import { useServices } from '../../services/ServicesContext';
import { fetchMissedPushMessages, receivePushMessagesUntilAborted } from './pushThunks';

/** Receives push messages at once in the foreground, and by background fetch otherwise. */
export function usePushDelivery(): void {
  const dispatch = useAppDispatch();
  const { backgroundFetch } = useServices();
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

  useEffect(() => {
    void backgroundFetch.scheduleTask(() => dispatch(fetchMissedPushMessages()));
  }, [backgroundFetch, dispatch]);
}
