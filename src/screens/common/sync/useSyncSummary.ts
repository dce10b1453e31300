import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import {
  selectIsServerReachable,
  selectLastSyncedAtMs,
} from '../../../stores/connectivity/connectivitySlice';
import { useAppSelector } from '../../../stores/hooks';
import { selectFailedWrites, selectPendingWrites } from '../../../stores/writeQueue/selectors';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';

/** A write that is sent within this time does not show the bar, which would shift the screen. */
const SLOW_WRITE_DELAY_MS = 3_000;

export interface SyncSummary {
  icon: IconName;
  status: string;
  detail: string | undefined;
  hasFailure: boolean;
}

function useIsSendingSlowly(hasPendingWrites: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!hasPendingWrites) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_WRITE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingWrites]);
  return isSlow;
}

/** Returns what the sync bar says, or null when the app is online with nothing to report. */
export function useSyncSummary(): SyncSummary | null {
  const { t } = useTranslation('sync');
  const format = useFormatters();
  const nowMs = useNow();
  const isOffline = !useAppSelector(selectIsServerReachable);
  const lastSyncedAtMs = useAppSelector((state) =>
    isOffline ? selectLastSyncedAtMs(state) : null,
  );
  const pendingCount = useAppSelector(selectPendingWrites).length;
  const failedCount = useAppSelector(selectFailedWrites).length;
  const isSendingSlowly = useIsSendingSlowly(pendingCount > 0);

  const hasFailure = failedCount > 0;
  const failedText = t('bar.failed', { count: failedCount });
  const waitingText = pendingCount > 0 ? t('bar.waiting', { count: pendingCount }) : undefined;

  function getOfflineStatus(): string {
    if (lastSyncedAtMs === null) return t('bar.offline');
    const time = isSameDay(lastSyncedAtMs, nowMs)
      ? format.formatTime(lastSyncedAtMs)
      : format.formatDateTime(lastSyncedAtMs);
    return t('bar.lastSynced', { time });
  }

  if (isOffline) {
    const detail = hasFailure ? failedText : waitingText;
    return { icon: 'cloud-off-outline', status: getOfflineStatus(), detail, hasFailure };
  }
  if (hasFailure) {
    return { icon: 'alert-circle', status: failedText, detail: t('bar.review'), hasFailure };
  }
  if (isSendingSlowly) {
    return {
      icon: 'cloud-upload-outline',
      status: t('bar.sending'),
      detail: waitingText,
      hasFailure,
    };
  }
  return null;
}
