import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { useBlockedWriteStore } from '../../services/sync/write-sender';

export function BlockedWriteDialog(): ReactNode {
  const blockedWrite = useBlockedWriteStore((state) => state.blockedWrite);
  if (!blockedWrite) return null;

  return (
    <ConfirmDialog
      title={`We couldn't save ${blockedWrite.subject}`}
      message="Something is going wrong at our end. Try again, or discard this one change so that your others can sync."
      confirmLabel="Discard"
      cancelLabel="Retry"
      isDestructive
      onConfirm={blockedWrite.discard}
      onCancel={blockedWrite.retry}
    />
  );
}
