import { useEffect, useRef, useState } from 'react';
import { parseSerialQrValue } from '../../../models/sensorSerial';
import { useServices } from '../../../services/ServicesContext';

const FOREIGN_CODE_NOTICE_MS = 4_000;
/** A code counts as a new scan once it has been out of view for this long. */
const RESCAN_AFTER_MS = 3_000;

/** Turns the camera's stream of repeated values into one `onSerial` call for each scan. */
export function useQrReader(onSerial: (serial: string) => void) {
  const { haptics } = useServices();
  const lastFrame = useRef({ qrValue: '', seenAtMs: 0 });
  const [foreignScanAtMs, setForeignScanAtMs] = useState<number | null>(null);

  useEffect(() => {
    if (foreignScanAtMs === null) return;
    const timer = setTimeout(() => setForeignScanAtMs(null), FOREIGN_CODE_NOTICE_MS);
    return () => clearTimeout(timer);
  }, [foreignScanAtMs]);

  function readFrame(qrValue: string) {
    const nowMs = Date.now();
    const { current: previousFrame } = lastFrame;
    lastFrame.current = { qrValue, seenAtMs: nowMs };
    if (qrValue === previousFrame.qrValue && nowMs - previousFrame.seenAtMs < RESCAN_AFTER_MS) {
      return;
    }

    const serial = parseSerialQrValue(qrValue);
    haptics.playFeedback(serial === null ? 'error' : 'success');
    setForeignScanAtMs(serial === null ? nowMs : null);
    if (serial !== null) {
      onSerial(serial);
    }
  }

  return { readFrame, isForeignCodeShown: foreignScanAtMs !== null };
}
