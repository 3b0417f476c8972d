import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { apiClient } from '../../services/api/client';
import type { PushTokenUpdate } from '../../services/api/types';
import { queryClient } from '../../services/query-client';
import { useSession } from '../../services/session-store';
import { useNotificationPermission } from './permission-queries';

const PUSH_TOKEN_QUERY_KEY = ['push-token'];

/** The query runs until it succeeds: after its retries, again on reconnecting and on focus. */
const RUN_ONCE_OPTIONS = { staleTime: Infinity, gcTime: 0, retry: 2 };

async function registerPushToken(pushToken: PushTokenUpdate): Promise<PushTokenUpdate> {
  await apiClient.put('/push-token', pushToken);
  return pushToken;
}

/** Registers this phone's push token with the current session, and again when either changes. */
export function usePushRegistration(): void {
  const { notifications } = useAdapters();
  const session = useSession();
  const isGranted = useNotificationPermission() === 'granted';

  const { data: pushToken } = useQuery({
    ...RUN_ONCE_OPTIONS,
    queryKey: PUSH_TOKEN_QUERY_KEY,
    queryFn: notifications.getPushToken,
    enabled: isGranted,
  });

  useQuery({
    ...RUN_ONCE_OPTIONS,
    queryKey: ['push-registration', session?.token, pushToken],
    queryFn: isGranted && session && pushToken ? () => registerPushToken(pushToken) : skipToken,
  });

  useEffect(
    () =>
      notifications.addPushTokenListener((changedToken) => {
        queryClient.setQueryData(PUSH_TOKEN_QUERY_KEY, changedToken);
      }),
    [notifications],
  );
}
