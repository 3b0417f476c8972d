import { router } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from '../../services/session-store';
import { useIsNewPasswordRequested } from './new-password-store';
import { useProfileQuery } from './profile-queries';

type HomeRoute = '/' | '/sign-in' | '/new-password' | '/household-setup';

/** Returns the route at the bottom of the stack. The other three are unreachable meanwhile. */
export function useHomeRoute(): HomeRoute {
  const session = useSession();
  const isNewPasswordRequested = useIsNewPasswordRequested();
  const profile = useProfileQuery().data;

  if (!session) return '/sign-in';
  if (isNewPasswordRequested) return '/new-password';
  return profile?.household_id === null ? '/household-setup' : '/';
}

/** For screens outside `(member)`, where navigating to "/" does nothing without a household. */
export function useNavigateHome(): () => void {
  const homeRoute = useHomeRoute();
  return useCallback(() => router.dismissTo(homeRoute), [homeRoute]);
}
