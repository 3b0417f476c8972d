import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { Adapters } from '../src/adapters/adapters-context';
import type { CameraViewProps, ScannedBarcode } from '../src/adapters/camera';
import type { DateTimePickerProps } from '../src/adapters/date-time-picker';
import type { Notifications } from '../src/adapters/notifications';
import type { PermissionStatus } from '../src/adapters/permission-status';
import type { TokenStorage } from '../src/adapters/token-storage';

const PHOTO_URI = 'file:///cache/photo.jpg';

function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

function FakeCameraView({ ref, ...props }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePicture: () => Promise.resolve(PHOTO_URI) }));
  return <View testID="camera-view" {...props} />;
}

/** Confirms `date` in the open date or time picker. */
export async function confirmPickerValue(date: Date) {
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', date);
}

/** Reports `barcode` from the mounted camera view. */
export async function scanBarcode(barcode: ScannedBarcode) {
  fireEvent(await screen.findByTestId('camera-view'), 'barcodeScanned', barcode);
}

function createAsyncMock<const Result = void>(result?: Result) {
  return jest.fn().mockResolvedValue(result) as () => Promise<Result>;
}

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  let signedOutTokens: string[] = [];
  const storeToken = (token: string | null) => {
    storedToken = token;
    return Promise.resolve();
  };
  return {
    readToken: jest.fn(() => Promise.resolve(storedToken)),
    writeToken: jest.fn(storeToken),
    deleteToken: jest.fn(() => storeToken(null)),
    readSignedOutTokens: jest.fn(() => Promise.resolve(signedOutTokens)),
    writeSignedOutTokens: jest.fn((tokens: string[]) => {
      signedOutTokens = tokens;
      return Promise.resolve();
    }),
  };
}

function createFakeNotifications(): Notifications {
  return {
    getPermission: createAsyncMock('granted'),
    requestPermission: createAsyncMock('granted'),
    createAndroidChannels: createAsyncMock(),
    enableForegroundDisplay: jest.fn(),
    getPushToken: createAsyncMock(null),
    addPushTokenListener: jest.fn(() => jest.fn()),
    addTapListener: jest.fn(() => jest.fn()),
    consumeLaunchTap: jest.fn(() => null),
  };
}

/** Returns adapters whose methods are Jest mocks. Permissions are granted and tokens are kept in memory. */
export function createFakeAdapters() {
  return jest.mocked<Adapters>({
    browser: { openPage: createAsyncMock() },
    camera: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      CameraView: FakeCameraView,
    },
    clipboard: { copyText: createAsyncMock() },
    DateTimePicker: FakeDateTimePicker,
    haptics: { playLightImpact: jest.fn() },
    notifications: createFakeNotifications(),
    photos: {
      takePhoto: createAsyncMock({ status: 'picked', uri: PHOTO_URI }),
      pickPhoto: createAsyncMock({ status: 'picked', uri: PHOTO_URI }),
      createUploadPart: createAsyncMock(new Blob([], { type: 'image/jpeg' })),
    },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    systemSettings: { openSettings: createAsyncMock() },
    textRecognizer: { recognizeText: createAsyncMock({ status: 'recognized', lines: [] }) },
    tokenStorage: createFakeTokenStorage(),
  });
}

export function createAdaptersWithPermission(permission: PermissionStatus) {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue(permission);
  return adapters;
}
