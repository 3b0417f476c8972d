import { create } from 'zustand';
import { useSession } from '../../services/session-store';

/** Holds a token instead of a flag, so that the request ends with its session. */
const useNewPasswordStore = create<{ sessionToken: string | null }>(() => ({ sessionToken: null }));

export function requestNewPassword(sessionToken: string): void {
  useNewPasswordStore.setState({ sessionToken });
}

export function clearNewPasswordRequest(): void {
  useNewPasswordStore.setState({ sessionToken: null });
}

export function useIsNewPasswordRequested(): boolean {
  const session = useSession();
  return useNewPasswordStore((state) => state.sessionToken === session?.token);
}
