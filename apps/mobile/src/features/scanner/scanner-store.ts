import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ScannerState {
  /** Whether the camera stays open after a barcode, to read the printed date. */
  isDateStepEnabled: boolean;
}

/** A device preference, so it persists after sign-out. */
export const useScannerStore = create(
  persist<ScannerState>(() => ({ isDateStepEnabled: false }), {
    name: 'crisper.scanner',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
