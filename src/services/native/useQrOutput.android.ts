import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A new array would recreate the output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Decodes with ML Kit, whose model is part of the app and needs no download. */
export function useQrOutput(onScan: (value: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue !== undefined) onScan(rawValue);
      }
    },
    // An error concerns one frame, and the next frame is decoded regardless.
    onError: () => undefined,
  });
}
