import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useHomeRoute } from '../auth/home-route';
import { usePendingLogouts } from '../auth/pending-logouts';
import { useCacheCleanup } from '../household/use-cache-cleanup';

/** The home routes replace each other, so a slide would suggest a way back that does not exist. */
const HOME_OPTIONS = { animation: 'fade' } as const;

export function RootNavigator(): ReactNode {
  const homeRoute = useHomeRoute();
  useCacheCleanup();
  usePendingLogouts();

  // When a guard empties the stack, the first available screen opens, so the home routes come first.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={homeRoute === '/'}>
        <Stack.Screen name="(member)" options={HOME_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={homeRoute === '/sign-in'}>
        <Stack.Screen name="sign-in" options={HOME_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={homeRoute === '/new-password'}>
        <Stack.Screen name="new-password" options={HOME_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={homeRoute === '/household-setup'}>
        <Stack.Screen name="household-setup" options={HOME_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={homeRoute === '/' || homeRoute === '/household-setup'}>
        <Stack.Screen name="account/index" />
        <Stack.Screen name="account/password" />
        <Stack.Screen name="account/delete" />
      </Stack.Protected>
    </Stack>
  );
}
