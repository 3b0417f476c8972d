import { fireEvent, render, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { Camera as ExpoCamera, CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera, type CameraHandle, type CameraViewProps } from './camera';

function renderCameraView(props: Partial<CameraViewProps>) {
  render(<camera.CameraView isTorchOn={false} onMountError={jest.fn()} {...props} />);
}

function createPermission(status: PermissionStatus) {
  return {
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never',
  } as const;
}

test.each(Object.values(PermissionStatus))('reads the permission status "%s"', async (status) => {
  jest.spyOn(ExpoCamera, 'getCameraPermissionsAsync').mockResolvedValue(createPermission(status));

  expect(await camera.getPermission()).toBe(status);
});

test('returns the answer to the permission prompt', async () => {
  jest
    .spyOn(ExpoCamera, 'requestCameraPermissionsAsync')
    .mockResolvedValue(createPermission(PermissionStatus.DENIED));

  expect(await camera.requestPermission()).toBe('denied');
});

test('switches the native torch on', () => {
  renderCameraView({ isTorchOn: true });

  expect(screen.root).toHaveProp('enableTorch', true);
});

test('keeps the native scanner enabled without a listener', () => {
  renderCameraView({});

  expect(screen.root).toHaveProp('barcodeScannerEnabled', true);
});

test('reports a scanned barcode', () => {
  const onBarcodeScanned = jest.fn();
  renderCameraView({ onBarcodeScanned });

  fireEvent(screen.root, 'barcodeScanned', {
    nativeEvent: { type: 'ean13', data: '5012345678900' },
  });

  expect(onBarcodeScanned).toHaveBeenCalledWith({ type: 'ean13', data: '5012345678900' });
});

test('prefers the raw value of a barcode to its display value', () => {
  const onBarcodeScanned = jest.fn();
  const raw = '10AB1\u001d17270331';
  renderCameraView({ onBarcodeScanned });

  fireEvent(screen.root, 'barcodeScanned', {
    nativeEvent: { type: 'datamatrix', data: '10AB117270331', raw },
  });

  expect(onBarcodeScanned).toHaveBeenCalledWith({ type: 'datamatrix', data: raw });
});

test('reports a camera that cannot start', () => {
  const onMountError = jest.fn();
  renderCameraView({ onMountError });

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera is in use' } });

  expect(onMountError).toHaveBeenCalledTimes(1);
});

test('returns the URI of a picture', async () => {
  const ref = createRef<CameraHandle>();
  const picture = {
    uri: 'file:///cache/picture.jpg',
    width: 3024,
    height: 4032,
    format: 'jpg',
  } as const;
  jest.spyOn(ExpoCameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  renderCameraView({ ref });

  expect(await ref.current?.takePicture()).toBe(picture.uri);
});
