import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  onUndo?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces the current toast. `onUndo` adds an Undo button. */
export function showToast(message: string, onUndo?: () => void): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast: { message, onUndo } });
  // Android announces the toast as a live region, which iOS does not have.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}
