import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { apiClient } from '../../services/api/client';
import type { InsightsResponse } from '../../services/api/types';
import { PERSISTED_QUERY_OPTIONS, queryKeys } from '../../services/query-client';
import { getListQueryOptions } from '../../services/sync/list-cache';
import { useMembership } from '../household/membership-context';
import { formatShare } from './insights-text';
import { DEFAULT_PERIOD, type Period } from './periods';

export function useInsightsQuery({ dayCount }: Period): UseQueryResult<InsightsResponse> {
  const { householdId } = useMembership();
  const isFocused = useIsFocused();
  const { data: acknowledgedItems } = useQuery(getListQueryOptions(householdId, 'items'));
  const query = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.household(householdId, 'insights', String(dayCount)),
    queryFn: async ({ signal }) => {
      const params = { days: dayCount };
      return (await apiClient.get<InsightsResponse>('/insights', { params, signal })).data;
    },
  });

  // Insights have no event of their own: they follow from the items that the server holds.
  const { refetch } = query;
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, acknowledgedItems, dayCount, refetch]);

  return query;
}

/** Returns "88% used" for the default period, or undefined while there is no such figure. */
export function useInsightsSummary(): string | undefined {
  const eatenShare = useInsightsQuery(DEFAULT_PERIOD).data?.eaten_share;
  return typeof eatenShare === 'number' ? `${formatShare(eatenShare)} used` : undefined;
}
