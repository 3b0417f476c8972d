import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Notice } from '../../components/notice';
import { TextButton } from '../../components/text-button';
import { useNotificationPermission, useRequestNotificationPermission } from './permission-queries';

export function PermissionBanner(): ReactNode {
  const { systemSettings } = useAdapters();
  const permission = useNotificationPermission();
  const { mutate: requestPermission } = useRequestNotificationPermission();

  if (permission === 'undetermined') {
    return (
      <Notice
        tone="blue"
        icon={BellRing}
        title="One step to go"
        message="Reminders can't reach this phone yet."
        action={<TextButton label="Allow notifications" onPress={requestPermission} />}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="orange"
      icon={BellOff}
      title="Notifications are off on this phone"
      message="Turn them on to hear before food goes off. Expiring Soon works either way."
      action={
        <TextButton label="Open Settings" onPress={() => void systemSettings.openSettings()} />
      }
    />
  );
}
