import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import type { TokenStorage } from '../../adapters/token-storage';
import { startSession, useSessionStore } from '../../services/session-store';

async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  try {
    const token = await tokenStorage.readToken();
    if (token !== null) startSession(token);
  } catch (error) {
    // The keystore cannot decrypt its values after a restore to another phone.
    console.warn('readToken failed; starting signed out', error);
  }
}

/** Restores the session from secure storage, then stores its changes. Returns true once restored. */
export function useStoredSession(): boolean {
  const { tokenStorage } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(tokenStorage).then(() => setIsRestored(true));
  }, [tokenStorage]);

  useEffect(() => {
    if (!isRestored) return;
    return useSessionStore.subscribe(({ session }) => {
      void (session ? tokenStorage.writeToken(session.token) : tokenStorage.deleteToken());
    });
  }, [isRestored, tokenStorage]);

  return isRestored;
}
