import type { QueryFilters } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../services/query-client';
import { useSession } from '../../services/session-store';
import { removeWrites } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { useProfileQuery } from '../auth/profile-queries';

function removeFormerHouseholds(userId: string, currentHouseholdId: string | null): void {
  removeWrites((write) => write.userId === userId && write.householdId !== currentHouseholdId);

  const formerQueries: QueryFilters = {
    queryKey: ['household'],
    predicate: ({ queryKey: [, householdId] }) => householdId !== currentHouseholdId,
  };
  if (queryClient.getQueriesData(formerQueries).length === 0) return;
  queryClient.removeQueries(formerQueries);
  showToast("You're no longer in that household.");
}

/** Removes from the phone whatever the user may no longer see, however they lost access to it. */
export function useCacheCleanup(): void {
  const userId = useSession()?.userId;
  const householdId = useProfileQuery().data?.household_id;

  useEffect(() => {
    if (userId === undefined) queryClient.removeQueries();
    else if (householdId !== undefined) removeFormerHouseholds(userId, householdId);
  }, [userId, householdId]);
}
