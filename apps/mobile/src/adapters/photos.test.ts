import { photos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const imagePicker =
  jest.requireMock<
    Record<
      'requestCameraPermissionsAsync' | 'launchCameraAsync' | 'launchImageLibraryAsync',
      jest.Mock
    >
  >('expo-image-picker');
const { ImageManipulator } = jest.requireMock<{ ImageManipulator: { manipulate: jest.Mock } }>(
  'expo-image-manipulator',
);

const ORIGINAL_URI = 'file:///library/original.heic';
const SAVED_URI = 'file:///cache/saved.jpg';

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: SAVED_URI }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => {
  const pickerResult = { canceled: false, assets: [{ uri: ORIGINAL_URI }] };
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue(pickerResult);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(pickerResult);
  mockImage(3024, 4032);
});

test.each(['takePhoto', 'pickPhoto'] as const)(
  '%s returns an upright copy of the photo',
  async (method) => {
    expect(await photos[method]()).toEqual({ status: 'picked', uri: SAVED_URI });
  },
);

test('reports a denied camera permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.takePhoto()).toEqual({ status: 'permissionDenied' });
});

test('reports a cancelled picker', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto()).toEqual({ status: 'cancelled' });
});

test('creates a multipart file part for the upload', async () => {
  const part = await photos.createUploadPart(ORIGINAL_URI);

  expect(part).toEqual({ uri: SAVED_URI, name: 'photo.jpg', type: 'image/jpeg' });
});

test.each([
  [3024, 4032, { height: 2048 }],
  [4032, 3024, { width: 2048 }],
])('limits the longer edge of a %d x %d upload', async (width, height, expectedSize) => {
  const { context } = mockImage(width, height);

  await photos.createUploadPart(ORIGINAL_URI);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small upload', async () => {
  const { context } = mockImage(600, 2048);

  await photos.createUploadPart(ORIGINAL_URI);

  expect(context.resize).not.toHaveBeenCalled();
});

test('releases the native bitmap', async () => {
  const { image } = mockImage(3024, 4032);

  await photos.createUploadPart(ORIGINAL_URI);

  expect(image.release).toHaveBeenCalled();
});
