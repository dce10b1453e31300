import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import type { QrScannerProps } from '../interfaces/qrScanner';
import { useQrOutput } from './useQrOutput';

type SessionState = 'starting' | 'running' | 'stopped';

/** Returns undefined while loading, and null without a back camera. `useCameraDevice` merges the two. */
function useBackCamera(): CameraDevice | null | undefined {
  const [device, setDevice] = useState<CameraDevice | null>();
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backCamera) => setDevice(backCamera ?? null),
      () => setDevice(null),
    );
  }, []);
  return device;
}

export function NativeQrScanner({ isActive, isTorchOn, onScan, onUnavailable }: QrScannerProps) {
  const device = useBackCamera();
  const qrOutput = useQrOutput(onScan);
  const [sessionState, setSessionState] = useState<SessionState>('starting');

  useEffect(() => {
    if (device === null) onUnavailable();
  }, [device, onUnavailable]);

  if (!device) return null;

  // Setting the torch fails without a torch, and on Android also while the camera is closed.
  const canSetTorch = device.hasTorch && sessionState === 'running';
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[qrOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      orientationSource="interface"
      // Android's default SurfaceView ignores the parent's rounded corners and fade.
      implementationMode="compatible"
      onStarted={() => setSessionState('running')}
      onStopped={() => setSessionState('stopped')}
      onError={() => {
        // A later error, such as a torch that is too hot, leaves the scanner usable.
        if (sessionState === 'starting') onUnavailable();
      }}
    />
  );
}
