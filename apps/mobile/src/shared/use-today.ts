import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toIsoDate, type IsoDate } from './dates';

// Polling also detects a change of clock or time zone, which a timer set for midnight would miss.
const CLOCK_POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Returns the device's calendar date, and re-renders when it changes. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}
