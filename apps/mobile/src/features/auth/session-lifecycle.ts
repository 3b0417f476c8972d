import type { TokenStorage } from '../../adapters/token-storage';
import { apiClient, formatBearerToken } from '../../services/api/client';
import type { Profile } from '../../services/api/types';
import { queryClient, queryKeys } from '../../services/query-client';
import { endSession, getSession, startSession } from '../../services/session-store';
import { removeWrites } from '../../services/sync/write-queue';
import { hideToast } from '../../services/toast-store';
import { enqueueLogout } from './pending-logouts';

/**
 * Starts the session of `token` with its profile already cached, so that the first screen is the
 * right one. If that request fails the session still starts, because `token` cannot be reissued.
 */
export async function startSessionWithProfile(token: string): Promise<void> {
  const [profileResult] = await Promise.allSettled([
    apiClient.get<Profile>('/profile', { headers: { Authorization: formatBearerToken(token) } }),
  ]);

  // An email link can replace one user's session with another's, without a sign-out in between.
  queryClient.removeQueries();
  if (profileResult.status === 'fulfilled') {
    const profile = profileResult.value.data;
    queryClient.setQueryData(queryKeys.profile(profile.id), profile);
  }
  hideToast();
  startSession(token);
}

/** Ends the session on this phone and drops the user's unsent writes. `useCacheCleanup` follows. */
export function discardSession(userId: string): void {
  removeWrites((write) => write.userId === userId);
  // An Undo button would enqueue another write for this user.
  hideToast();
  endSession();
}

export function signOut(tokenStorage: TokenStorage): void {
  const session = getSession();
  if (!session) return;
  discardSession(session.userId);
  void enqueueLogout(tokenStorage, session.token);
}
