import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useEffect, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QrScannerProps } from '../../src/services/interfaces/qrScanner';
import { createBufferedListenerSet } from './listenerSet';

/** A real camera reports a code in every frame, so the app must cope with repeats. */
const FRAMES_PER_SCAN = 3;

export interface FakeCamera {
  QrScanner: ComponentType<QrScannerProps>;
  /** Shows a QR code to the camera now, or as soon as the scanner is active. */
  scanValue(value: string): void;
  /** Takes effect when the scanner next mounts. */
  setAvailable(isAvailable: boolean): void;
  isTorchOn(): boolean;
}

export function createFakeCamera(): FakeCamera {
  const scanListeners = createBufferedListenerSet<string>();
  const hardware = { isAvailable: true, isTorchOn: false };

  function setTorch(isOn: boolean) {
    hardware.isTorchOn = isOn;
  }

  function QrScanner({ isActive, isTorchOn, onScan, onUnavailable }: QrScannerProps) {
    useEffect(() => {
      if (!hardware.isAvailable) {
        onUnavailable();
      }
    }, [onUnavailable]);

    useEffect(() => (isActive ? scanListeners.subscribe(onScan) : undefined), [isActive, onScan]);

    useEffect(() => {
      setTorch(isActive && isTorchOn);
      return () => setTorch(false);
    }, [isActive, isTorchOn]);

    return (
      <View aria-hidden style={styles.viewfinder}>
        <MaterialDesignIcons name="qrcode" size={120} color={isTorchOn ? '#A9B4B7' : '#444F52'} />
      </View>
    );
  }

  return {
    QrScanner,
    scanValue(value) {
      for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex += 1) {
        scanListeners.emit(value);
      }
    },
    setAvailable(isAvailable) {
      hardware.isAvailable = isAvailable;
    },
    isTorchOn: () => hardware.isTorchOn,
  };
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#16262B',
  },
});
