import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSegments } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { Tile } from '../../components/tile';
import type { Item } from '../../services/api/types';
import type { Write } from '../../services/sync/write';
import { useWriteQueueStore } from '../../services/sync/write-queue';
import { sizes } from '../../shared/theme';
import { useMembership } from '../household/membership-context';
import { ItemIllustration } from '../inventory/item-illustration';
import { formatDigestTime } from './digest-time';
import { NotificationPreview } from './notification-preview';
import { useNotificationPermission, useRequestNotificationPermission } from './permission-queries';

// Stored per phone, like the permission itself.
const ANSWERED_STORAGE_KEY = 'crisper.notification-prompt-answered';

function findNewDatedItem(writes: Write[]): Item | undefined {
  const items = writes.flatMap(({ inserts = [] }) => inserts).filter((row) => 'expiry_date' in row);
  // A split or a restore also inserts a row, but one that already has a revision.
  return items.find((item) => item.revision === 0 && item.expiry_date !== null);
}

function PermissionSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const { profile } = useMembership();
  const { mutate: requestPermission, isPending } = useRequestNotificationPermission();
  return (
    <Sheet title="Want a nudge in time?" onClose={onClose}>
      <Text color="muted">With notifications on, we can tell you before your food goes off.</Text>
      <NotificationPreview
        heading="For example"
        schedule={formatDigestTime(profile.digest_time)}
        icon={
          <Tile tone="orange">
            <ItemIllustration item={item} size={sizes.illustration} />
          </Tile>
        }
        title={item.name}
        body={`Expires tomorrow. Have a look in the ${item.location}.`}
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
  const [addedItem, setAddedItem] = useState<Item | null>(null);

  useEffect(() => {
    if (permission !== 'undetermined') return;
    return useWriteQueueStore.subscribe(({ writes }, previousState) => {
      const item = findNewDatedItem(writes.slice(previousState.writes.length));
      if (!item) return;
      void AsyncStorage.getItem(ANSWERED_STORAGE_KEY).then((answer) => {
        if (answer === null) setAddedItem(item);
      });
    });
  }, [permission]);

  function closePrompt(): void {
    setAddedItem(null);
    void AsyncStorage.setItem(ANSWERED_STORAGE_KEY, 'true');
  }

  if (!addedItem || permission !== 'undetermined' || !segments.includes('(tabs)')) return null;
  return <PermissionSheet item={addedItem} onClose={closePrompt} />;
}
