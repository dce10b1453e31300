import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A new array would recreate the output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes with iOS's own scanner. Android lacks this output, and uses useQrOutput.android.ts. */
export function useQrOutput(onScan: (value: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value !== undefined) onScan(value);
      }
    },
  });
}
