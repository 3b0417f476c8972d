import type { Adapters } from '../../../apps/mobile/src/adapters/adapters-context';
import { previewCamera } from './preview-camera';
import { PreviewDateTimePicker } from './preview-date-time-picker';
import { previewNotifications } from './preview-notifications';
import { previewPhotos } from './preview-photos';
import { previewSharing } from './preview-sharing';
import { previewTextRecognizer } from './preview-text-recognizer';
import { previewTokenStorage } from './preview-token-storage';

export const previewAdapters: Adapters = {
  browser: {
    openPage: (url) => {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
  },
  camera: previewCamera,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  DateTimePicker: PreviewDateTimePicker,
  haptics: { playLightImpact: () => undefined },
  notifications: previewNotifications,
  photos: previewPhotos,
  sharing: previewSharing,
  systemSettings: {
    openSettings: () => {
      window.alert('On a phone, this opens Settings.');
      return Promise.resolve();
    },
  },
  textRecognizer: previewTextRecognizer,
  tokenStorage: previewTokenStorage,
};
