import { act, render, renderHook, screen } from '@testing-library/react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useObjectOutput,
  type CameraDevice,
  type ScannedCode,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../interfaces/qrScanner';
import { NativeQrScanner } from './NativeQrScanner';
import { useQrOutput as useAndroidQrOutput } from './useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const getDevice = jest.mocked(getDefaultCameraDevice);

async function renderScanner(props: Partial<QrScannerProps> = {}) {
  const callbacks = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<NativeQrScanner isActive isTorchOn={false} {...callbacks} {...props} />);
  await act(() => new Promise(setImmediate));
  return callbacks;
}

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

beforeEach(() => getDevice.mockResolvedValue({ hasTorch: true } as CameraDevice));

describe('availability', () => {
  it('reports a phone without a back camera', async () => {
    getDevice.mockResolvedValue(undefined);

    expect((await renderScanner()).onUnavailable).toHaveBeenCalled();
  });

  it('reports a camera list that fails to load', async () => {
    getDevice.mockRejectedValue(new Error('CameraX failed to initialise'));

    expect((await renderScanner()).onUnavailable).toHaveBeenCalled();
  });

  it('reports nothing while the camera list is loading', async () => {
    getDevice.mockReturnValue(new Promise(() => undefined));

    expect((await renderScanner()).onUnavailable).not.toHaveBeenCalled();
  });

  it('reports a camera that cannot start', async () => {
    const { onUnavailable } = await renderScanner();

    getCameraProps().onError(new Error('Camera is disabled'));

    expect(onUnavailable).toHaveBeenCalled();
  });

  it('keeps scanning after an error of a running camera', async () => {
    const { onUnavailable } = await renderScanner();
    act(getCameraProps().onStarted);

    getCameraProps().onError(new Error('Torch is unavailable'));

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('stops the camera while inactive', async () => {
    await renderScanner({ isActive: false });

    expect(getCameraProps().isActive).toBe(false);
  });
});

describe('torch', () => {
  it('turns on once the camera runs', async () => {
    await renderScanner({ isTorchOn: true });
    expect(getCameraProps().torchMode).toBeUndefined();

    act(getCameraProps().onStarted);

    expect(getCameraProps().torchMode).toBe('on');
  });

  it('is never set on a camera without one', async () => {
    getDevice.mockResolvedValue({ hasTorch: false } as CameraDevice);
    await renderScanner({ isTorchOn: true });

    act(getCameraProps().onStarted);

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});

describe('decoding', () => {
  it('passes on each code that has a value on iOS', async () => {
    const { onScan } = await renderScanner();
    const objects = [{ value: undefined }, { value: 'RV-0001' }] as ScannedCode[];

    jest.mocked(useObjectOutput).mock.lastCall?.[0].onObjectsScanned?.(objects);

    expect(onScan.mock.calls).toEqual([['RV-0001']]);
  });

  it('passes on each code that has a value on Android', () => {
    const onScan = jest.fn();
    renderHook(() => useAndroidQrOutput(onScan));
    const barcodes = [{ rawValue: undefined }, { rawValue: 'RV-0001' }] as Barcode[];

    jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0].onBarcodeScanned(barcodes);

    expect(onScan.mock.calls).toEqual([['RV-0001']]);
  });
});
