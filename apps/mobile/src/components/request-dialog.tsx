import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../services/api/error-messages';
import { showToast } from '../services/toast-store';
import { ConfirmDialog } from './confirm-dialog';

interface RequestDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  sendRequest: () => Promise<void>;
  successMessage?: string;
  onClose: () => void;
}

/** A confirmation that sends a request. After a failure it stays open and shows the error. */
export function RequestDialog({
  sendRequest,
  successMessage,
  onClose,
  ...dialogProps
}: RequestDialogProps): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => {
      onClose();
      if (successMessage) showToast(successMessage);
    },
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onConfirm={mutate}
      // Closing would not stop the request, and would hide its outcome.
      onCancel={() => {
        if (!isPending) onClose();
      }}
    />
  );
}
