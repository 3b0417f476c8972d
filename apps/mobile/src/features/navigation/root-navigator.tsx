import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../services/session-store';
import { useProfileQuery } from '../auth/profile-queries';
import { useCacheCleanup } from '../household/use-cache-cleanup';

export function RootNavigator(): ReactNode {
  const isSignedIn = useSession() !== null;
  const needsHousehold = useProfileQuery().data?.household_id === null;
  useCacheCleanup();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn && !needsHousehold}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
    </Stack>
  );
}
