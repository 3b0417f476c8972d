import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import type { TokenStorage } from '../../adapters/token-storage';
import { getErrorCode } from '../../services/api/api-error';
import { apiClient, formatBearerToken } from '../../services/api/client';
import { useIsOnline } from '../../services/connection';

async function readPendingTokens(tokenStorage: TokenStorage): Promise<string[]> {
  try {
    return await tokenStorage.readSignedOutTokens();
  } catch (error) {
    // The keystore cannot decrypt its values after a restore to another phone.
    console.warn('readSignedOutTokens failed; treating the list as empty', error);
    return [];
  }
}

/** Returns true when the server no longer has a session for `token`. */
async function revokeToken(token: string): Promise<boolean> {
  try {
    await apiClient.post('/auth/logout', undefined, {
      headers: { Authorization: formatBearerToken(token) },
    });
    return true;
  } catch (error) {
    return getErrorCode(error) === 'unauthenticated';
  }
}

async function sendPendingLogouts(tokenStorage: TokenStorage): Promise<void> {
  for (const token of await readPendingTokens(tokenStorage)) {
    if (!(await revokeToken(token))) return;
    // The list is read again, because another sign-out may have extended it during the request.
    const pendingTokens = await readPendingTokens(tokenStorage);
    await tokenStorage.writeSignedOutTokens(pendingTokens.filter((pending) => pending !== token));
  }
}

/** Revokes `token` now, or on reconnection, so that its session's push notifications stop. */
export async function enqueueLogout(tokenStorage: TokenStorage, token: string): Promise<void> {
  await tokenStorage.writeSignedOutTokens([...(await readPendingTokens(tokenStorage)), token]);
  await sendPendingLogouts(tokenStorage);
}

/** Sends the stored logout requests at start-up and after each reconnection. */
export function usePendingLogouts(): void {
  const { tokenStorage } = useAdapters();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) void sendPendingLogouts(tokenStorage);
  }, [isOnline, tokenStorage]);
}
