import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { apiClient } from '../../services/api/client';
import type { Profile, ProfileUpdate } from '../../services/api/types';
import { PERSISTED_QUERY_OPTIONS, queryClient, queryKeys } from '../../services/query-client';
import { useSession } from '../../services/session-store';

/** Has no data while signed out. */
export function useProfileQuery(): UseQueryResult<Profile> {
  const session = useSession();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.profile(session?.userId ?? ''),
    queryFn: async ({ signal }) => (await apiClient.get<Profile>('/profile', { signal })).data,
    enabled: session !== null,
  });
}

/** Does nothing once the user has signed out, so that a late response leaves no data behind. */
export async function updateCachedProfile(
  userId: string,
  changes: Partial<Profile>,
): Promise<void> {
  const queryKey = queryKeys.profile(userId);
  // A request in flight may predate `changes`.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Profile>(queryKey, (profile) => profile && { ...profile, ...changes });
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  return useMutation({
    mutationFn: async (changes) => (await apiClient.patch<Profile>('/profile', changes)).data,
    onSuccess: (profile) => updateCachedProfile(profile.id, profile),
    // Mutations in one scope run in order, so the last response holds every change.
    scope: { id: 'profile' },
  });
}
