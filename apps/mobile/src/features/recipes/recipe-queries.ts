import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getErrorCode } from '../../services/api/api-error';
import { apiClient } from '../../services/api/client';
import { getErrorMessage } from '../../services/api/error-messages';
import type { RecipeResponse } from '../../services/api/types';
import { showToast } from '../../services/toast-store';

/** Recipes change only when the server imports more. */
const STALE_TIME_MS = 10 * 60 * 1000;

export function isTimeoutOrRateLimit(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'timeout' || code === 'rate_limited';
}

async function fetchRecipes(query: string, signal: AbortSignal): Promise<RecipeResponse[]> {
  try {
    return (await apiClient.get<RecipeResponse[]>('/recipes', { params: { q: query }, signal }))
      .data;
  } catch (error) {
    if (isTimeoutOrRateLimit(error)) showToast(getErrorMessage(error));
    throw error;
  }
}

/** Searches for recipes that mention any of foodNames. */
export function useRecipesQuery(foodNames: string[]): UseQueryResult<RecipeResponse[]> {
  const query = foodNames.join(',').toLowerCase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['recipes', query],
    queryFn: ({ signal }) => fetchRecipes(query, signal),
    // The tab stays mounted, and would otherwise search after each change made on another tab.
    enabled: isFocused && query !== '',
    // A timeout counts as going offline, so a slow search would repeat itself and its toast forever.
    refetchOnReconnect: ({ state }) => !isTimeoutOrRateLimit(state.error),
    staleTime: STALE_TIME_MS,
    // A change of selection re-ranks the current cards at once, in place of a skeleton.
    placeholderData: keepPreviousData,
  });
}
