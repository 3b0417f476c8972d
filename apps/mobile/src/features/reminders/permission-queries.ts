import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters-context';
import type { PermissionStatus } from '../../adapters/permission-status';
import { getErrorMessage } from '../../services/api/error-messages';
import { queryClient } from '../../services/query-client';
import { showToast } from '../../services/toast-store';

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** Is read again on each return to the foreground, because it can change in the system settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { notifications } = useAdapters();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: notifications.getPermission }).data;
}

export function useRequestNotificationPermission(): UseMutationResult<
  PermissionStatus,
  Error,
  void
> {
  const { notifications } = useAdapters();
  return useMutation({
    mutationFn: notifications.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
