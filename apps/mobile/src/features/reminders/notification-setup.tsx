import { useEffect, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { PermissionPrompt } from './permission-prompt';
import { useNotificationTaps } from './use-notification-taps';
import { usePushRegistration } from './use-push-registration';
import { useTimeZoneSync } from './use-time-zone-sync';

/** Keeps this phone able to receive the member's reminders. Mount it once, after the navigator. */
export function NotificationSetup(): ReactNode {
  const { notifications } = useAdapters();

  useEffect(() => {
    notifications.enableForegroundDisplay();
    void notifications.createAndroidChannels();
  }, [notifications]);

  usePushRegistration();
  useTimeZoneSync();
  useNotificationTaps();

  return <PermissionPrompt />;
}
