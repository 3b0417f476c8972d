import { act } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { AppState } from 'react-native';
import { useToastStore } from '../src/services/toast-store';
import type { FakeServer } from './fake-server';
import { advanceTime, settleApp } from './render-app';

/** Longer than the connection probe's interval plus the longest retry delay of the write queue. */
export const RECOVERY_DURATION_MS = 60_000;

export async function navigateTo(href: Href) {
  act(() => router.navigate(href));
  await settleApp();
}

function emitAppState(appState: 'background' | 'active') {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(appState);
  }
}

export async function returnToForeground() {
  act(() => {
    emitAppState('background');
    emitAppState('active');
  });
  await settleApp();
}

/** Puts `server` online, and waits until the app has reconnected and sent its queue. */
export async function restoreNetwork(server: FakeServer) {
  server.network = 'online';
  await advanceTime(RECOVERY_DURATION_MS);
  await settleApp();
}

/** Returns the message of each toast that is shown during `performAction`. */
export async function recordToastMessages(performAction: () => Promise<void>) {
  const messages: string[] = [];
  const unsubscribe = useToastStore.subscribe(({ toast }) => {
    if (toast) messages.push(toast.message);
  });
  await performAction();
  unsubscribe();
  return messages;
}
