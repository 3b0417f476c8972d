import type { Adapters } from './adapters-context';
import { browser } from './browser';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { DateTimePicker } from './date-time-picker';
import { haptics } from './haptics';
import { notifications } from './notifications';
import { photos } from './photos';
import { sharing } from './sharing';
import { systemSettings } from './system-settings';
import { textRecognizer } from './text-recognizer';
import { tokenStorage } from './token-storage';

export const deviceAdapters: Adapters = {
  browser,
  camera,
  clipboard,
  DateTimePicker,
  haptics,
  notifications,
  photos,
  sharing,
  systemSettings,
  textRecognizer,
  tokenStorage,
};
