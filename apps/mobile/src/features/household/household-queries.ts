import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import { getErrorCode } from '../../services/api/api-error';
import { apiClient } from '../../services/api/client';
import type {
  Category,
  Household,
  HouseholdCreate,
  HouseholdJoin,
  HouseholdUpdate,
} from '../../services/api/types';
import { PERSISTED_QUERY_OPTIONS, queryClient, queryKeys } from '../../services/query-client';
import { updateCachedProfile } from '../auth/profile-queries';

type HouseholdRequest = Promise<AxiosResponse<Household>>;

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

async function enterHousehold(userId: string, request: HouseholdRequest): Promise<void> {
  try {
    await updateCachedProfile(userId, { household_id: (await request).data.id });
  } catch (error) {
    // An earlier attempt succeeded but its response was lost, or another phone was first.
    if (getErrorCode(error) === 'already_in_household') {
      await queryClient.invalidateQueries({ queryKey: queryKeys.profile(userId) });
    }
    throw error;
  }
}

export function createHousehold(userId: string, details: HouseholdCreate): Promise<void> {
  return enterHousehold(userId, apiClient.post('/household', details));
}

export function joinHousehold(userId: string, details: HouseholdJoin): Promise<void> {
  return enterHousehold(userId, apiClient.post('/household/join', details));
}

export async function leaveHousehold(userId: string): Promise<void> {
  await apiClient.post('/household/leave');
  await updateCachedProfile(userId, { household_id: null });
}

async function cacheHouseholdResponse(request: HouseholdRequest): Promise<void> {
  const { data: household } = await request;
  queryClient.setQueryData<Household>(
    queryKeys.household(household.id, 'details'),
    // A response that arrives after sign-out must not refill the cache.
    (cachedHousehold) => cachedHousehold && household,
  );
}

export function updateHousehold(changes: HouseholdUpdate): Promise<void> {
  return cacheHouseholdResponse(apiClient.patch('/household', changes));
}

export function regenerateInviteCode(): Promise<void> {
  return cacheHouseholdResponse(apiClient.post('/household/regenerate-code'));
}

export function removeMember(memberId: string): Promise<void> {
  return cacheHouseholdResponse(apiClient.delete(`/household/members/${memberId}`));
}

export function transferOwnership(memberId: string): Promise<void> {
  return cacheHouseholdResponse(
    apiClient.post('/household/transfer-ownership', { member_id: memberId }),
  );
}
