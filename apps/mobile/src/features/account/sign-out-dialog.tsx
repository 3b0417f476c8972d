import type { ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { signOut } from '../auth/session-lifecycle';
import { useUnsentWriteWarning } from '../auth/use-unsent-write-warning';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { tokenStorage } = useAdapters();
  const unsentWriteWarning = useUnsentWriteWarning();

  return (
    <ConfirmDialog
      title="Sign out of Crisper?"
      message={
        unsentWriteWarning ??
        'Everything stays in your account. This phone stops getting reminders until you sign in again.'
      }
      confirmLabel={unsentWriteWarning ? 'Sign out anyway' : 'Sign out'}
      isDestructive={unsentWriteWarning !== null}
      onConfirm={() => signOut(tokenStorage)}
      onCancel={onClose}
    />
  );
}
