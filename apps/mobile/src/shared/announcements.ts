import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks the text of a live region on iOS. Android speaks `aria-live` content by itself. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
