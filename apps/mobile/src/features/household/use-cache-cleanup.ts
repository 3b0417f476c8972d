import { useEffect } from 'react';
import type { Household } from '../../services/api/types';
import { queryClient, queryKeys } from '../../services/query-client';
import { useSession } from '../../services/session-store';
import { removeWrites } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { useProfileQuery } from '../auth/profile-queries';

function removeCachedHousehold(householdId: string): void {
  const household = queryClient.getQueryData<Household>(
    queryKeys.household(householdId, 'details'),
  );
  queryClient.removeQueries({ queryKey: queryKeys.household(householdId) });
  showToast(`You're no longer in ${household?.name ?? 'that household'}.`);
}

function removeFormerHouseholds(userId: string, currentHouseholdId: string | null): void {
  removeWrites((write) => write.userId === userId && write.householdId !== currentHouseholdId);

  const cachedHouseholdIds = queryClient
    .getQueriesData({ queryKey: ['household'] })
    .map(([[, householdId]]) => String(householdId));
  for (const householdId of new Set(cachedHouseholdIds)) {
    if (householdId !== currentHouseholdId) removeCachedHousehold(householdId);
  }
}

/** Removes from the phone whatever the user may no longer see, however they lost access to it. */
export function useCacheCleanup(): void {
  const userId = useSession()?.userId;
  const householdId = useProfileQuery().data?.household_id;

  useEffect(() => {
    // At start-up the persister subscribes in a later effect, and would miss an immediate removal.
    if (userId === undefined) queueMicrotask(() => queryClient.removeQueries());
    else if (householdId !== undefined) removeFormerHouseholds(userId, householdId);
  }, [userId, householdId]);
}
