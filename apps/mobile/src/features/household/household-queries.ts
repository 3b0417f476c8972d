import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiClient } from '../../services/api/client';
import type { Category, Household } from '../../services/api/types';
import { PERSISTED_QUERY_OPTIONS, queryKeys } from '../../services/query-client';

export function useHouseholdQuery(householdId: string): UseQueryResult<Household> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.household(householdId, 'details'),
    queryFn: async ({ signal }) => (await apiClient.get<Household>('/household', { signal })).data,
  });
}

export function useCategoriesQuery(householdId: string): UseQueryResult<Category[]> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.household(householdId, 'categories'),
    queryFn: async ({ signal }) =>
      (await apiClient.get<Category[]>('/categories', { signal })).data,
  });
}
