import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

/** A value for `FormData.append`. React Native streams a file from its `uri`. */
type UploadPart = Blob | { uri: string; name: string; type: string };

export interface Photos {
  /** Asks for the camera permission if necessary, then opens the system camera. */
  takePhoto: () => Promise<PhotoResult>;
  /** Opens the system photo picker, which needs no permission. */
  pickPhoto: () => Promise<PhotoResult>;
  /** Returns a downscaled JPEG of the photo at `uri`. */
  createUploadPart: (uri: string) => Promise<UploadPart>;
}

interface JpegOptions {
  maxEdgePx: number;
  quality: number;
}

const RECOGNITION_JPEG: JpegOptions = { maxEdgePx: 4096, quality: 0.9 };
const UPLOAD_JPEG: JpegOptions = { maxEdgePx: 2048, quality: 0.7 };
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

/** Writes an upright copy of the image at `uri` to the cache, and returns the copy's URI. */
async function saveJpeg(uri: string, { maxEdgePx, quality }: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxEdgePx) {
    context.resize(original.width > original.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const resized = await context.renderAsync();
  const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // Each bitmap holds tens of megabytes of native memory until it is released or garbage-collected.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return file.uri;
}

async function convertPickerResult(result: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // A portrait photo may be stored sideways with an EXIF rotation. Text frames need upright pixels.
  return { status: 'picked', uri: await saveJpeg(asset.uri, RECOGNITION_JPEG) };
}

export const photos: Photos = {
  takePhoto: async () => {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'permissionDenied' };
    return convertPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },
  pickPhoto: async () =>
    convertPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  createUploadPart: async (uri) => ({
    uri: await saveJpeg(uri, UPLOAD_JPEG),
    name: 'photo.jpg',
    type: 'image/jpeg',
  }),
};
