import {
  Camera as ExpoCamera,
  CameraView as ExpoCameraView,
  type BarcodeSettings,
} from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { PermissionStatus } from './permission-status';

export interface ScannedBarcode {
  type: string;
  data: string;
}

export interface CameraHandle {
  /** Resolves with the URI of the picture. Rejects while the camera is still starting. */
  takePicture: () => Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onBarcodeScanned?: (barcode: ScannedBarcode) => void;
  onMountError: () => void;
}

export interface Camera {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt only if the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
  /** The live picture of the back camera, filling its parent. */
  CameraView: ComponentType<CameraViewProps>;
}

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'datamatrix', 'qr'],
};
const PICTURE_OPTIONS = { quality: 0.8, shutterSound: false };

function CameraView({
  ref,
  isTorchOn,
  onBarcodeScanned,
  onMountError,
}: CameraViewProps): ReactNode {
  const nativeViewRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: async () => {
      if (!nativeViewRef.current) {
        throw new Error('takePicture was called on an unmounted CameraView');
      }
      const picture = await nativeViewRef.current.takePictureAsync(PICTURE_OPTIONS);
      return picture.uri;
    },
  }));

  return (
    <ExpoCameraView
      ref={nativeViewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // Always set, because adding or removing the handler restarts the camera on Android.
      // There, `data` is a display value, and only `raw` is certain to keep the GS1 separators.
      onBarcodeScanned={({ type, data, raw }) => onBarcodeScanned?.({ type, data: raw ?? data })}
      onMountError={onMountError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  CameraView,
};
