import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(token: string): void {
  useSessionStore.setState({ session: { token, userId: jwtDecode<{ sub: string }>(token).sub } });
}

/** Forgets the token. Queued writes stay, and are sent when the same user signs in again. */
export function endSession(): void {
  useSessionStore.setState({ session: null });
}
