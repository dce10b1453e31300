/** Props of the camera view. It fills its parent and is mounted only with camera permission. */
export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code, so the same `value` repeats. */
  onScan: (value: string) => void;
  /** Called when the phone has no back camera or the camera cannot start. */
  onUnavailable: () => void;
}
