import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { API_URL, apiClient } from './api/client';

const PROBE_INTERVAL_MS = 3000;

/** Returns false from the moment a request goes unanswered until the server answers again. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (onChange) => onlineManager.subscribe(onChange),
    () => onlineManager.isOnline(),
  );
}

function probeServerIfOffline(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  // The client's interceptor records either outcome in onlineManager.
  void Promise.allSettled([apiClient.get('/health')]);
}

/** Keeps react-query's online and focus state current. Returns a function that stops it. */
export function startConnectionMonitor(): () => void {
  // The default reachability check calls a third party's host.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeServerIfOffline();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });
  const probeInterval = setInterval(probeServerIfOffline, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    clearInterval(probeInterval);
  };
}
