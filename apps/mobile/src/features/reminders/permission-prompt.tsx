import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSegments } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { MascotCard } from '../../components/mascot-card';
import { Sheet } from '../../components/sheet';
import type { Write } from '../../services/sync/write';
import { useWriteQueue } from '../../services/sync/write-queue';
import { useMembership } from '../household/membership-context';
import { formatDigestTime } from './digest-time';
import { useNotificationPermission, useRequestNotificationPermission } from './permission-queries';

// Stored per phone, like the permission itself.
const ANSWERED_STORAGE_KEY = 'crisper.notification-prompt-answered';

function isAddingDatedItem({ inserts = [] }: Write): boolean {
  // A split or a restore also inserts a row, but one that already has a revision.
  return inserts.some((row) => row.revision === 0 && 'expiry_date' in row && row.expiry_date);
}

function PermissionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { profile } = useMembership();
  const { mutate: requestPermission, isPending } = useRequestNotificationPermission();
  return (
    <Sheet title="Want a nudge in time?" onClose={onClose}>
      <MascotCard
        mood="happy"
        tone="brand"
        title="We'll watch the dates for you"
        message={`Allow notifications, and at ${formatDigestTime(profile.digest_time)} we'll tell you if anything needs using.`}
      />
      <Button
        label="Allow notifications"
        icon={BellRing}
        isLoading={isPending}
        onPress={() => requestPermission(undefined, { onSettled: onClose })}
      />
      <Button label="Not now" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

/** Asks once for the notification permission, back on the tabs after a dated item was added. */
export function PermissionPrompt(): ReactNode {
  const permission = useNotificationPermission();
  const segments: string[] = useSegments();
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    if (permission !== 'undetermined') return;
    return useWriteQueue.subscribe(({ writes }, previousState) => {
      if (!writes.slice(previousState.writes.length).some(isAddingDatedItem)) return;
      void AsyncStorage.getItem(ANSWERED_STORAGE_KEY).then((value) => setIsDue(value === null));
    });
  }, [permission]);

  function closePrompt(): void {
    setIsDue(false);
    void AsyncStorage.setItem(ANSWERED_STORAGE_KEY, 'true');
  }

  const isOpen = isDue && permission === 'undetermined' && segments.includes('(tabs)');
  return isOpen && <PermissionSheet onClose={closePrompt} />;
}
