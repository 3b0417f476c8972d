import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../services/connection';
import { useUnsentWriteCount } from '../services/sync/write-queue';
import { formatCount } from '../shared/text';
import { Notice } from './notice';

/** Without `message`, it describes the state of the write queue. */
export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentWriteCount();
  if (isOnline) return null;

  const queueMessage =
    unsentCount > 0
      ? `${formatCount(unsentCount, 'change')} will sync when you're back`
      : 'Your lists still work';
  return <Notice tone="grey" icon={CloudOff} title="Offline" message={message ?? queueMessage} />;
}
