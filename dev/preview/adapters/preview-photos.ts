import type { PhotoResult, Photos } from '../../../apps/mobile/src/adapters/photos';
import { lightTheme } from '../../../apps/mobile/src/shared/theme';
import { SAMPLE_RECEIPT_LINES } from '../samples/sample-receipt';
import { requestPreviewPermission } from './preview-permission';

const SAMPLE_PHOTO: PhotoResult = { status: 'picked', uri: 'sample-receipt' };
const MARGIN_PX = 60;

function drawSampleReceipt(): Promise<Blob> {
  const frames = SAMPLE_RECEIPT_LINES.map(({ frame }) => frame);
  const canvas = new OffscreenCanvas(
    Math.max(...frames.map(({ left, width }) => left + width)) + MARGIN_PX,
    Math.max(...frames.map(({ top, height }) => top + height)) + 2 * MARGIN_PX,
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas.getContext("2d") returned null');
  context.fillStyle = lightTheme.colors.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = lightTheme.colors.onSurface;
  context.textBaseline = 'top';
  for (const { text, frame } of SAMPLE_RECEIPT_LINES) {
    context.font = `${frame.height}px monospace`;
    context.fillText(text, frame.left, frame.top + MARGIN_PX, frame.width);
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

export const previewPhotos: Photos = {
  takePhoto: async () =>
    (await requestPreviewPermission('camera')) === 'granted'
      ? SAMPLE_PHOTO
      : { status: 'permissionDenied' },
  pickPhoto: () => Promise.resolve(SAMPLE_PHOTO),
  createUploadPart: drawSampleReceipt,
};
