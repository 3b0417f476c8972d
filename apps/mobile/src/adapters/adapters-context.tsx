import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { Browser } from './browser';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { DateTimePickerProps } from './date-time-picker';
import type { Haptics } from './haptics';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Sharing } from './sharing';
import type { SystemSettings } from './system-settings';
import type { TextRecognizer } from './text-recognizer';
import type { TokenStorage } from './token-storage';

/**
 * The device APIs, supplied by the entry point. Other code imports only types from the adapter
 * files, because a value import would load the native module.
 */
export interface Adapters {
  browser: Browser;
  camera: Camera;
  clipboard: Clipboard;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  notifications: Notifications;
  photos: Photos;
  sharing: Sharing;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;
  tokenStorage: TokenStorage;
}

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps): ReactNode {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersProvider');
  return adapters;
}
