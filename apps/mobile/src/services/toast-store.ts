import { create } from 'zustand';
import { announceMessage } from '../shared/announcements';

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
  announceMessage(message);
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}
